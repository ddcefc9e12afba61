from uuid import uuid4

import pytest
from starlette.websockets import WebSocketDisconnect

from huelark.catalog.models import JobStatus
from huelark.catalog.sync.runner import run_sync_job
from tests.catalog.feed_files import create_feed, create_product_image, create_row


def receive_until_closed(websocket):
    messages = []
    while (message := websocket.receive())["type"] != "websocket.close":
        messages.append(message["text"])
    return messages


def test_pushes_progress_until_the_job_finishes(committing_client, create_job, store):
    store.routes["/feed.tsv"] = create_feed(create_row("a"), create_row("b", price=""))
    job = create_job()

    with committing_client.websocket_connect(f"/jobs/{job.id}") as websocket:
        first_message = websocket.receive_json()
        run_sync_job(job.id)
        while (message := websocket.receive_json())["status"] == "running":
            pass

    assert first_message["status"] == "queued"
    assert message == {
        "status": "succeeded",
        "phase": "publishing",
        "rowCount": 2,
        "imageCount": 0,
        "processedImageCount": 0,
        "productCount": 1,
        "addedCount": 1,
        "updatedCount": 0,
        "removedCount": 0,
        "skippedCounts": {"missing_price": 1},
    }


def test_reports_the_phase_and_counts_of_a_running_job(committing_client, create_job, store):
    job, messages = create_job(), []

    def respond_after_watching(_):
        with committing_client.websocket_connect(f"/jobs/{job.id}") as websocket:
            messages.append(websocket.receive_json())
        return create_product_image("#AA0000")

    store.routes["/feed.tsv"] = create_feed(create_row("a", color="Red"))
    store.routes["/a.png"] = respond_after_watching

    run_sync_job(job.id)

    field_names = ("status", "phase", "imageCount", "processedImageCount")
    assert [messages[0][name] for name in field_names] == ["running", "measuring", 1, 0]


def test_does_not_push_the_error_of_a_failed_job(committing_client, create_job):
    job = create_job(status=JobStatus.FAILED, error="https://feeds.example answered HTTP 403")

    with committing_client.websocket_connect(f"/jobs/{job.id}") as websocket:
        [message] = receive_until_closed(websocket)

    assert '"status":"failed"' in message
    assert "feeds.example" not in message


def test_reports_a_running_job_without_a_process_as_failed(committing_client, create_job):
    job = create_job(status=JobStatus.RUNNING)

    with committing_client.websocket_connect(f"/jobs/{job.id}") as websocket:
        assert websocket.receive_json()["status"] == "failed"


def test_closes_with_a_reason_for_an_unknown_job(committing_client):
    with (
        committing_client.websocket_connect(f"/jobs/{uuid4()}") as websocket,
        pytest.raises(WebSocketDisconnect) as error,
    ):
        websocket.receive_json()

    assert error.value.reason.startswith("No job has the id")
