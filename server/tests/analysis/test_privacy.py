"""Runs a real server under a kernel limit that kills any of its processes that writes to a file."""

import base64
import os
import subprocess
import sys
from dataclasses import dataclass

import httpx
import pytest
from tenacity import Retrying, retry_if_exception_type, stop_after_delay, wait_fixed

from tests.analysis.photos import upload_photo
from tests.api_server import STARTUP_TIMEOUT_SECONDS, find_free_port
from tests.images.encoding import encode_image

# Python imports this module at start-up, in the API process and in each analysis worker. Python
# ignores SIGXFSZ by default, which would let a library catch the failed write. The first call of
# gettempdir, which MediaPipe makes on import, writes a 4-byte probe.
SITECUSTOMIZE_SOURCE = """
import resource, signal, tempfile
tempfile.gettempdir()
resource.setrlimit(resource.RLIMIT_CORE, (0, 0))
resource.setrlimit(resource.RLIMIT_FSIZE, (0, 0))
signal.signal(signal.SIGXFSZ, signal.SIG_DFL)
"""

PHOTO_COMMENT = "private-photo-comment"
# Starlette's default parser spools a file to disk above 1 MiB.
PADDING = bytes(3 * 1024 * 1024)


@dataclass(frozen=True)
class ServerRun:
    photo_data: bytes
    valid_response: httpx.Response
    corrupt_response: httpx.Response
    log: str


@pytest.fixture(scope="module")
def restricted_environment(tmp_path_factory):
    """An environment that allows no file writes and has no reachable database or Redis."""
    directory = tmp_path_factory.mktemp("site")
    (directory / "sitecustomize.py").write_text(SITECUSTOMIZE_SOURCE)
    return os.environ | {
        "PYTHONPATH": str(directory),
        "PYTHONDONTWRITEBYTECODE": "1",
        "DATABASE_URL": f"postgresql://127.0.0.1:{find_free_port()}/unreachable",
        "REDIS_URL": f"redis://127.0.0.1:{find_free_port()}",
    }


@pytest.fixture(scope="module")
def server_run(restricted_environment, portrait):
    photo_data = encode_image(portrait, comment=PHOTO_COMMENT)
    port = find_free_port()
    process = subprocess.Popen(
        [
            sys.executable,
            "-m",
            "uvicorn",
            "huelark.main:app",
            f"--port={port}",
            "--log-level=trace",
        ],
        env=restricted_environment,
        stdout=subprocess.PIPE,
        stderr=subprocess.STDOUT,
        text=True,
    )
    retry_until_serving = Retrying(
        retry=retry_if_exception_type(httpx.ConnectError),
        stop=stop_after_delay(STARTUP_TIMEOUT_SECONDS),
        wait=wait_fixed(0.1),
    )
    try:
        with httpx.Client(
            base_url=f"http://127.0.0.1:{port}", timeout=60, trust_env=False
        ) as client:
            valid_response = retry_until_serving(upload_photo, client, photo_data + PADDING)
            corrupt_response = upload_photo(client, photo_data[:2000])
    finally:
        process.terminate()
        log, _ = process.communicate()
    return ServerRun(photo_data, valid_response, corrupt_response, log)


def test_restricted_environment_kills_a_process_that_writes(restricted_environment, tmp_path):
    source = "import pathlib; pathlib.Path('photo.jpg').write_bytes(b'1')"

    result = subprocess.run(
        [sys.executable, "-c", source], env=restricted_environment, cwd=tmp_path
    )

    assert result.returncode < 0


def test_large_photo_is_analyzed_without_disk_database_or_queue(server_run):
    assert server_run.valid_response.status_code == 200


def test_corrupt_photo_is_refused_without_disk_database_or_queue(server_run):
    assert server_run.corrupt_response.json()["code"] == "invalid_image"


def test_log_holds_neither_the_photo_nor_its_colors(server_run):
    private_values = [
        PHOTO_COMMENT,
        base64.b64encode(server_run.photo_data[:30]).decode(),
        server_run.photo_data[:30].hex(),
        server_run.valid_response.json()["skinHex"],
    ]

    assert "POST /analysis" in server_run.log
    assert [value for value in private_values if value in server_run.log] == []
