import pytest

from huelark.feedback.mail import parse_smtp_url


@pytest.mark.parametrize(
    ("smtp_url", "expected_port"),
    [("smtp://mail.example", 587), ("smtps://mail.example", 465), ("smtp://mail.example:25", 25)],
)
def test_port_defaults_by_scheme(smtp_url, expected_port):
    assert parse_smtp_url(smtp_url).port == expected_port


@pytest.mark.parametrize(
    ("smtp_url", "expected"),
    [
        ("smtp://user:secret@mail.example", True),
        ("smtps://user:secret@mail.example", False),
        ("smtp://user:secret@localhost", False),
        ("smtp://mail.example", False),
    ],
)
def test_starttls_is_required_when_a_password_would_cross_the_network(smtp_url, expected):
    assert parse_smtp_url(smtp_url).requires_starttls is expected


@pytest.mark.parametrize(
    "smtp_url", ["https://user:secret@mail.example", "smtp://user:secret/x@mail.example", "secret"]
)
def test_invalid_url_is_reported_without_its_password(smtp_url):
    with pytest.raises(ValueError, match="SMTP_URL must have the form") as raised:
        parse_smtp_url(smtp_url)

    assert "secret" not in str(raised.value)
