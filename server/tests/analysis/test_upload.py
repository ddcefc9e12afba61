import struct

import pytest
from PIL import Image

from huelark.main import MAX_BODY_BYTES
from tests.analysis.photos import upload_photo
from tests.analysis.responses import get_error
from tests.images.encoding import encode_image

MULTIPART_HEADERS = {"Content-Type": "multipart/form-data; boundary=boundary"}
PART_HEADER = (
    b'--boundary\r\nContent-Disposition: form-data; name="photo"; filename="photo.jpg"\r\n\r\n'
)


def test_oversized_body_is_refused(client):
    response = upload_photo(client, bytes(MAX_BODY_BYTES))

    assert get_error(response) == (413, "body_too_large")


def test_oversized_chunked_body_is_refused(client):
    chunks = iter([PART_HEADER, bytes(MAX_BODY_BYTES)])

    response = client.post("/analysis", content=chunks, headers=MULTIPART_HEADERS)

    assert "Content-Length" not in response.request.headers
    assert get_error(response) == (413, "body_too_large")


def test_png_decompression_bomb_is_refused(client):
    response = upload_photo(client, encode_image(Image.new("1", (5000, 5000)), "PNG"))

    assert get_error(response) == (413, "image_too_large")


def test_pixel_limit_is_checked_before_decoding(client):
    # Only the frame header declares the large size, so decoding would report corrupt data.
    photo_data = encode_image(Image.new("RGB", (321, 123))).replace(
        struct.pack(">HH", 123, 321), struct.pack(">HH", 60_000, 60_000)
    )

    assert get_error(upload_photo(client, photo_data)) == (413, "image_too_large")


@pytest.mark.parametrize("photo_data", [b"", b"plain text", b"\xff\xd8\xff\xe0", b"<svg/>"])
def test_file_that_is_not_an_image_is_refused(client, photo_data):
    assert get_error(upload_photo(client, photo_data)) == (422, "invalid_image")


def test_truncated_jpeg_is_refused(client, portrait):
    response = upload_photo(client, encode_image(portrait)[:20_000])

    assert get_error(response) == (422, "invalid_image")


@pytest.mark.parametrize(
    "request_options",
    [
        pytest.param({}, id="no_body"),
        pytest.param({"json": {"photo": "data"}}, id="json"),
        pytest.param({"files": {"image": b"data"}}, id="other_field"),
        pytest.param({"files": {"photo": (None, "data")}}, id="text_field"),
        pytest.param({"files": [("photo", b"first"), ("photo", b"second")]}, id="two_files"),
        pytest.param({"content": b"data", "headers": MULTIPART_HEADERS}, id="malformed"),
        pytest.param({"content": PART_HEADER, "headers": MULTIPART_HEADERS}, id="unterminated"),
        pytest.param({"headers": {"Content-Type": "multipart/form-data"}}, id="no_boundary"),
    ],
)
def test_request_without_one_photo_file_is_refused(client, request_options):
    assert get_error(client.post("/analysis", **request_options)) == (422, "invalid_request")
