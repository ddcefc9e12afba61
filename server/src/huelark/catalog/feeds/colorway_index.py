"""Collapses sizes into colorways and finds the images that they use.

The rows of one style can be anywhere in a feed, so grouping needs all of them at once. They are
held in a temporary SQLite file, which keeps memory constant for any feed size.
"""

import json
import re
import sqlite3
from collections.abc import Iterable, Iterator

from huelark.catalog.feeds.records import (
    Colorway,
    FeedItem,
    ImageOutcome,
    Listing,
    ProductImage,
    SkippedRow,
    SkipReason,
)
from huelark.catalog.feeds.text import clean_text
from huelark.catalog.feeds.validation import normalize_title
from huelark.products.taxonomy import Category

# The "#" is required, because stores also use six-digit numbers as color codes.
FEED_COLOR_PATTERN = re.compile(r"#[0-9A-Fa-f]{6}")
# A spreadsheet saves a long number as "4.72571E+13", which many different ids share.
ROUNDED_ID_PATTERN = re.compile(r"[0-9]([.,][0-9]+)?E\+[0-9]+")
KEY_SEPARATOR = "\x1f"

CREATE_TABLES = """
    PRAGMA journal_mode = OFF;
    PRAGMA cache_size = -16384; -- KiB
    CREATE TABLE variants (
        id INTEGER PRIMARY KEY,
        item_id TEXT,
        group_key TEXT NOT NULL,
        has_stable_group_key INTEGER NOT NULL,
        image_url TEXT NOT NULL,
        has_variant_image INTEGER NOT NULL,
        color_key TEXT NOT NULL,
        feed_color_hex TEXT,
        -- The remaining columns are NULL for a variant that cannot be listed.
        location TEXT, title TEXT, price_amount TEXT, currency TEXT, product_url TEXT,
        category TEXT, department TEXT, color_name TEXT
    );
    CREATE TABLE known_colors (url TEXT PRIMARY KEY, color_hex TEXT NOT NULL) WITHOUT ROWID;
    CREATE TABLE image_outcomes (
        url TEXT PRIMARY KEY, color_hex TEXT, color_name TEXT, skip_reason TEXT, skip_detail TEXT
    ) WITHOUT ROWID;
"""
INSERT_VARIANT = "INSERT INTO variants VALUES (NULL, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)"
UNLISTED_VALUES = (None,) * 8
# Of the variants with one id, the first listed one stays.
DELETE_DUPLICATE_VARIANTS = """
    CREATE TABLE duplicates AS
    SELECT id, location, item_id FROM (
        SELECT id, location, item_id,
            row_number() OVER (PARTITION BY item_id ORDER BY title IS NULL, id) AS duplicate_rank
        FROM variants
        WHERE item_id IN (SELECT item_id FROM variants GROUP BY item_id HAVING count(*) > 1)
    )
    WHERE duplicate_rank > 1;
    DELETE FROM variants WHERE id IN (SELECT id FROM duplicates);
"""
SELECT_DUPLICATES = "SELECT location, item_id FROM duplicates WHERE location NOT NULL ORDER BY id"
GROUP_VARIANTS = """
    CREATE TABLE colorways (variant_id INTEGER PRIMARY KEY, colorway_key TEXT);
    -- A rank is fixed-width text that ends with the variant's id, so min() selects a variant. A
    -- window function takes twice as long.
    INSERT INTO colorways
    SELECT CAST(substr(min_rank, -12) AS INTEGER) AS variant_id,
        iif(has_stable_group_key OR min_item_id IS NULL,
            'group:' || group_key, 'item:' || min_item_id)
    FROM (
        SELECT group_key, has_stable_group_key, min(item_id) AS min_item_id,
            min(printf('%d %013.2f %012d', NOT has_variant_image, price_amount, id))
                FILTER (WHERE title NOT NULL) AS min_rank
        FROM variants
        GROUP BY group_key
    )
    WHERE min_rank NOT NULL
    ORDER BY variant_id;

    -- An image that the feed assigns to a variant shows that variant's color, whichever other
    -- colors fall back to it.
    CREATE TABLE images AS
    SELECT image_url, min(title) AS title, min(category) AS category, coalesce(
        nullif(json_group_array(DISTINCT color_key)
            FILTER (WHERE color_key != '' AND has_variant_image), '[]'),
        json_group_array(DISTINCT color_key) FILTER (WHERE color_key != '')
    ) AS color_keys
    FROM variants LEFT JOIN colorways ON variant_id = id
    WHERE feed_color_hex IS NULL
    GROUP BY image_url
    HAVING count(variant_id) > 0;
"""
# Most images are known and have at most one color name. They need no step in Python.
INSERT_KNOWN_OUTCOMES = """
    INSERT INTO image_outcomes (url, color_hex, color_name)
    SELECT url, color_hex, json_extract(color_keys, '$[0]')
    FROM images JOIN known_colors ON url = image_url
    WHERE json_array_length(color_keys) <= 1
"""
SELECT_PENDING_IMAGES = """
    SELECT image_url, title, category, color_keys, color_hex
    FROM images LEFT JOIN known_colors ON url = image_url
    WHERE color_hex IS NULL OR json_array_length(color_keys) > 1
"""
SELECT_COLORWAYS = """
    SELECT colorway_key, location, title, price_amount, currency, image_url, product_url,
        category, nullif(department, ''), variants.color_name, feed_color_hex,
        color_hex, image_outcomes.color_name, skip_reason, skip_detail
    FROM colorways
    JOIN variants ON id = variant_id
    LEFT JOIN image_outcomes ON url = image_url
    ORDER BY variant_id
"""


