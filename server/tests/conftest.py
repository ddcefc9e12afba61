import os
from contextlib import nullcontext

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import text
from sqlalchemy.orm import Session

from huelark.config import Settings, get_settings
from huelark.database import Base, create_session, get_engine, get_session, get_snapshot_factory
from huelark.rate_limit import get_rate_limiter
from tests.databases import create_temporary_database, migrate_database

REDIS_URL = os.environ.get("REDIS_URL") or "redis://localhost:6379"


@pytest.fixture(scope="session", autouse=True)
def isolated_environment():
    """Keep the developer's variables and `.env` away from the tests."""
    with pytest.MonkeyPatch.context() as monkeypatch:
        monkeypatch.setitem(Settings.model_config, "env_file", None)
        for name in Settings.model_fields:
            monkeypatch.delenv(name.upper(), raising=False)
        # Replaced by `database_url` for the tests that ask for a database.
        monkeypatch.setenv("DATABASE_URL", "postgresql://localhost/huelark_not_requested")
        monkeypatch.setenv("RATE_LIMIT_ENABLED", "false")
        get_settings.cache_clear()
        yield monkeypatch


@pytest.fixture
def override_settings(monkeypatch):
    """Set settings for one test: `override_settings(public_url="https://huelark.example")`."""

    def set_variables(**values):
        for name, value in values.items():
            monkeypatch.setenv(name.upper(), str(value))
        get_settings.cache_clear()
        get_rate_limiter.cache_clear()

    yield set_variables
    get_settings.cache_clear()
    get_rate_limiter.cache_clear()


@pytest.fixture
def redis_url(monkeypatch):
    """The Redis server for tests. The application uses it only after `override_settings`."""
    # On a loaded machine, the limiter's short timeout would take a slow reply for an outage.
    monkeypatch.setattr("huelark.rate_limit.REDIS_TIMEOUT_SECONDS", 30)
    return REDIS_URL


@pytest.fixture(scope="session")
def database_url(isolated_environment):
    """A migrated database of this run's own, which DATABASE_URL then points at."""
    with create_temporary_database() as url:
        migrate_database(url)
        isolated_environment.setenv("DATABASE_URL", url)
        get_settings.cache_clear()
        get_engine.cache_clear()
        yield url
        get_engine().dispose()


@pytest.fixture
def session(database_url):
    """A session whose work, commits included, is rolled back after the test."""
    with get_engine().connect() as connection:
        transaction = connection.begin()
        with Session(
            connection, expire_on_commit=False, join_transaction_mode="create_savepoint"
        ) as session:
            yield session
        transaction.rollback()


@pytest.fixture
def committing_session(database_url):
    """A session that really commits, for code that opens its own: commands and tasks."""
    with create_session() as session:
        yield session
    with get_engine().begin() as connection:
        connection.execute(text(f"TRUNCATE {', '.join(Base.metadata.tables)} CASCADE"))


@pytest.fixture(scope="session")
def app(database_url):
    # Imported here, so that tests without the API do not wait for the face models to import.
    from huelark.main import create_app

    return create_app()


@pytest.fixture(scope="session")
def committing_client(app):
    """A client whose requests open real sessions. Pair it with `committing_session`."""
    with TestClient(app) as client:
        yield client


class SharedSnapshot:
    """The part of `AsyncConnection` that routes use, on a synchronous connection."""

    def __init__(self, connection):
        self.connection = connection

    async def execute(self, statement):
        return self.connection.execute(statement)

    async def run_sync(self, function, *arguments):
        return function(self.connection, *arguments)


@pytest.fixture
def client(app, committing_client, session):
    """A client whose requests share the test's rolled-back `session`."""

    def open_snapshot():
        return nullcontext(SharedSnapshot(session.connection()))

    app.dependency_overrides[get_session] = lambda: session
    app.dependency_overrides[get_snapshot_factory] = lambda: open_snapshot
    yield committing_client
    app.dependency_overrides.clear()
