from decimal import Decimal
from typing import Any

from sqlalchemy import ARRAY, BigInteger, ForeignKey, Identity, Index, Numeric, UniqueConstraint
from sqlalchemy.dialects.postgresql.base import ischema_names
from sqlalchemy.orm import Mapped, mapped_column
from sqlalchemy.types import UserDefinedType

from huelark.color.conversion import FloatArray
from huelark.database import Base
from huelark.products.taxonomy import Category, Department


class Cube(UserDefinedType[str]):
    """A point or box of PostgreSQL's `cube` extension."""

    cache_ok = True

    def get_col_spec(self, **_: Any) -> str:  # noqa: ANN401
        return "cube"


# Lets Alembic reflect the column when it compares the database with the models.
ischema_names["cube"] = Cube


def format_cube(*corners: FloatArray) -> str:
    """Format one corner as a `cube` point, or two as a box."""
    return ",".join(str(tuple(corner.tolist())) for corner in corners)


class Product(Base):
    """One style in one color. A sync upserts on (retailer_id, external_id), which keeps `id`."""

    __tablename__ = "products"
    __table_args__ = (UniqueConstraint("retailer_id", "external_id"),)

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    retailer_id: Mapped[int] = mapped_column(ForeignKey("retailers.id", ondelete="CASCADE"))
    external_id: Mapped[str]
    title: Mapped[str]
    price_amount: Mapped[Decimal] = mapped_column(Numeric(12, 2))
    currency: Mapped[str]
    image_url: Mapped[str]
    product_url: Mapped[str]
    color_hex: Mapped[str]
    """Upper-case `#RRGGBB`."""
    category: Mapped[Category]
    department: Mapped[Department | None]


class ColorGroup(Base):
    """The products of one retailer that the search cannot tell apart.

    Derived from `products` by `rebuild_color_groups`. Indexing groups instead of products makes
    80,000 products of one black cost no more than one.
    """

    __tablename__ = "color_groups"
    __table_args__ = (
        # Covers the candidate queries, which then read no table pages.
        Index(
            None,
            "din99o",
            postgresql_using="gist",
            postgresql_include=[
                "first_product_id",
                "retailer_id",
                "product_count",
                "color_hex",
                "category",
                "department",
            ],
        ),
        # A narrow filter is faster to read whole than to find among the nearest neighbors.
        Index(None, "retailer_id", "category"),
        Index(None, "category", "department"),
    )

    first_product_id: Mapped[int] = mapped_column(BigInteger, primary_key=True, autoincrement=False)
    retailer_id: Mapped[int] = mapped_column(ForeignKey("retailers.id", ondelete="CASCADE"))
    product_count: Mapped[int]
    color_hex: Mapped[str]
    category: Mapped[Category]
    department: Mapped[Department | None]
    din99o: Mapped[str] = mapped_column(Cube)
    product_ids: Mapped[list[int]] = mapped_column(ARRAY(BigInteger))
    """In ascending order, and only as many as paging can reach."""
