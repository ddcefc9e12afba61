"""Records the progress of a sync on its job."""

import time
from collections import Counter
from collections.abc import Callable

from sqlalchemy.orm import Session

from huelark.catalog.feeds.records import SkippedRow
from huelark.catalog.models import SyncJob, SyncPhase
from huelark.catalog.schemas import JobProgress

SAVE_INTERVAL_SECONDS = 0.25

ProgressListener = Callable[[JobProgress], None]


class ProgressRecorder:
    """Counts in memory, and commits the counts at most once per SAVE_INTERVAL_SECONDS."""

    def __init__(self, session: Session, job: SyncJob, listener: ProgressListener | None) -> None:
        self._session = session
        self._job = job
        self._listener = listener
        self._row_count = 0
        self._processed_image_count = 0
        self._skipped_counts: Counter[str] = Counter()
        self._skip_examples: dict[str, str] = {}
        self._next_save_time = 0.0

    def start_phase(self, phase: SyncPhase) -> None:
        self._job.phase = phase
        self.save()

    def record_rows(self, row_count: int) -> None:
        self._row_count += row_count
        self._save_if_due()

    def record_images(self, image_count: int) -> None:
        self._processed_image_count += image_count
        self._save_if_due()

    def record_skip(self, row: SkippedRow) -> None:
        """Never commits, so it is safe inside the transaction that publishes the products."""
        self._skipped_counts[row.reason.value] += 1
        self._skip_examples.setdefault(row.reason.value, f"{row.location}: {row.detail}")

    def save(self) -> None:
        self._job.row_count = self._row_count
        self._job.processed_image_count = self._processed_image_count
        self._job.skipped_counts = dict(self._skipped_counts)
        self._job.skip_examples = dict(self._skip_examples)
        progress = JobProgress.model_validate(self._job)
        self._session.commit()
        self._next_save_time = time.monotonic() + SAVE_INTERVAL_SECONDS
        if self._listener:
            self._listener(progress)

    def _save_if_due(self) -> None:
        if time.monotonic() >= self._next_save_time:
            self.save()