class ColorwayIndex:
    """Add every variant, call `group_variants` once, then iterate."""

    def __init__(self) -> None:
        # An empty name makes SQLite use a temporary file, which it deletes on close.
        self._connection = sqlite3.connect("")
        self._connection.executescript(CREATE_TABLES)

    def close(self) -> None:
        self._connection.close()

    def add_variants(self, variants: Iterable[tuple[FeedItem, Listing]]) -> None:
        rows = [
            (
                *_create_grouping_values(
                    item, listing.title, listing.color_name, listing.image_url
                ),
                item.location,
                listing.title,
                str(listing.price_amount),
                listing.currency,
                listing.product_url,
                str(listing.category),
                str(listing.department or ""),
                listing.color_name,
            )
            for item, listing in variants
        ]
        self._connection.executemany(INSERT_VARIANT, rows)

    def add_unlisted_variant(self, item: FeedItem, image_url: str) -> None:
        """Record a skipped variant: a shared image may show its color and not a listed one."""
        values = _create_grouping_values(
            item, normalize_title(item), clean_text(item.color_name), image_url
        )
        self._connection.execute(INSERT_VARIANT, values + UNLISTED_VALUES)

    def group_variants(self) -> None:
        """Represent each colorway by its cheapest variant, preferring one with its own image."""
        self._connection.executescript(DELETE_DUPLICATE_VARIANTS + GROUP_VARIANTS)

    def iterate_duplicate_rows(self) -> Iterator[SkippedRow]:
        for location, item_id in self._connection.execute(SELECT_DUPLICATES):
            detail = f"an earlier item has the id {item_id[:60]!r}"
            yield SkippedRow(location, SkipReason.DUPLICATE_ID, detail)

    def count_colorways(self) -> int:
        return int(self._connection.execute("SELECT count(*) FROM colorways").fetchone()[0])

    def count_images(self) -> int:
        return int(self._connection.execute("SELECT count(*) FROM images").fetchone()[0])

    def add_known_colors(self, colors: Iterable[tuple[str, str]]) -> int:
        """Add earlier syncs' (URL, #RRGGBB). Return the count of images that this resolves."""
        self._connection.executemany("INSERT INTO known_colors VALUES (?, ?)", colors)
        return self._connection.execute(INSERT_KNOWN_OUTCOMES).rowcount

    def iterate_pending_images(self) -> Iterator[ProductImage]:
        """Yield each image that needs measuring, or a choice among several color names."""
        rows = self._connection.execute(SELECT_PENDING_IMAGES)
        for url, title, category, color_keys, color_hex in rows:
            yield ProductImage(url, title, Category(category), json.loads(color_keys), color_hex)

    def add_image_outcomes(self, outcomes: Iterable[ImageOutcome]) -> None:
        self._connection.executemany("INSERT INTO image_outcomes VALUES (?, ?, ?, ?, ?)", outcomes)

    def iterate_colorways(self) -> Iterator[Colorway]:
        """Yield colorways in feed order."""
        return map(Colorway._make, self._connection.execute(SELECT_COLORWAYS))


def _create_grouping_values(
    item: FeedItem, title: str, color_name: str, image_url: str
) -> tuple[str | None, str, int, str, int, str, str | None]:
    """Return the columns of `variants` from `item_id` to `feed_color_hex`."""
    item_id, style_id = _discard_rounded_id(item.item_id), _discard_rounded_id(item.style_id)
    color_key = color_name.lower()
    # Without a style id or a color name, the title or the image identifies the colorway. Those
    # change over time, so such a colorway takes its external id from its items' ids.
    has_stable_group_key = bool(style_id and color_key)
    group_values = (style_id or title, color_key, "" if has_stable_group_key else image_url)
    return (
        item_id or None,
        KEY_SEPARATOR.join(group_values),
        # sqlite3 binds int and str directly. For a bool or an enum it looks for an adapter first.
        int(has_stable_group_key),
        image_url,
        int(item.has_variant_image),
        color_key,
        color_name.upper() if FEED_COLOR_PATTERN.fullmatch(color_name) else None,
    )


def _discard_rounded_id(feed_id: str) -> str:
    return "" if "E+" in feed_id and ROUNDED_ID_PATTERN.fullmatch(feed_id) else feed_id
