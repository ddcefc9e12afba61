"""Parses prices as feeds write them: "1,600.00 USD", "45,00 DKK", "€1.299,00"."""

import re
from decimal import Decimal
from functools import lru_cache
from typing import NamedTuple

from huelark.catalog.feeds.records import InvalidItemError, SkipReason
from huelark.catalog.limits import MAX_PRICE_AMOUNT

# Exactly one number, with an optional currency on either side. The price-parser library accepts
# too much: it reads "-5" as 5 and "10-20" as 10.
PRICE_PATTERN = re.compile(
    r"(?P<prefix>[^\d()−+-]{0,8}?)"
    # The period of "Rs.499" or "S/.120" ends an abbreviation. That of "$.99" starts the number.
    r"(?P<number>((?<![\w/])[.,])?[0-9]([0-9.,'’\s]{0,24}[0-9])?)"
    r"(?P<suffix>([.,]-)?[^\d()%−+-]{0,8})"
)
NUMBER_PATTERN = re.compile(
    r"([0-9]*|[1-9][0-9]{0,2}(?P<group>[.,'’\s])([0-9]{2,3}(?P=group))*[0-9]{3})"
    r"((?(group)(?!(?P=group)))(?P<decimal>[.,])[0-9]+)?"
)
THOUSANDS_OR_DECIMALS_PATTERN = re.compile(r"[1-9][0-9]{0,2}(?P<separator>[.,])[0-9]{3}")
# A word or a symbol, without the punctuation of "€*" or "£/m".
LABEL_PATTERN = re.compile(r"[^\s*/.,:-]+")
CURRENCY_CODE_PATTERN = re.compile(r"\b[A-Z]{3}\b")
# "$", "kr" and "¥" are absent because several currencies use each.
CURRENCIES_BY_SYMBOL = {
    "€": "EUR", "£": "GBP", "₹": "INR", "₩": "KRW", "ZŁ": "PLN", "KČ": "CZK", "LEI": "RON",
    "US$": "USD", "A$": "AUD", "AU$": "AUD", "CA$": "CAD", "NZ$": "NZD", "R$": "BRL",
    "EURO": "EUR", "EUROS": "EUR",
}  # fmt: skip
# Three-letter words that stores write beside a price, as in "Now $12".
NON_CURRENCY_WORDS = frozenset({"INC", "NET", "NOW", "PER", "RRP", "TTC", "VAT", "WAS"})
# ISO 4217 minor units. Other currencies have two.
THREE_DECIMAL_CURRENCIES = frozenset({"BHD", "IQD", "JOD", "KWD", "LYD", "OMR", "TND"})
ZERO_DECIMAL_CURRENCIES = frozenset({"CLP", "ISK", "JPY", "KRW", "PYG", "UGX", "VND", "XAF", "XOF"})
# Stores in these currencies can write a decimal comma, so "1,299" is ambiguous.
DECIMAL_COMMA_CURRENCIES = frozenset({"BRL", "CZK", "DKK", "EUR", "NOK", "PLN", "RON", "SEK"})


class Price(NamedTuple):
    amount: Decimal
    currency: str


@lru_cache(maxsize=16_384)
def select_price(price_text: str, sale_price_text: str, default_currency: str) -> Price:
    """Return the sale price if it is lower than the regular price, else the regular price."""
    price = _parse_price(price_text, default_currency)
    sale_price = None
    # A spreadsheet marks "no sale" with text such as "-" or "N/A".
    if any(map(str.isdigit, sale_price_text)):
        sale_price = _parse_price(sale_price_text, price.currency if price else default_currency)
    if sale_price and (price is None or _is_reduction(sale_price, price)):
        price = sale_price

    if price is None:
        raise InvalidItemError(SkipReason.MISSING_PRICE, "the price is empty or 0")
    if not price.currency:
        raise InvalidItemError(
            SkipReason.MISSING_CURRENCY, f"price {price_text!r} has no currency; pass --currency"
        )
    if not CURRENCY_CODE_PATTERN.fullmatch(price.currency):
        raise InvalidItemError(
            SkipReason.INVALID_PRICE, f"currency {price.currency[:40]!r} is not an ISO 4217 code"
        )
    return price


def _is_reduction(sale_price: Price, price: Price) -> bool:
    return price.currency in ("", sale_price.currency) and sale_price.amount < price.amount


def _parse_price(text: str, default_currency: str) -> Price | None:
    """Return None for an empty or zero price."""
    if not text:
        return None
    match = PRICE_PATTERN.fullmatch(text)
    if match is None:
        raise InvalidItemError(SkipReason.INVALID_PRICE, f"price {text[:40]!r} is not an amount")

    currency = _find_currency(f"{match['prefix']} {match['suffix']}") or default_currency.upper()
    amount = _parse_amount(match["number"], currency)
    if amount is None or amount >= MAX_PRICE_AMOUNT:
        raise InvalidItemError(SkipReason.INVALID_PRICE, f"price {text!r} is not an amount")
    amount = round(amount, 2)
    return Price(amount, currency) if amount else None


def _find_currency(text: str) -> str | None:
    words = [word for word in LABEL_PATTERN.findall(text.upper()) if word not in NON_CURRENCY_WORDS]
    if code := CURRENCY_CODE_PATTERN.search(" ".join(words)):
        return CURRENCIES_BY_SYMBOL.get(code[0], code[0])
    return next(filter(None, map(CURRENCIES_BY_SYMBOL.get, words)), None)


def _parse_amount(number: str, currency: str) -> Decimal | None:
    if match := THOUSANDS_OR_DECIMALS_PATTERN.fullmatch(number):
        return _parse_three_digit_suffix(number, match["separator"], currency)
    if match := NUMBER_PATTERN.fullmatch(number):
        return Decimal(number.replace(match["group"] or "", "").replace(",", "."))
    return None


def _parse_three_digit_suffix(number: str, separator: str, currency: str) -> Decimal:
    """Decide from the currency whether "1,299" or "1.299" has thousands or decimals."""
    if currency in THREE_DECIMAL_CURRENCIES:
        if separator == ".":
            return Decimal(number)
    elif currency in ZERO_DECIMAL_CURRENCIES or (
        separator == "," and currency not in DECIMAL_COMMA_CURRENCIES
    ):
        return Decimal(number.replace(separator, ""))
    raise InvalidItemError(
        SkipReason.INVALID_PRICE,
        f"price {number!r} is ambiguous: {separator!r} can mark thousands or decimals; "
        "write it in the form 1299.00",
    )
