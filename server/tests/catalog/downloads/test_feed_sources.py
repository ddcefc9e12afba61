import json
from io import BytesIO

import pytest

from huelark.catalog.downloads.feed_sources import derive_base_urls, download_feed
from huelark.catalog.errors import FeedError
from huelark.catalog.feeds.records import FeedFormat
from tests.catalog.feed_files import create_shopify_product, load_fixture, read_feed_bytes
from tests.catalog.store_server import Response, create_json_response

WOOCOMMERCE_PATH = "/wp-json/wc/store/v1/products"


@pytest.fixture
def read_store(downloader, store):
    def read(feed_format):
        output = BytesIO()
        download_feed(downloader, feed_format, store.url, output)
        return read_feed_bytes(output.getvalue(), feed_format)

    return read


def create_shopify_route(product_count, create_product=create_shopify_product):
    def respond(request):
        limit, page = int(request.query["limit"]), int(request.query["page"])
        if page * limit > 25_000:
            return Response(status=400)
        product_ids = range(product_count)[(page - 1) * limit : page * limit]
        return create_json_response({"products": list(map(create_product, product_ids))})

    return respond


@pytest.mark.parametrize(("product_count", "expected_page_count"), [(3, 1), (250, 2), (251, 2)])
def test_reads_shopify_pages_until_a_short_one(
    store, read_store, product_count, expected_page_count
):
    store.routes["/products.json"] = create_shopify_route(product_count)

    contents = read_store(FeedFormat.SHOPIFY)

    assert (len(contents.listings), len(store.requests)) == (product_count, expected_page_count)


def test_stops_with_a_warning_at_the_shopify_cap(downloader, store):
    store.routes["/products.json"] = create_shopify_route(30_000, lambda number: {"id": number})

    download = download_feed(downloader, FeedFormat.SHOPIFY, store.url, BytesIO())

    assert len(store.requests) == 100
    assert "only the first 25,000 products" in download.warnings[0]


def test_resumes_shopify_paging_after_a_429(store, read_store):
    respond = create_shopify_route(251)
    store.routes["/products.json"] = lambda request: (
        Response(status=429) if len(store.requests) == 2 else respond(request)
    )

    assert len(read_store(FeedFormat.SHOPIFY).listings) == 251


def test_fails_when_a_later_page_is_html(store, read_store):
    respond = create_shopify_route(251)
    store.routes["/products.json"] = lambda request: (
        respond(request) if request.query["page"] == "1" else b"<html>Are you a robot?</html>"
    )

    with pytest.raises(FeedError, match="HTML page"):
        read_store(FeedFormat.SHOPIFY)


def test_fails_when_the_store_ignores_paging(store, read_store):
    products = [{"id": product_id} for product_id in range(250)]
    store.routes["/products.json"] = create_json_response({"products": products})

    with pytest.raises(FeedError, match="page 2 repeats"):
        read_store(FeedFormat.SHOPIFY)


def test_joins_woocommerce_variations_from_their_own_pages(store, read_store):
    parent, *variations = json.loads(load_fixture("woocommerce.json"))

    def respond(request):
        products = variations if request.query.get("type") == "variation" else [parent]
        page = [products[int(request.query["page"]) - 1]]
        return create_json_response(page, {"X-WP-TotalPages": len(products)})

    store.routes[WOOCOMMERCE_PATH] = respond

    listings = read_store(FeedFormat.WOOCOMMERCE).listings

    assert [(listing.color_name, listing.image_url) for listing in listings] == [
        ("Red", "https://cdn.example/merino.jpg"),
        ("Moss", "https://cdn.example/moss.jpg"),
    ]


def test_fails_when_woocommerce_serves_fewer_pages_than_it_announced(store, read_store):
    store.routes[WOOCOMMERCE_PATH] = lambda request: create_json_response(
        [{"id": 1}] if request.query["page"] == "1" else [], {"X-WP-TotalPages": 3}
    )

    with pytest.raises(FeedError, match="page 2 of 3 is empty"):
        read_store(FeedFormat.WOOCOMMERCE)


@pytest.mark.parametrize(
    ("feed_format", "source_url", "expected_url"),
    [
        (FeedFormat.SHOPIFY, "https://a.example", "https://a.example/"),
        (FeedFormat.SHOPIFY, "https://a.example/en-gb/products.json", "https://a.example/en-gb/"),
        (FeedFormat.SHOPIFY, "https://a.example/collections/all", "https://a.example/"),
        (FeedFormat.GOOGLE, "https://u:pw@a.example/f.xml?key=1", "https://a.example/"),
        (FeedFormat.AWIN, "https://a.example/apikey/1/", None),
    ],
)
def test_derives_the_site_url_from_the_source(feed_format, source_url, expected_url):
    assert derive_base_urls(feed_format, source_url).site_url == expected_url


def test_resolves_images_against_the_feed_without_its_credentials_and_query():
    base_urls = derive_base_urls(FeedFormat.GOOGLE, "https://u:pw@a.example/feeds/f.xml?key=1")

    assert base_urls.image_base_url == "https://a.example/feeds/f.xml"
