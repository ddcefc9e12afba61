"""Reads delimited text: finds the header and the delimiter, then streams the rows."""

import csv
import re
from collections.abc import Iterator, Mapping, Sequence
from contextlib import contextmanager
from dataclasses import dataclass
from io import TextIOWrapper
from operator import itemgetter
from typing import BinaryIO, Self

from huelark.catalog.errors import FeedError
from huelark.catalog.feeds.files import seek_to_content
from huelark.catalog.feeds.records import SkippedRow, SkipReason
from huelark.catalog.limits import MAX_LINE_LENGTH

DELIMITERS = "\t,;|"
MAX_HEADER_LINE_NUMBER = 20
DOCUMENT_PATTERNS = {"XML": re.compile(rb"<"), "JSON": re.compile(rb'(\[\s*)?\{\s*"')}
# What spreadsheets and database exports write for "no value". Read as text, one would become a
# relative link, or a style id that merges unrelated products.
NULL_MARKERS = frozenset({"-", "N/A", "n/a", "#N/A", "#REF!", "#VALUE!", "NULL", "null", "\\N"})

# The default of 128 KiB is smaller than some HTML descriptions.
csv.field_size_limit(MAX_LINE_LENGTH)

# Maps a field to the column names that can hold it, in order of preference.
Columns = Mapping[str, Sequence[str]]


@dataclass(frozen=True)
class Header:
    delimiter: str
    column_count: int
    indexes_by_field: dict[str, int]


class LineReader:
    """Iterates over the lines of a file, keeping the current one and its number."""

    def __init__(self, text: TextIOWrapper) -> None:
        self._text = text
        self._is_line_unread = False
        self.line = ""
        self.line_number = 0

    def __iter__(self) -> Self:
        return self

    def __next__(self) -> str:
        if self._is_line_unread:
            self._is_line_unread = False
            return self.line
        self.line = self._text.readline(MAX_LINE_LENGTH)
        if not self.line:
            raise StopIteration
        self.line_number += 1
        if len(self.line) == MAX_LINE_LENGTH:
            raise FeedError(f"Line {self.line_number} exceeds {MAX_LINE_LENGTH:,} characters.")
        return self.line

    def unread_line(self) -> None:
        """Make the next iteration return the current line again."""
        self._is_line_unread = True


def read_delimited_rows(
    file: BinaryIO, columns: Columns, required_fields: Sequence[str]
) -> Iterator[tuple[str, dict[str, str]] | SkippedRow]:
    """Yield each row's location and its value for every field of `columns`."""
    for syntax, pattern in DOCUMENT_PATTERNS.items():
        if pattern.match(seek_to_content(file)):
            raise FeedError(f"The feed is {syntax}, but its format expects delimited text.")

    with _open_lines(file) as lines:
        header = _find_header(lines, columns, required_fields)
        # A field without a column reads index -1, the empty cell that is appended to each row.
        select_cells = itemgetter(*(header.indexes_by_field.get(field, -1) for field in columns))
        for row in _read_cells(lines, header):
            if isinstance(row, SkippedRow):
                yield row
                continue
            location, cells = row
            cells.append("")
            values = list(map(str.strip, select_cells(cells)))
            if not NULL_MARKERS.isdisjoint(values):
                values = ["" if value in NULL_MARKERS else value for value in values]
            yield location, dict(zip(columns, values, strict=True))


@contextmanager
def _open_lines(file: BinaryIO) -> Iterator[LineReader]:
    file.seek(0)
    try:
        with TextIOWrapper(file, encoding="utf-8-sig", newline="") as text:
            yield LineReader(text)
    except UnicodeDecodeError as error:
        raise FeedError(
            f"The feed is not UTF-8 text (byte 0x{error.object[error.start]:02X} is invalid). "
            "Save it with the UTF-8 encoding."
        ) from None


