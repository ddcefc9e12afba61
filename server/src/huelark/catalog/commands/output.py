"""What the commands print: errors, the progress bar and the outcome of a job."""

from collections.abc import Iterator
from contextlib import contextmanager

import typer
from psycopg.errors import UndefinedColumn, UndefinedTable
from pydantic import ValidationError
from rich.console import Console
from rich.progress import BarColumn, Progress, TextColumn, TimeElapsedColumn
from sqlalchemy.exc import OperationalError, ProgrammingError

from huelark.catalog.errors import CatalogError
from huelark.catalog.models import JobStatus, SyncJob, SyncPhase
from huelark.catalog.schemas import JobProgress
from huelark.catalog.sync.progress import ProgressListener


@contextmanager
def exit_on_error() -> Iterator[None]:
    """Turn the failures that an operator can fix into one line on stderr and exit status 1."""
    try:
        yield
    except CatalogError as error:
        message = str(error)
    except ValidationError as error:
        # Raised by Settings, whose field names are the environment variables in lower case.
        first_error = error.errors()[0]
        message = f"{str(first_error['loc'][0]).upper()}: {first_error['msg']}."
    except OperationalError as error:
        message = f"The database at DATABASE_URL is unavailable: {str(error.orig).splitlines()[0]}"
    except ProgrammingError as error:
        if not isinstance(error.orig, UndefinedTable | UndefinedColumn):
            raise
        message = "The database schema is out of date. Run `alembic upgrade head`."
    else:
        return
    typer.echo(f"Error: {message}", err=True)
    raise typer.Exit(1)


@contextmanager
def show_progress_bar() -> Iterator[ProgressListener]:
    console = Console(stderr=True)
    columns = (TextColumn("{task.description}"), BarColumn(), TimeElapsedColumn())
    with Progress(
        *columns, console=console, transient=True, disable=not console.is_terminal
    ) as bar:
        # Only images have a known total. A task without one is drawn as a pulsing bar.
        pulse_task = bar.add_task("Queued", total=None)
        image_task = bar.add_task("", visible=False)

        def update_bar(progress: JobProgress) -> None:
            is_measuring = progress.phase is SyncPhase.MEASURING
            description = describe_progress(progress)
            bar.update(pulse_task, description=description, visible=not is_measuring)
            bar.update(
                image_task,
                description=description,
                visible=is_measuring,
                total=progress.image_count,
                completed=progress.processed_image_count,
            )

        yield update_bar


def format_count(count: int, noun: str) -> str:
    return f"{count:,} {noun}" if count == 1 else f"{count:,} {noun}s"


def describe_progress(progress: JobProgress) -> str:
    if progress.status is JobStatus.SUCCEEDED:
        skipped_count = sum(progress.skipped_counts.values())
        return (
            f"Succeeded: {format_count(progress.product_count, 'product')} "
            f"from {format_count(progress.row_count, 'row')} "
            f"({progress.added_count:,} added, {progress.updated_count:,} updated, "
            f"{progress.removed_count:,} removed, {skipped_count:,} skipped)"
        )
    if progress.status is JobStatus.FAILED:
        return "Failed, and the catalog is unchanged"
    return {
        None: "Queued",
        SyncPhase.DOWNLOADING: "Downloading the feed",
        SyncPhase.READING: f"Reading the feed: {progress.row_count:,} rows",
        SyncPhase.MEASURING: (
            f"Measuring colors: {progress.processed_image_count:,} of {progress.image_count:,}"
        ),
        SyncPhase.PUBLISHING: "Publishing",
    }[progress.phase]


def describe_job(job: SyncJob) -> list[str]:
    """Return the status line, then a line for the error, each warning and each skip reason."""
    lines = [describe_progress(JobProgress.model_validate(job))]
    if job.error:
        lines.append(f"  error: {job.error}")
    lines += [f"  warning: {warning}" for warning in job.warnings]
    lines += [
        f"  {reason}: {count:,} (first at {job.skip_examples[reason]})"
        for reason, count in sorted(job.skipped_counts.items())
    ]
    return lines
