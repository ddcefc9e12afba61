"""The engines, sessions and the base class of every table."""

from collections.abc import Callable, Iterator
from contextlib import AbstractAsyncContextManager
from datetime import datetime
from enum import StrEnum
from functools import cache
from typing import Annotated, Any, ClassVar

from fastapi import Depends, Request
from sqlalchemy import DateTime, Engine, Enum, MetaData, Text, create_engine
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncEngine, create_async_engine
from sqlalchemy.orm import DeclarativeBase, Session

from huelark.config import get_settings

CONNECT_ARGUMENTS = {
    # In seconds.
    "connect_timeout": 3,
    # In milliseconds. Linux otherwise retransmits for 15 minutes to a host that vanished.
    "tcp_user_timeout": 30_000,
}
POOL_OPTIONS = {
    "pool_size": 10,
    # Overflow connections close after each use: under load, 3 requests in 10 opened one.
    "max_overflow": 0,
    "pool_use_lifo": True,
    "pool_pre_ping": True,
    # In seconds.
    "pool_timeout": 10,
}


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


@cache
def get_engine() -> Engine:
    return create_engine(
        get_settings().database_url,
        # A sync's best plan depends on the retailer's size, which a prepared plan would ignore.
        connect_args=CONNECT_ARGUMENTS | {"prepare_threshold": None},
        **POOL_OPTIONS,
    )


def create_session() -> Session:
    """Open a session for a request, task or command, which commits it explicitly."""
    return Session(get_engine(), expire_on_commit=False)


def get_session() -> Iterator[Session]:
    with create_session() as session:
        yield session


SessionDependency = Annotated[Session, Depends(get_session, scope="function")]


def create_snapshot_engine() -> AsyncEngine:
    """Create the engine of the routes that only read. psycopg prepares their statements.

    It is asynchronous because searches in threads contend for the interpreter lock, which halves
    their throughput.
    """
    return create_async_engine(
        get_settings().database_url,
        isolation_level="REPEATABLE READ",
        connect_args=CONNECT_ARGUMENTS,
        **POOL_OPTIONS,
    )


SnapshotFactory = Callable[[], AbstractAsyncContextManager[AsyncConnection]]


async def get_snapshot_factory(request: Request) -> SnapshotFactory:
    """Provide connections whose statements all see one state, even while a sync commits.

    A route opens one itself, so that an invalid request needs no database.
    """
    engine: AsyncEngine = request.app.state.snapshot_engine
    # `begin` ends with a commit. After a rollback, psycopg discards its prepared statements.
    return engine.begin


SnapshotFactoryDependency = Annotated[SnapshotFactory, Depends(get_snapshot_factory)]
