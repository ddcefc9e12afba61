"""Runs analyses in worker processes.

A process runs one analysis at a time, which gives it exclusive use of its face models. It shares
no interpreter lock with searches, and it can be killed if a photo hangs or crashes a decoder.
The photo reaches it through a pipe.
"""

import asyncio
import logging
import os
from collections.abc import Callable
from functools import cache, partial
from typing import TypeVar

import anyio
import anyio.to_process

from huelark.analysis.errors import AnalysisUnavailableError
from huelark.analysis.schemas import Analysis

logger = logging.getLogger(__name__)

# For each API process. A worker analyzes about 20 photos a second.
WORKER_COUNT = 2
# Bounds the memory that waiting photos hold.
MAX_WAITING_COUNT = 32
# Includes the wait and a worker's start. The clients time out after 30 seconds.
TIMEOUT_SECONDS = 25

# The scheduler prefers searches when every core is busy.
_WORKER_NICENESS = 10

Result = TypeVar("Result")


class AnalysisWorkers:
    def __init__(self) -> None:
        self._limiter = anyio.CapacityLimiter(WORKER_COUNT)
        self._pending_count = 0

    async def start_first_worker(self) -> None:
        """Start a worker and load its models, which takes seconds, ahead of the first photo."""
        # A photo that arrives meanwhile is served sooner by this worker than by starting another.
        self._limiter.total_tokens = 1
        try:
            await self._run_in_worker(_preload_pipeline)
        except Exception:
            # The rest of the API works without a worker, and the next photo starts one again.
            logger.exception("The first analysis worker did not start")
        finally:
            self._limiter.total_tokens = WORKER_COUNT

    async def analyze_photo(self, photo_data: bytes) -> Analysis:
        if self._pending_count >= WORKER_COUNT + MAX_WAITING_COUNT:
            raise AnalysisUnavailableError(f"{MAX_WAITING_COUNT} photos are already waiting.")
        self._pending_count += 1
        try:
            return await self._run_in_worker(partial(_analyze_in_worker, photo_data))
        except (TimeoutError, anyio.BrokenWorkerProcess) as error:
            logger.error("An analysis failed with %s", type(error).__name__)
            raise AnalysisUnavailableError from error
        finally:
            self._pending_count -= 1

    async def _run_in_worker(self, function: Callable[[], Result]) -> Result:
        # A cancelled `run_sync` kills its process and waits for the exit. It has its own task, so
        # that a request that has ended does not stay pending for that long.
        task = asyncio.create_task(
            anyio.to_process.run_sync(function, cancellable=True, limiter=self._limiter)
        )
        try:
            with anyio.fail_after(TIMEOUT_SECONDS):
                return await asyncio.shield(task)
        finally:
            task.cancel()


def _preload_pipeline() -> None:
    # The pipeline cannot be pickled, so it is not returned.
    _load_pipeline()


def _analyze_in_worker(photo_data: bytes) -> Analysis:
    try:
        return _load_pipeline()(photo_data)
    except RuntimeError:
        # A MediaPipe graph that has raised an error rejects all later input.
        _load_pipeline.cache_clear()
        raise


@cache
def _load_pipeline() -> Callable[[bytes], Analysis]:
    # Imported here, so that only workers spend the time and the memory that MediaPipe needs.
    from huelark.analysis.measurement.face_models import FaceModels
    from huelark.analysis.pipeline import analyze_photo, limit_library_threads

    os.nice(_WORKER_NICENESS)
    limit_library_threads()
    return partial(analyze_photo, models=FaceModels())
