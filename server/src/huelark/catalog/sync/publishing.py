"""Replaces a retailer's products inside the caller's transaction, writing only what changed."""

from collections.abc import Iterable
from typing import Any, NamedTuple, cast

import psycopg
from sqlalchemy import text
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
# A listed product stays when its new image fails, so that an outage does not remove it.
RESTORE_PREVIOUS_IMAGES = """
    UPDATE staged SET image_url = products.image_url, color_hex = products.color_hex
    FROM products
    WHERE staged.color_hex IS NULL
        AND retailer_id = :retailer_id AND products.external_id = staged.external_id
"""
DELETE_UNMEASURED_PRODUCTS = "DELETE FROM staged WHERE color_hex IS NULL"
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


class StagedCounts(NamedTuple):
    product_count: int
    # Products that keep their previous image and color.
    previous_image_count: int


class ProductChanges(NamedTuple):
    added_count: int
    updated_count: int
    removed_count: int


def stage_products(
    session: Session, retailer_id: int, products: Iterable[tuple[Colorway, str | None]]
) -> StagedCounts:
    """Copy colorways and their colors to a temporary table. A color is None if its image failed."""
    session.execute(text(CREATE_STAGING_TABLE))
    connection = cast("psycopg.Connection[Any]", session.connection().connection.driver_connection)
    with connection.cursor() as cursor:
        with cursor.copy("COPY staged FROM STDIN") as copy:
            for colorway, color_hex in products:
                copy.write_row(
                    (
                        colorway.external_id,
                        colorway.title,
                        colorway.price_amount,
                        colorway.currency,
                        colorway.image_url,
                        colorway.product_url,
                        colorway.category,
                        colorway.department,
                        color_hex,
                    )
                )
        copied_count = cursor.rowcount
    # Autovacuum does not analyze temporary tables.
    session.execute(text("ANALYZE staged (external_id)"))
    previous_image_count = _execute_statement(session, RESTORE_PREVIOUS_IMAGES, retailer_id)
    unmeasured_count = _execute_statement(session, DELETE_UNMEASURED_PRODUCTS, retailer_id)
    return StagedCounts(copied_count - unmeasured_count, previous_image_count)


def publish_staged_products(session: Session, retailer_id: int) -> ProductChanges:
    # With the default of 4 MB, the joins and sorts of a large catalog spill to disk.
    session.execute(text("SET LOCAL work_mem = '64MB'"))
    removed_count = _execute_statement(session, DELETE_PRODUCTS, retailer_id)
    updated_count = _execute_statement(session, UPDATE_PRODUCTS, retailer_id)
    added_count = _execute_statement(session, INSERT_PRODUCTS, retailer_id)
    if added_count or updated_count or removed_count:
        rebuild_color_groups(session, retailer_id)
    return ProductChanges(added_count, updated_count, removed_count)


def _execute_statement(session: Session, statement: str, retailer_id: int) -> int:
    """Return the count of affected rows."""
    return session.connection().execute(text(statement), {"retailer_id": retailer_id}).rowcount
