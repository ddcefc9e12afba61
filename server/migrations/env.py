"""Runs migrations on DATABASE_URL, or on the connection that a caller passes in `attributes`."""

import logging

from alembic import context
from sqlalchemy import Connection

import huelark.catalog.models
import huelark.feedback.models
import huelark.products.models  # noqa: F401
from huelark.database import Base, get_engine


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()


if "connection" in context.config.attributes:
    run_migrations(context.config.attributes["connection"])
else:
    logging.basicConfig(format="%(message)s")
    logging.getLogger("alembic.runtime.migration").setLevel(logging.INFO)
    with get_engine().connect() as connection:
        run_migrations(connection)
