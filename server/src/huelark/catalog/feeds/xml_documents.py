"""Streams the items of an RSS or Atom feed, without expanding entities."""

from collections.abc import Collection, Iterator
from functools import lru_cache
from typing import BinaryIO

from lxml import etree

from huelark.catalog.errors import FeedError
from huelark.catalog.feeds.files import seek_to_content
from huelark.catalog.limits import MAX_XML_ITEM_BYTES

ROOT_ELEMENT_NAMES = ("rss", "feed", "RDF")
ITEM_TAGS = ("{*}item", "{*}entry")
GOOGLE_NAMESPACE_HOST = "base.google.com"
PAGE_RELATIONS = (None, "alternate")
CHUNK_BYTES = 32 * 1024


def read_xml_items(
    file: BinaryIO, field_names: Collection[str]
) -> Iterator[tuple[str, dict[str, str]]]:
    """Yield each item's location and its value for every one of `field_names`."""
    try:
        seek_to_content(file)
        _validate_root(file)
        seek_to_content(file)
        for item in _iterate_item_elements(file):
            yield f"line {item.sourceline}", _read_fields(item, field_names)
    except etree.XMLSyntaxError as error:
        raise FeedError(f"The feed's XML is truncated or invalid: {error.msg}.") from None


def _iterate_item_elements(file: BinaryIO) -> Iterator[etree._Element]:
    # `_validate_root` refused any declared entity, so "internal" makes each reference an error.
    parser = etree.XMLPullParser(tag=ITEM_TAGS, resolve_entities="internal", remove_comments=True)
    last_item_offset = 0
    while chunk := file.read(CHUNK_BYTES):
        parser.feed(chunk)
        for _, item in parser.read_events():
            yield item
            last_item_offset = file.tell()
            # The parser builds the whole tree unless finished items are deleted.
            item.clear()
            if (parent := item.getparent()) is not None:
                del parent[: parent.index(item)]
        if file.tell() - last_item_offset > MAX_XML_ITEM_BYTES:
            raise FeedError(f"The feed has over {MAX_XML_ITEM_BYTES:,} bytes without an <item>.")
    parser.close()


def _validate_root(file: BinaryIO) -> None:
    _, root = next(etree.iterparse(file, events=("start",), resolve_entities=False))
    dtd = root.getroottree().docinfo.internalDTD
    if dtd is not None and dtd.entities():
        raise FeedError("The feed declares XML entities, which are not allowed.")
    root_name = str(root.tag).rpartition("}")[2]
    if root_name not in ROOT_ELEMENT_NAMES:
        raise FeedError(f"The feed's root element is <{root_name}>; expected <rss> or <feed>.")


def _read_fields(item: etree._Element, field_names: Collection[str]) -> dict[str, str]:
    """Take the first value of each field, preferring Google's namespace.

    Only direct children are read, because <g:shipping> contains its own <g:price>.
    """
    google_fields: dict[str, str] = {}
    other_fields: dict[str, str] = {}
    for child in item.iterchildren(etree.Element):
        name, is_google_field = _parse_tag(str(child.tag))
        # An Atom entry also has links to its images and to itself.
        if name not in field_names or (name == "link" and child.get("rel") not in PAGE_RELATIONS):
            continue
        text = "".join(child.itertext()) if len(child) else child.text or ""
        if value := text.strip() or child.get("href", ""):
            fields = google_fields if is_google_field else other_fields
            fields.setdefault(name, value)
    return dict.fromkeys(field_names, "") | other_fields | google_fields


@lru_cache(maxsize=256)
def _parse_tag(tag: str) -> tuple[str, bool]:
    """Return the local name in lower case, and whether the namespace is Google's."""
    namespace, _, name = tag.lower().rpartition("}")
    return name, GOOGLE_NAMESPACE_HOST in namespace
