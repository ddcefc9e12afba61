"""Google Merchant Center feeds: RSS, Atom and delimited text. CJ exports use the same fields."""

from collections.abc import Iterator, Mapping
from datetime import UTC, datetime
from typing import BinaryIO

from huelark.catalog.feeds.delimited import read_delimited_rows
from huelark.catalog.feeds.files import seek_to_content
from huelark.catalog.feeds.records import FeedItem, ParsedRow, SkippedRow
from huelark.catalog.feeds.text import is_negative_value
from huelark.catalog.feeds.xml_documents import read_xml_items

COLUMNS = {
    "id": ["id"],
    "item_group_id": ["item_group_id"],
    "title": ["title"],
    "link": ["link"],
    "image_link": ["image_link"],
    "price": ["price"],
    "sale_price": ["sale_price"],
    "sale_price_effective_date": ["sale_price_effective_date"],
    "currency": ["currency"],
    "availability": ["availability"],
    "color": ["color", "colour"],
    "size": ["size"],
    "product_type": ["product_type"],
    "google_product_category": ["google_product_category"],
    "gender": ["gender"],
    "age_group": ["age_group"],
}
REQUIRED_FIELDS = ("title", "link", "image_link", "price")


def parse_google_feed(file: BinaryIO) -> Iterator[ParsedRow]:
    rows = (
        read_xml_items(file, COLUMNS)
        if seek_to_content(file).startswith(b"<")
        else read_delimited_rows(file, COLUMNS, REQUIRED_FIELDS)
    )
    for row in rows:
        yield row if isinstance(row, SkippedRow) else _create_item(*row)


def _create_item(location: str, fields: Mapping[str, str]) -> FeedItem:
    is_sale_active = _is_current_period(fields["sale_price_effective_date"])
    return FeedItem(
        location=location,
        item_id=fields["id"],
        style_id=fields["item_group_id"],
        title=fields["title"],
        color_name=fields["color"],
        size=fields["size"],
        price=fields["price"],
        sale_price=fields["sale_price"] if is_sale_active else "",
        currency=fields["currency"],
        image_url=fields["image_link"],
        product_url=fields["link"],
        is_available=not is_negative_value(fields["availability"]),
        product_types=(fields["product_type"], fields["google_product_category"]),
        gender=fields["gender"],
        age_group=fields["age_group"],
    )


def _is_current_period(period: str) -> bool:
    """Report whether now lies in an ISO 8601 "start/end" period. An empty one is unbounded."""
    if not period:
        return True
    try:
        start, end = (datetime.fromisoformat(part.strip()) for part in period.split("/"))
    except ValueError:
        # The regular price never understates what the shopper pays.
        return False
    start, end = (time if time.tzinfo else time.replace(tzinfo=UTC) for time in (start, end))
    return start <= datetime.now(UTC) <= end
