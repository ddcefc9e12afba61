"""Opens a feed file, whether plain, gzip or ZIP."""

import codecs
import gzip
import re
import zipfile
import zlib
from collections.abc import Iterator
from contextlib import ExitStack, contextmanager
from io import BufferedIOBase
from pathlib import Path
from tempfile import TemporaryFile
from typing import IO, BinaryIO

from huelark.catalog.errors import FeedError
from huelark.catalog.limits import MAX_DECOMPRESSED_BYTES, MIB

GZIP_SIGNATURE = b"\x1f\x8b"
ZIP_SIGNATURE = b"PK\x03\x04"
PREFIX_BYTES = 1024
HTML_PATTERN = re.compile(
    rb"(<\?xml[^>]*>\s*)?(<!--.*?-->\s*)*<(!doctype html|html|head|body)\b",
    re.IGNORECASE | re.DOTALL,
)
# zipfile raises RuntimeError for an encrypted member or an unsupported compression method.
DECOMPRESSION_ERRORS = (gzip.BadGzipFile, zipfile.BadZipFile, zlib.error, EOFError, RuntimeError)


@contextmanager
def open_feed_file(
    path: Path, max_decompressed_bytes: int = MAX_DECOMPRESSED_BYTES
) -> Iterator[BinaryIO]:
    """Yield the feed's uncompressed bytes as a seekable file. The extension is ignored."""
    with ExitStack() as stack:
        try:
            file: BinaryIO = stack.enter_context(path.open("rb"))
        except OSError as error:
            raise FeedError(
                f"Cannot open the feed file {path.absolute()}: {error.strerror}."
            ) from None
        if not file.seekable():
            raise FeedError(f"The feed {path} is a pipe. Save it to a file first.")

        if seek_to_content(file).startswith((GZIP_SIGNATURE, ZIP_SIGNATURE)):
            archive, file = file, stack.enter_context(TemporaryFile())
            _decompress_archive(archive, file, max_decompressed_bytes)

        prefix = seek_to_content(file)
        if not prefix:
            raise FeedError("The feed is empty.")
        if HTML_PATTERN.match(prefix):
            raise FeedError("The source is an HTML page, such as an error or login page.")
        yield file


def seek_to_content(file: BinaryIO) -> bytes:
    """Position `file` after any BOM and blank lines, and return the first bytes from there."""
    file.seek(0)
    head = file.read(PREFIX_BYTES)
    prefix = head.removeprefix(codecs.BOM_UTF8).lstrip(b" \r\n")
    file.seek(len(head) - len(prefix))
    return prefix


def _decompress_archive(archive: BinaryIO, output: BinaryIO, max_byte_count: int) -> None:
    try:
        with _open_archive_content(archive) as content:
            while chunk := content.read(MIB):
                output.write(chunk)
                if output.tell() > max_byte_count:
                    raise FeedError(f"The feed decompresses to more than {max_byte_count:,} bytes.")
    except DECOMPRESSION_ERRORS as error:
        raise FeedError(f"The archive is truncated or unreadable: {error}.") from None


def _open_archive_content(archive: BinaryIO) -> IO[bytes] | BufferedIOBase:
    if seek_to_content(archive).startswith(GZIP_SIGNATURE):
        return gzip.GzipFile(fileobj=archive)

    zip_file = zipfile.ZipFile(archive)
    # Finder adds metadata files to the archives that it creates.
    names = [
        name
        for name in zip_file.namelist()
        if not name.endswith(("/", ".DS_Store")) and not name.startswith("__MACOSX/")
    ]
    if "xl/workbook.xml" in names:
        raise FeedError("The feed is an Excel workbook. Export it as CSV UTF-8.")
    if len(names) != 1:
        raise FeedError(f"The ZIP archive must contain one file, but contains {len(names)}.")
    return zip_file.open(names[0])
