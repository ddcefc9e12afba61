from huelark.catalog.feeds.records import FeedFormat
from huelark.catalog.models import JobStatus
from huelark.catalog.sync.runner import run_sync_job
from tests.catalog.feed_files import create_feed, create_row, create_shopify_product
from tests.catalog.store_server import create_json_response

FEED = create_feed(create_row("a"), create_row("b"), create_row("c"))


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


def test_stores_the_currency_that_shopify_served(retailer, store, create_job, load_products):
    retailer.feed_format, retailer.feed_source = FeedFormat.SHOPIFY, store.url
    retailer.currency = "USD"
    store.routes["/products.json"] = create_json_response(
        {"products": [create_shopify_product(1)]}, {"Set-Cookie": "cart_currency=NOK; path=/"}
    )

    job = run_sync_job(create_job().id)

    assert load_products()["Shirt 1"].currency == "NOK"
    assert job.warnings == ["The store served prices in NOK, not USD."]


def test_names_the_command_that_sets_a_missing_shopify_currency(retailer, store, create_job):
    retailer.feed_format, retailer.feed_source = FeedFormat.SHOPIFY, store.url
    store.routes["/products.json"] = create_json_response({"products": [create_shopify_product(1)]})

    job = run_sync_job(create_job().id)

    assert "`huelark retailers update acme --currency CODE`" in job.error


def test_keeps_the_path_of_the_source_out_of_product_links(
    retailer, store, create_job, load_products
):
    retailer.feed_source = f"{store.url}/apikey/SECRET/feed.tsv"
    store.routes["/apikey/SECRET/feed.tsv"] = create_feed(create_row("a", link="products/a"))

    run_sync_job(create_job().id)

    assert load_products()["Shirt a"].product_url == f"{store.url}/products/a"
