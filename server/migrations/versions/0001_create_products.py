"""Create retailers, products and the color group index."""

import sqlalchemy as sa
from alembic import op

from huelark.products.models import Cube

revision = "0001"
down_revision = None


def upgrade() -> None:
    # `cube` is a trusted extension: the database's owner can create it without being a superuser.
    op.execute("CREATE EXTENSION IF NOT EXISTS cube")
    op.create_table(
        "retailers",
        sa.Column("id", sa.Integer, sa.Identity(), primary_key=True),
        sa.Column("slug", sa.Text, nullable=False, unique=True),
        sa.Column("name", sa.Text, nullable=False),
    )
    op.create_table(
        "products",
        sa.Column("id", sa.BigInteger, sa.Identity(), primary_key=True),
        sa.Column("retailer_id", sa.Integer, nullable=False),
        sa.Column("external_id", sa.Text, nullable=False),
        sa.Column("title", sa.Text, nullable=False),
        sa.Column("price_amount", sa.Numeric(12, 2), nullable=False),
        sa.Column("currency", sa.Text, nullable=False),
        sa.Column("image_url", sa.Text, nullable=False),
        sa.Column("product_url", sa.Text, nullable=False),
        sa.Column("color_hex", sa.Text, nullable=False),
        sa.Column("category", sa.String(32), nullable=False),
        sa.Column("department", sa.String(32)),
        sa.ForeignKeyConstraint(["retailer_id"], ["retailers.id"], ondelete="CASCADE"),
        sa.UniqueConstraint("retailer_id", "external_id"),
    )
    op.create_table(
        "color_groups",
        sa.Column("first_product_id", sa.BigInteger, primary_key=True, autoincrement=False),
        sa.Column("retailer_id", sa.Integer, nullable=False),
        sa.Column("product_count", sa.Integer, nullable=False),
        sa.Column("color_hex", sa.Text, nullable=False),
        sa.Column("category", sa.String(32), nullable=False),
        sa.Column("department", sa.String(32)),
        sa.Column("din99o", Cube, nullable=False),
        sa.Column("product_ids", sa.ARRAY(sa.BigInteger), nullable=False),
        sa.ForeignKeyConstraint(["retailer_id"], ["retailers.id"], ondelete="CASCADE"),
        sa.Index("ix_color_groups_retailer_id_category", "retailer_id", "category"),
        sa.Index("ix_color_groups_category_department", "category", "department"),
        sa.Index(
            "ix_color_groups_din99o",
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
    )


def downgrade() -> None:
    op.drop_table("color_groups")
    op.drop_table("products")
    op.drop_table("retailers")
