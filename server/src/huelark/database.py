"""The engines, sessions and the base class of every table."""

from collections.abc import Callable, Iterator
from contextlib import AbstractContextManager
from datetime import datetime
from enum import StrEnum
from functools import cache
from typing import Annotated, Any, ClassVar

from fastapi import Depends
from sqlalchemy import Connection, DateTime, Engine, Enum, MetaData, Text, create_engine
from sqlalchemy.orm import DeclarativeBase, Session

from huelark.config import get_settings

CONNECT_TIMEOUT_SECONDS = 3
POOL_SIZE = 10
POOL_TIMEOUT_SECONDS = 10
# Linux otherwise retransmits for 15 minutes to a host that vanished, as in a failover.
TCP_TIMEOUT_MILLISECONDS = 30_000


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        datetime: DateTime(timezone=True),
        # Stored by value in VARCHAR(32), so that a new member needs no migration.
        StrEnum: Enum(
            StrEnum,
            native_enum=False,
            length=32,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


def create_pooled_engine(*, isolation_level: str, prepare_threshold: int | None) -> Engine:
    """A connection prepares a statement after `prepare_threshold` runs, or never with None."""
    return create_engine(
        get_settings().database_url,
        isolation_level=isolation_level,
        pool_size=POOL_SIZE,
        # Overflow connections close after each use: under load, 3 requests in 10 opened one.
        max_overflow=0,
        pool_use_lifo=True,
        pool_pre_ping=True,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        connect_args={
            "connect_timeout": CONNECT_TIMEOUT_SECONDS,
            "tcp_user_timeout": TCP_TIMEOUT_MILLISECONDS,
            "prepare_threshold": prepare_threshold,
        },
    )


@cache
def get_engine() -> Engine:
    # A sync's best plan depends on the retailer's size, which a prepared plan would ignore.
    return create_pooled_engine(isolation_level="READ COMMITTED", prepare_threshold=None)


@cache
def get_snapshot_engine() -> Engine:
    """For the routes that only read. They repeat a few statements, so it prepares them."""
    return create_pooled_engine(isolation_level="REPEATABLE READ", prepare_threshold=5)


def create_session() -> Session:
    """Open a session for a request, task or command, which commits it explicitly."""
    return Session(get_engine(), expire_on_commit=False)


def get_session() -> Iterator[Session]:
    with create_session() as session:
        yield session


SessionDependency = Annotated[Session, Depends(get_session, scope="function")]

SnapshotFactory = Callable[[], AbstractContextManager[Connection]]


async def get_snapshot_factory() -> SnapshotFactory:
    """Provide connections whose statements all see one state, even while a sync commits.

    A route opens one in a `with` block, which returns the connection before the response is
    serialized. Serializing needs a thread, and under load every thread awaits a connection.
    """
    # `begin` ends with a commit. After a rollback, psycopg discards its prepared statements.
    return get_snapshot_engine().begin


SnapshotFactoryDependency = Annotated[SnapshotFactory, Depends(get_snapshot_factory)]
