from decimal import Decimal

import pytest

from huelark.catalog import repository
from huelark.catalog.models import JobStatus
from huelark.catalog.sync import publishing
from tests.catalog.feed_files import create_feed, create_row
from tests.catalog.store_server import Response

FEED = create_feed(create_row("a"), create_row("b"), create_row("c"))
CHANGED_FEED = create_feed(create_row("d"), create_row("b", price="15.50 USD"), create_row("a"))
LARGE_FEED = create_feed(*map(create_row, range(30)))


def test_makes_products_searchable_by_color(sync_feed, committing_client):
    sync_feed(create_feed(create_row("red", color="#AA0000"), create_row("blue", color="#0000AA")))

    [section] = committing_client.get("/products?colors=AA0505").json()["sections"]

    assert [(item["title"], item["retailer"]) for item in section["products"]] == [
        ("Shirt red", "Acme")
    ]


def test_replaces_the_catalog(sync_feed, load_products):
    sync_feed(FEED)

    sync_feed(CHANGED_FEED)

    prices = {title: product.price_amount for title, product in load_products().items()}
    assert prices == {"Shirt a": 20, "Shirt b": Decimal("15.50"), "Shirt d": 20}


def test_counts_added_updated_and_removed_products(sync_feed):
    sync_feed(FEED)

    job = sync_feed(CHANGED_FEED)

    assert (job.added_count, job.updated_count, job.removed_count) == (1, 1, 1)


def test_keeps_product_ids_across_syncs(sync_feed, load_products):
    sync_feed(FEED)
    previous_products = load_products()

    sync_feed(CHANGED_FEED)

    products = load_products()
    assert products["Shirt a"].id == previous_products["Shirt a"].id
    assert products["Shirt b"].id == previous_products["Shirt b"].id


def test_records_skipped_rows_by_reason(sync_feed):
    job = sync_feed(create_feed(create_row("a"), create_row("b", price=""), create_row("a")))

    assert job.skipped_counts == {"missing_price": 1, "duplicate_id": 1}
    assert job.skip_examples["missing_price"] == "line 3: the price is empty or 0"


@pytest.mark.parametrize(
    ("response", "expected_error"),
    [
        (Response(status=404), "HTTP 404"),
        (b"", "is empty"),
        (b"<html>Maintenance</html>", "HTML page"),
        (CHANGED_FEED[:-20], "truncated"),
        (create_feed(create_row("a", availability="out of stock")), "no usable products"),
    ],
    ids=["status", "empty", "html", "truncated", "all skipped"],
)
def test_keeps_the_catalog_when_the_feed_is_unusable(
    sync_feed, load_products, response, expected_error
):
    sync_feed(FEED)
    expected_products = load_products()

    job = sync_feed(response)

    assert job.status is JobStatus.FAILED
    assert expected_error in job.error
    assert load_products() == expected_products


def test_rolls_back_when_publishing_fails_midway(
    sync_feed, load_products, monkeypatch, committing_session, retailer
):
    def fail_rebuild(*_):
        raise RuntimeError("text that may hold a secret")

    sync_feed(FEED)
    expected_products = load_products()
    monkeypatch.setattr(publishing, "rebuild_color_groups", fail_rebuild)

    with pytest.raises(RuntimeError):
        sync_feed(CHANGED_FEED)

    assert load_products() == expected_products
    job = repository.find_latest_job(committing_session, retailer.id)
    assert job.error == "Unexpected RuntimeError. The log has its traceback."


def test_keeps_the_catalog_when_the_feed_is_truncated_between_rows(sync_feed, load_products):
    sync_feed(LARGE_FEED)

    job = sync_feed(create_feed(*map(create_row, range(14))))

    assert job.error.startswith("The catalog would shrink from 30 products to 14")
    assert len(load_products()) == 30


def test_accepts_a_feed_with_half_of_the_products(sync_feed):
    sync_feed(LARGE_FEED)

    assert sync_feed(create_feed(*map(create_row, range(15)))).removed_count == 15


def test_warns_when_most_products_disappear(sync_feed):
    sync_feed(FEED)

    job = sync_feed(create_feed(create_row("a")))

    assert job.warnings == ["The sync removed more products than remain."]
