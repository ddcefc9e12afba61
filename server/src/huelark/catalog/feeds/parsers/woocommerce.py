"""The products endpoint of the WooCommerce Store API."""

from collections.abc import Iterator
from contextlib import closing
from dataclasses import replace
from decimal import Decimal
from typing import BinaryIO
from urllib.parse import unquote, urlencode

from pydantic import Field

from huelark.catalog.errors import FeedError
from huelark.catalog.feeds.files import seek_to_content
from huelark.catalog.feeds.item_store import ItemStore
from huelark.catalog.feeds.json_documents import FeedModel, read_json_products, read_json_values
from huelark.catalog.feeds.records import FeedItem, ParsedRow, SkippedRow
from huelark.catalog.feeds.variant_options import find_color_name, has_only_size_options


class WooPrices(FeedModel):
    # In minor units, with any sale applied.
    price: str | None = Field(None, pattern=r"^[0-9]{0,18}$")
    currency_code: str = ""
    currency_minor_unit: int = Field(ge=0, le=8)


class WooImage(FeedModel):
    src: str


class WooTerm(FeedModel):
    name: str
    slug: str = ""


class WooAttribute(FeedModel):
    name: str
    taxonomy: str | None = None
    terms: tuple[WooTerm, ...] = ()


class WooAttributeValue(FeedModel):
    name: str
    # A term's slug, or null for "any value".
    value: str | None = None


class WooVariationReference(FeedModel):
    id: str
    attributes: tuple[WooAttributeValue, ...] = ()


class WooProduct(FeedModel):
    id: str
    name: str
    type: str = "simple"
    parent: str | None = None
    # On a variation: "Color: Red, Size: M".
    variation: str = ""
    permalink: str
    prices: WooPrices
    is_in_stock: bool = True
    images: tuple[WooImage, ...] = ()
    categories: tuple[WooTerm, ...] = ()
    tags: tuple[WooTerm, ...] = ()
    attributes: tuple[WooAttribute, ...] = ()
    variations: tuple[WooVariationReference, ...] = ()


def parse_woocommerce_feed(file: BinaryIO) -> Iterator[ParsedRow]:
    """Join variations, which have the price, stock and image, to parents, which have the rest."""
    with closing(ItemStore()) as variations:
        variations.add_items(
            _create_item(*row)
            for row in _read_products(file)
            if not isinstance(row, SkippedRow) and row[1].type == "variation"
        )
        yield from _expand_parents(file, variations)
        yield from variations.iterate_unclaimed_items()


def _expand_parents(file: BinaryIO, variations: ItemStore) -> Iterator[ParsedRow]:
    for row in _read_products(file):
        if isinstance(row, SkippedRow):
            yield row
            continue
        location, product = row
        if product.type == "variation":
            continue
        parent_item = _create_item(location, product)
        if not product.variations:
            yield parent_item
        for variation_number, reference in enumerate(product.variations, start=1):
            item = _create_variation_item(parent_item, product, reference)
            item.location = f"{location}, variation {variation_number}"
            variation_item = variations.claim_item(reference.id)
            yield _merge_variation(item, variation_item) if variation_item else item


def _read_products(file: BinaryIO) -> Iterator[tuple[str, WooProduct] | SkippedRow]:
    # The endpoint returns a list, or a single object when it is given an id.
    if seek_to_content(file).startswith(b"["):
        return read_json_products(file, "item", WooProduct)
    if next(read_json_values(file, "prices"), None) is None:
        raise FeedError("The JSON is not a list of WooCommerce products. Check the feed's format.")
    return read_json_products(file, "", WooProduct)


def _create_item(location: str, product: WooProduct) -> FeedItem:
    prices = product.prices
    amount = Decimal(prices.price or 0).scaleb(-prices.currency_minor_unit)
    options = {
        attribute.name: attribute.terms[0].name
        for attribute in product.attributes
        if len(attribute.terms) == 1
    }
    for option in product.variation.split(", "):
        name, _, value = option.partition(": ")
        options[name] = value
    return FeedItem(
        location=location,
        item_id=product.id,
        style_id=product.parent if product.parent and product.parent != "0" else product.id,
        title=product.name,
        color_name=find_color_name(options),
        # Four decimals cannot be mistaken for a thousands group, as three can.
        price=f"{amount:.4f}",
        currency=prices.currency_code,
        image_url=product.images[0].src if product.images else "",
        product_url=product.permalink,
        is_available=product.is_in_stock,
        product_types=tuple(category.name for category in product.categories),
        tags=", ".join(tag.name for tag in product.tags),
    )


def _create_variation_item(
    parent_item: FeedItem, product: WooProduct, reference: WooVariationReference
) -> FeedItem:
    slugs = {attribute.name: attribute.value for attribute in reference.attributes}
    options: dict[str, str] = {}
    query: dict[str, str] = {}
    for attribute in product.attributes:
        if slug := slugs.get(attribute.name):
            term_names = (term.name for term in attribute.terms if term.slug == slug)
            options[attribute.name] = next(term_names, slug)
            parameter = attribute.taxonomy or attribute.name.lower().replace(" ", "-")
            query[f"attribute_{parameter}"] = unquote(slug)

    separator = "&" if "?" in product.permalink else "?"
    return replace(
        parent_item,
        item_id=reference.id,
        color_name=find_color_name(options) or parent_item.color_name,
        size=" ".join(options.values()) if has_only_size_options(options) else "",
        product_url=product.permalink + (separator + urlencode(query) if query else ""),
    )


def _merge_variation(item: FeedItem, variation_item: FeedItem) -> FeedItem:
    # The API repeats the parent's image on a variation that has none. Sizes share one image.
    has_variant_image = not item.size and variation_item.image_url not in ("", item.image_url)
    return replace(
        item,
        price=variation_item.price,
        product_url=variation_item.product_url,
        is_available=variation_item.is_available,
        image_url=variation_item.image_url if has_variant_image else item.image_url,
        has_variant_image=has_variant_image,
    )
