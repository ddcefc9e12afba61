"""The /products.json endpoint of a Shopify storefront."""

from collections.abc import Iterator
from typing import BinaryIO

from huelark.catalog.errors import FeedError
from huelark.catalog.feeds.json_documents import FeedModel, read_json_products, read_json_values
from huelark.catalog.feeds.records import FeedItem, ParsedRow, SkippedRow, SkipReason
from huelark.catalog.feeds.variant_options import find_color_name, has_only_size_options


class ShopifyImage(FeedModel):
    src: str
    variant_ids: tuple[str, ...] = ()


class ShopifyOption(FeedModel):
    name: str


class ShopifyVariant(FeedModel):
    id: str
    price: str | None = None
    available: bool = True
    option1: str | None = None
    option2: str | None = None
    option3: str | None = None
    featured_image: ShopifyImage | None = None


class ShopifyProduct(FeedModel):
    id: str
    title: str
    handle: str
    product_type: str | None = None
    tags: list[str] | str | None = None
    options: tuple[ShopifyOption, ...] = ()
    images: tuple[ShopifyImage, ...] = ()
    variants: list[ShopifyVariant]


def parse_shopify_feed(file: BinaryIO) -> Iterator[ParsedRow]:
    if next(read_json_values(file, "products.item"), None) is None:
        raise FeedError('The JSON has no "products" list, or the list is empty.')

    for row in read_json_products(file, "products.item", ShopifyProduct):
        if isinstance(row, SkippedRow):
            yield row
            continue
        location, product = row
        if not product.variants:
            yield SkippedRow(location, SkipReason.MISSING_PRICE, "the product has no variants")
        for variant_number, variant in enumerate(product.variants, start=1):
            yield _create_item(f"{location}, variant {variant_number}", product, variant)


def _create_item(location: str, product: ShopifyProduct, variant: ShopifyVariant) -> FeedItem:
    values = (variant.option1, variant.option2, variant.option3)
    options = {
        option.name: value or "" for option, value in zip(product.options, values, strict=False)
    }
    variant_image = None if has_only_size_options(options) else _find_image(product, variant)
    image = variant_image or next(iter(product.images), variant.featured_image)
    return FeedItem(
        location=location,
        item_id=variant.id,
        style_id=product.id,
        title=product.title,
        color_name=find_color_name(options),
        price=variant.price or "",
        image_url=image.src if image else "",
        has_variant_image=variant_image is not None,
        product_url=f"products/{product.handle}?variant={variant.id}",
        is_available=variant.available,
        product_types=(product.product_type or "",),
        tags=", ".join(product.tags) if isinstance(product.tags, list) else product.tags or "",
    )


def _find_image(product: ShopifyProduct, variant: ShopifyVariant) -> ShopifyImage | None:
    linked_images = (image for image in product.images if variant.id in image.variant_ids)
    return variant.featured_image or next(linked_images, None)
