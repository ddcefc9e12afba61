"""Runs the CLI and a Celery worker as real processes, on real Redis."""

import os
import signal
import socket
import subprocess
import sys
from contextlib import contextmanager
from pathlib import Path
from threading import Event
from uuid import UUID, uuid4

import pytest
from redis import Redis
from tenacity import Retrying, retry_if_not_result, stop_after_delay, wait_fixed

from huelark.catalog import repository
from huelark.catalog.models import JobStatus
from huelark.database import create_session
from huelark.worker import celery_app
from tests.catalog.feed_files import create_feed, create_product_image, create_row

APP_MODULE = "tests.catalog.isolated_app"
CELERY_COMMAND = (sys.executable, "-m", "celery", "--app", f"{APP_MODULE}:celery_app")
CLI_COMMAND = (sys.executable, "-m", APP_MODULE)
SERVER_DIRECTORY = Path(__file__).parents[2]
TIMEOUT_SECONDS = 120


@pytest.fixture(autouse=True)
def isolate_redis(retailer, redis_url, override_settings):
    prefix = f"huelark-test-{uuid4().hex}:"
    override_settings(redis_url=redis_url, test_redis_prefix=prefix)
    yield
    with Redis.from_url(redis_url) as redis:
        for key in redis.scan_iter(f"{prefix}*"):
            redis.delete(key)


@contextmanager
def run_worker():
    """Start a worker, and on exit kill its process group without letting it clean up."""
    options = ("--concurrency=1", "--without-mingle", "--without-gossip", "--without-heartbeat")
    command = (*CELERY_COMMAND, "worker", *options)
    with subprocess.Popen(command, cwd=SERVER_DIRECTORY, start_new_session=True) as process:
        try:
            yield
        finally:
            os.killpg(process.pid, signal.SIGKILL)


def run_process(*command):
    return subprocess.run(
        command, cwd=SERVER_DIRECTORY, capture_output=True, text=True, timeout=TIMEOUT_SECONDS
    )


def queue_sync(*options):
    return UUID(run_process(*CLI_COMMAND, "catalog", "sync", "acme", *options).stdout.strip())


def wait_for_job(find_job):
    """Poll `find_job(session)` until it returns a finished job."""

    def find_finished_job():
        with create_session() as session:
            repository.fail_interrupted_jobs(session)
            session.commit()
            job = find_job(session)
            return job if job and job.status.is_final else None

    return Retrying(
        retry=retry_if_not_result(bool),
        stop=stop_after_delay(TIMEOUT_SECONDS),
        wait=wait_fixed(0.1),
    )(find_finished_job)


def wait_for_job_id(job_id):
    return wait_for_job(lambda session: repository.find_job(session, job_id))


def search_titles(client, color_hex):
    [section] = client.get("/products", params={"colors": color_hex}).json()["sections"]
    return [product["title"] for product in section["products"]]


def test_the_daily_task_syncs_each_retailer_on_a_worker(store, retailer, load_products):
    store.routes["/feed.tsv"] = create_feed(create_row("a"))
    task_name = celery_app.conf.beat_schedule["sync-all-retailers"]["task"]

    with run_worker():
        run_process(*CELERY_COMMAND, "call", task_name)
        job = wait_for_job(lambda session: repository.find_latest_job(session, retailer.id))

    assert job.status is JobStatus.SUCCEEDED
    assert list(load_products()) == ["Shirt a"]


def test_a_queued_sync_passes_allow_shrink_to_the_worker(store, sync_feed):
    sync_feed(create_feed(*map(create_row, range(30))))
    store.routes["/feed.tsv"] = create_feed(create_row(0))

    with run_worker():
        job = wait_for_job_id(queue_sync("--allow-shrink"))

    assert job.removed_count == 29


def test_a_killed_worker_leaves_the_catalog_searchable_and_the_next_sync_completes(
    store, sync_feed, committing_client
):
    sync_feed(create_feed(create_row("old", color="#AA0000")))
    image_requested, worker_killed = Event(), Event()

    def respond_after_the_kill(_):
        image_requested.set()
        worker_killed.wait(TIMEOUT_SECONDS)
        return create_product_image("#AA0000")

    store.routes["/new.png"] = respond_after_the_kill
    store.routes["/feed.tsv"] = create_feed(create_row("new", color="Red"))

    with run_worker():
        killed_job_id = queue_sync()
        assert image_requested.wait(TIMEOUT_SECONDS)
    worker_killed.set()

    assert wait_for_job_id(killed_job_id).error == repository.INTERRUPTED_JOB_ERROR
    assert search_titles(committing_client, "#AA0000") == ["Shirt old"]

    with run_worker():
        assert wait_for_job_id(queue_sync()).status is JobStatus.SUCCEEDED
    assert search_titles(committing_client, "#AA0000") == ["Shirt new"]


def test_queueing_fails_with_advice_when_redis_is_down(override_settings):
    # A bound socket that does not listen refuses connections.
    with socket.socket() as reserved_socket:
        reserved_socket.bind(("127.0.0.1", 0))
        override_settings(redis_url=f"redis://127.0.0.1:{reserved_socket.getsockname()[1]}")

        result = run_process(*CLI_COMMAND, "catalog", "sync", "acme")

    assert result.returncode == 1
    assert "Redis is unreachable at REDIS_URL. Start it, or pass --inline." in result.stderr
