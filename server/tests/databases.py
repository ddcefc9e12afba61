"""Temporary databases on the PostgreSQL server at DATABASE_URL."""

import os
import uuid
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

from alembic import command
from alembic.config import Config
from sqlalchemy import Connection, NullPool, create_engine, make_url, text

SERVER_URL = make_url(os.environ.get("DATABASE_URL") or "postgresql://localhost/postgres").set(
    drivername="postgresql"
)
ALEMBIC_INI_PATH = Path(__file__).parents[1] / "alembic.ini"
# Replaces DROP DATABASE WITH (FORCE), which fails for a non-superuser while autovacuum runs.
TERMINATE_CLIENTS = text(
    "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
    " WHERE datname = :name AND backend_type = 'client backend'"
)


@contextmanager
def create_temporary_database(template: str = "template1") -> Iterator[str]:
    """Yield the URL of a new copy of `template`, and drop the database on exit."""
    name = f"huelark_test_{uuid.uuid4().hex[:12]}"
    engine = create_engine(SERVER_URL, isolation_level="AUTOCOMMIT", poolclass=NullPool)
    with engine.connect() as connection:
        connection.execute(text(f"CREATE DATABASE {name} TEMPLATE {template}"))
    try:
        yield SERVER_URL.set(database=name).render_as_string(hide_password=False)
    finally:
        with engine.connect() as connection:
            connection.execute(TERMINATE_CLIENTS, {"name": name})
            connection.execute(text(f"DROP DATABASE {name}"))


def create_alembic_config(connection: Connection) -> Config:
    return Config(ALEMBIC_INI_PATH, attributes={"connection": connection})


def migrate_database(url: str, revision: str = "head") -> None:
    with create_engine(url, poolclass=NullPool).begin() as connection:
        command.upgrade(create_alembic_config(connection), revision)
