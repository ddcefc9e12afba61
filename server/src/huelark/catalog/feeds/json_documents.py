"""Streams the products of a JSON feed and validates the shape of each."""

from collections.abc import Iterator
from typing import Any, BinaryIO, TypeVar

import ijson
from pydantic import BaseModel, ConfigDict, ValidationError

from huelark.catalog.errors import FeedError
from huelark.catalog.feeds.files import seek_to_content
from huelark.catalog.feeds.records import SkippedRow, SkipReason


class FeedModel(BaseModel):
    """Stores write ids and prices both as numbers and as strings."""

    model_config = ConfigDict(coerce_numbers_to_str=True, str_strip_whitespace=True)


ModelT = TypeVar("ModelT", bound=FeedModel)


def read_json_values(file: BinaryIO, json_path: str) -> Iterator[Any]:
    """Yield the values at `json_path`. The file may hold several documents, one per page."""
    if not seek_to_content(file).startswith((b"{", b"[")):
        raise FeedError("The feed is not UTF-8 JSON, which its format expects.")
    try:
        yield from ijson.items(file, json_path, multiple_values=True)
    except (ijson.JSONError, UnicodeDecodeError) as error:
        cause = str(error).splitlines()[0].rstrip(".")
        raise FeedError(f"The feed's JSON is truncated or invalid: {cause}.") from None


def read_json_products(
    file: BinaryIO, json_path: str, model: type[ModelT]
) -> Iterator[tuple[str, ModelT] | SkippedRow]:
    for product_number, value in enumerate(read_json_values(file, json_path), start=1):
        location = f"product {product_number}"
        try:
            yield location, model.model_validate(value)
        except ValidationError as error:
            first_error = error.errors()[0]
            field = ".".join(map(str, first_error["loc"])) or "product"
            yield SkippedRow(location, SkipReason.MALFORMED_ROW, f"{field}: {first_error['msg']}")