def _find_header(lines: LineReader, columns: Columns, required_fields: Sequence[str]) -> Header:
    fewest_missing_fields = list(required_fields)
    for line in lines:
        for delimiter in DELIMITERS:
            header = _parse_header(line, delimiter, columns)
            missing_fields = [
                name for name in required_fields if name not in header.indexes_by_field
            ]
            if not missing_fields:
                return header
            fewest_missing_fields = min(fewest_missing_fields, missing_fields, key=len)
        if lines.line_number == MAX_HEADER_LINE_NUMBER:
            break

    column_names = ", ".join(repr(columns[field][0]) for field in fewest_missing_fields)
    raise FeedError(
        f"No header in the first {MAX_HEADER_LINE_NUMBER} lines has the required columns; "
        f"missing: {column_names}. Check the feed's format."
    )


def _parse_header(line: str, delimiter: str, columns: Columns) -> Header:
    names = [_normalize_column_name(cell) for cell in _split_line(line, delimiter)]
    indexes_by_field: dict[str, int] = {}
    for field, aliases in columns.items():
        for alias in map(_normalize_column_name, aliases):
            if alias in names:
                indexes_by_field.setdefault(field, names.index(alias))
    return Header(delimiter, len(names), indexes_by_field)


def _normalize_column_name(name: str) -> str:
    """Make "Image Link", "image_link" and "g:image_link" equal."""
    return re.sub(r"[\W_]", "", name.strip().lower().removeprefix("g:"))


def _split_line(line: str, delimiter: str) -> list[str]:
    return next(csv.reader([line], delimiter=delimiter, skipinitialspace=True))


def _read_cells(lines: LineReader, header: Header) -> Iterator[tuple[str, list[str]] | SkippedRow]:
    # Strict mode stops an unbalanced quote from silently absorbing the rows after it.
    reader = csv.reader(lines, delimiter=header.delimiter, skipinitialspace=True, strict=True)
    has_short_rows = False
    for line in lines:
        location = f"line {lines.line_number}"
        cells = _split_whole_row(line, header) or _read_quoted_row(reader, lines, header)
        if not any(map(str.strip, cells)):
            continue
        if len(cells) == header.column_count:
            yield location, cells
            continue

        cell_counts = f"{len(cells)} cells, but the header has {header.column_count}"
        if any(map(str.strip, cells[header.column_count :])):
            yield SkippedRow(location, SkipReason.MALFORMED_ROW, f"the row has {cell_counts}")
            continue
        if len(cells) < header.column_count:
            # Some exporters omit trailing empty cells, so a short row is not always truncated.
            if not has_short_rows and not lines.line.endswith(("\n", "\r")):
                raise FeedError(
                    f"The feed is truncated: its last row, {location}, has {cell_counts}."
                )
            has_short_rows = True
            cells += [""] * (header.column_count - len(cells))
        yield location, cells


def _split_whole_row(line: str, header: Header) -> list[str] | None:
    """Return None if a quoted cell can contain a delimiter or continue on the next line."""
    if '"' not in line:
        return line.split(header.delimiter)
    if header.delimiter == "\t":
        # TSV is often unquoted, so `"Luna dress` must not absorb the rows up to `Leggings 25"`.
        cells = line.split("\t")
        if len(cells) == header.column_count and not cells[-1].lstrip().startswith('"'):
            return ["".join(_split_line(cell, "\t")) if '"' in cell else cell for cell in cells]
    return None


def _read_quoted_row(reader: Iterator[list[str]], lines: LineReader, header: Header) -> list[str]:
    """Return the row that starts at the current line. `reader` reads from `lines`."""
    line_number = lines.line_number
    lines.unread_line()
    try:
        return next(reader)
    except csv.Error as error:
        if lines.line_number > line_number or "end of data" in str(error):
            raise FeedError(
                f"A quote in the row at line {line_number} is not closed: "
                "the feed is truncated or incorrectly quoted."
            ) from None
        # Only strict mode rejects a cell such as `"Luna" dress`.
        return _split_line(lines.line, header.delimiter)
