"""The Celery application: `celery --app huelark.worker worker --beat`."""

from celery import Celery
from celery.schedules import crontab

from huelark.config import get_settings

# No result backend: job state lives in PostgreSQL, where it survives a Redis outage.
celery_app = Celery("huelark", include=["huelark.catalog.tasks", "huelark.feedback.tasks"])

# A callable defers reading the settings, so that importing a task needs no DATABASE_URL.
celery_app.add_defaults(
    lambda: {
        "broker_url": get_settings().redis_url,
        "broker_connection_retry_on_startup": True,
        "task_ignore_result": True,
        # A sync runs for minutes; a prefetched task would wait behind it while other workers idle.
        "worker_prefetch_multiplier": 1,
        "beat_schedule": {
            "sync-all-retailers": {
                "task": "huelark.catalog.tasks.sync_all_retailers",
                "schedule": crontab(hour=4, minute=0),
            },
            "send-pending-feedback": {
                "task": "huelark.feedback.tasks.send_pending_feedback",
                "schedule": crontab(),
            },
        },
    }
)
