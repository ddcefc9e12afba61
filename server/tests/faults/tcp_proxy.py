"""A loopback TCP proxy, so that a test can take a shared server away from one client."""

import asyncio
from collections.abc import Iterator
from contextlib import contextmanager, suppress

from anyio.from_thread import BlockingPortal, start_blocking_portal

from tests.api_server import find_free_port


async def copy_stream(reader: asyncio.StreamReader, writer: asyncio.StreamWriter) -> None:
    with suppress(ConnectionError):
        while data := await reader.read(65536):
            writer.write(data)
            await writer.drain()
    writer.close()


class TcpProxy:
    def __init__(self, portal: BlockingPortal, upstream_host: str, upstream_port: int) -> None:
        self.portal = portal
        self.upstream_address = (upstream_host, upstream_port)
        self.port = find_free_port()
        self.writers: list[asyncio.StreamWriter] = []

    def start(self) -> None:
        self.server = self.portal.call(asyncio.start_server, self.forward, "127.0.0.1", self.port)

    def stop(self) -> None:
        """Cut every connection and refuse new ones, as a server that went down does."""
        self.portal.call(self.close_sockets)

    async def close_sockets(self) -> None:
        self.server.close()
        while self.writers:
            self.writers.pop().transport.abort()

    async def forward(self, reader: asyncio.StreamReader, writer: asyncio.StreamWriter) -> None:
        # A connection accepted just before `stop` gets here after it.
        if not self.server.is_serving():
            writer.transport.abort()
            return
        self.writers.append(writer)
        upstream_reader, upstream_writer = await asyncio.open_connection(*self.upstream_address)
        await asyncio.gather(
            copy_stream(reader, upstream_writer), copy_stream(upstream_reader, writer)
        )


@contextmanager
def run_tcp_proxy(upstream_host: str, upstream_port: int) -> Iterator[TcpProxy]:
    with start_blocking_portal() as portal:
        proxy = TcpProxy(portal, upstream_host, upstream_port)
        proxy.start()
        try:
            yield proxy
        finally:
            proxy.stop()
