"""Runs the API as a real uvicorn process on a free loopback port."""

import os
import socket
import subprocess
import sys
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass

import httpx
from tenacity import retry, retry_if_exception_type, stop_after_delay, wait_fixed

STARTUP_TIMEOUT_SECONDS = 120


@dataclass(frozen=True)
class ApiServer:
    port: int
    process_id: int

    @property
    def url(self) -> str:
        return f"http://127.0.0.1:{self.port}"


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


@retry(
    retry=retry_if_exception_type(httpx.TransportError),
    stop=stop_after_delay(STARTUP_TIMEOUT_SECONDS),
    wait=wait_fixed(0.1),
)
def wait_until_serving(process: subprocess.Popen, url: str) -> None:
    if process.poll() is not None:
        raise RuntimeError(f"uvicorn exited with status {process.returncode}")
    httpx.get(f"{url}/categories", trust_env=False).raise_for_status()


@contextmanager
def run_api_server(*, worker_count: int = 1, **settings: str) -> Iterator[ApiServer]:
    """Serve the API with `settings`, such as `database_url`, added to the environment."""
    port = find_free_port()
    command = [sys.executable, "-m", "uvicorn", "huelark.main:app", "--log-level=warning"]
    command += [f"--port={port}", f"--workers={worker_count}"]
    environment = os.environ | {name.upper(): value for name, value in settings.items()}
    with subprocess.Popen(command, env=environment) as process:
        try:
            server = ApiServer(port, process.pid)
            wait_until_serving(process, server.url)
            yield server
        finally:
            process.terminate()
