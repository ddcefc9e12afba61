import socket
from threading import Thread
from uuid import uuid4

import pytest
import uvicorn
from fastapi import FastAPI

from huelark.catalog.router import router
from tests.catalog.feed_files import create_feed, create_row


@pytest.fixture
def api_url(database_url):
    app = FastAPI()
    app.include_router(router)
    server = uvicorn.Server(uvicorn.Config(app, log_config=None))
    # The socket already listens, so a client can connect before the server thread accepts.
    with socket.create_server(("127.0.0.1", 0)) as listening_socket:
        url = f"http://127.0.0.1:{listening_socket.getsockname()[1]}"
        thread = Thread(target=server.run, args=([listening_socket],))
        thread.start()
        yield url
        server.should_exit = True
        thread.join()


def test_an_inline_sync_prints_its_outcome(run_cli, retailer, store):
    store.routes["/feed.tsv"] = create_feed(create_row("a"), create_row("b", price=""))

    result = run_cli("catalog", "sync", "acme", "--inline")

    assert result.stdout.splitlines() == [
        "Succeeded: 1 product from 2 rows (1 added, 0 updated, 0 removed, 1 skipped)",
        "  missing_price: 1 (first at line 3: the price is empty or 0)",
    ]


def test_a_failed_inline_sync_exits_with_its_cause(run_cli, retailer):
    result = run_cli("catalog", "sync", "acme", "--inline")

    assert result.exit_code == 1
    assert "answered HTTP 404" in result.stderr


def test_allow_shrink_accepts_a_much_smaller_feed(run_cli, sync_feed, store):
    sync_feed(create_feed(*map(create_row, range(30))))
    store.routes["/feed.tsv"] = create_feed(create_row(0))

    result = run_cli("catalog", "sync", "acme", "--inline", "--allow-shrink")

    assert "29 removed" in result.stdout


def test_queueing_without_redis_suggests_inline(run_cli, retailer):
    result = run_cli("catalog", "sync", "acme")

    assert result.stderr == "Error: REDIS_URL is not set. Set it, or pass --inline.\n"


def test_watch_prints_the_outcome_from_the_websocket(run_cli, sync_feed, api_url):
    job = sync_feed(create_feed(create_row("a")))

    result = run_cli("jobs", "watch", job.id, "--api-url", api_url)

    assert result.exit_code == 0
    assert result.stdout.startswith("Succeeded: 1 product")


def test_watch_exits_with_an_error_when_the_job_fails(run_cli, sync_feed, api_url):
    job = sync_feed(b"")

    assert run_cli("jobs", "watch", job.id, "--api-url", api_url).exit_code == 1


def test_watch_names_an_unknown_job(run_cli, api_url, override_settings):
    override_settings(public_url=api_url)
    job_id = uuid4()

    assert run_cli("jobs", "watch", job_id).stderr == f"Error: No job has the id {job_id}.\n"
