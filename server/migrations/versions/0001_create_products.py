"""Create retailers, products and the color group index."""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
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
        sa.Column("cell", sa.Integer, nullable=False),
        sa.Column("din99o_l", sa.Double, nullable=False),
        sa.Column("din99o_a", sa.Double, nullable=False),
        sa.Column("din99o_b", sa.Double, nullable=False),
        sa.Column("product_ids", sa.ARRAY(sa.BigInteger), nullable=False),
        sa.ForeignKeyConstraint(["retailer_id"], ["retailers.id"], ondelete="CASCADE"),
    )
    columns = ["first_product_id", "din99o_l", "din99o_a", "retailer_id", "product_count"]
    columns += ["color_hex", "category", "department"]
    for filter_columns in ([], ["retailer_id"], ["category"]):
        op.create_index(
            None,
            "color_groups",
            [*filter_columns, "cell", "din99o_b"],
            postgresql_include=[column for column in columns if column not in filter_columns],
        )
    # Index-only scans need vacuumed pages, and by default autovacuum waits for a 20% change.
    op.execute(
        "ALTER TABLE color_groups SET"
        " (autovacuum_vacuum_scale_factor = 0.01, autovacuum_vacuum_insert_scale_factor = 0.01)"
    )


def downgrade() -> None:
    op.drop_table("color_groups")
    op.drop_table("products")
    op.drop_table("retailers")
