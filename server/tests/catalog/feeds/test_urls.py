import pytest

from huelark.catalog.feeds.records import InvalidItemError
from huelark.catalog.feeds.urls import resolve_url

BASE_URL = "https://shop.example/feeds/feed.xml"


@pytest.mark.parametrize(
    ("link", "expected_url"),
    [
        ("images/a.jpg", "https://shop.example/feeds/images/a.jpg"),
        ("/a.jpg", "https://shop.example/a.jpg"),
        ("//cdn.example/a.jpg", "https://cdn.example/a.jpg"),
        ("www.shop.example/a", "https://www.shop.example/a"),
        ("shop.example/a", "https://shop.example/a"),
        ("a.jpg", "https://shop.example/feeds/a.jpg"),
        ("http://cdn.example:80/a.jpg", "https://cdn.example/a.jpg"),
        ("HTTPS://CDN.example/A.jpg", "https://cdn.example/A.jpg"),
        ("https://cdn.example/a?w=1&amp;h=2&copy=3", "https://cdn.example/a?w=1&h=2&copy=3"),
        ("https://cdn.example/café 1%20a.jpg", "https://cdn.example/caf%C3%A9%201%20a.jpg"),
        ("https://bücher.example/a", "https://xn--bcher-kva.example/a"),
        ("https://user:secret@cdn.example/a.jpg", "https://cdn.example/a.jpg"),
    ],
)
def test_resolves_a_link_to_an_https_url(link, expected_url):
    assert resolve_url(link, BASE_URL, "link") == expected_url


@pytest.mark.parametrize("host", ["localhost:8100", "192.168.1.20:8100", "[::1]", "laptop.local"])
def test_keeps_http_on_a_private_host(host):
    assert resolve_url(f"http://{host}/a.jpg", None, "link") == f"http://{host}/a.jpg"


@pytest.mark.parametrize(
    ("link", "expected_message"),
    [
        ("javascript:alert(1)", "not an http or https URL"),
        ("ftp://cdn.example/a.jpg", "not an http or https URL"),
        ("https://cdn.example:port/a.jpg", "host or port is invalid"),
        ("https://cdn example/a.jpg", "host or port is invalid"),
        ("https://cdn.example/" + "a" * 2000, "exceeds 2,000 bytes"),
        ("images/a.jpg", "pass --site-url"),
    ],
)
def test_rejects_an_unusable_link(link, expected_message):
    with pytest.raises(InvalidItemError, match=expected_message):
        resolve_url(link, None, "link")
