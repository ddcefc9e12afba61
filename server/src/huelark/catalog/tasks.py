"""Celery tasks for catalog ingestion."""

from datetime import UTC, datetime
from uuid import UUID

from kombu.exceptions import OperationalError
from sqlalchemy.orm import Session

from huelark.catalog import repository
from huelark.catalog.errors import CatalogError
from huelark.catalog.models import JobStatus, SyncJob
from huelark.catalog.sync.runner import run_sync_job
from huelark.database import create_session
from huelark.worker import celery_app

# Half the interval between scheduled syncs. Measured colors are kept, so the next one resumes.
SYNC_TIME_LIMIT_SECONDS = 12 * 60 * 60


@celery_app.task(time_limit=SYNC_TIME_LIMIT_SECONDS)
def sync_retailer(job_id: str, *, allow_shrink: bool = False) -> None:
    run_sync_job(UUID(job_id), allow_shrink=allow_shrink)


@celery_app.task
def sync_all_retailers() -> None:
    with create_session() as session:
        for retailer in repository.list_retailers(session):
            if retailer.feed_source is not None:
                queue_sync_job(session, retailer.id)


def queue_sync_job(session: Session, retailer_id: int, *, allow_shrink: bool = False) -> SyncJob:
    job = repository.create_job(session, retailer_id)
    # A worker can receive the message at once, so the job is committed first.
    session.commit()
    try:
        sync_retailer.delay(str(job.id), allow_shrink=allow_shrink)
    except OperationalError:
        job.status = JobStatus.FAILED
        job.error = "Redis is unreachable at REDIS_URL. Start it, or pass --inline."
        job.finished_at = datetime.now(UTC)
        session.commit()
        raise CatalogError(job.error) from None
    return job
