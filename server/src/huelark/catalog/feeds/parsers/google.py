"""Google Merchant Center feeds: RSS, Atom and delimited text. CJ exports use the same fields."""

from collections.abc import Iterator, Mapping
from datetime import UTC, datetime
from typing import BinaryIO

from lxml import etree

from huelark.catalog.errors import FeedError
from huelark.catalog.feeds.delimited import read_delimited_rows
from huelark.catalog.feeds.files import read_prefix
from huelark.catalog.feeds.records import FeedItem, ParsedRow, SkippedRow
from huelark.catalog.feeds.text import is_negative_value

COLUMNS = {
    "id": ["id"],
    "item_group_id": ["item_group_id"],
    "title": ["title"],
    "link": ["link"],
    "image_link": ["image_link"],
    "price": ["price"],
    "sale_price": ["sale_price"],
    "sale_price_effective_date": ["sale_price_effective_date"],
    "currency": ["currency"],
    "availability": ["availability"],
    "color": ["color", "colour"],
    "size": ["size"],
    "product_type": ["product_type"],
    "google_product_category": ["google_product_category"],
    "gender": ["gender"],
    "age_group": ["age_group"],
}
REQUIRED_FIELDS = ("title", "link", "image_link", "price")
ROOT_ELEMENT_NAMES = ("rss", "feed", "RDF")
GOOGLE_NAMESPACE_HOST = "base.google.com"


def parse_google_feed(file: BinaryIO) -> Iterator[ParsedRow]:
    is_xml = read_prefix(file).startswith(b"<")
    rows = _read_xml_items(file) if is_xml else read_delimited_rows(file, COLUMNS, REQUIRED_FIELDS)
    for row in rows:
        yield row if isinstance(row, SkippedRow) else _create_item(*row)


def _create_item(location: str, fields: Mapping[str, str]) -> FeedItem:
    is_sale_active = _is_current_period(fields["sale_price_effective_date"])
    return FeedItem(
        location=location,
        item_id=fields["id"],
        style_id=fields["item_group_id"],
        title=fields["title"],
        color_name=fields["color"],
        size=fields["size"],
        price=fields["price"],
        sale_price=fields["sale_price"] if is_sale_active else "",
        currency=fields["currency"],
        image_url=fields["image_link"],
        product_url=fields["link"],
        is_available=not is_negative_value(fields["availability"]),
        product_types=(fields["product_type"], fields["google_product_category"]),
        gender=fields["gender"],
        age_group=fields["age_group"],
    )


def _is_current_period(period: str) -> bool:
    """Report whether now lies in an ISO 8601 "start/end" period. An empty one is unbounded."""
    if not period:
        return True
    try:
        start, end = (datetime.fromisoformat(part.strip()) for part in period.split("/"))
    except ValueError:
        # The regular price never understates what the shopper pays.
        return False
    start, end = (time if time.tzinfo else time.replace(tzinfo=UTC) for time in (start, end))
    return start <= datetime.now(UTC) <= end


def _read_xml_items(file: BinaryIO) -> Iterator[tuple[str, dict[str, str]]]:
    try:
        _validate_xml_root(file)
        read_prefix(file)
        elements = etree.iterparse(
            file, tag=("{*}item", "{*}entry"), resolve_entities=False, remove_comments=True
        )
        for _, element in elements:
            yield f"line {element.sourceline}", _read_xml_fields(element)
            # iterparse builds the whole tree unless finished items are deleted.
            element.clear()
            while element.getprevious() is not None:
                del element.getparent()[0]
    except etree.XMLSyntaxError as error:
        raise FeedError(f"The feed's XML is truncated or invalid: {error.msg}.") from None


def _validate_xml_root(file: BinaryIO) -> None:
    _, root = next(etree.iterparse(file, events=("start",), resolve_entities=False))
    dtd = root.getroottree().docinfo.internalDTD
    if dtd is not None and dtd.entities():
        raise FeedError("The feed declares XML entities, which are not allowed.")
    root_name = root.tag.rpartition("}")[2]
    if root_name not in ROOT_ELEMENT_NAMES:
        raise FeedError(f"The feed's root element is <{root_name}>; expected <rss> or <feed>.")


def _read_xml_fields(item: etree._Element) -> dict[str, str]:
    """Read direct children only, because <g:shipping> contains its own <g:price>."""
    fields = dict.fromkeys(COLUMNS, "")
    for child in item.iterchildren(etree.Element):
        namespace, _, name = str(child.tag).lower().rpartition("}")
        if name not in fields or child.get("rel", "alternate") != "alternate":
            continue
        value = (child.text or "").strip() or child.get("href", "")
        if value and (not fields[name] or GOOGLE_NAMESPACE_HOST in namespace):
            fields[name] = value
    return fields
