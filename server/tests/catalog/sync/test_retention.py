from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import func, select

from huelark.catalog import repository
from huelark.catalog.models import ImageColor, JobStatus
from tests.catalog.feed_files import create_feed, create_row

FEED = create_feed(create_row("a"))


def test_deletes_jobs_after_the_retention_period(sync_feed, create_job, committing_session):
    finished_at = datetime.now(UTC) - timedelta(days=31)
    old_job = create_job(status=JobStatus.FAILED, finished_at=finished_at)
    committing_session.expunge(old_job)

    sync_feed(FEED)

    assert repository.find_job(committing_session, old_job.id) is None


@pytest.mark.parametrize(
    ("image_path", "age_days", "expected_count"),
    [("/unused.png", 31, 0), ("/unused.png", 29, 1), ("/a.png", 31, 1)],
    ids=["unused and old", "unused and recent", "used and old"],
)
def test_deletes_an_image_color_only_when_it_is_unused_and_old(
    sync_feed, committing_session, retailer, store, image_path, age_days, expected_count
):
    committing_session.add(
        ImageColor(
            retailer_id=retailer.id,
            image_url=store.url + image_path,
            color_hex="#AA0000",
            measured_at=datetime.now(UTC) - timedelta(days=age_days),
        )
    )
    committing_session.commit()

    sync_feed(FEED)

    assert committing_session.scalar(select(func.count()).select_from(ImageColor)) == expected_count
