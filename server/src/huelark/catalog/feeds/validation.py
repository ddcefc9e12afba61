"""Validates and normalizes an item, in the same way for every format."""

import re

from huelark.catalog.feeds.classification import classify_category, classify_department
from huelark.catalog.feeds.prices import select_price
from huelark.catalog.feeds.records import (
    FeedItem,
    FeedOptions,
    InvalidItemError,
    Listing,
    SkipReason,
)
from huelark.catalog.feeds.text import clean_text
from huelark.catalog.feeds.urls import resolve_url


def create_listing(item: FeedItem, options: FeedOptions) -> Listing:
    """Raise InvalidItemError if `item` cannot be listed."""
    if not item.is_available:
        raise InvalidItemError(SkipReason.UNAVAILABLE, "the item is out of stock or unpublished")
    title = normalize_title(item)
    if not title:
        raise InvalidItemError(SkipReason.MISSING_TITLE, "the title is empty")
    price = select_price(item.price, item.sale_price, item.currency or options.currency or "")
    image_url = resolve_image_url(item, options)
    if not item.product_url:
        raise InvalidItemError(SkipReason.MISSING_LINK, "the product link is empty")

    category = classify_category(item, options.default_category)
    return Listing(
        title=title,
        price_amount=price.amount,
        currency=price.currency,
        image_url=image_url,
        product_url=resolve_url(item.product_url, options.site_url, "product link"),
        category=category,
        department=classify_department(item, category, options.default_department),
        color_name=clean_text(item.color_name),
    )


def resolve_image_url(item: FeedItem, options: FeedOptions) -> str:
    if not item.image_url:
        raise InvalidItemError(SkipReason.MISSING_IMAGE, "the image link is empty")
    return resolve_url(item.image_url, options.image_base_url or options.site_url, "image link")


def normalize_title(item: FeedItem) -> str:
    """Drop a trailing size ("Linen shirt - Size M"), because a product stands for all sizes."""
    title = clean_text(item.title)
    size = item.size.casefold()
    if not size or not title.casefold().removesuffix(")").endswith(size):
        return title
    size_suffix = rf"(\s[-–/|]\s|,\s|\s\(|\s(?=size))(size:?\s)?{re.escape(item.size)}\)?$"
    return re.sub(size_suffix, "", title, flags=re.IGNORECASE) or title
