"""Create the feedback table."""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "feedback",
        sa.Column("id", sa.Text, primary_key=True),
        sa.Column("text", sa.Text, nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            nullable=False,
            server_default=sa.func.clock_timestamp(),
        ),
        sa.Column("mailed_at", sa.DateTime(timezone=True)),
        sa.Column("rejection_count", sa.Integer, nullable=False, server_default="0"),
    )
    op.create_index(
        "ix_feedback_pending",
        "feedback",
        ["rejection_count", "created_at"],
        postgresql_where="mailed_at IS NULL",
    )


def downgrade() -> None:
    op.drop_table("feedback")
