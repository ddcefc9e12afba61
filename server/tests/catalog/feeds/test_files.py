"""Files as people and spreadsheets save them read like clean ones, or fail with their cause."""

import codecs
import csv
import gzip
import os
import zipfile
from io import BytesIO
from pathlib import Path

import pytest

from huelark.catalog.errors import FeedError
from huelark.catalog.feeds.files import open_feed_file
from huelark.catalog.feeds.records import FeedFormat, SkipReason
from tests.catalog.feed_files import create_feed, create_row, load_fixture, read_feed_bytes

ROWS = (create_row("a", title="Café shirt, lined"), create_row("b", price="1,600.00 USD"))
FEED = create_feed(*ROWS)
CSV_FEED = create_feed(*ROWS, delimiter=",")


def create_zip(files):
    data = BytesIO()
    with zipfile.ZipFile(data, "w", zipfile.ZIP_DEFLATED) as archive:
        for name, content in files.items():
            archive.writestr(name, content)
    return data.getvalue()


EQUIVALENT_FEEDS = {
    "bom": codecs.BOM_UTF8 + FEED,
    "commas": CSV_FEED,
    "semicolons": create_feed(*ROWS, delimiter=";"),
    "pipes": create_feed(*ROWS, delimiter="|"),
    "all quoted": create_feed(*ROWS, delimiter=",", quoting=csv.QUOTE_ALL),
    "line feeds": FEED.replace(b"\r\n", b"\n"),
    "carriage returns": FEED.replace(b"\r\n", b"\r"),
    "no final newline": FEED.rstrip(),
    "header case and spacing": FEED.replace(b"image_link", b" Image Link "),
    "empty rows": FEED.replace(b"\r\n", b"\r\n\r\n\t\t\t\r\n"),
    "title rows": b"[Export] Spring catalog; price list\r\n\r\n" + FEED,
    "trailing empty cells": FEED.replace(b"0000\r\n", b"0000\t\t\r\n"),
    "gzip": gzip.compress(FEED),
    "zip": create_zip({"export/feed.txt": FEED, "__MACOSX/export/._feed.txt": b"metadata"}),
}


@pytest.mark.parametrize("name", EQUIVALENT_FEEDS)
def test_reads_a_variant_like_the_clean_file(name):
    contents = read_feed_bytes(EQUIVALENT_FEEDS[name])

    assert [(listing.title, listing.price_amount) for listing in contents.listings] == [
        ("Café shirt, lined", 20),
        ("Shirt b", 1600),
    ]


@pytest.mark.parametrize(
    ("name", "feed_format"),
    [("google_rss.xml", FeedFormat.GOOGLE), ("shopify.json", FeedFormat.SHOPIFY)],
)
def test_ignores_a_bom_and_blank_lines_before_a_document(name, feed_format):
    document = load_fixture(name)

    contents = read_feed_bytes(codecs.BOM_UTF8 + b"\r\n" + document, feed_format)

    assert contents.listings == read_feed_bytes(document, feed_format).listings


def test_skips_a_row_with_extra_cells_and_reports_its_line():
    feed = CSV_FEED.replace(b'"1,600.00 USD"', b"1,600.00 USD")

    assert read_feed_bytes(feed).skips == [("line 3", SkipReason.MALFORMED_ROW)]


@pytest.mark.parametrize("clean_feed", [FEED, CSV_FEED], ids=["tabs", "commas"])
def test_reads_an_unquoted_cell_that_starts_with_a_quote(clean_feed):
    feed = clean_feed.replace(b"Shirt b", b'"Luna" shirt')

    assert read_feed_bytes(feed).listings[1].title == "Luna shirt"


def test_keeps_the_tsv_rows_between_an_unclosed_quote_and_an_inch_mark():
    feed = FEED.replace(b"Caf", b'"Caf').replace(b"Shirt b", b'Leggings 25"')

    titles = [listing.title for listing in read_feed_bytes(feed).listings]

    assert titles == ["Café shirt, lined", 'Leggings 25"']


@pytest.mark.parametrize("delimiter", ["\t", ","])
@pytest.mark.parametrize("column_name", ["title", "description"], ids=["inner", "last"])
def test_reads_a_quoted_cell_of_several_lines(delimiter, column_name):
    rows = (create_row("a", **{column_name: "One,\n\ntwo"}), create_row("b"))

    contents = read_feed_bytes(create_feed(*rows, delimiter=delimiter))

    assert [colorway.location for colorway in contents.colorways] == ["line 2", "line 5"]


