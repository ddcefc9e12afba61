"""Identifies a client by network address, which unlike an install id it cannot choose."""

from collections.abc import Sequence
from ipaddress import IPv4Address, IPv4Network, IPv6Address, IPv6Network, ip_address

Address = IPv4Address | IPv6Address
Network = IPv4Network | IPv6Network

LOOPBACK = IPv4Address("127.0.0.1")
# A household or a phone is assigned a whole /64, and can use any address in it.
IPV6_CLIENT_PREFIX_LENGTH = 64


def parse_address(value: str) -> Address | None:
    """Parse `host`, `host:port` or `[host]:port`. Return None unless the host is an IP address."""
    host = value.strip()
    if host.startswith("["):
        host = host[1:].partition("]")[0]
    elif host.count(":") == 1:
        host = host.partition(":")[0]
    try:
        address = ip_address(host)
    except ValueError:
        return None
    return getattr(address, "ipv4_mapped", None) or address


def find_client_address(
    peer: str, forwarded_for: Sequence[str], trusted_proxies: Sequence[Network]
) -> Address | None:
    """Follow `X-Forwarded-For` from the right for as long as the sender is a trusted proxy."""
    hops = [parse_address(hop) for header in forwarded_for for hop in header.split(",")]
    address = parse_address(peer)
    # Unless started with --no-proxy-headers, uvicorn replaces a loopback peer with an address from
    # the header. Undo that, so that TRUSTED_PROXIES alone decides whom to believe.
    if address in hops and not any(LOOPBACK in network for network in trusted_proxies):
        return LOOPBACK
    while hops and address and any(address in network for network in trusted_proxies):
        address = hops.pop()
    return address


def create_client_key(address: Address | None) -> str:
    if isinstance(address, IPv6Address):
        return str(IPv6Network((int(address), IPV6_CLIENT_PREFIX_LENGTH), strict=False))
    return str(address or "unknown")
