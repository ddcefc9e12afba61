import pytest
from fastapi.testclient import TestClient

from huelark.main import MAX_BODY_BYTES, create_app

JSON_HEADERS = {"Content-Type": "application/json"}
OVERSIZED_BODY = bytes(MAX_BODY_BYTES + 1)


def get_status_and_code(response):
    assert response.json().keys() == {"code", "message"}
    return response.status_code, response.json()["code"]


def test_unknown_path_is_a_json_404(client):
    assert get_status_and_code(client.get("/unknown")) == (404, "not_found")


def test_unsupported_method_is_a_json_405_that_lists_the_allowed_ones(client):
    response = client.delete("/products")

    assert get_status_and_code(response) == (405, "method_not_allowed")
    assert response.headers["Allow"] == "GET, HEAD"


@pytest.mark.parametrize("is_chunked", [False, True])
def test_oversized_body_is_a_json_413(client, is_chunked):
    content = iter([OVERSIZED_BODY]) if is_chunked else OVERSIZED_BODY

    response = client.post("/feedback", content=content, headers=JSON_HEADERS)

    assert get_status_and_code(response) == (413, "body_too_large")


@pytest.mark.parametrize(
    "content",
    [b"{", b"\xff\xfe\xfd", b"[" * 100_000, b'{"id": NaN}', b'{"id": ' + b"9" * 5000 + b"}"],
    ids=["truncated", "not UTF-8", "deeply nested", "NaN", "huge integer"],
)
def test_malformed_body_is_a_json_422(client, content):
    response = client.post("/feedback", content=content, headers=JSON_HEADERS)

    assert get_status_and_code(response) == (422, "invalid_request")


@pytest.fixture
def unexpected_error_response():
    app = create_app()

    @app.post("/failure")
    def raise_error():
        raise RuntimeError("secret")

    return TestClient(app, raise_server_exceptions=False).post("/failure")


def test_unexpected_exception_is_a_json_500_that_reveals_nothing(unexpected_error_response):
    assert get_status_and_code(unexpected_error_response) == (500, "internal_error")
    assert "secret" not in unexpected_error_response.text


def test_browser_on_another_origin_can_read_a_500(unexpected_error_response):
    assert unexpected_error_response.headers["Access-Control-Allow-Origin"] == "*"


def test_browser_on_another_origin_can_read_an_error_and_retry_after(client):
    response = client.get("/products", headers={"Origin": "https://web.example"})

    assert response.headers["Access-Control-Allow-Origin"] == "*"
    assert response.headers["Access-Control-Expose-Headers"] == "Retry-After"
