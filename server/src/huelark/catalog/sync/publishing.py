"""Replaces a retailer's products inside the caller's transaction, writing only what changed."""

from collections.abc import Iterable
from typing import Any, NamedTuple, cast

import psycopg
from sqlalchemy import CursorResult, text
from sqlalchemy.orm import Session

from huelark.catalog.feeds.records import Colorway
from huelark.products.color_index import rebuild_color_groups

COLUMNS = "title, price_amount, currency, image_url, product_url, category, department, color_hex"
STORED_VALUES = ", ".join(f"products.{column}" for column in COLUMNS.split(", "))
STAGED_VALUES = ", ".join(f"staged.{column}" for column in COLUMNS.split(", "))

CREATE_STAGING_TABLE = f"""
    CREATE TEMPORARY TABLE staged ON COMMIT DROP AS
    SELECT external_id, {COLUMNS} FROM products WITH NO DATA
"""
DELETE_PRODUCTS = """
    DELETE FROM products
    WHERE retailer_id = :retailer_id
        AND NOT EXISTS (SELECT FROM staged WHERE staged.external_id = products.external_id)
"""
UPDATE_PRODUCTS = f"""
    UPDATE products SET ({COLUMNS}) = ({STAGED_VALUES})
    FROM staged
    WHERE retailer_id = :retailer_id AND staged.external_id = products.external_id
        AND ({STORED_VALUES}) IS DISTINCT FROM ({STAGED_VALUES})
"""
INSERT_PRODUCTS = f"""
    INSERT INTO products (retailer_id, external_id, {COLUMNS})
    SELECT :retailer_id, external_id, {COLUMNS}
    FROM (
        SELECT * FROM staged
        WHERE NOT EXISTS (
            SELECT FROM products
            WHERE retailer_id = :retailer_id AND products.external_id = staged.external_id
        )
    ) AS new_products
    ORDER BY external_id
"""


class ProductChanges(NamedTuple):
    added_count: int
    updated_count: int
    removed_count: int


def stage_products(session: Session, products: Iterable[tuple[Colorway, str]]) -> int:
    """Copy colorways and their colors to a temporary table, and return their count."""
    session.execute(text(CREATE_STAGING_TABLE))
    connection = cast("psycopg.Connection[Any]", session.connection().connection.driver_connection)
    with connection.cursor() as cursor:
        with cursor.copy("COPY staged FROM STDIN") as copy:
            for colorway, color_hex in products:
                listing = colorway.listing
                copy.write_row(
                    (
                        colorway.external_id,
                        listing.title,
                        listing.price_amount,
                        listing.currency,
                        listing.image_url,
                        listing.product_url,
                        listing.category.value,
                        listing.department and listing.department.value,
                        color_hex,
                    )
                )
        product_count = cursor.rowcount
    # Autovacuum does not analyze temporary tables.
    session.execute(text("ANALYZE staged (external_id)"))
    return product_count


def publish_staged_products(session: Session, retailer_id: int) -> ProductChanges:
    def execute_statement(statement: str) -> int:
        result = session.execute(text(statement), {"retailer_id": retailer_id})
        return cast("CursorResult[Any]", result).rowcount

    # With the default of 4 MB, the joins and sorts of a large catalog spill to disk.
    session.execute(text("SET LOCAL work_mem = '64MB'"))
    removed_count = execute_statement(DELETE_PRODUCTS)
    updated_count = execute_statement(UPDATE_PRODUCTS)
    added_count = execute_statement(INSERT_PRODUCTS)
    if added_count or updated_count or removed_count:
        rebuild_color_groups(session, retailer_id)
    return ProductChanges(added_count, updated_count, removed_count)
