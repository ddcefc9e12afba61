from ipaddress import ip_network

import pytest

from huelark.client_address import create_client_key, find_client_address


def get_key(peer, forwarded_for=(), trusted_proxies=()):
    networks = list(map(ip_network, trusted_proxies))
    return create_client_key(find_client_address(peer, forwarded_for, networks))


def test_forwarded_address_is_ignored_without_trusted_proxies():
    assert get_key("203.0.113.9", ["198.51.100.1"]) == "203.0.113.9"


def test_forwarded_address_is_ignored_from_an_untrusted_peer():
    assert get_key("203.0.113.9", ["198.51.100.1"], ["10.0.0.0/8"]) == "203.0.113.9"


@pytest.mark.parametrize(
    "forwarded_for",
    [
        ["203.0.113.9"],
        ["203.0.113.9:50123"],
        ["203.0.113.9, 10.0.0.7"],
        ["198.51.100.1, 203.0.113.9"],
        ["198.51.100.1", "203.0.113.9"],
        ["not an address, 203.0.113.9"],
        ["::ffff:203.0.113.9"],
    ],
)
def test_client_is_the_last_address_before_the_trusted_proxies(forwarded_for):
    assert get_key("10.0.0.1", forwarded_for, ["10.0.0.0/8"]) == "203.0.113.9"


def test_trusted_proxy_that_forwards_no_address_is_the_client():
    assert get_key("10.0.0.1", [], ["10.0.0.0/8"]) == "10.0.0.1"


def test_peer_that_uvicorn_took_from_the_header_counts_as_loopback():
    assert get_key("198.51.100.1", ["198.51.100.1"]) == "127.0.0.1"


def test_peer_that_uvicorn_took_from_the_header_is_kept_when_loopback_is_trusted():
    assert get_key("198.51.100.1", ["198.51.100.1"], ["127.0.0.1"]) == "198.51.100.1"


def test_ipv6_addresses_of_one_network_share_a_key():
    assert (
        get_key("2001:db8:0:1::5") == get_key("[2001:db8:0:1:ffff::9]:443") == "2001:db8:0:1::/64"
    )


def test_unparsable_addresses_share_a_key():
    assert get_key("10.0.0.1", ["hidden"], ["10.0.0.0/8"]) == get_key("") == "unknown"
