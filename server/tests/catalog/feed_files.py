"""Builds small feeds and images, and reads feeds without a database."""

import csv
from dataclasses import dataclass, field
from io import BytesIO, StringIO
from pathlib import Path
from tempfile import NamedTemporaryFile

from PIL import Image, ImageDraw

from huelark.catalog.feeds.reader import read_feed
from huelark.catalog.feeds.records import FeedFormat, FeedOptions

FIXTURE_DIRECTORY = Path(__file__).parent / "fixtures"
STORE_OPTIONS = FeedOptions(currency="USD", site_url="https://shop.example/")
NO_OPTIONS = FeedOptions()


@dataclass
class FeedContents:
    row_count: int = 0
    skipped_rows: list = field(default_factory=list)
    colorways: list = field(default_factory=list)
    images: list = field(default_factory=list)

    @property
    def listings(self):
        return [colorway.listing for colorway in self.colorways]

    @property
    def skips(self):
        return [(row.location, row.reason) for row in self.skipped_rows]

    def record_rows(self, row_count):
        self.row_count += row_count

    def record_skip(self, row):
        self.skipped_rows.append(row)


def read_feed_bytes(data, feed_format=FeedFormat.GOOGLE, options=STORE_OPTIONS):
    contents = FeedContents()
    with NamedTemporaryFile(buffering=0) as file:
        file.write(data)
        with read_feed(Path(file.name), feed_format, options, contents) as index:
            contents.colorways = list(index.iterate_colorways())
            contents.images = list(index.iterate_pending_images())
    return contents


def load_fixture(name):
    return (FIXTURE_DIRECTORY / name).read_bytes()


def create_row(item_id, **values):
    """Return a valid Google row whose color needs no image."""
    return {
        "id": item_id,
        "title": f"Shirt {item_id}",
        "link": f"https://shop.example/{item_id}",
        # Relative, so that a sync can only request it from the server that served the feed.
        "image_link": f"/{item_id}.png",
        "price": "20.00 USD",
        "color": "#AA0000",
    } | values


def create_feed(*rows, delimiter="\t", quoting=csv.QUOTE_MINIMAL):
    text = StringIO()
    column_names = list(dict.fromkeys(name for row in rows for name in row))
    writer = csv.DictWriter(text, column_names, delimiter=delimiter, quoting=quoting)
    writer.writeheader()
    writer.writerows(rows)
    return text.getvalue().encode()


def create_product_image(color_hex):
    """Return a PNG of a flat shape on white."""
    image = Image.new("RGB", (120, 120), "white")
    ImageDraw.Draw(image).rounded_rectangle((25, 15, 95, 105), radius=12, fill=color_hex)
    data = BytesIO()
    image.save(data, "PNG")
    return data.getvalue()


def create_shopify_product(product_id):
    return {
        "id": product_id,
        "title": f"Shirt {product_id}",
        "handle": f"shirt-{product_id}",
        "options": [{"name": "Color"}],
        "images": [{"src": f"/{product_id}.png"}],
        "variants": [{"id": product_id, "option1": "#AA0000", "price": "20.00"}],
    }
