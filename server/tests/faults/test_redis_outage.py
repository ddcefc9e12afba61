import asyncio
import socket
from urllib.parse import urlsplit
from uuid import uuid4

import limits
import pytest

from huelark import rate_limit
from huelark.errors import RateLimitedError
from huelark.feedback.models import Feedback
from huelark.rate_limit import RateLimiter
from tests.analysis.photos import load_portrait, upload_photo
from tests.api_server import find_free_port
from tests.faults.tcp_proxy import run_tcp_proxy
from tests.images.encoding import encode_image

ONE_PER_MINUTE = limits.parse("1/minute")


@pytest.fixture
def silent_listener():
    """A socket that completes connections and never answers."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        yield listener


@pytest.fixture(params=["refusing", "silent"])
def client_without_redis(request, client, override_settings, silent_listener):
    port = find_free_port() if request.param == "refusing" else silent_listener.getsockname()[1]
    override_settings(rate_limit_enabled=True, redis_url=f"redis://127.0.0.1:{port}")
    return client


def test_search_works_without_redis(client_without_redis):
    assert client_without_redis.get("/products?colors=3366CC").status_code == 200


def test_analysis_works_without_redis(client_without_redis):
    assert upload_photo(client_without_redis, encode_image(load_portrait())).status_code == 200


def test_feedback_is_stored_for_later_mail_without_redis(client_without_redis, session):
    client_without_redis.post("/feedback", json={"id": "f1", "text": "Hello"}).raise_for_status()

    assert session.get_one(Feedback, "f1").mailed_at is None


def test_limits_still_apply_without_redis():
    limiter = RateLimiter(f"redis://127.0.0.1:{find_free_port()}")
    asyncio.run(limiter.count_request(ONE_PER_MINUTE, "client"))

    with pytest.raises(RateLimitedError):
        asyncio.run(limiter.count_request(ONE_PER_MINUTE, "client"))


def test_only_the_first_request_waits_for_a_silent_redis(silent_listener):
    limiter = RateLimiter(f"redis://127.0.0.1:{silent_listener.getsockname()[1]}")

    for client_name in ("first", "second", "third"):
        asyncio.run(limiter.count_request(ONE_PER_MINUTE, client_name))

    silent_listener.setblocking(False)
    silent_listener.accept()[0].close()
    with pytest.raises(BlockingIOError):
        silent_listener.accept()


def test_counting_returns_to_redis_after_an_outage(redis_url, monkeypatch):
    monkeypatch.setattr(rate_limit, "REDIS_RETRY_DELAY_SECONDS", 0)
    url, key = urlsplit(redis_url), uuid4().hex
    with run_tcp_proxy(url.hostname, url.port or 6379) as proxy:
        credentials, separator, _ = url.netloc.rpartition("@")
        proxy_url = url._replace(netloc=f"{credentials}{separator}127.0.0.1:{proxy.port}")
        limiter = RateLimiter(proxy_url.geturl())
        proxy.stop()
        asyncio.run(limiter.count_request(ONE_PER_MINUTE, "during the outage"))
        proxy.start()
        asyncio.run(limiter.count_request(ONE_PER_MINUTE, key))

    with pytest.raises(RateLimitedError):
        asyncio.run(RateLimiter(redis_url).count_request(ONE_PER_MINUTE, key))
