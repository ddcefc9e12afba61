import os
import signal
from concurrent.futures import ThreadPoolExecutor
from functools import partial

import anyio
import pytest
from fastapi import FastAPI
from fastapi.testclient import TestClient

from huelark.analysis import workers
from huelark.analysis.errors import AnalysisUnavailableError
from huelark.analysis.router import manage_workers
from tests.analysis.photos import apply_gains, upload_photo
from tests.images.encoding import encode_image

# The client's event loop keeps its worker processes between tests. A stand-in for the analysis has
# to be importable there, so these are library functions that receive the "photo".
BLOCK_WORKER = signal.sigwait
BLOCK_WORKER_ARGUMENT = {signal.SIGUSR1}


@pytest.fixture(scope="module", autouse=True)
def started_worker(committing_client):
    """Wait for the first worker: until it has started, only one analysis runs at a time."""
    upload_photo(committing_client, b"")


@pytest.fixture
def run_analysis(client):
    """Start an analysis on the application's event loop and return its future."""
    analysis_workers = client.app.state.analysis_workers
    return lambda data: client.portal.start_task_soon(analysis_workers.analyze_photo, data)


@pytest.fixture
def occupy_workers(client, run_analysis, monkeypatch):
    """Start a given number of analyses that never finish."""
    monkeypatch.setattr(workers, "_analyze_in_worker", BLOCK_WORKER)
    futures = []

    def start_analyses(count):
        futures.extend(run_analysis(BLOCK_WORKER_ARGUMENT) for _ in range(count))
        client.portal.call(anyio.wait_all_tasks_blocked)
        return futures

    yield start_analyses
    for future in futures:
        future.cancel()


def test_concurrent_analyses_each_get_their_own_result(client, portrait, analyze_image):
    images = [apply_gains(portrait, gain) for gain in (0.2, 0.4, 0.6, 0.8, 1.0, 1.4)]

    with ThreadPoolExecutor(len(images)) as executor:
        responses = executor.map(lambda image: upload_photo(client, encode_image(image)), images)

    expected_results = [analyze_image(image).model_dump(mode="json") for image in images]
    assert [response.json() for response in responses] == expected_results


def test_search_is_served_while_every_worker_is_busy(client, occupy_workers):
    futures = occupy_workers(workers.WORKER_COUNT + workers.MAX_WAITING_COUNT)

    assert client.get("/products", params={"colors": "3366CC"}).status_code == 200
    assert not any(future.done() for future in futures)


def test_analysis_is_refused_when_too_many_are_waiting(client, occupy_workers):
    occupy_workers(workers.WORKER_COUNT + workers.MAX_WAITING_COUNT)

    response = upload_photo(client, b"photo")

    assert response.status_code == 503
    assert "already waiting" in response.json()["message"]


def test_analysis_that_hangs_times_out(occupy_workers, monkeypatch):
    monkeypatch.setattr(workers, "TIMEOUT_SECONDS", 0.05)

    [future] = occupy_workers(1)

    assert isinstance(future.exception(), AnalysisUnavailableError)


def test_timeout_is_reported_before_the_killed_worker_exits(monkeypatch):
    events = []

    async def run_worker_that_exits_slowly(*args, **kwargs):
        try:
            await anyio.sleep_forever()
        finally:
            with anyio.CancelScope(shield=True):
                await anyio.wait_all_tasks_blocked()
            events.append("worker exited")

    async def request_analysis():
        with pytest.raises(AnalysisUnavailableError):
            await workers.AnalysisWorkers().analyze_photo(b"photo")
        events.append("timeout reported")

    monkeypatch.setattr(anyio.to_process, "run_sync", run_worker_that_exits_slowly)
    monkeypatch.setattr(workers, "TIMEOUT_SECONDS", 0.01)

    anyio.run(request_analysis)

    assert events[0] == "timeout reported"


def test_crashed_worker_is_replaced(client, run_analysis, portrait, monkeypatch):
    with monkeypatch.context() as patch:
        patch.setattr(workers, "_analyze_in_worker", os._exit)
        assert isinstance(run_analysis(1).exception(), AnalysisUnavailableError)

    assert upload_photo(client, encode_image(portrait)).status_code == 200


def test_first_photo_goes_to_the_worker_that_was_preloaded_at_start_up(monkeypatch, tmp_path):
    # The working directory identifies the preloaded worker.
    monkeypatch.setattr(workers, "_preload_pipeline", partial(os.chdir, tmp_path))
    monkeypatch.setattr(workers, "_analyze_in_worker", os.path.abspath)

    with TestClient(FastAPI(lifespan=manage_workers)) as client:
        client.portal.call(anyio.wait_all_tasks_blocked)
        result = client.portal.call(client.app.state.analysis_workers.analyze_photo, ".")

    assert tmp_path.samefile(result)


def test_start_up_does_not_wait_for_the_first_worker(monkeypatch, caplog):
    monkeypatch.setattr(workers, "_preload_pipeline", partial(BLOCK_WORKER, BLOCK_WORKER_ARGUMENT))

    with TestClient(FastAPI(lifespan=manage_workers)) as client:
        assert client.get("/openapi.json").status_code == 200

    assert "did not start" not in caplog.text


def test_photo_is_analyzed_after_the_first_worker_fails_to_start(monkeypatch):
    monkeypatch.setattr(workers, "_preload_pipeline", partial(os._exit, 1))
    monkeypatch.setattr(workers, "_analyze_in_worker", len)

    with TestClient(FastAPI(lifespan=manage_workers)) as client:
        client.portal.call(anyio.wait_all_tasks_blocked)
        result = client.portal.call(client.app.state.analysis_workers.analyze_photo, b"photo")

    assert result == len(b"photo")
