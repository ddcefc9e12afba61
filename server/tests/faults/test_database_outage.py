"""A real API process loses PostgreSQL, which it reaches through a proxy."""

import threading
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager

import httpx
import pytest
from sqlalchemy import make_url, text
from tenacity import retry, stop_after_delay, wait_fixed

from tests.api_server import run_api_server
from tests.faults.tcp_proxy import run_tcp_proxy

SEARCH_PATH = "/products?colors=3366CC"
APPLICATION_NAME = "huelark_outage_test"
# More than the API has threads and database connections.
CLIENT_COUNT = 50


@pytest.fixture(scope="module")
def proxy(database_url):
    url = make_url(database_url)
    with run_tcp_proxy(url.host or "localhost", url.port or 5432) as proxy:
        yield proxy


@pytest.fixture(scope="module")
def api(database_url, proxy):
    url = make_url(database_url).set(host="127.0.0.1", port=proxy.port)
    url = url.update_query_dict({"application_name": APPLICATION_NAME})
    with (
        run_api_server(database_url=url.render_as_string(hide_password=False)) as server,
        httpx.Client(base_url=server.url, timeout=30, trust_env=False) as client,
    ):
        yield client


@contextmanager
def stop_database(proxy):
    proxy.stop()
    try:
        yield
    finally:
        proxy.start()


@contextmanager
def search_continuously(api):
    """Yield the growing list of response statuses."""
    statuses = []
    stop_event = threading.Event()

    def search_until_stopped():
        while not stop_event.is_set():
            statuses.append(api.get(SEARCH_PATH).status_code)

    with ThreadPoolExecutor(CLIENT_COUNT) as executor:
        futures = [executor.submit(search_until_stopped) for _ in range(CLIENT_COUNT)]
        try:
            yield statuses
        finally:
            stop_event.set()
    for future in futures:
        future.result()


@retry(stop=stop_after_delay(60), wait=wait_fixed(0.05), reraise=True)
def wait_until_steady(statuses, expected_status):
    assert statuses[-2 * CLIENT_COUNT :] == [expected_status] * 2 * CLIENT_COUNT


@pytest.mark.parametrize("path", [SEARCH_PATH, "/retailers", "/health"])
def test_unreachable_database_is_a_503(api, proxy, path):
    with stop_database(proxy):
        response = api.get(path)

    assert (response.status_code, response.json()["code"]) == (503, "database_unavailable")


def test_feedback_is_not_acknowledged_without_the_database(api, proxy):
    with stop_database(proxy):
        response = api.post("/feedback", json={"id": "f1", "text": "Hello"})

    assert response.status_code == 503


def test_first_request_after_an_unnoticed_restart_succeeds(api, proxy):
    api.get(SEARCH_PATH).raise_for_status()
    proxy.stop()
    proxy.start()

    assert api.get(SEARCH_PATH).status_code == 200


def test_restart_under_load_gives_only_503s_and_then_recovers(api, proxy):
    with search_continuously(api) as statuses:
        wait_until_steady(statuses, 200)
        with stop_database(proxy):
            wait_until_steady(statuses, 503)
        wait_until_steady(statuses, 200)

    assert set(statuses) == {200, 503}


def test_sessions_ended_by_the_server_give_no_500(api, session):
    """A shutdown sends each session an error before closing it, which a cut connection lacks."""
    terminate_sessions = text(
        "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
        " WHERE datname = current_database() AND application_name = :name"
    )
    with search_continuously(api) as statuses:
        wait_until_steady(statuses, 200)
        terminations = session.scalars(terminate_sessions, {"name": APPLICATION_NAME}).all()
    assert any(terminations)
    assert set(statuses) <= {200, 503}
