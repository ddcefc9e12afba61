import json

import pytest

from huelark.catalog.feeds.records import FeedFormat
from huelark.catalog.models import JobStatus
from huelark.catalog.sync.runner import run_sync_job
from huelark.color.conversion import convert_hex_to_lab
from huelark.color.difference import compute_delta_e
from tests.catalog.feed_files import (
    create_feed,
    create_product_image,
    create_row,
    create_shopify_product,
)
from tests.catalog.store_server import Response

RED = "#C01820"
BLUE = "#2040B0"


@pytest.fixture(autouse=True)
def serve_images(store):
    store.routes["/red.png"] = create_product_image(RED)
    store.routes["/blue.png"] = create_product_image(BLUE)


def create_colorway(color_name, image_link="/red.png", **values):
    return create_row(
        color_name,
        item_group_id="tee",
        title=f"{color_name} tee",
        color=color_name,
        image_link=image_link,
        **values,
    )


def assert_close_color(actual_hex, expected_hex):
    assert compute_delta_e(convert_hex_to_lab(actual_hex), convert_hex_to_lab(expected_hex)) < 3


def test_measures_the_color_from_the_image(sync_feed, load_products):
    sync_feed(create_feed(create_colorway("Daydream")))

    assert_close_color(load_products()["Daydream tee"].color_hex, RED)


def test_takes_a_hex_color_without_downloading(sync_feed, load_products, store):
    sync_feed(create_feed(create_colorway("#1a2b3c")))

    assert load_products()["#1a2b3c tee"].color_hex == "#1A2B3C"
    assert store.count_requests("/red.png") == 0


def test_downloads_an_unchanged_image_once(sync_feed, store):
    sync_feed(create_feed(create_colorway("Red")))

    job = sync_feed(create_feed(create_colorway("Red", price="9.00 USD")))

    assert (job.updated_count, store.count_requests("/red.png")) == (1, 1)


def test_measures_again_when_the_image_url_changes(sync_feed, load_products):
    sync_feed(create_feed(create_colorway("Daydream")))

    sync_feed(create_feed(create_colorway("Daydream", "/blue.png")))

    assert_close_color(load_products()["Daydream tee"].color_hex, BLUE)


def test_gives_a_shared_image_to_the_color_that_it_shows(sync_feed, load_products):
    job = sync_feed(create_feed(*map(create_colorway, ["Blue", "Red", "Green"])))

    assert list(load_products()) == ["Red tee"]
    assert job.skipped_counts == {"shared_image": 2}


def test_does_not_list_the_image_of_a_sold_out_color_under_another(sync_feed, load_products):
    rows = [create_colorway("Red", availability="out_of_stock"), create_colorway("Blue")]

    sync_feed(create_feed(create_row("other"), *rows))

    assert list(load_products()) == ["Shirt other"]


def test_gives_a_shared_image_to_the_variant_that_the_feed_assigns_it_to(
    retailer, store, create_job, load_products
):
    retailer.feed_format, retailer.feed_source = FeedFormat.SHOPIFY, store.url
    retailer.currency = "USD"
    product = create_shopify_product(1) | {
        "images": [{"src": "/red.png", "variant_ids": [12]}],
        "variants": [
            {"id": 11, "option1": "Daydream", "price": "5.00"},
            {"id": 12, "option1": "Encore", "price": "5.00"},
        ],
    }
    store.routes["/products.json"] = json.dumps({"products": [product]}).encode()

    job = run_sync_job(create_job().id)

    assert job.product_count == 1
    assert load_products()["Shirt 1"].product_url == f"{store.url}/products/shirt-1?variant=12"


def test_skips_products_whose_image_is_missing_or_invalid(sync_feed, store):
    store.routes["/page.png"] = b"<html>Not an image</html>"
    rows = [create_colorway("Blue", "/missing.png"), create_colorway("Green", "/page.png")]

    job = sync_feed(create_feed(create_colorway("Red"), *rows))

    assert job.product_count == 1
    assert job.skipped_counts == {"image_download_failed": 1, "invalid_image": 1}


def test_retries_a_failed_image_in_the_next_sync(sync_feed, store):
    feed = create_feed(create_colorway("Red"), create_colorway("Blue", "/late.png"))
    sync_feed(feed)
    store.routes["/late.png"] = create_product_image(BLUE)

    assert sync_feed(feed).added_count == 1


@pytest.mark.parametrize(
    "response", [Response(status=403), b"<html>Maintenance</html>"], ids=["status", "html"]
)
def test_keeps_the_previous_image_and_color_when_a_new_image_fails(
    sync_feed, load_products, store, response
):
    sync_feed(create_feed(create_colorway("Red")))
    expected_products = load_products()
    store.routes["/new.png"] = response

    job = sync_feed(create_feed(create_colorway("Red", "/new.png")))

    assert load_products() == expected_products
    assert job.warnings == [
        "Products that keep their previous image because the new one failed: 1."
    ]


def test_updates_the_price_of_a_product_whose_new_image_fails(sync_feed, load_products):
    sync_feed(create_feed(create_colorway("Red")))

    sync_feed(create_feed(create_colorway("Red", "/missing.png", price="9.00 USD")))

    assert load_products()["Red tee"].price_amount == 9


def test_assigns_a_known_shared_image_without_downloading_it(sync_feed, load_products, store):
    feed = create_feed(*map(create_colorway, ["Blue", "Red"]))
    sync_feed(feed)

    sync_feed(feed)

    assert (list(load_products()), store.count_requests("/red.png")) == (["Red tee"], 1)


def test_keeps_the_catalog_when_most_images_fail(sync_feed, load_products):
    sync_feed(create_feed(create_row("old")))
    rows = [create_row(number, color="Red") for number in range(11)]

    job = sync_feed(create_feed(create_colorway("Red"), *rows))

    assert job.status is JobStatus.FAILED
    assert job.error.startswith("11 of 12 images could not be downloaded")
    assert list(load_products()) == ["Shirt old"]
