"""The Celery app and the CLI under a Redis key prefix, so that test runs can share one Redis."""

import os

from huelark.cli import app as cli_app
from huelark.worker import celery_app

celery_app.conf.broker_transport_options = {"global_keyprefix": os.environ["TEST_REDIS_PREFIX"]}

if __name__ == "__main__":
    cli_app()
