import logging
import traceback
from concurrent.futures import ThreadPoolExecutor
from contextlib import suppress
from dataclasses import replace
from io import BytesIO
from threading import Barrier, Lock

import pytest

from huelark.catalog.downloads.downloader import (
    MAX_ATTEMPT_COUNT,
    MAX_HOST_FAILURE_COUNT,
    MAX_REQUESTS_PER_HOST,
    DownloadLimits,
)
from huelark.catalog.downloads.redaction import redact_url
from huelark.catalog.errors import DownloadError
from tests.catalog.store_server import Response

LIMITS = DownloadLimits(max_byte_count=1000, timeout_seconds=30, max_rate_limited_attempt_count=5)
TRUNCATED_RESPONSE = Response(b"a long but partial body", headers={"Content-Length": 500})


@pytest.fixture
def download_from_store(downloader, store):
    """Answer with `responses` in turn, repeating the last, and return the downloaded body."""

    def download_responses(*responses, limits=LIMITS):
        pending = list(responses)
        store.routes["/feed"] = lambda _: pending.pop(0) if len(pending) > 1 else pending[0]
        output = BytesIO()
        downloader.download(f"{store.url}/feed", output, limits)
        return output.getvalue()

    return download_responses


def test_sends_the_huelark_user_agent(download_from_store, store):
    download_from_store(b"feed")

    assert store.requests[0].headers["User-Agent"].startswith("Huelark/")


def test_follows_a_redirect(download_from_store, store):
    store.routes["/moved"] = b"feed"

    assert download_from_store(Response(status=301, headers={"Location": "/moved"})) == b"feed"


def test_stops_a_redirect_loop(download_from_store):
    with pytest.raises(DownloadError, match="exceeds 5 redirects"):
        download_from_store(Response(status=302, headers={"Location": "/feed"}))


def test_retries_a_server_error(download_from_store):
    assert download_from_store(Response(status=503), b"feed") == b"feed"


def test_discards_a_partial_body_before_retrying(download_from_store):
    assert download_from_store(TRUNCATED_RESPONSE, b"feed") == b"feed"


def test_fails_on_a_body_shorter_than_its_content_length(download_from_store):
    with pytest.raises(DownloadError, match="truncated"):
        download_from_store(TRUNCATED_RESPONSE)


def test_does_not_retry_a_client_error(download_from_store, store):
    with pytest.raises(DownloadError, match="HTTP 404 Not Found"):
        download_from_store(Response(status=404))

    assert len(store.requests) == 1


def test_backs_off_exponentially_on_429(download_from_store, sleep_durations):
    with pytest.raises(DownloadError, match="HTTP 429"):
        download_from_store(Response(status=429))

    assert sleep_durations == [1, 2, 4, 8]


@pytest.mark.parametrize(("retry_after", "expected_seconds"), [("7", 7), ("86400", 120)])
def test_honors_retry_after_up_to_a_limit(
    download_from_store, sleep_durations, retry_after, expected_seconds
):
    download_from_store(Response(status=429, headers={"Retry-After": retry_after}), b"feed")

    assert sleep_durations == [expected_seconds]


def test_refuses_a_body_above_the_size_limit(download_from_store):
    with pytest.raises(DownloadError, match="larger than 1,000 bytes"):
        download_from_store(b"a" * 1001)


def test_aborts_a_body_after_the_timeout(download_from_store):
    with pytest.raises(DownloadError, match="took over 0 seconds"):
        download_from_store(b"feed", limits=replace(LIMITS, timeout_seconds=0))


def test_stops_requesting_from_a_host_that_keeps_failing(download_from_store, store):
    for _ in range(MAX_HOST_FAILURE_COUNT + 5):
        with suppress(DownloadError):
            download_from_store(Response(status=500))

    assert len(store.requests) == MAX_HOST_FAILURE_COUNT * MAX_ATTEMPT_COUNT


def test_limits_concurrent_requests_to_one_host(downloader, store):
    barrier, lock = Barrier(MAX_REQUESTS_PER_HOST, timeout=30), Lock()
    active_requests, active_counts = [], []

    def respond(request):
        with lock:
            active_requests.append(request)
            active_counts.append(len(active_requests))
        barrier.wait()
        with lock:
            active_requests.pop()
        return b"image"

    store.routes["/image"] = respond
    urls = [f"{store.url}/image"] * 3 * MAX_REQUESTS_PER_HOST
    with ThreadPoolExecutor(len(urls)) as executor:
        list(executor.map(lambda url: downloader.download(url, BytesIO(), LIMITS), urls))

    assert max(active_counts) == MAX_REQUESTS_PER_HOST


@pytest.mark.parametrize(
    ("url", "expected_text"),
    [
        ("https://feeds.example/apikey/SECRET/fid/1", "https://feeds.example/..."),
        ("https://feeds.example:8443?key=SECRET", "https://feeds.example:8443/..."),
        ("https://user:SEC@RET@feeds.example/", "https://feeds.example"),
        ("https://user:SEC/RET@feeds.example/feed", "https://..."),
        ("/srv/feeds/acme.csv", "/srv/feeds/acme.csv"),
    ],
)
def test_redacts_all_but_the_origin(url, expected_text):
    assert redact_url(url) == expected_text


@pytest.mark.parametrize(
    "response",
    [
        Response(status=403),
        TRUNCATED_RESPONSE,
        Response(status=302, headers={"Location": "/apikey/SECRET?key=SECRET"}),
        Response(status=302, headers={"Location": "http://127.0.0.1:SECRET/"}),
    ],
)
def test_keeps_secrets_out_of_errors_and_logs(downloader, store, caplog, response):
    caplog.set_level(logging.DEBUG)
    store.routes["/apikey/SECRET"] = response
    url = f"http://user:SECRET@127.0.0.1:{store.server_port}/apikey/SECRET?key=SECRET"

    with pytest.raises(DownloadError) as error:
        downloader.download(url, BytesIO(), LIMITS)

    assert "SECRET" not in "".join(traceback.format_exception(error.value)) + caplog.text
