"""Cleans the free text of a feed."""

import html
import re
from functools import lru_cache

from huelark.catalog.limits import MAX_TEXT_LENGTH

# The semicolon is required: html.unescape alone turns "Mix&notch" into "Mix¬ch".
HTML_ENTITY_PATTERN = re.compile(r"&(amp;)*#?\w{1,32};")
# Includes NUL, which PostgreSQL rejects, and the zero-width space and the BOM.
CONTROL_CHARACTER_PATTERN = re.compile(r"[\x00-\x1f\x7f\u200b\ufeff]")
# Only formatting tags: a title such as "<Untitled> tee" keeps its brackets.
HTML_TAG_PATTERN = re.compile(
    r"</?(?:b|br|em|i|p|small|span|strong|sub|sup|u)\b[^<>]*>", re.IGNORECASE
)
ZERO_PATTERN = re.compile(r"0+([.,]0*)?")
NEGATIVE_VALUES = frozenset(
    {"n", "no", "false", "deny", "draft", "archived", "unlisted"}
    | {"outofstock", "soldout", "unavailable", "notavailable", "discontinued"}
)


def clean_text(text: str) -> str:
    """Decode HTML entities, even doubly escaped ones, remove tags and collapse whitespace."""
    text = text[: 4 * MAX_TEXT_LENGTH]
    if "&" in text:
        text = HTML_ENTITY_PATTERN.sub(lambda match: html.unescape(html.unescape(match[0])), text)
    if "<" in text:
        text = HTML_TAG_PATTERN.sub(" ", text)
    if not text.isprintable():
        text = CONTROL_CHARACTER_PATTERN.sub(" ", text)
    return " ".join(text.split())[:MAX_TEXT_LENGTH]


@lru_cache(maxsize=64)
def is_negative_value(value: str) -> bool:
    """Report whether a stock or status cell is negative. An empty cell is not."""
    if ZERO_PATTERN.fullmatch(value):
        return True
    # Some feeds use schema.org URLs, such as https://schema.org/OutOfStock.
    return re.sub(r"[\W_]", "", value.rpartition(".org/")[2]).lower() in NEGATIVE_VALUES
