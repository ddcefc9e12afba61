from decimal import Decimal

from sqlalchemy import (
    ARRAY,
    BigInteger,
    Double,
    ForeignKey,
    Identity,
    Index,
    Numeric,
    UniqueConstraint,
)
from sqlalchemy.orm import Mapped, mapped_column

from huelark.database import Base
from huelark.products.taxonomy import Category, Department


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


def create_search_index(*key_columns: str) -> Index:
    """Cover every column that the candidate queries read, so that they touch no table page."""
    columns = ["first_product_id", "din99o_l", "din99o_a", "retailer_id", "product_count"]
    columns += ["color_hex", "category", "department"]
    included_columns = [column for column in columns if column not in key_columns]
    return Index(None, *key_columns, postgresql_include=included_columns)


class ColorGroup(Base):
    """The products of one retailer that the search cannot tell apart.

    Derived from `products` by `rebuild_color_groups`. Indexing groups instead of products makes
    80,000 products of one black cost no more than one.
    """

    __tablename__ = "color_groups"
    __table_args__ = (
        create_search_index("cell", "din99o_b"),
        # With these, a narrow filter skips the other products instead of rejecting each one.
        create_search_index("retailer_id", "cell", "din99o_b"),
        create_search_index("category", "cell", "din99o_b"),
    )

    first_product_id: Mapped[int] = mapped_column(BigInteger, primary_key=True, autoincrement=False)
    retailer_id: Mapped[int] = mapped_column(ForeignKey("retailers.id", ondelete="CASCADE"))
    product_count: Mapped[int]
    color_hex: Mapped[str]
    category: Mapped[Category]
    department: Mapped[Department | None]
    cell: Mapped[int]
    """See `huelark.products.grid`."""
    din99o_l: Mapped[float] = mapped_column(Double)
    din99o_a: Mapped[float] = mapped_column(Double)
    din99o_b: Mapped[float] = mapped_column(Double)
    product_ids: Mapped[list[int]] = mapped_column(ARRAY(BigInteger))
    """In ascending order, and only as many as paging can reach."""