@pytest.mark.parametrize("marker", ["N/A", "NULL", "-"])
def test_does_not_merge_products_by_a_null_marker_in_their_style_id(marker):
    feed = create_feed(*(row | {"item_group_id": marker} for row in ROWS))

    assert len(read_feed_bytes(feed).listings) == 2


def test_does_not_take_a_spreadsheet_error_for_a_relative_link():
    feed = create_feed(create_row("a", link="#N/A"))

    assert read_feed_bytes(feed).skips == [("line 2", SkipReason.MISSING_LINK)]


UNUSABLE_FEEDS = [
    (b"", FeedFormat.GOOGLE, "is empty"),
    (FEED.splitlines()[0], FeedFormat.GOOGLE, "has no items"),
    (b"<!DOCTYPE html><html><body>Not found</body></html>", FeedFormat.SHOPIFY, "HTML page"),
    (b"<Error><Code>AccessDenied</Code></Error>", FeedFormat.GOOGLE, "root element is <Error>"),
    (b"<feed>" + b"<product/>" * 500_000, FeedFormat.GOOGLE, "bytes without an <item>"),
    (b"<rss><item><title>&nbsp;</title></item></rss>", FeedFormat.GOOGLE, "'nbsp' not defined"),
    (b"a" * 5_000_000, FeedFormat.GOOGLE, "Line 1 exceeds"),
    (FEED.decode().encode("cp1252"), FeedFormat.GOOGLE, "not UTF-8"),
    (FEED.decode().encode("utf-16"), FeedFormat.GOOGLE, "not UTF-8"),
    (FEED.replace(b"price", b"cost"), FeedFormat.GOOGLE, "missing: 'price'"),
    (FEED, FeedFormat.AWIN, "missing: 'product_name'"),
    (FEED, FeedFormat.WOOCOMMERCE, "not UTF-8 JSON"),
    (load_fixture("shopify.json"), FeedFormat.GOOGLE, "is JSON"),
    (load_fixture("shopify.json"), FeedFormat.WOOCOMMERCE, "not a list of WooCommerce products"),
    (load_fixture("woocommerce.json"), FeedFormat.SHOPIFY, 'no "products" list'),
    (load_fixture("google_rss.xml"), FeedFormat.SHOPIFY_CSV, "is XML"),
    (FEED[:-20], FeedFormat.GOOGLE, "truncated: its last row, line 3"),
    (CSV_FEED.replace(b'lined"', b"lined"), FeedFormat.GOOGLE, "quote in the row at line 2"),
    (load_fixture("google_rss.xml")[:-30], FeedFormat.GOOGLE, "XML is truncated"),
    (load_fixture("shopify.json")[:-30], FeedFormat.SHOPIFY, "JSON is truncated"),
    (gzip.compress(FEED)[:-9], FeedFormat.GOOGLE, "archive is truncated"),
    (create_zip({"feed.txt": FEED})[:-30], FeedFormat.GOOGLE, "archive is truncated"),
    (create_zip({"a.txt": FEED, "b.txt": FEED}), FeedFormat.GOOGLE, "contains 2"),
    (create_zip({"xl/workbook.xml": b""}), FeedFormat.GOOGLE, "Excel workbook"),
]


@pytest.mark.parametrize(
    ("feed", "feed_format", "expected_message"),
    UNUSABLE_FEEDS,
    ids=[message for *_, message in UNUSABLE_FEEDS],
)
def test_names_the_cause_of_an_unusable_feed(feed, feed_format, expected_message):
    with pytest.raises(FeedError, match=expected_message):
        read_feed_bytes(feed, feed_format)


def test_stops_decompressing_at_the_limit(tmp_path):
    path = tmp_path / "feed.gz"
    path.write_bytes(gzip.compress(b"a" * 2000))

    with (
        pytest.raises(FeedError, match="more than 1,000 bytes"),
        open_feed_file(path, max_decompressed_bytes=1000),
    ):
        pass


def test_refuses_a_pipe():
    read_descriptor, write_descriptor = os.pipe()

    with (
        os.fdopen(read_descriptor),
        os.fdopen(write_descriptor, "w"),
        pytest.raises(FeedError, match="is a pipe"),
        open_feed_file(Path(f"/dev/fd/{read_descriptor}")),
    ):
        pass
