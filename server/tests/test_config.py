import pytest
from pydantic import ValidationError

from huelark.config import Settings


@pytest.mark.parametrize("scheme", ["postgres", "postgresql", "postgresql+psycopg"])
def test_database_url_accepts_the_usual_schemes(scheme):
    settings = Settings(database_url=f"{scheme}://db.example/shop")

    assert settings.database_url == "postgresql://db.example/shop"


def test_invalid_database_url_is_refused_without_showing_its_password():
    with pytest.raises(ValidationError, match="DATABASE_URL must start with") as error:
        Settings(database_url="mysql://shop:secret@db.example/shop")

    assert "secret" not in str(error.value)


def test_empty_variable_counts_as_unset(monkeypatch):
    monkeypatch.setenv("REDIS_URL", "")

    assert Settings().redis_url is None


def test_rate_limits_are_on_by_default(monkeypatch):
    monkeypatch.delenv("RATE_LIMIT_ENABLED")

    assert Settings().rate_limit_enabled
