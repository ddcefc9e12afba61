"""Shopify's product CSV export, with either the old or the new header names."""

from collections.abc import Iterator, Mapping
from typing import BinaryIO

from huelark.catalog.feeds.delimited import read_delimited_rows
from huelark.catalog.feeds.records import FeedItem, ParsedRow, SkippedRow
from huelark.catalog.feeds.text import is_negative_value
from huelark.catalog.feeds.variant_options import find_color_name, has_only_size_options

OPTION_NUMBERS = (1, 2, 3)
COLUMNS = {
    "handle": ["Handle", "URL handle"],
    "title": ["Title"],
    "type": ["Type"],
    "category": ["Product Category"],
    "google_category": ["Google Shopping / Google Product Category"],
    "gender": ["Google Shopping / Gender"],
    "age_group": ["Google Shopping / Age Group"],
    "tags": ["Tags"],
    "published": ["Published", "Published on online store"],
    "status": ["Status"],
    "price": ["Variant Price", "Price"],
    "inventory_tracker": ["Variant Inventory Tracker", "Inventory tracker"],
    "inventory_quantity": ["Variant Inventory Qty", "Inventory quantity"],
    "inventory_policy": ["Variant Inventory Policy", "Continue selling when out of stock"],
    "product_image": ["Image Src", "Product image URL"],
    "variant_image": ["Variant Image", "Variant image URL"],
    **{f"option{number}_name": [f"Option{number} Name"] for number in OPTION_NUMBERS},
    **{f"option{number}_value": [f"Option{number} Value"] for number in OPTION_NUMBERS},
}
REQUIRED_FIELDS = ("handle", "title", "price")


def parse_shopify_csv_feed(file: BinaryIO) -> Iterator[ParsedRow]:
    product: Mapping[str, str] | None = None
    for row in read_delimited_rows(file, COLUMNS, REQUIRED_FIELDS):
        if isinstance(row, SkippedRow):
            yield row
            continue
        location, fields = row
        # Only a product's first row has its title, type, option names and main image.
        if product is None or fields["handle"] != product["handle"]:
            product = fields
        is_image_row = not (fields["price"] or fields["option1_value"] or fields["title"])
        if not is_image_row:
            yield _create_item(location, product, fields)


def _create_item(location: str, product: Mapping[str, str], variant: Mapping[str, str]) -> FeedItem:
    handle = product["handle"]
    values = [variant[f"option{number}_value"] for number in OPTION_NUMBERS]
    names = [product[f"option{number}_name"] for number in OPTION_NUMBERS]
    options = {name: value for name, value in zip(names, values, strict=True) if name}
    variant_image_url = "" if has_only_size_options(options) else variant["variant_image"]
    is_published = not (
        is_negative_value(product["published"]) or is_negative_value(product["status"])
    )
    return FeedItem(
        location=location,
        item_id="/".join(filter(None, [handle, *values])),
        style_id=handle,
        title=product["title"],
        color_name=find_color_name(options),
        price=variant["price"],
        image_url=variant_image_url or product["product_image"] or variant["variant_image"],
        has_variant_image=bool(variant_image_url),
        product_url=f"products/{handle}" if handle else "",
        is_available=is_published and not _is_sold_out(variant),
        product_types=(product["category"], product["type"], product["google_category"]),
        tags=product["tags"],
        gender=product["gender"],
        age_group=product["age_group"],
    )


def _is_sold_out(variant: Mapping[str, str]) -> bool:
    quantity = variant["inventory_quantity"]
    # An oversold variant has a negative quantity.
    has_no_stock = is_negative_value(quantity) or "-" in quantity
    return (
        has_no_stock
        and bool(variant["inventory_tracker"])
        and is_negative_value(variant["inventory_policy"])
    )
