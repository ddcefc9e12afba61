from decimal import Decimal

import pytest

from huelark.catalog.feeds.prices import select_price
from huelark.catalog.feeds.records import InvalidItemError, SkipReason


@pytest.mark.parametrize(
    ("text", "expected_amount", "expected_currency"),
    [
        ("159.00 USD", "159", "USD"),
        ("1,600.00", "1600", "CAD"),
        ("45,00 DKK", "45", "DKK"),
        ("1.299,00", "1299", "CAD"),
        ("1\u202f299,50 €", "1299.5", "EUR"),
        ("CHF 1'299.50", "1299.5", "CHF"),
        ("1,29,999.00 INR", "129999", "INR"),
        ("1.299.000", "1299000", "CAD"),
        ("50DKK", "50", "DKK"),
        ("EUR75", "75", "EUR"),
        ("19.5 usd", "19.5", "USD"),
        ("£12.99", "12.99", "GBP"),
        ("$12.99", "12.99", "CAD"),
        ("199,- NOK", "199", "NOK"),
        ("49,90 zł", "49.9", "PLN"),
        ("49,90 lei", "49.9", "RON"),
        ("A$30", "30", "AUD"),
        ("Now £12.99", "12.99", "GBP"),
        ("From £12.99", "12.99", "GBP"),
        ("19,99 €*", "19.99", "EUR"),
        ("12,50 €/m", "12.5", "EUR"),
        ("20 Euro", "20", "EUR"),
        (".99", "0.99", "CAD"),
        ("$.99", "0.99", "CAD"),
        ("Rs.499", "499", "CAD"),
        ("S/.120", "120", "CAD"),
        ("kr.199,50", "199.5", "CAD"),
        ("1,299 USD", "1299", "USD"),
        ("12.900 CLP", "12900", "CLP"),
        ("12.500 KWD", "12.5", "KWD"),
        ("19.989999999999998", "19.99", "CAD"),
    ],
)
def test_parses_amount_and_currency(text, expected_amount, expected_currency):
    assert select_price(text, "", "CAD") == (Decimal(expected_amount), expected_currency)


@pytest.mark.parametrize(
    "text",
    ["-5.00", "(5.00)", "10-20", "1e3", "15%", "1.2.3", "12,34,5", "call us", "NaN", "9999999999"],
)
def test_rejects_text_that_is_not_one_amount(text):
    with pytest.raises(InvalidItemError, match="is not an amount"):
        select_price(text, "", "USD")


@pytest.mark.parametrize("text", ["1.299 EUR", "1.299 USD", "12,990 EUR", "12,500 KWD"])
def test_rejects_a_separator_that_can_mark_thousands_or_decimals(text):
    with pytest.raises(InvalidItemError, match="is ambiguous"):
        select_price(text, "", "")


@pytest.mark.parametrize("text", ["", "0", "0.00 USD", "0,00"])
def test_treats_zero_as_a_missing_price(text):
    with pytest.raises(InvalidItemError) as error:
        select_price(text, "", "USD")

    assert error.value.reason is SkipReason.MISSING_PRICE


def test_does_not_guess_the_currency_of_a_dollar_sign():
    with pytest.raises(InvalidItemError, match="pass --currency"):
        select_price("$12.99", "", "")


@pytest.mark.parametrize(
    ("sale_price", "expected_amount"),
    [("15.00", 15), ("0.00 EUR", 20), ("25.00 EUR", 20), ("19.00 GBP", 20), ("N/A", 20)],
)
def test_uses_the_sale_price_only_when_it_is_a_reduction(sale_price, expected_amount):
    assert select_price("20.00 EUR", sale_price, "USD") == (expected_amount, "EUR")
