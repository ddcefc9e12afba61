"""Mails stored feedback. The table is the queue, so an SMTP or Redis outage only delays mail."""

import logging
from datetime import UTC, datetime

from aiosmtplib import SMTPDataError, SMTPException

from huelark.config import get_settings
from huelark.database import create_session
from huelark.feedback.mail import create_message, parse_smtp_url, send_message
from huelark.feedback.repository import lock_next_pending_feedback
from huelark.worker import celery_app

logger = logging.getLogger(__name__)

# The task runs each minute, so this also caps the mail that a flood of feedback can cause.
MAX_MESSAGES_PER_RUN = 50


@celery_app.task
def send_pending_feedback() -> None:
    settings = get_settings()
    if not settings.smtp_url or not settings.feedback_email:
        logger.debug("Feedback is not mailed: SMTP_URL or FEEDBACK_EMAIL is unset")
        return
    server = parse_smtp_url(settings.smtp_url)

    rejected_ids: set[str] = set()
    with create_session() as session:
        for _ in range(MAX_MESSAGES_PER_RUN):
            feedback = lock_next_pending_feedback(session, rejected_ids)
            if feedback is None:
                return
            try:
                send_message(create_message(feedback, settings.feedback_email), server)
            except SMTPDataError as error:
                # The server refused this content, and may accept the next message.
                logger.warning("The mail server rejected feedback %s: %s", feedback.id, error)
                feedback.rejection_count += 1
                rejected_ids.add(feedback.id)
            except (SMTPException, OSError) as error:
                logger.warning("Cannot mail through %s:%d: %s", server.hostname, server.port, error)
                return
            else:
                feedback.mailed_at = datetime.now(UTC)
            session.commit()
