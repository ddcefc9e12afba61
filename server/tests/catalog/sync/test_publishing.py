from datetime import UTC, datetime, timedelta
from decimal import Decimal

import pytest

from huelark.catalog import repository
from huelark.catalog.feeds.records import FeedFormat
from huelark.catalog.models import JobStatus
from huelark.catalog.sync import publishing
from huelark.catalog.sync.runner import run_sync_job
from tests.catalog.feed_files import create_feed, create_row, create_shopify_product
from tests.catalog.store_server import Response, create_json_response
from tests.products.factories import create_retailer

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


def test_does_not_change_other_retailers(sync_feed, store, committing_session):
    other_retailer = create_retailer(committing_session, "other")
    other_retailer.feed_source = f"{store.url}/other.tsv"
    store.routes["/other.tsv"] = FEED
    job = repository.create_job(committing_session, other_retailer.id)
    committing_session.commit()
    run_sync_job(job.id)

    sync_feed(CHANGED_FEED)

    assert repository.count_products(committing_session, other_retailer.id) == 3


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


def test_keeps_the_path_of_the_source_out_of_product_links(
    retailer, store, create_job, load_products
):
    retailer.feed_source = f"{store.url}/apikey/SECRET/feed.tsv"
    store.routes["/apikey/SECRET/feed.tsv"] = create_feed(create_row("a", link="products/a"))

    run_sync_job(create_job().id)

    assert load_products()["Shirt a"].product_url == f"{store.url}/products/a"


def test_warns_when_most_products_disappear(sync_feed):
    sync_feed(FEED)

    job = sync_feed(create_feed(create_row("a")))

    assert job.warnings == ["The sync removed more products than remain."]


def test_refuses_a_second_sync_of_a_retailer_that_is_syncing(sync_feed, create_job):
    second_job_id, second_jobs = create_job().id, []

    def respond_after_a_second_sync(_):
        second_jobs.append(run_sync_job(second_job_id))
        return FEED

    first_job = sync_feed(respond_after_a_second_sync)

    assert second_jobs[0].error == "Another sync of this retailer is running."
    assert first_job.status is JobStatus.SUCCEEDED


def test_does_not_rerun_a_finished_job(sync_feed, store):
    job = sync_feed(FEED)

    run_sync_job(job.id)

    assert store.count_requests("/feed.tsv") == 1


def test_deletes_jobs_after_the_retention_period(sync_feed, create_job):
    finished_at = datetime.now(UTC) - timedelta(days=31)
    old_job_id = create_job(status=JobStatus.FAILED, finished_at=finished_at).id

    sync_feed(FEED)

    assert run_sync_job(old_job_id) is None


def test_stores_the_currency_that_shopify_served(retailer, store, create_job, load_products):
    retailer.feed_format, retailer.feed_source = FeedFormat.SHOPIFY, store.url
    retailer.currency = "USD"
    store.routes["/products.json"] = create_json_response(
        {"products": [create_shopify_product(1)]}, {"Set-Cookie": "cart_currency=NOK; path=/"}
    )

    job = run_sync_job(create_job().id)

    assert load_products()["Shirt 1"].currency == "NOK"
    assert job.warnings == ["The store served prices in NOK, not USD."]
