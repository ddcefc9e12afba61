"""PostgreSQL advisory locks. Each is released when its connection closes, even on SIGKILL."""

from collections.abc import Iterator
from contextlib import contextmanager
from enum import IntEnum

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from huelark.catalog.errors import CatalogError


class LockKind(IntEnum):
    """The first of a lock's two keys."""

    RETAILER_SYNC = 1
    SHOPIFY_DOWNLOAD = 2


@contextmanager
def lock_retailer(session: Session, retailer_id: int) -> Iterator[None]:
    """Raise CatalogError if the retailer is being synced. `session` must keep one connection."""
    if not session.scalar(
        select(func.pg_try_advisory_lock(LockKind.RETAILER_SYNC.value, retailer_id))
    ):
        raise CatalogError("Another sync of this retailer is running.")
    with _release_on_exit(session, LockKind.RETAILER_SYNC, retailer_id):
        yield


def lock_retailer_for_transaction(session: Session, retailer_id: int) -> None:
    """Keep a sync from starting until the transaction ends. Raise CatalogError if one runs."""
    if not session.scalar(
        select(func.pg_try_advisory_xact_lock(LockKind.RETAILER_SYNC.value, retailer_id))
    ):
        raise CatalogError("A sync of this retailer is running. Try again when it finishes.")


@contextmanager
def lock_shopify_downloads(session: Session) -> Iterator[None]:
    """Wait for other syncs, because Shopify's rate limit is per caller across all its stores."""
    session.execute(select(func.pg_advisory_lock(LockKind.SHOPIFY_DOWNLOAD.value, 0)))
    with _release_on_exit(session, LockKind.SHOPIFY_DOWNLOAD, 0):
        yield


@contextmanager
def _release_on_exit(session: Session, kind: LockKind, key: int) -> Iterator[None]:
    # The lock persists after the commit. The transaction must not stay open during a download.
    session.commit()
    try:
        yield
    finally:
        session.rollback()
        session.execute(select(func.pg_advisory_unlock(kind.value, key)))
        session.commit()
