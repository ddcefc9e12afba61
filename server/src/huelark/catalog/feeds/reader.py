"""Reads a feed file of any format into colorways. `catalog check` and the sync both start here."""

from collections.abc import Callable, Iterator
from contextlib import closing, contextmanager, suppress
from itertools import islice
from pathlib import Path
from typing import BinaryIO, Protocol

from huelark.catalog.errors import FeedError
from huelark.catalog.feeds.colorway_index import ColorwayIndex
from huelark.catalog.feeds.files import open_feed_file
from huelark.catalog.feeds.parsers.awin import parse_awin_feed
from huelark.catalog.feeds.parsers.google import parse_google_feed
from huelark.catalog.feeds.parsers.shopify import parse_shopify_feed
from huelark.catalog.feeds.parsers.shopify_csv import parse_shopify_csv_feed
from huelark.catalog.feeds.parsers.woocommerce import parse_woocommerce_feed
from huelark.catalog.feeds.records import (
    FeedFormat,
    FeedOptions,
    InvalidItemError,
    ParsedRow,
    SkippedRow,
)
from huelark.catalog.feeds.validation import create_listing, resolve_image_url

PARSERS: dict[FeedFormat, Callable[[BinaryIO], Iterator[ParsedRow]]] = {
    FeedFormat.GOOGLE: parse_google_feed,
    FeedFormat.SHOPIFY: parse_shopify_feed,
    FeedFormat.SHOPIFY_CSV: parse_shopify_csv_feed,
    FeedFormat.WOOCOMMERCE: parse_woocommerce_feed,
    FeedFormat.AWIN: parse_awin_feed,
}
# These formats have neither a currency nor product links.
SHOPIFY_FORMATS = (FeedFormat.SHOPIFY, FeedFormat.SHOPIFY_CSV)
# Running each step over a batch takes less CPU time than running all steps for each row.
BATCH_SIZE = 100


class FeedObserver(Protocol):
    def record_rows(self, row_count: int) -> None: ...

    def record_skip(self, row: SkippedRow) -> None: ...


@contextmanager
def read_feed(
    path: Path, feed_format: FeedFormat, options: FeedOptions, observer: FeedObserver
) -> Iterator[ColorwayIndex]:
    """Raise FeedError, before yielding anything, if the file is unusable or has no items."""
    with closing(ColorwayIndex()) as index:
        with open_feed_file(path) as file:
            rows = PARSERS[feed_format](file)
            batch = list(islice(rows, BATCH_SIZE))
            if not batch:
                raise FeedError("The feed has no items.")
            # Checked after the first rows, so that a wrong format is reported first.
            validate_feed_options(feed_format, options)
            while batch:
                _add_rows(index, batch, options, observer)
                batch = list(islice(rows, BATCH_SIZE))
        index.group_variants()
        for skipped_row in index.iterate_duplicate_rows():
            observer.record_skip(skipped_row)
        yield index


def validate_feed_options(feed_format: FeedFormat, options: FeedOptions) -> None:
    values = {"--currency": options.currency, "--site-url": options.site_url}
    missing_options = [option for option, value in values.items() if not value]
    if feed_format in SHOPIFY_FORMATS and missing_options:
        raise FeedError(
            f"A {feed_format} feed has no currency or product links: "
            f"pass {' and '.join(missing_options)}."
        )


def _add_rows(
    index: ColorwayIndex, rows: list[ParsedRow], options: FeedOptions, observer: FeedObserver
) -> None:
    variants = []
    for row in rows:
        if isinstance(row, SkippedRow):
            observer.record_skip(row)
            continue
        try:
            variants.append((row, create_listing(row, options)))
        except InvalidItemError as error:
            observer.record_skip(SkippedRow(row.location, error.reason, str(error)))
            with suppress(InvalidItemError):
                index.add_unlisted_variant(row, resolve_image_url(row, options))
    index.add_variants(variants)
    observer.record_rows(len(rows))
