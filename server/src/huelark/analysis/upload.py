"""Reads the uploaded photo into memory.

FastAPI's `UploadFile` parameter would spool a photo above 1 MB to disk, and would read the body
before the rate limit is checked. The application's `max_body_size` bounds the memory.
"""

from typing import Any

from fastapi import Request
from starlette.datastructures import UploadFile
from starlette.formparsers import MultiPartException, MultiPartParser
from starlette.requests import ClientDisconnect

from huelark.errors import InvalidRequestError

_MEDIA_TYPE = "multipart/form-data"
_FIELD_NAME = "photo"
_MAX_TEXT_FIELD_COUNT = 8

PHOTO_REQUEST_BODY: dict[str, Any] = {
    "required": True,
    "content": {
        _MEDIA_TYPE: {
            "schema": {
                "type": "object",
                "required": [_FIELD_NAME],
                "properties": {_FIELD_NAME: {"type": "string", "format": "binary"}},
            }
        }
    },
}


class _InMemoryMultiPartParser(MultiPartParser):
    # A SpooledTemporaryFile with a maximum size of 0 never rolls over to disk.
    spool_max_size = 0


async def read_photo(request: Request) -> bytes:
    content_type = request.headers.get("content-type", "")
    if not content_type.lower().startswith(_MEDIA_TYPE):
        raise InvalidRequestError(f"Content-Type: expected {_MEDIA_TYPE}, got {content_type!r}")
    parser = _InMemoryMultiPartParser(
        request.headers, request.stream(), max_files=1, max_fields=_MAX_TEXT_FIELD_COUNT
    )
    try:
        form = await parser.parse()
    except MultiPartException as error:
        raise InvalidRequestError(f"body: {error.message}") from error
    except ClientDisconnect as error:
        raise InvalidRequestError("body: the client disconnected during the upload") from error
    try:
        photo = form.get(_FIELD_NAME)
        if not isinstance(photo, UploadFile):
            raise InvalidRequestError(f"{_FIELD_NAME}: expected a file part with a filename")
        return await photo.read()
    finally:
        await form.close()
