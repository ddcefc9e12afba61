"""Two retailers can use the same item ids and image URLs."""

import pytest

from huelark.catalog import repository
from huelark.catalog.sync.runner import run_sync_job
from tests.catalog.feed_files import create_feed, create_product_image, create_row
from tests.products.factories import create_retailer


@pytest.fixture(autouse=True)
def sync_other_retailer(retailer, store, committing_session):
    other_retailer = create_retailer(committing_session, "other")
    other_retailer.feed_source = f"{store.url}/other.tsv"
    store.routes["/other.tsv"] = create_feed(create_row("a", title="Other shirt", color="Red"))
    store.routes["/a.png"] = create_product_image("#AA0000")
    job = repository.create_job(committing_session, other_retailer.id)
    committing_session.commit()
    run_sync_job(job.id)


@pytest.mark.parametrize("item_id", ["a", "b"], ids=["same id", "another id"])
def test_does_not_change_the_products_of_another_retailer(sync_feed, load_products, item_id):
    expected_product = load_products()["Other shirt"]

    sync_feed(create_feed(create_row(item_id)))

    assert load_products()["Other shirt"] == expected_product


def test_does_not_reuse_the_measured_colors_of_another_retailer(sync_feed, store):
    sync_feed(create_feed(create_row("a", color="Red")))

    assert store.count_requests("/a.png") == 2


def test_does_not_fall_back_to_the_image_of_another_retailer(sync_feed, load_products):
    sync_feed(create_feed(create_row("a", color="Red", image_link="/missing.png"), create_row("b")))

    assert "Shirt a" not in load_products()
