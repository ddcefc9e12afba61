"""Add each retailer's feed settings, the measured image colors and the sync jobs."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0002"
down_revision = "0001"


def create_retailer_columns() -> list[sa.Column[str]]:
    return [
        sa.Column("feed_format", sa.String(32), nullable=False, server_default="google"),
        sa.Column("feed_source", sa.Text),
        sa.Column("currency", sa.Text),
        sa.Column("site_url", sa.Text),
        sa.Column("default_category", sa.String(32)),
        sa.Column("default_department", sa.String(32)),
    ]


def upgrade() -> None:
    for column in create_retailer_columns():
        op.add_column("retailers", column)

    op.create_table(
        "image_colors",
        sa.Column(
            "retailer_id",
            sa.Integer,
            sa.ForeignKey("retailers.id", ondelete="CASCADE"),
            primary_key=True,
        ),
        sa.Column("image_url", sa.Text, primary_key=True),
        sa.Column("color_hex", sa.Text, nullable=False),
        sa.Column(
            "measured_at", sa.DateTime(timezone=True), nullable=False, server_default=sa.func.now()
        ),
    )

    op.create_table(
        "sync_jobs",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column(
            "retailer_id",
            sa.Integer,
            sa.ForeignKey("retailers.id", ondelete="CASCADE"),
            nullable=False,
        ),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("phase", sa.String(32)),
        sa.Column("row_count", sa.Integer, nullable=False),
        sa.Column("image_count", sa.Integer, nullable=False),
        sa.Column("processed_image_count", sa.Integer, nullable=False),
        sa.Column("product_count", sa.Integer, nullable=False),
        sa.Column("added_count", sa.Integer, nullable=False),
        sa.Column("updated_count", sa.Integer, nullable=False),
        sa.Column("removed_count", sa.Integer, nullable=False),
        sa.Column("skipped_counts", JSONB, nullable=False),
        sa.Column("skip_examples", JSONB, nullable=False),
        sa.Column("warnings", JSONB, nullable=False),
        sa.Column("error", sa.Text),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            nullable=False,
            server_default=sa.func.clock_timestamp(),
        ),
        sa.Column("finished_at", sa.DateTime(timezone=True)),
    )
    op.create_index(
        "ix_sync_jobs_retailer_id_created_at", "sync_jobs", ["retailer_id", "created_at"]
    )


def downgrade() -> None:
    op.drop_table("sync_jobs")
    op.drop_table("image_colors")
    for column in create_retailer_columns():
        op.drop_column("retailers", column.name)
