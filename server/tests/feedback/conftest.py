import pytest

from huelark.feedback.repository import insert_feedback


@pytest.fixture
def store_feedback(committing_session):
    def commit_feedback(feedback_id, text="Hello"):
        insert_feedback(committing_session, feedback_id=feedback_id, text=text)
        committing_session.commit()

    return commit_feedback
