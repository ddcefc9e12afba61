"""Downloads a retailer's feed into one file. The pages of a store's API are concatenated."""

import json
import re
from collections.abc import Iterator
from dataclasses import dataclass, field
from itertools import count
from pathlib import Path
from tempfile import NamedTemporaryFile
from typing import IO, Any, NamedTuple

import httpx

from huelark.catalog.downloads.downloader import Downloader, DownloadLimits
from huelark.catalog.errors import FeedError
from huelark.catalog.feeds.files import open_feed_file
from huelark.catalog.feeds.records import FeedFormat
from huelark.catalog.limits import MAX_FEED_BYTES, MAX_FEED_PAGE_BYTES

# Shopify's 429 can last minutes and has no Retry-After. Nine attempts span about four minutes.
FILE_LIMITS = DownloadLimits(MAX_FEED_BYTES, timeout_seconds=1800, max_rate_limited_attempt_count=9)
PAGE_LIMITS = DownloadLimits(
    MAX_FEED_PAGE_BYTES, timeout_seconds=120, max_rate_limited_attempt_count=9
)
SHOPIFY_PAGE_SIZE = 250
# Shopify answers 400 when page × limit exceeds this.
SHOPIFY_MAX_PRODUCT_COUNT = 25_000
SHOPIFY_PAGE_INTERVAL_SECONDS = 0.25
WOOCOMMERCE_PAGE_SIZE = 100
WOOCOMMERCE_MAX_PAGE_COUNT = 2000
WOOCOMMERCE_PRODUCTS_PATH = "/wp-json/wc/store/v1/products"


@dataclass
class FeedDownload:
    # The currency that the store said it served, which can depend on the caller's country.
    currency: str | None = None
    warnings: list[str] = field(default_factory=list)


class BaseUrls(NamedTuple):
    site_url: str | None
    image_base_url: str | None


def download_feed(
    downloader: Downloader, feed_format: FeedFormat, source_url: str, output: IO[bytes]
) -> FeedDownload:
    if feed_format is FeedFormat.SHOPIFY:
        return _download_shopify_pages(downloader, httpx.URL(source_url), output)
    if feed_format is FeedFormat.WOOCOMMERCE:
        _download_woocommerce_pages(downloader, httpx.URL(source_url), output)
    else:
        downloader.download(source_url, output, FILE_LIMITS)
    return FeedDownload()


def derive_base_urls(feed_format: FeedFormat, source_url: str) -> BaseUrls:
    """Return the bases of relative links for a retailer that has no site URL."""
    if feed_format in (FeedFormat.AWIN, FeedFormat.SHOPIFY_CSV):
        # These files are served by a network or a file host rather than by the store.
        return BaseUrls(None, None)
    # Links are public, so the parts of the source that can hold a key are removed.
    url = httpx.URL(source_url).copy_with(userinfo=b"", query=None, fragment=None)
    if feed_format is FeedFormat.SHOPIFY:
        store_path = re.sub(r"(/collections/[^/]+)?(/[^/]+\.json)?/?$", "", url.path)
        return BaseUrls(str(url.copy_with(path=f"{store_path}/")), None)
    # Images can be in the feed's directory. Product pages are not, and the path can hold a key.
    return BaseUrls(str(url.copy_with(path="/")), str(url))


def _download_shopify_pages(
    downloader: Downloader, url: httpx.URL, output: IO[bytes]
) -> FeedDownload:
    if not url.path.endswith(".json"):
        url = url.copy_with(path=url.path.rstrip("/") + "/products.json")
    download = FeedDownload()
    pages = _iterate_pages(downloader, url.copy_set_param("limit", SHOPIFY_PAGE_SIZE), "products")
    for page_number, products, response in pages:
        _append_page(output, {"products": products})
        currency = re.search(
            r"\bcart_currency=([A-Z]{3})\b", response.headers.get("Set-Cookie", "")
        )
        download.currency = currency[1] if currency else download.currency
        if len(products) != SHOPIFY_PAGE_SIZE:
            break
        if page_number * SHOPIFY_PAGE_SIZE >= SHOPIFY_MAX_PRODUCT_COUNT:
            download.warnings.append(
                f"Shopify serves only the first {SHOPIFY_MAX_PRODUCT_COUNT:,} products. "
                "Use the store's shopify-csv export or Google feed to list the rest."
            )
            break
        downloader.sleep(SHOPIFY_PAGE_INTERVAL_SECONDS)
    return download


def _download_woocommerce_pages(downloader: Downloader, url: httpx.URL, output: IO[bytes]) -> None:
    if "wc/store" not in f"{url.path}{url.params.get('rest_route')}" and ".json" not in url.path:
        url = url.copy_with(path=url.path.rstrip("/") + WOOCOMMERCE_PRODUCTS_PATH)
    url = url.copy_set_param("per_page", WOOCOMMERCE_PAGE_SIZE)

    has_variations = False
    for products in _iterate_woocommerce_pages(downloader, url):
        _append_page(output, products)
        has_variations = has_variations or any(product.get("variations") for product in products)
    if has_variations:
        variations_url = url.copy_set_param("type", "variation")
        for products in _iterate_woocommerce_pages(downloader, variations_url):
            # Older versions ignore the parameter and list the parents again.
            _append_page(output, [item for item in products if item.get("type") == "variation"])


def _iterate_woocommerce_pages(
    downloader: Downloader, url: httpx.URL
) -> Iterator[list[dict[str, Any]]]:
    for page_number, products, response in _iterate_pages(downloader, url, None):
        yield products
        total_pages = response.headers.get("X-WP-TotalPages", "")
        if not total_pages.isdecimal():
            if len(products) != WOOCOMMERCE_PAGE_SIZE:
                return
        elif page_number >= int(total_pages):
            return
        elif not products:
            raise FeedError(f"The feed is truncated: page {page_number} of {total_pages} is empty.")
        if page_number == WOOCOMMERCE_MAX_PAGE_COUNT:
            raise FeedError(f"The store has more than {WOOCOMMERCE_MAX_PAGE_COUNT:,} pages.")


def _iterate_pages(
    downloader: Downloader, url: httpx.URL, list_key: str | None
) -> Iterator[tuple[int, list[dict[str, Any]], httpx.Response]]:
    """Yield pages until the caller stops."""
    previous_ids = None
    for page_number in count(1):
        with NamedTemporaryFile() as file:
            page_url = str(url.copy_set_param("page", page_number))
            response = downloader.download(page_url, file, PAGE_LIMITS)
            products = _read_page(Path(file.name), page_number, list_key)

        product_ids = [product.get("id") for product in products]
        if product_ids == previous_ids:
            raise FeedError(f"The store ignores paging: page {page_number} repeats the one before.")
        previous_ids = product_ids
        yield page_number, products, response


def _read_page(path: Path, page_number: int, list_key: str | None) -> list[dict[str, Any]]:
    with open_feed_file(path, MAX_FEED_PAGE_BYTES) as file:
        try:
            document = json.load(file)
        except (ValueError, RecursionError):
            raise FeedError(f"Page {page_number} of the feed is truncated or not JSON.") from None
    products = document.get(list_key) if isinstance(document, dict) else document
    if not isinstance(products, list) or not all(isinstance(item, dict) for item in products):
        raise FeedError(f"Page {page_number} is not a list of products. Check the feed's format.")
    return products


def _append_page(output: IO[bytes], page: object) -> None:
    output.write(json.dumps(page).encode() + b"\n")
    if output.tell() > MAX_FEED_BYTES:
        raise FeedError(f"The feed is larger than {MAX_FEED_BYTES:,} bytes.")
