"""Keeps `color_groups`, the table that the search reads, in step with `products`."""

from collections.abc import Sequence
from typing import Any, cast

import psycopg
from sqlalchemy import BigInteger, Row, delete, func, select, text
from sqlalchemy.dialects.postgresql import ARRAY, aggregate_order_by
from sqlalchemy.orm import Session

from huelark.color.conversion import convert_hexes_to_lab
from huelark.color.din99o import convert_lab_to_din99o
from huelark.products.grid import GridPoint, locate_point
from huelark.products.limits import MAX_PAGE_DEPTH, MAX_PAGE_SIZE
from huelark.products.models import ColorGroup, Product

BATCH_SIZE = 5000


def rebuild_color_groups(session: Session, retailer_id: int) -> None:
    """Regroup one retailer's products. Call it in the transaction that changed them.

    Only groups that differ are written: most of a catalog is unchanged between syncs.
    """
    group_key = (Product.retailer_id, Product.color_hex, Product.category, Product.department)
    sorted_ids = func.array_agg(aggregate_order_by(Product.id, Product.id), type_=ARRAY(BigInteger))
    current_groups = (
        select(
            func.min(Product.id).label("first_product_id"),
            func.count().label("product_count"),
            sorted_ids[1 : MAX_PAGE_DEPTH + MAX_PAGE_SIZE].label("product_ids"),
            *group_key,
        )
        .where(Product.retailer_id == retailer_id)
        .group_by(*group_key)
    )
    stored_groups = select(*ColorGroup.__table__.c[*current_groups.selected_columns.keys()]).where(
        ColorGroup.retailer_id == retailer_id
    )

    stale_groups = stored_groups.except_(current_groups).subquery()
    stale_ids = select(stale_groups.c.first_product_id)
    session.execute(
        delete(ColorGroup).where(ColorGroup.first_product_id.in_(stale_ids)),
        execution_options={"synchronize_session": False},
    )

    missing_groups = session.execute(
        current_groups.except_(stored_groups), execution_options={"yield_per": BATCH_SIZE}
    )
    for groups in missing_groups.partitions():
        insert_groups(session, groups)


def insert_groups(session: Session, groups: Sequence[Row[*tuple[Any, ...]]]) -> None:
    """Add each group's position and write with COPY, which is twice as fast as INSERT."""
    points = convert_lab_to_din99o(convert_hexes_to_lab(group.color_hex for group in groups))
    columns = ", ".join([*groups[0]._fields, *GridPoint._fields])
    connection = cast("psycopg.Connection[Any]", session.connection().connection.driver_connection)
    with (
        connection.cursor() as cursor,
        cursor.copy(f"COPY color_groups ({columns}) FROM STDIN") as copy,
    ):
        for group, point in zip(groups, points, strict=True):
            copy.write_row([*group, *locate_point(point)])


def analyze_search_tables(session: Session) -> None:
    """Refresh planner statistics after a sync, which filtered searches depend on. Then commit."""
    session.execute(text("ANALYZE products, color_groups"))
