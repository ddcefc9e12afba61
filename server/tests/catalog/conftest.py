from contextlib import closing

import pytest
from sqlalchemy import select
from typer.testing import CliRunner

from huelark.catalog import repository
from huelark.catalog.downloads.downloader import Downloader
from huelark.catalog.models import Retailer
from huelark.catalog.sync.runner import run_sync_job
from huelark.cli import app as cli_app
from huelark.products.models import Product
from tests.catalog.store_server import run_store_server


@pytest.fixture
def store():
    with run_store_server() as server:
        yield server


@pytest.fixture
def sleep_durations():
    return []


@pytest.fixture
def downloader(sleep_durations):
    """A downloader that reaches only loopback, and records its delays instead of waiting."""
    with closing(
        Downloader(
            is_address_allowed=lambda address: address == "127.0.0.1", sleep=sleep_durations.append
        )
    ) as downloader:
        yield downloader


@pytest.fixture
def retailer(committing_session, store, override_settings):
    """A retailer whose Google feed is `store.routes["/feed.tsv"]`."""
    override_settings(allow_private_feed_hosts=True)
    retailer = Retailer(slug="acme", name="Acme", feed_source=f"{store.url}/feed.tsv")
    committing_session.add(retailer)
    committing_session.commit()
    return retailer


@pytest.fixture
def create_job(committing_session, retailer):
    def create(**values):
        job = repository.create_job(committing_session, retailer.id)
        for name, value in values.items():
            setattr(job, name, value)
        committing_session.commit()
        return job

    return create


@pytest.fixture
def sync_feed(store, create_job):
    """Serve the given feed, sync `retailer` in this process, and return the finished job."""

    def sync(feed):
        store.routes["/feed.tsv"] = feed
        return run_sync_job(create_job().id)

    return sync


@pytest.fixture
def load_products(committing_session):
    """Return the committed products by title."""

    def load():
        rows = committing_session.execute(select(Product.__table__)).all()
        committing_session.commit()
        return {row.title: row for row in rows}

    return load


@pytest.fixture
def run_cli():
    # The width keeps Typer from wrapping its error messages.
    runner = CliRunner(env={"COLUMNS": "400"})
    return lambda *arguments: runner.invoke(
        cli_app, list(map(str, arguments)), catch_exceptions=False
    )
