"""Keeps `color_groups`, the table that the search reads, in step with `products`."""

from sqlalchemy import select, text
from sqlalchemy.orm import Session

from huelark.color.conversion import convert_hexes_to_lab
from huelark.color.din99o import convert_lab_to_din99o
from huelark.products.models import Product

# Writes only the groups that differ: most of a catalog is unchanged between syncs, and a GiST
# insert is the most expensive part of one.
REBUILD_COLOR_GROUPS = text("""
    WITH current_groups AS (
        SELECT category, department, color_hex, array_agg(id ORDER BY id) AS product_ids
        FROM products
        WHERE retailer_id = :retailer_id
        GROUP BY category, department, color_hex
    ),
    stored_groups AS (
        SELECT id, category, department, color_hex, product_ids
        FROM color_groups
        WHERE retailer_id = :retailer_id
    ),
    differences AS (
        SELECT stored_groups.id AS stale_id, current_groups.*
        FROM current_groups
        FULL JOIN stored_groups
            ON stored_groups.product_ids = current_groups.product_ids
            AND stored_groups.color_hex = current_groups.color_hex
            AND stored_groups.category = current_groups.category
            AND coalesce(stored_groups.department, '') = coalesce(current_groups.department, '')
        WHERE stored_groups.id IS NULL OR current_groups.product_ids IS NULL
    ),
    deletion AS (
        DELETE FROM color_groups WHERE id IN (SELECT stale_id FROM differences)
    )
    INSERT INTO color_groups
        (retailer_id, category, department, color_hex, din99o, product_count, product_ids)
    SELECT :retailer_id, category, department, color_hex, din99o,
        cardinality(product_ids), product_ids
    FROM differences
    JOIN unnest(CAST(:color_hexes AS text[]), CAST(:points AS cube[]))
        AS colors (color_hex, din99o) USING (color_hex)
""")


def rebuild_color_groups(session: Session, retailer_id: int) -> None:
    """Regroup one retailer's products. Call it in the transaction that changed them."""
    color_hexes = session.scalars(
        select(Product.color_hex).where(Product.retailer_id == retailer_id).distinct()
    ).all()
    points = convert_lab_to_din99o(convert_hexes_to_lab(color_hexes))
    session.execute(
        REBUILD_COLOR_GROUPS,
        {
            "retailer_id": retailer_id,
            "color_hexes": list(color_hexes),
            "points": [str(tuple(point)) for point in points.tolist()],
        },
    )


def analyze_search_tables(session: Session) -> None:
    """Refresh planner statistics after a sync, which filtered searches depend on. Then commit."""
    session.execute(text("ANALYZE products, color_groups"))
