"""Keeps `color_groups`, the table that the search reads, in step with `products`."""

from collections.abc import Sequence
from typing import Any, cast

import psycopg
from sqlalchemy import text
from sqlalchemy.orm import Session

from huelark.color.conversion import convert_hexes_to_lab
from huelark.color.din99o import convert_lab_to_din99o
from huelark.products.grid import GridPoint, locate_points
from huelark.products.limits import MAX_PAGE_DEPTH, MAX_PAGE_SIZE

BATCH_SIZE = 5000
GROUP_KEY = "retailer_id, color_hex, category, department"
GROUP_COLUMNS = f"first_product_id, product_count, product_ids, {GROUP_KEY}"
POINT_COLUMNS = ", ".join(GridPoint._fields)

# The stored and the current groups of a retailer, less those that are in both.
CREATE_CHANGED_GROUPS = f"""
    CREATE TEMPORARY TABLE changed_groups AS
    SELECT {GROUP_COLUMNS}, bool_or(is_stored) AS is_stored
    FROM (
        SELECT min(id) AS first_product_id, count(*) AS product_count,
            (array_agg(id ORDER BY id))[1:{MAX_PAGE_DEPTH + MAX_PAGE_SIZE}] AS product_ids,
            {GROUP_KEY}, false AS is_stored
        FROM products WHERE retailer_id = :retailer_id
        GROUP BY {GROUP_KEY}
        UNION ALL
        SELECT {GROUP_COLUMNS}, true FROM color_groups WHERE retailer_id = :retailer_id
    ) AS all_groups
    GROUP BY {GROUP_COLUMNS}
    HAVING count(*) = 1
"""
DELETE_STALE_GROUPS = """
    DELETE FROM color_groups
    WHERE first_product_id IN (SELECT first_product_id FROM changed_groups WHERE is_stored)
"""
SELECT_NEW_COLORS = "SELECT DISTINCT color_hex FROM changed_groups WHERE NOT is_stored"
CREATE_COLOR_POINTS = f"""
    CREATE TEMPORARY TABLE color_points AS
    SELECT color_hex, {POINT_COLUMNS} FROM color_groups WITH NO DATA
"""
# In index order, so that consecutive rows write to the same index pages.
INSERT_NEW_GROUPS = f"""
    INSERT INTO color_groups ({GROUP_COLUMNS}, {POINT_COLUMNS})
    SELECT {GROUP_COLUMNS}, {POINT_COLUMNS}
    FROM changed_groups JOIN color_points USING (color_hex)
    WHERE NOT is_stored
    ORDER BY cell, din99o_b
"""


def rebuild_color_groups(session: Session, retailer_id: int) -> None:
    """Regroup one retailer's products. Call it in the transaction that changed them.

    Only groups that differ are written: most of a catalog is unchanged between syncs.
    """
    session.execute(text(CREATE_CHANGED_GROUPS), {"retailer_id": retailer_id})
    session.execute(text(CREATE_COLOR_POINTS))
    new_colors = session.scalars(
        text(SELECT_NEW_COLORS), execution_options={"yield_per": BATCH_SIZE}
    )
    for color_hexes in new_colors.partitions(BATCH_SIZE):
        insert_color_points(session, color_hexes)

    # Autovacuum does not analyze temporary tables.
    session.execute(text("ANALYZE changed_groups (color_hex, is_stored), color_points (color_hex)"))
    session.execute(text(DELETE_STALE_GROUPS))
    session.execute(text(INSERT_NEW_GROUPS))
    session.execute(text("DROP TABLE changed_groups, color_points"))


def insert_color_points(session: Session, color_hexes: Sequence[str]) -> None:
    points = locate_points(convert_lab_to_din99o(convert_hexes_to_lab(color_hexes)))
    connection = cast("psycopg.Connection[Any]", session.connection().connection.driver_connection)
    with (
        connection.cursor() as cursor,
        cursor.copy("COPY color_points FROM STDIN (FORMAT binary)") as copy,
    ):
        copy.set_types(["text", "integer", "float8", "float8", "float8"])
        for color_hex, point in zip(color_hexes, points, strict=True):
            copy.write_row((color_hex, *point))


def analyze_search_tables(session: Session) -> None:
    """Refresh planner statistics after a sync, which filtered searches depend on. Then commit."""
    session.execute(text("ANALYZE products, color_groups"))
