import asyncio
from uuid import uuid4

import limits
import pytest
from fastapi.testclient import TestClient

from huelark.errors import RateLimitedError
from huelark.rate_limit import RateLimiter

FEEDBACK_REQUEST_LIMIT = 10
ONE_PER_MINUTE = limits.parse("1/minute")


@pytest.fixture
def limited_client(client, override_settings):
    override_settings(rate_limit_enabled=True)
    return client


def post_feedback(client, headers=None):
    return client.post("/feedback", json={"id": "f1", "text": "Hello"}, headers=headers)


def exhaust_feedback_limit(client, headers=None):
    for _ in range(FEEDBACK_REQUEST_LIMIT):
        post_feedback(client, headers).raise_for_status()


@pytest.mark.parametrize(
    ("method", "path", "request_limit"),
    [("GET", "/products", 600), ("POST", "/analysis", 20), ("POST", "/feedback", 10)],
)
def test_first_request_over_the_limit_is_refused(limited_client, method, path, request_limit):
    statuses = [limited_client.request(method, path).status_code for _ in range(request_limit + 1)]

    assert statuses.index(429) == request_limit


def test_refusal_says_when_to_retry(limited_client):
    exhaust_feedback_limit(limited_client)

    response = post_feedback(limited_client)

    assert response.json()["code"] == "rate_limited"
    assert 1 <= int(response.headers["Retry-After"]) <= 60


def test_new_install_id_does_not_reset_the_limit(limited_client):
    exhaust_feedback_limit(limited_client, {"X-Install-Id": "first"})

    assert post_feedback(limited_client, {"X-Install-Id": "second"}).status_code == 429


def test_each_route_has_its_own_limit(limited_client):
    exhaust_feedback_limit(limited_client)

    assert limited_client.get("/products?colors=3366CC").status_code == 200


def test_clients_behind_a_trusted_proxy_have_their_own_limits(app, client, override_settings):
    override_settings(rate_limit_enabled=True, trusted_proxies="10.0.0.0/8, 192.0.2.1")
    proxy = TestClient(app, client=("10.0.0.1", 50000))
    exhaust_feedback_limit(proxy, {"X-Forwarded-For": "203.0.113.1"})

    assert post_feedback(proxy, {"X-Forwarded-For": "203.0.113.2"}).status_code == 204


def test_disabled_limit_refuses_nothing(client):
    exhaust_feedback_limit(client)

    assert post_feedback(client).status_code == 204


def test_workers_share_counts_through_redis(redis_url):
    key = uuid4().hex
    asyncio.run(RateLimiter(redis_url).count_request(ONE_PER_MINUTE, key))

    with pytest.raises(RateLimitedError):
        asyncio.run(RateLimiter(redis_url).count_request(ONE_PER_MINUTE, key))
