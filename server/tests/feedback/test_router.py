import json

import pytest
from sqlalchemy import select

from huelark.feedback.models import Feedback


def get_stored_texts(session):
    return session.scalars(select(Feedback.text)).all()


def test_feedback_is_committed_before_the_reply(committing_client, committing_session):
    response = committing_client.post("/feedback", json={"id": "a-1_B", "text": "More yarn"})

    assert response.status_code == 204
    assert get_stored_texts(committing_session) == ["More yarn"]


def test_repeated_id_succeeds_and_keeps_the_first_text(client, session):
    client.post("/feedback", json={"id": "retried", "text": "First"})

    response = client.post("/feedback", json={"id": "retried", "text": "Second"})

    assert response.status_code == 204
    assert get_stored_texts(session) == ["First"]


def test_length_limit_counts_characters_not_bytes(client, session):
    client.post("/feedback", json={"id": "emoji", "text": "🎨" * 2000})

    assert get_stored_texts(session) == ["🎨" * 2000]


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        pytest.param("text", "x" * 2001, id="long text"),
        pytest.param("text", "", id="empty text"),
        pytest.param("text", " \n", id="blank text"),
        pytest.param("text", "a\0b", id="NUL"),
        pytest.param("text", "a\ud83cb", id="lone surrogate"),
        pytest.param("text", 5, id="numeric text"),
        pytest.param("id", "", id="empty id"),
        pytest.param("id", "x" * 65, id="long id"),
        pytest.param("id", "abc\n", id="id with a newline"),
    ],
)
def test_invalid_field_is_refused_by_name(client, session, field_name, value):
    body = json.dumps({"id": "valid", "text": "Valid", field_name: value})

    response = client.post("/feedback", content=body, headers={"Content-Type": "application/json"})

    assert response.status_code == 422
    assert response.json()["message"].startswith(f"{field_name}=")
    assert get_stored_texts(session) == []


def test_flood_is_rate_limited(client, override_settings):
    override_settings(rate_limit_enabled=True)

    responses = [
        client.post("/feedback", json={"id": str(index), "text": "Hello"}) for index in range(30)
    ]

    assert responses[0].status_code == 204
    assert responses[-1].json()["code"] == "rate_limited"
