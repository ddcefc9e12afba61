"""An httpx transport that connects only to public addresses.

The check is made where the socket is opened, on the address that it is opened to. It therefore
covers redirects, and a DNS answer cannot change between the check and the connection.
"""

import socket
from collections.abc import Callable, Iterable, Iterator
from ipaddress import IPv4Address, IPv6Address, ip_address, ip_network

import httpcore
import httpx

from huelark.catalog.errors import DownloadError

Resolver = Callable[[str], list[str]]
AddressPolicy = Callable[[str], bool]

# RFC 6052: a NAT64 gateway forwards these to the IPv4 address in their last 32 bits.
NAT64_NETWORK = ip_network("64:ff9b::/96")


def resolve_host(host: str) -> list[str]:
    results = socket.getaddrinfo(host, None, type=socket.SOCK_STREAM)
    return [str(socket_address[0]) for *_, socket_address in results]


def is_public_address(text: str) -> bool:
    address = ip_address(text)
    if isinstance(address, IPv6Address):
        if address.is_site_local:
            return False
        is_nat64 = address in NAT64_NETWORK
        embedded_address = IPv4Address(address.packed[-4:]) if is_nat64 else None
        address = embedded_address or address.ipv4_mapped or address.sixtofour or address
    return address.is_global and not (address.is_multicast or address.is_reserved)


class GuardedBackend(httpcore.SyncBackend):
    def __init__(self, is_address_allowed: AddressPolicy, resolver: Resolver) -> None:
        self._is_address_allowed = is_address_allowed
        self._resolver = resolver

    def connect_tcp(
        self,
        host: str,
        port: int,
        timeout: float | None = None,
        local_address: str | None = None,
        socket_options: Iterable[httpcore.SOCKET_OPTION] | None = None,
    ) -> httpcore.NetworkStream:
        try:
            addresses = self._resolver(host)
        except (OSError, UnicodeError) as error:
            raise httpcore.ConnectError("the host name does not resolve") from error
        for address in addresses:
            if not self._is_address_allowed(address):
                raise DownloadError(
                    f"Host {host} resolves to the private address {address}. "
                    "Set ALLOW_PRIVATE_FEED_HOSTS=true to allow it."
                )

        last_error: Exception = httpcore.ConnectError("the host name has no address")
        for address in addresses:
            try:
                return super().connect_tcp(address, port, timeout, local_address, socket_options)
            except (httpcore.ConnectError, httpcore.ConnectTimeout) as error:
                last_error = error
        raise last_error


class ResponseStream(httpx.SyncByteStream):
    def __init__(self, response: httpcore.Response) -> None:
        self._response = response

    def __iter__(self) -> Iterator[bytes]:
        return self._response.iter_stream()

    def close(self) -> None:
        self._response.close()


class GuardedTransport(httpx.BaseTransport):
    """Replaces httpx.HTTPTransport, which accepts no network backend. Raises httpcore's errors."""

    def __init__(self, is_address_allowed: AddressPolicy, resolver: Resolver) -> None:
        self._pool = httpcore.ConnectionPool(
            ssl_context=httpx.create_ssl_context(),
            max_connections=None,
            max_keepalive_connections=32,
            keepalive_expiry=5,
            network_backend=GuardedBackend(is_address_allowed, resolver),
        )

    def handle_request(self, request: httpx.Request) -> httpx.Response:
        url = request.url
        response = self._pool.handle_request(
            httpcore.Request(
                request.method,
                httpcore.URL(
                    scheme=url.raw_scheme, host=url.raw_host, port=url.port, target=url.raw_path
                ),
                headers=request.headers.raw,
                extensions=request.extensions,
            )
        )
        return httpx.Response(
            response.status, headers=response.headers, stream=ResponseStream(response)
        )

    def close(self) -> None:
        self._pool.close()
