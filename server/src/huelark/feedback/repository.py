from collections.abc import Collection, Sequence

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from huelark.feedback.models import Feedback


def insert_feedback(session: Session, *, feedback_id: str, text: str) -> None:
    """Insert a row, unless one with `feedback_id` exists."""
    session.execute(insert(Feedback).values(id=feedback_id, text=text).on_conflict_do_nothing())


def list_newest_feedback(session: Session, limit: int) -> Sequence[Feedback]:
    return session.scalars(select(Feedback).order_by(Feedback.created_at.desc()).limit(limit)).all()


def lock_next_pending_feedback(session: Session, excluded_ids: Collection[str]) -> Feedback | None:
    """Lock the oldest unmailed row that no other worker holds.

    Rows that the mail server has rejected come last, so that they cannot starve new ones.
    """
    return session.scalar(
        select(Feedback)
        .where(Feedback.mailed_at.is_(None), Feedback.id.not_in(excluded_ids))
        .order_by(Feedback.rejection_count, Feedback.created_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
