"""The records that pass between the steps of reading a feed."""

from dataclasses import dataclass
from decimal import Decimal
from enum import StrEnum
from hashlib import blake2b
from typing import NamedTuple

from huelark.products.taxonomy import Category, Department


class FeedFormat(StrEnum):
    GOOGLE = "google"
    SHOPIFY = "shopify"
    SHOPIFY_CSV = "shopify-csv"
    WOOCOMMERCE = "woocommerce"
    AWIN = "awin"


@dataclass(frozen=True)
class FeedOptions:
    """Values that a feed can omit."""

    currency: str | None = None
    # The base of relative links.
    site_url: str | None = None
    default_category: Category | None = None
    default_department: Department | None = None
    # The base of relative image links when it differs from `site_url`.
    image_base_url: str | None = None


@dataclass(slots=True, kw_only=True)
class FeedItem:
    """One size of one color, unvalidated. Every parser yields this type."""

    # Where the operator finds it in the feed: "line 12" or "product 3, variant 2".
    location: str
    item_id: str
    style_id: str = ""
    title: str
    color_name: str = ""
    size: str = ""
    price: str
    sale_price: str = ""
    currency: str = ""
    image_url: str
    # True when the feed assigns the image to this variant rather than to the whole style.
    has_variant_image: bool = False
    product_url: str
    is_available: bool = True
    # Category paths such as "Women > Tops", most reliable first.
    product_types: tuple[str, ...] = ()
    tags: str = ""
    gender: str = ""
    age_group: str = ""


class Listing(NamedTuple):
    """A validated item, which becomes a product once its color is known."""

    title: str
    price_amount: Decimal
    currency: str
    image_url: str
    product_url: str
    category: Category
    department: Department | None
    color_name: str


class Colorway(NamedTuple):
    """One color of one style, with its sizes collapsed.

    Its values are the text that the colorway index stores, which PostgreSQL's COPY takes as is.
    """

    key: str
    location: str
    title: str
    price_amount: str
    currency: str
    image_url: str
    product_url: str
    category: str
    department: str | None
    color_name: str
    # Set when the feed's color is itself #RRGGBB, which makes measuring unnecessary.
    feed_color_hex: str | None
    # The ImageOutcome of `image_url`. Each is None until the image is measured.
    image_color_hex: str | None
    image_color_name: str | None
    image_skip_reason: str | None
    image_skip_detail: str | None

    @property
    def external_id(self) -> str:
        """Identifies the product across syncs. The hash gives untrusted text a fixed size."""
        return blake2b(self.key.encode(), digest_size=12).hexdigest()

    @property
    def listing(self) -> Listing:
        return Listing(
            self.title,
            Decimal(self.price_amount),
            self.currency,
            self.image_url,
            self.product_url,
            Category(self.category),
            Department(self.department) if self.department else None,
            self.color_name,
        )


class ProductImage(NamedTuple):
    url: str
    title: str
    category: Category
    # The colors that the image may show, in lower case, including those that are sold out.
    color_names: list[str]
    # Set when an earlier sync measured the image.
    known_color_hex: str | None


class ImageOutcome(NamedTuple):
    """What measuring an image found: a color, or the reason that it has none."""

    url: str
    color_hex: str | None = None
    # Which of the image's `color_names` it shows.
    color_name: str | None = None
    skip_reason: str | None = None
    skip_detail: str = ""


class SkipReason(StrEnum):
    MALFORMED_ROW = "malformed_row"
    DUPLICATE_ID = "duplicate_id"
    UNAVAILABLE = "unavailable"
    MISSING_TITLE = "missing_title"
    MISSING_PRICE = "missing_price"
    INVALID_PRICE = "invalid_price"
    MISSING_CURRENCY = "missing_currency"
    MISSING_IMAGE = "missing_image"
    MISSING_LINK = "missing_link"
    INVALID_URL = "invalid_url"
    IMAGE_DOWNLOAD_FAILED = "image_download_failed"
    INVALID_IMAGE = "invalid_image"
    SHARED_IMAGE = "shared_image"


@dataclass(frozen=True)
class SkippedRow:
    location: str
    reason: SkipReason
    detail: str

    def __str__(self) -> str:
        return f"{self.location}: {self.reason}: {self.detail}"


class InvalidItemError(Exception):
    """One item cannot be listed. The rest of the feed is unaffected."""

    def __init__(self, reason: SkipReason, detail: str) -> None:
        super().__init__(detail)
        self.reason = reason


ParsedRow = FeedItem | SkippedRow
