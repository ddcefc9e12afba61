"""The feedback table, which is also the outbox of the mail task."""

from datetime import datetime

from sqlalchemy import Index, func
from sqlalchemy.orm import Mapped, mapped_column

from huelark.database import Base


class Feedback(Base):
    __tablename__ = "feedback"
    __table_args__ = (
        Index(
            "ix_feedback_pending",
            "rejection_count",
            "created_at",
            postgresql_where="mailed_at IS NULL",
        ),
    )

    # Chosen by the client, so that a retried request does not create a second row.
    id: Mapped[str] = mapped_column(primary_key=True)
    text: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(server_default=func.clock_timestamp())
    mailed_at: Mapped[datetime | None]
    rejection_count: Mapped[int] = mapped_column(server_default="0")
