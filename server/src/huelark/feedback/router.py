from http import HTTPStatus

from fastapi import APIRouter, Depends

from huelark.database import SessionDependency
from huelark.errors import DatabaseUnavailableError, RateLimitedError, document_errors
from huelark.feedback.repository import insert_feedback
from huelark.feedback.schemas import FeedbackRequest
from huelark.rate_limit import limit_feedback_rate

router = APIRouter(tags=["feedback"])


@router.post(
    "/feedback",
    status_code=HTTPStatus.NO_CONTENT,
    dependencies=[Depends(limit_feedback_rate)],
    responses=document_errors(RateLimitedError, DatabaseUnavailableError),
)
def submit_feedback(feedback: FeedbackRequest, session: SessionDependency) -> None:
    """Store feedback before replying. A repeated `id` succeeds and changes nothing."""
    insert_feedback(session, feedback_id=feedback.id, text=feedback.text)
    session.commit()
