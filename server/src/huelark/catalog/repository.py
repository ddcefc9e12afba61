"""Queries on retailers, sync jobs and measured image colors."""

from collections.abc import Iterator, Mapping, Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, exists, func, select, text, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from huelark.catalog.errors import CatalogError
from huelark.catalog.locks import LockKind
from huelark.catalog.models import ImageColor, JobStatus, Retailer, SyncJob
from huelark.products.models import Product

# Long enough for a sold-out product to return without a second download.
RETENTION_PERIOD = timedelta(days=30)
IMAGE_COLOR_BATCH_SIZE = 5000
INTERRUPTED_JOB_ERROR = "The process that ran the sync stopped before it finished."

SYNC_LOCK_IS_FREE = text("""
    NOT EXISTS (
        SELECT FROM pg_locks
        WHERE locktype = 'advisory' AND classid = :lock_kind AND objid = sync_jobs.retailer_id
            AND database = (SELECT oid FROM pg_database WHERE datname = current_database())
    )
""").bindparams(lock_kind=LockKind.RETAILER_SYNC.value)


def find_retailer(session: Session, slug: str) -> Retailer | None:
    return session.scalar(select(Retailer).where(Retailer.slug == slug))


def get_retailer(session: Session, slug: str) -> Retailer:
    retailer = find_retailer(session, slug)
    if retailer is None:
        raise CatalogError(f"No retailer has the slug {slug!r}. See `huelark retailers list`.")
    return retailer


def list_retailers(session: Session) -> Sequence[Retailer]:
    return session.scalars(select(Retailer).order_by(Retailer.slug)).all()


def count_products(session: Session, retailer_id: int) -> int:
    query = select(func.count()).select_from(Product).where(Product.retailer_id == retailer_id)
    return session.execute(query).scalar_one()


def create_job(session: Session, retailer_id: int) -> SyncJob:
    job = SyncJob(retailer_id=retailer_id)
    session.add(job)
    session.flush()
    return job


def find_job(session: Session, job_id: UUID) -> SyncJob | None:
    return session.get(SyncJob, job_id)


def find_latest_job(session: Session, retailer_id: int) -> SyncJob | None:
    """Return the running job, else the last to be queued or to finish.

    A job that a running one made fail was created after it, and must not hide its outcome.
    """
    query = (
        select(SyncJob)
        .where(SyncJob.retailer_id == retailer_id)
        .order_by(
            (SyncJob.status == JobStatus.RUNNING).desc(),
            func.coalesce(SyncJob.finished_at, SyncJob.created_at).desc(),
        )
    )
    return session.scalar(query.limit(1))


def fail_interrupted_jobs(session: Session) -> None:
    """Fail each running job whose lock is free, which means that its process exited."""
    session.execute(
        update(SyncJob)
        .where(SyncJob.status == JobStatus.RUNNING, SYNC_LOCK_IS_FREE)
        .values(status=JobStatus.FAILED, error=INTERRUPTED_JOB_ERROR, finished_at=func.now())
    )


def iterate_image_colors(session: Session, retailer_id: int) -> Iterator[tuple[str, str]]:
    """Stream (URL, #RRGGBB). `session` must not commit before the last row."""
    query = (
        select(ImageColor.image_url, ImageColor.color_hex)
        .where(ImageColor.retailer_id == retailer_id)
        .execution_options(yield_per=IMAGE_COLOR_BATCH_SIZE)
    )
    with session.connection().execute(query) as rows:
        yield from rows


def save_image_colors(session: Session, retailer_id: int, colors_by_url: Mapping[str, str]) -> None:
    rows = [
        {"retailer_id": retailer_id, "image_url": url, "color_hex": color_hex}
        for url, color_hex in colors_by_url.items()
    ]
    session.execute(insert(ImageColor).on_conflict_do_nothing(), rows)


def delete_expired_records(session: Session, retailer_id: int) -> None:
    """Delete the retailer's old jobs, and the old image colors that no product uses."""
    cutoff = func.now() - RETENTION_PERIOD
    is_image_used = exists().where(
        Product.retailer_id == retailer_id, Product.image_url == ImageColor.image_url
    )
    session.execute(
        delete(ImageColor).where(
            ImageColor.retailer_id == retailer_id, ImageColor.measured_at < cutoff, ~is_image_used
        )
    )
    session.execute(
        delete(SyncJob).where(SyncJob.retailer_id == retailer_id, SyncJob.finished_at < cutoff)
    )
