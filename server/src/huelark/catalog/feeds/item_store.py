"""Holds items by id in a temporary SQLite file, so that a parser joins rows in constant memory."""

import pickle
import sqlite3
from collections.abc import Iterable, Iterator

from huelark.catalog.feeds.records import FeedItem

CREATE_TABLE = """
    PRAGMA journal_mode = OFF;
    CREATE TABLE items (item_id TEXT PRIMARY KEY, item BLOB NOT NULL, is_claimed INTEGER NOT NULL);
"""
INSERT_ITEM = "INSERT OR REPLACE INTO items VALUES (?, ?, FALSE)"
CLAIM_ITEM = "UPDATE items SET is_claimed = TRUE WHERE item_id = ? RETURNING item"
SELECT_UNCLAIMED_ITEMS = "SELECT item FROM items WHERE NOT is_claimed ORDER BY rowid"


class ItemStore:
    def __init__(self) -> None:
        # An empty name makes SQLite use a temporary file, which it deletes on close.
        self._connection = sqlite3.connect("")
        self._connection.executescript(CREATE_TABLE)

    def close(self) -> None:
        self._connection.close()

    def add_items(self, items: Iterable[FeedItem]) -> None:
        rows = ((item.item_id, pickle.dumps(item)) for item in items)
        self._connection.executemany(INSERT_ITEM, rows)

    def claim_item(self, item_id: str) -> FeedItem | None:
        """Return the item, also on a repeated call, and omit it from `iterate_unclaimed_items`."""
        row = self._connection.execute(CLAIM_ITEM, (item_id,)).fetchone()
        return pickle.loads(row[0]) if row else None

    def iterate_unclaimed_items(self) -> Iterator[FeedItem]:
        return (pickle.loads(item) for (item,) in self._connection.execute(SELECT_UNCLAIMED_ITEMS))
