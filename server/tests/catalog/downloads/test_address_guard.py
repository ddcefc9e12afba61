"""Every name is resolved by a stub, and the only reachable address is the test's own server."""

from contextlib import closing
from io import BytesIO

import pytest

from huelark.catalog.downloads.downloader import Downloader, DownloadLimits, create_downloader
from huelark.catalog.downloads.transport import is_public_address
from huelark.catalog.errors import DownloadError
from huelark.config import Settings
from tests.catalog.store_server import Response, run_store_server

LIMITS = DownloadLimits(max_byte_count=1000, timeout_seconds=30, max_rate_limited_attempt_count=1)
# The store's address, as IPv4 and as IPv6. The policy of `download` treats the first as public.
ALLOWED_ADDRESS = "127.0.0.1"
REFUSED_ADDRESS = "::ffff:127.0.0.1"


def download_url(url, resolver):
    output = BytesIO()
    downloader = Downloader(is_address_allowed=ALLOWED_ADDRESS.__eq__, resolver=resolver)
    with closing(downloader):
        downloader.download(url, output, LIMITS)
    return output.getvalue()


@pytest.mark.parametrize(
    "address",
    [
        *("127.0.0.1", "0.0.0.0", "10.1.2.3", "172.16.0.1", "192.168.1.1", "169.254.1.1"),
        *("100.64.0.1", "224.0.0.1", "::1", "fe80::1", "fd00::1", "fec0::1"),
        *("::ffff:10.1.2.3", "::10.1.2.3", "64:ff9b::10.1.2.3", "2002:a01:203::"),
    ],
)
def test_classifies_an_address_as_private(address):
    assert not is_public_address(address)


@pytest.mark.parametrize("address", ["23.1.2.3", "2600::1", "64:ff9b::23.1.2.3"])
def test_classifies_an_address_as_public(address):
    assert is_public_address(address)


def test_refuses_loopback_with_the_default_settings(store):
    with (
        closing(create_downloader(Settings())) as downloader,
        pytest.raises(DownloadError, match="Set ALLOW_PRIVATE_FEED_HOSTS"),
    ):
        downloader.download(f"{store.url}/feed", BytesIO(), LIMITS)

    assert store.requests == []


def test_refuses_a_name_if_any_of_its_addresses_is_private(store):
    with pytest.raises(DownloadError, match=r"shop\.test resolves to the private address"):
        download_url(
            f"http://shop.test:{store.server_port}/", lambda _: [ALLOWED_ADDRESS, REFUSED_ADDRESS]
        )

    assert store.requests == []


def test_refuses_a_redirect_to_a_private_address(store):
    addresses = {"shop.test": [ALLOWED_ADDRESS], "intranet.test": [REFUSED_ADDRESS]}
    with run_store_server() as intranet:
        location = f"http://intranet.test:{intranet.server_port}/"
        store.routes["/feed"] = Response(status=302, headers={"Location": location})

        with pytest.raises(DownloadError, match=r"intranet\.test resolves to the private"):
            download_url(f"http://shop.test:{store.server_port}/feed", addresses.__getitem__)

    assert intranet.requests == []


def test_connects_to_the_checked_address_without_resolving_again(store):
    store.routes["/feed"] = b"feed"
    answers = [[ALLOWED_ADDRESS], [REFUSED_ADDRESS]]

    body = download_url(f"http://shop.test:{store.server_port}/feed", lambda _: answers.pop(0))

    assert (body, answers) == (b"feed", [[REFUSED_ADDRESS]])
    assert store.requests[0].headers["Host"] == f"shop.test:{store.server_port}"


def test_refuses_a_redirect_to_another_scheme(store):
    location = f"ftp://127.0.0.1:{store.server_port}/feed"
    store.routes["/feed"] = Response(status=302, headers={"Location": location})

    with pytest.raises(DownloadError, match="not an http or https URL"):
        download_url(f"{store.url}/feed", lambda host: [host])
