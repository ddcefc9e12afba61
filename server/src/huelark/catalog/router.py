"""Pushes the progress of a sync job. No route changes the catalog."""

import asyncio
from contextlib import suppress
from uuid import UUID

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from fastapi.concurrency import run_in_threadpool
from sqlalchemy.exc import OperationalError

from huelark.catalog import repository
from huelark.catalog.schemas import JobProgress
from huelark.database import create_session

POLL_INTERVAL_SECONDS = 0.25

router = APIRouter(tags=["catalog"])


@router.websocket("/jobs/{job_id}")
async def watch_job(websocket: WebSocket, job_id: UUID) -> None:
    """Send a JobProgress on each change, and close after the final one."""
    await websocket.accept()
    # Sending detects a disconnect only when there is a change to send, so this task waits for one.
    disconnection = asyncio.create_task(_wait_for_disconnect(websocket))
    try:
        with suppress(WebSocketDisconnect):
            await _send_progress(websocket, job_id, disconnection)
    except OperationalError:
        await websocket.close(status.WS_1013_TRY_AGAIN_LATER, "The database is unavailable.")
    finally:
        disconnection.cancel()


async def _send_progress(
    websocket: WebSocket, job_id: UUID, disconnection: asyncio.Task[None]
) -> None:
    previous_progress = None
    while not disconnection.done():
        progress = await run_in_threadpool(_load_progress, job_id)
        if progress is None:
            await websocket.close(status.WS_1008_POLICY_VIOLATION, f"No job has the id {job_id}.")
            return
        if progress != previous_progress:
            await websocket.send_text(progress.model_dump_json())
        if progress.status.is_final:
            await websocket.close()
            return
        previous_progress = progress
        await asyncio.wait([disconnection], timeout=POLL_INTERVAL_SECONDS)


async def _wait_for_disconnect(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass


def _load_progress(job_id: UUID) -> JobProgress | None:
    with create_session() as session:
        repository.fail_interrupted_jobs(session)
        session.commit()
        job = repository.find_job(session, job_id)
        return JobProgress.model_validate(job) if job else None
