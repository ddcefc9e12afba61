"""Seeded property tests: generated feeds round-trip, and corrupt ones fail only with FeedError."""

import csv
import gzip
import json
from contextlib import suppress
from decimal import Decimal

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from huelark.catalog.errors import FeedError
from huelark.catalog.feeds.prices import select_price
from huelark.catalog.feeds.records import FeedFormat, InvalidItemError
from huelark.catalog.feeds.urls import resolve_url
from huelark.catalog.limits import MAX_PRICE_AMOUNT, MAX_URL_BYTES
from tests.catalog.feed_files import create_feed, create_row, load_fixture, read_feed_bytes

seeded = settings(
    derandomize=True,
    database=None,
    deadline=None,
    max_examples=150,
    suppress_health_check=[HealthCheck.too_slow],
)

FORMATS_BY_FIXTURE = {
    "google.tsv": FeedFormat.GOOGLE,
    "google_rss.xml": FeedFormat.GOOGLE,
    "google_atom.xml": FeedFormat.GOOGLE,
    "awin.csv": FeedFormat.AWIN,
    "shopify.json": FeedFormat.SHOPIFY,
    "shopify_old_headers.csv": FeedFormat.SHOPIFY_CSV,
    "woocommerce.json": FeedFormat.WOOCOMMERCE,
}
DOCUMENT_FIXTURES = [name for name in FORMATS_BY_FIXTURE if name.endswith((".xml", ".json"))]

amounts = st.decimals(min_value="0.01", max_value="99999999.99", places=2)
# The letters form no HTML formatting tag, which the reader removes from titles.
titles = st.lists(st.text("xyzé日\"',;|<>\\", min_size=1, max_size=8), min_size=1, max_size=4).map(
    " ".join
)
# Includes NUL and lone surrogates, which JSON can escape.
json_texts = st.text(st.characters() | st.sampled_from("\x00\ud800\udfff"), max_size=12)
json_values = st.recursive(
    st.none() | st.booleans() | st.integers() | st.floats(allow_nan=False) | json_texts,
    lambda values: st.lists(values, max_size=2) | st.dictionaries(json_texts, values, max_size=2),
    max_leaves=4,
)
variants = st.lists(
    st.tuples(st.sampled_from("abc"), st.sampled_from(["Red", "Blue"]), amounts), min_size=1
)


def assert_storable(contents):
    assert len(contents.listings) + len(contents.skipped_rows) <= contents.row_count
    assert len({colorway.external_id for colorway in contents.colorways}) == len(contents.colorways)
    for listing in contents.listings:
        assert 0 < listing.price_amount <= MAX_PRICE_AMOUNT
        assert listing.title.encode()
        assert "\x00" not in listing.title + listing.image_url + listing.product_url
    for row in contents.skipped_rows:
        assert b"\x00" not in str(row).encode()


def list_json_positions(value):
    """Return (container, key) for every value nested in a JSON document."""
    if not isinstance(value, list | dict):
        return []
    keys = range(len(value)) if isinstance(value, list) else value
    return [
        position for key in keys for position in [(value, key), *list_json_positions(value[key])]
    ]


@seeded
@given(amounts, st.sampled_from([",.", ".,", " ,", "'."]), st.booleans())
def test_a_price_round_trips_in_any_notation(amount, separators, has_groups):
    text = f"{amount:,.2f}" if has_groups else f"{amount:.2f}"

    price = select_price(text.translate(str.maketrans(",.", separators)), "", "EUR")

    assert price.amount == amount


@seeded
@given(st.text(st.characters() | st.sampled_from("0123456789.,' €-"), max_size=16))
def test_any_price_text_is_positive_or_rejected(text):
    with suppress(InvalidItemError):
        assert select_price(text, "", "EUR").amount >= Decimal("0.01")


@seeded
@given(st.sampled_from(["", "//", "http://", "https://[", "https://a.example/"]), json_texts)
def test_any_link_is_an_ascii_http_url_or_rejected(prefix, text):
    with suppress(InvalidItemError):
        url = resolve_url(prefix + text, "https://shop.example/", "link")

        assert url.startswith(("http://", "https://"))
        assert url.isascii()
        assert url.isprintable()
        assert len(url) <= MAX_URL_BYTES


@seeded
@given(
    st.lists(titles, min_size=1, max_size=5),
    st.sampled_from("\t,;|"),
    st.sampled_from([csv.QUOTE_MINIMAL, csv.QUOTE_ALL]),
)
def test_titles_round_trip_in_any_dialect(expected_titles, delimiter, quoting):
    rows = [create_row(index, title=title) for index, title in enumerate(expected_titles)]

    contents = read_feed_bytes(create_feed(*rows, delimiter=delimiter, quoting=quoting))

    assert [listing.title for listing in contents.listings] == expected_titles


@seeded
@given(variants)
def test_each_style_and_color_is_listed_once_at_its_lowest_price(variants):
    rows = [
        create_row(index, item_group_id=style, title=style, color=color, price=amount)
        for index, (style, color, amount) in enumerate(variants)
    ]
    # A later entry replaces an earlier one, so descending order leaves the lowest.
    lowest_prices = {
        (style, color): amount for style, color, amount in sorted(variants, reverse=True)
    }

    listings = read_feed_bytes(create_feed(*rows)).listings

    actual = [((item.title, item.color_name), item.price_amount) for item in listings]
    assert sorted(actual) == sorted(lowest_prices.items())


@pytest.mark.parametrize("name", FORMATS_BY_FIXTURE)
@seeded
@given(st.data())
def test_corrupt_bytes_give_storable_products_or_a_feed_error(name, data):
    feed = load_fixture(name)
    if data.draw(st.booleans()):
        feed = gzip.compress(feed, mtime=0)
    start = data.draw(st.integers(0, len(feed)))
    end = start + data.draw(st.integers(0, 8))
    replacement = data.draw(st.binary(max_size=4) | st.text('"\t\r\n,<>&\x00{]').map(str.encode))

    with suppress(FeedError):
        assert_storable(
            read_feed_bytes(feed[:start] + replacement + feed[end:], FORMATS_BY_FIXTURE[name])
        )


@pytest.mark.parametrize("name", ["shopify.json", "woocommerce.json"])
@seeded
@given(st.data())
def test_any_json_value_gives_storable_products_or_a_feed_error(name, data):
    document = json.loads(load_fixture(name))
    positions = list_json_positions(document)
    container, key = positions[data.draw(st.integers(0, len(positions) - 1))]
    container[key] = data.draw(json_texts | json_values)

    with suppress(FeedError):
        assert_storable(read_feed_bytes(json.dumps(document).encode(), FORMATS_BY_FIXTURE[name]))


@pytest.mark.parametrize("name", DOCUMENT_FIXTURES)
@seeded
@given(st.data())
def test_a_truncated_document_always_fails(name, data):
    feed = load_fixture(name).rstrip()
    length = data.draw(st.integers(0, len(feed) - 1))

    with pytest.raises(FeedError):
        read_feed_bytes(feed[:length], FORMATS_BY_FIXTURE[name])
