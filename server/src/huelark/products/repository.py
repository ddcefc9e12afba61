"""The search's SQL. Each statement serves all the colors of a request."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any

import numpy as np
from sqlalchemy import Row, RowMapping, select, text
from sqlalchemy.orm import Session

from huelark.catalog.models import Retailer
from huelark.color.conversion import FloatArray
from huelark.products.models import ColorGroup, format_cube
from huelark.products.ranking import Candidates, RankedProduct
from huelark.products.taxonomy import Category, Department

# One row of columns per color: decoding an array is several times faster than decoding rows.
# The planner sees the parameters' values, so it drops the filters that are NULL.
SELECT_CANDIDATES = """
    SELECT candidates.*
    FROM unnest(CAST(:cubes AS cube[])) WITH ORDINALITY AS targets (region, position),
    LATERAL (
        SELECT array_agg(first_product_id), array_agg(retailer_id), array_agg(product_count),
            array_agg(color_hex)
        FROM (
            SELECT first_product_id, retailer_id, product_count, color_hex
            FROM color_groups
            WHERE (CAST(:retailer_ids AS integer[]) IS NULL OR retailer_id = ANY(:retailer_ids))
                AND (CAST(:categories AS text[]) IS NULL OR category = ANY(:categories))
                AND (CAST(:department AS text) IS NULL OR department IS NULL
                    OR department = :department)
                {selection}
        ) AS groups
    ) AS candidates
    ORDER BY position
"""
SELECT_NEAREST = text(SELECT_CANDIDATES.format(selection="ORDER BY din99o <-> region LIMIT :count"))
SELECT_IN_BOX = text(SELECT_CANDIDATES.format(selection="AND din99o <@ region"))

SELECT_PRODUCTS = text("""
    SELECT CAST(products.id AS text) AS id, title, retailers.name AS retailer, price_amount,
        products.currency, image_url, product_url, products.color_hex, products.category
    FROM unnest(CAST(:group_ids AS bigint[]), CAST(:indices AS integer[]))
        WITH ORDINALITY AS ranks (group_id, index, position)
    JOIN color_groups ON first_product_id = group_id
    JOIN products ON products.id = product_ids[index + 1]
    JOIN retailers ON retailers.id = products.retailer_id
    ORDER BY position
""")


@dataclass(frozen=True)
class Filters:
    """None leaves a filter off."""

    retailer_ids: list[int] | None
    categories: list[Category] | None
    department: Department | None


def create_candidates(row: Sequence[Any]) -> Candidates:
    *integer_columns, color_hexes = (column or [] for column in row)
    group_ids, retailer_ids, product_counts = np.array(integer_columns, dtype=np.int64)
    return Candidates(group_ids, retailer_ids, product_counts, color_hexes)


def find_nearest_groups(
    session: Session, points: FloatArray, count: int, filters: Filters
) -> list[Candidates]:
    """Return, for each DIN99o point, the `count` nearest groups."""
    cubes = [format_cube(point) for point in points]
    rows = session.execute(SELECT_NEAREST, {"cubes": cubes, "count": count, **vars(filters)})
    return [create_candidates(row) for row in rows]


def find_groups_in_boxes(
    session: Session, boxes: Sequence[FloatArray], filters: Filters
) -> list[Candidates]:
    """Return, for each DIN99o box, all the groups inside it."""
    cubes = [format_cube(*box) for box in boxes]
    rows = session.execute(SELECT_IN_BOX, {"cubes": cubes, **vars(filters)})
    return [create_candidates(row) for row in rows]


def load_products(session: Session, ranked: Sequence[RankedProduct]) -> Sequence[RowMapping]:
    parameters = {
        "group_ids": [product.group_id for product in ranked],
        "indices": [product.index_in_group for product in ranked],
    }
    return session.execute(SELECT_PRODUCTS, parameters).mappings().all()


def find_retailer_ids(session: Session, slugs: Sequence[str]) -> list[int]:
    return list(session.scalars(select(Retailer.id).where(Retailer.slug.in_(slugs))))


def list_retailers_with_products(session: Session) -> Sequence[Row[str, str]]:
    has_products = select(ColorGroup).where(ColorGroup.retailer_id == Retailer.id).exists()
    query = select(Retailer.slug, Retailer.name).where(has_products).order_by(Retailer.name)
    return session.execute(query).all()
