from typing import Annotated
from uuid import UUID

import typer
from websockets.exceptions import ConnectionClosedError, WebSocketException
from websockets.sync.client import connect

from huelark.catalog import repository
from huelark.catalog.commands.output import (
    describe_job,
    describe_progress,
    exit_on_error,
    show_progress_bar,
)
from huelark.catalog.commands.parameters import SlugArgument, parse_site_url
from huelark.catalog.errors import CatalogError
from huelark.catalog.models import JobStatus
from huelark.catalog.schemas import JobProgress
from huelark.config import get_settings
from huelark.database import create_session

DEFAULT_API_URL = "http://localhost:8000"


@exit_on_error()
def sync_catalog(
    slug: SlugArgument,
    inline: Annotated[
        bool, typer.Option("--inline", help="Run in this process, without Redis or a worker.")
    ] = False,
    allow_shrink: Annotated[
        bool, typer.Option("--allow-shrink", help="Accept a feed that halves the catalog.")
    ] = False,
) -> None:
    """Queue a sync of a retailer's products and print the job's id."""
    # Imported here, so that the other commands start without Celery, OpenCV and SciPy.
    from huelark.catalog.sync.runner import run_sync_job
    from huelark.catalog.tasks import queue_sync_job

    with create_session() as session:
        retailer = repository.get_retailer(session, slug)
        if not inline:
            if get_settings().redis_url is None:
                raise CatalogError("REDIS_URL is not set. Set it, or pass --inline.")
            typer.echo(queue_sync_job(session, retailer.id, allow_shrink=allow_shrink).id)
            return
        job_id = repository.create_job(session, retailer.id).id
        session.commit()

    with show_progress_bar() as update_bar:
        job = run_sync_job(job_id, update_bar, allow_shrink=allow_shrink)
    if job is None:
        raise CatalogError(f"Retailer {slug!r} was removed before the sync started.")
    has_failed = job.status is JobStatus.FAILED
    typer.echo("\n".join(describe_job(job)), err=has_failed)
    if has_failed:
        raise typer.Exit(1)


@exit_on_error()
def watch_job(
    job_id: Annotated[UUID, typer.Argument(help="The id that `huelark catalog sync` printed.")],
    api_url: Annotated[
        str | None,
        typer.Option(
            parser=parse_site_url, metavar="URL", help=f"Default: PUBLIC_URL, or {DEFAULT_API_URL}."
        ),
    ] = None,
) -> None:
    """Draw a job's progress bar until it finishes. The exit status is 1 if it fails."""
    api_url = (api_url or get_settings().public_url or DEFAULT_API_URL).rstrip("/")
    progress = _follow_job(api_url, job_id)
    typer.echo(describe_progress(progress))
    for reason, count in sorted(progress.skipped_counts.items()):
        typer.echo(f"  {reason}: {count:,}")
    if progress.status is JobStatus.FAILED:
        raise CatalogError("The sync failed. `huelark retailers list` shows the cause.")


def _follow_job(api_url: str, job_id: UUID) -> JobProgress:
    websocket_url = f"{api_url.replace('http', 'ws', 1)}/jobs/{job_id}"
    try:
        with connect(websocket_url) as websocket, show_progress_bar() as update_bar:
            while True:
                progress = JobProgress.model_validate_json(websocket.recv())
                update_bar(progress)
                if progress.status.is_final:
                    return progress
    except ConnectionClosedError as error:
        reason = error.rcvd.reason if error.rcvd else ""
        raise CatalogError(reason or "The API closed the connection.") from None
    except (OSError, WebSocketException) as error:
        raise CatalogError(
            f"Cannot watch the job at {api_url}: {error}. Check --api-url."
        ) from None
