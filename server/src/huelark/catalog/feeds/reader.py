"""Reads a feed file of any format into colorways. `catalog check` and the sync both start here."""

from collections.abc import Callable, Iterator
from contextlib import closing, contextmanager, suppress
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
    FeedItem,
    FeedOptions,
    InvalidItemError,
    ParsedRow,
    SkippedRow,
    SkipReason,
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


class FeedObserver(Protocol):
    def record_row(self) -> None: ...

    def record_skip(self, row: SkippedRow) -> None: ...


@contextmanager
def read_feed(
    path: Path, feed_format: FeedFormat, options: FeedOptions, observer: FeedObserver
) -> Iterator[ColorwayIndex]:
    """Raise FeedError, before yielding anything, if the file is unusable or has no items."""
    with closing(ColorwayIndex()) as index:
        has_rows = False
        with open_feed_file(path) as file:
            for row in PARSERS[feed_format](file):
                if not has_rows:
                    # Checked after the first row, so that a wrong format is reported first.
                    validate_feed_options(feed_format, options)
                    has_rows = True
                observer.record_row()
                skipped_row = _add_item(index, row, options) if isinstance(row, FeedItem) else row
                if skipped_row:
                    observer.record_skip(skipped_row)
        if not has_rows:
            raise FeedError("The feed has no items.")
        index.group_variants()
        yield index


def validate_feed_options(feed_format: FeedFormat, options: FeedOptions) -> None:
    values = {"--currency": options.currency, "--site-url": options.site_url}
    missing_options = [option for option, value in values.items() if not value]
    if feed_format in SHOPIFY_FORMATS and missing_options:
        raise FeedError(
            f"A {feed_format} feed has no currency or product links: "
            f"pass {' and '.join(missing_options)}."
        )


def _add_item(index: ColorwayIndex, item: FeedItem, options: FeedOptions) -> SkippedRow | None:
    try:
        listing = create_listing(item, options)
    except InvalidItemError as error:
        with suppress(InvalidItemError):
            index.add_unlisted_variant(item, resolve_image_url(item, options))
        return SkippedRow(item.location, error.reason, str(error))

    if index.add_variant(item, listing):
        return None
    detail = f"an earlier item has the id {item.item_id[:60]!r}"
    return SkippedRow(item.location, SkipReason.DUPLICATE_ID, detail)
