"""Awin product feeds. The publisher chooses the columns, so most have alternatives."""

from collections.abc import Iterator, Mapping
from typing import BinaryIO

from huelark.catalog.feeds.delimited import read_delimited_rows
from huelark.catalog.feeds.records import FeedItem, ParsedRow, SkippedRow
from huelark.catalog.feeds.text import is_negative_value

COLUMNS = {
    "id": ["aw_product_id", "merchant_product_id"],
    "parent_id": ["parent_product_id"],
    "title": ["product_name"],
    "link": ["aw_deep_link", "merchant_deep_link"],
    "image": ["merchant_image_url", "large_image", "image_url", "aw_image_url"],
    "awin_image": ["aw_image_url"],
    "price": ["search_price", "store_price", "display_price"],
    "currency": ["currency"],
    "in_stock": ["in_stock"],
    "stock_status": ["stock_status"],
    "is_for_sale": ["is_for_sale"],
    "color": ["colour", "color"],
    "size": ["Fashion:size", "size"],
    "product_type": ["product_type", "merchant_product_category_path"],
    "merchant_category": ["merchant_category"],
    "awin_category": ["category_name"],
    "keywords": ["keywords"],
    "gender": ["Fashion:suitable_for", "gender"],
}
REQUIRED_FIELDS = ("title", "link", "image", "price")
AVAILABILITY_FIELDS = ("in_stock", "stock_status", "is_for_sale")


def parse_awin_feed(file: BinaryIO) -> Iterator[ParsedRow]:
    for row in read_delimited_rows(file, COLUMNS, REQUIRED_FIELDS):
        yield row if isinstance(row, SkippedRow) else _create_item(*row)


def _create_item(location: str, fields: Mapping[str, str]) -> FeedItem:
    return FeedItem(
        location=location,
        item_id=fields["id"],
        style_id=fields["parent_id"],
        title=fields["title"],
        color_name=fields["color"],
        size=fields["size"],
        price=fields["price"],
        currency=fields["currency"],
        image_url=fields["image"] or fields["awin_image"],
        product_url=fields["link"],
        is_available=not any(is_negative_value(fields[name]) for name in AVAILABILITY_FIELDS),
        # Awin's own category is last: it can file women's leggings under "Men's Clothing".
        product_types=(
            fields["product_type"],
            fields["merchant_category"],
            fields["awin_category"],
        ),
        tags=fields["keywords"],
        gender=fields["gender"],
    )
