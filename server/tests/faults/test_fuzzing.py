"""Schemathesis sends valid and invalid requests for every operation to a real API process."""

import json
import subprocess
import sys

import httpx
import pytest
from sqlalchemy import NullPool, create_engine
from sqlalchemy.orm import Session

from tests.api_server import run_api_server
from tests.databases import create_temporary_database, migrate_database
from tests.products.factories import build_product, create_catalog

CHECKS = [
    "not_a_server_error",
    "status_code_conformance",
    "content_type_conformance",
    "response_schema_conformance",
]
VALID_BODIES = {
    "/feedback": {"id": "f1", "text": "Hello"},
    "/palettes": {"skinHex": "#D9A98C", "hairHex": "#3B2A20", "eyeHex": "#4A6B8A", "season": None},
}


@pytest.fixture(scope="module")
def api_url(tmp_path_factory):
    web_directory = tmp_path_factory.mktemp("web")
    (web_directory / "index.html").write_text("<html><head></head><body></body></html>")
    with create_temporary_database() as url:
        migrate_database(url)
        with Session(create_engine(url, poolclass=NullPool)) as session, session.begin():
            create_catalog(session, "acme", map(build_product, ["#000000", "#3366CC", "#AAAAAA"]))
        with run_api_server(database_url=url, web_dist_directory=str(web_directory)) as server:
            yield server.url


def test_response_is_documented_and_never_a_server_error(api_url, tmp_path):
    command = [sys.executable, "-m", "schemathesis.cli", "run", f"{api_url}/openapi.json"]
    command += [f"--checks={','.join(CHECKS)}", "--max-examples=100", "--seed=1"]

    result = subprocess.run(command, cwd=tmp_path, capture_output=True, text=True, check=False)

    assert result.returncode == 0, result.stdout + result.stderr
    assert "generated" in result.stdout


@pytest.mark.parametrize("encoded_text", ["%00", "%ED%A0%80"], ids=["NUL", "lone surrogate"])
@pytest.mark.parametrize(
    "parameter", ["colors", "page", "limit", "retailers", "categories", "department"]
)
def test_unstorable_text_in_a_query_is_a_422(api_url, parameter, encoded_text):
    response = httpx.get(f"{api_url}/products?colors=3366CC&{parameter}=a{encoded_text}")

    assert response.status_code == 422


@pytest.mark.parametrize("encoded_text", ["%00", "%ED%A0%80"], ids=["NUL", "lone surrogate"])
@pytest.mark.parametrize("path", ["/{}", "/{}.js", "/c/{}", "/palette-images/{}.png"])
def test_unstorable_text_in_a_path_is_a_404(api_url, path, encoded_text):
    assert httpx.get(api_url + path.format(encoded_text)).status_code == 404


@pytest.mark.parametrize("text", ["a\x00", "a\ud800"], ids=["NUL", "lone surrogate"])
@pytest.mark.parametrize(
    ("path", "field"), [(path, field) for path, body in VALID_BODIES.items() for field in body]
)
def test_unstorable_text_in_a_body_is_never_a_server_error(api_url, path, field, text):
    response = httpx.post(
        api_url + path,
        content=json.dumps(VALID_BODIES[path] | {field: text}),
        headers={"Content-Type": "application/json"},
    )

    assert response.status_code in {204, 422}
