"""Runs one sync job: download, read, measure, publish. It owns the job's transactions."""

import logging
from collections.abc import Iterator
from contextlib import ExitStack, closing, contextmanager, nullcontext
from dataclasses import replace
from datetime import UTC, datetime
from pathlib import Path
from tempfile import NamedTemporaryFile
from uuid import UUID

from sqlalchemy.orm import Session

from huelark.catalog import repository
from huelark.catalog.downloads.downloader import Downloader, create_downloader
from huelark.catalog.downloads.feed_sources import derive_base_urls, download_feed
from huelark.catalog.errors import CatalogError, FeedError
from huelark.catalog.feeds.colorway_index import ColorwayIndex
from huelark.catalog.feeds.reader import read_feed
from huelark.catalog.feeds.records import FeedFormat, FeedOptions
from huelark.catalog.feeds.urls import is_http_url
from huelark.catalog.locks import lock_retailer, lock_shopify_downloads
from huelark.catalog.models import JobStatus, Retailer, SyncJob, SyncPhase
from huelark.catalog.sync.measurement import iterate_products, measure_images
from huelark.catalog.sync.progress import ProgressListener, ProgressRecorder
from huelark.catalog.sync.publishing import publish_staged_products, stage_products
from huelark.config import get_settings
from huelark.database import get_engine
from huelark.products.color_index import analyze_search_tables

logger = logging.getLogger(__name__)

# A small store can lose half of its products to ordinary sales.
MAX_UNCHECKED_SHRINK_COUNT = 10


def run_sync_job(
    job_id: UUID, listener: ProgressListener | None = None, *, allow_shrink: bool = False
) -> SyncJob | None:
    """Run a queued job and return it with its outcome, or None if its retailer was removed."""
    with (
        # Advisory locks belong to a connection, so the session keeps this one across commits.
        get_engine().connect() as connection,
        Session(connection, expire_on_commit=False) as session,
        closing(create_downloader(get_settings())) as downloader,
    ):
        repository.fail_interrupted_jobs(session)
        job = repository.find_job(session, job_id)
        session.commit()
        if job is not None and job.status is JobStatus.QUEUED:
            RetailerSync(session, job, downloader, listener, allow_shrink=allow_shrink).run()
        return job


class RetailerSync:
    def __init__(
        self,
        session: Session,
        job: SyncJob,
        downloader: Downloader,
        listener: ProgressListener | None,
        *,
        allow_shrink: bool,
    ) -> None:
        self._session = session
        self._job = job
        self._retailer = session.get_one(Retailer, job.retailer_id)
        self._downloader = downloader
        self._allow_shrink = allow_shrink
        self._progress = ProgressRecorder(session, job, listener)

    def run(self) -> None:
        # The outcome is stored before the lock is released: a running job without its lock is
        # taken to be interrupted.
        with ExitStack() as stack:
            try:
                stack.enter_context(lock_retailer(self._session, self._retailer.id))
                self._job.status = JobStatus.RUNNING
                self._replace_catalog()
            except CatalogError as error:
                self._fail_job(str(error))
            except Exception as error:
                self._fail_job(f"Unexpected {type(error).__name__}. The log has its traceback.")
                raise
            self._session.refresh(self._job)
        logger.info(
            "Sync of %s %s. %s", self._retailer.slug, self._job.status, self._job.error or ""
        )

    def _replace_catalog(self) -> None:
        retailer, progress = self._retailer, self._progress
        progress.start_phase(SyncPhase.DOWNLOADING)
        with self._fetch_feed() as (path, options):
            progress.start_phase(SyncPhase.READING)
            with read_feed(path, retailer.feed_format, options, progress) as index:
                self._job.image_count = index.count_images()
                progress.start_phase(SyncPhase.MEASURING)
                measure_images(self._session, retailer.id, index, self._downloader, progress)
                progress.start_phase(SyncPhase.PUBLISHING)
                self._publish_products(index)

    @contextmanager
    def _fetch_feed(self) -> Iterator[tuple[Path, FeedOptions]]:
        retailer = self._retailer
        source, feed_format = retailer.feed_source, retailer.feed_format
        options = FeedOptions(
            retailer.currency,
            retailer.site_url,
            retailer.default_category,
            retailer.default_department,
        )
        if source is None:
            raise FeedError("The retailer has no source. Set one with `huelark retailers update`.")
        if not is_http_url(source):
            yield Path(source), options
            return

        with NamedTemporaryFile() as file:
            is_shopify = feed_format is FeedFormat.SHOPIFY
            with lock_shopify_downloads(self._session) if is_shopify else nullcontext():
                download = download_feed(self._downloader, feed_format, source, file)
            file.flush()

            currency = download.currency or options.currency
            if is_shopify and currency is None:
                raise FeedError(
                    "The store names no currency. Set it with "
                    f"`huelark retailers update {retailer.slug} --currency CODE`."
                )
            if options.currency not in (None, currency):
                download.warnings.append(
                    f"The store served prices in {currency}, not {options.currency}."
                )
            self._job.warnings = download.warnings
            if options.site_url is None:
                site_url, image_base_url = derive_base_urls(feed_format, source)
                options = replace(options, site_url=site_url, image_base_url=image_base_url)
            yield Path(file.name), replace(options, currency=currency)

    def _publish_products(self, index: ColorwayIndex) -> None:
        """Commit the products, the search index and the job's outcome in one transaction."""
        session, job = self._session, self._job
        counts = stage_products(session, job.retailer_id, iterate_products(index, self._progress))
        self._validate_product_count(counts.product_count)
        job.product_count = counts.product_count
        if counts.previous_image_count:
            job.warnings = [
                *job.warnings,
                "Products that keep their previous image because the new one failed: "
                f"{counts.previous_image_count:,}.",
            ]

        changes = publish_staged_products(session, job.retailer_id)
        job.added_count, job.updated_count, job.removed_count = changes
        if job.removed_count > job.product_count:
            job.warnings = [*job.warnings, "The sync removed more products than remain."]
        repository.delete_expired_records(session, job.retailer_id)
        self._finish_job(JobStatus.SUCCEEDED)

        if any(changes):
            analyze_search_tables(session)
            session.commit()

    def _validate_product_count(self, product_count: int) -> None:
        """Detect a partial export, or a file truncated between rows. Both parse without error."""
        if product_count == 0:
            raise FeedError("The feed has no usable products.")
        listed_count = repository.count_products(self._session, self._retailer.id)
        max_shrink_count = max(listed_count / 2, MAX_UNCHECKED_SHRINK_COUNT)
        if listed_count - product_count > max_shrink_count and not self._allow_shrink:
            raise FeedError(
                f"The catalog would shrink from {listed_count:,} products to {product_count:,}, "
                "so the feed may be incomplete. To accept it, run "
                f"`huelark catalog sync {self._retailer.slug} --allow-shrink`."
            )

    def _fail_job(self, error: str) -> None:
        self._session.rollback()
        if not self._job.status.is_final:
            self._job.error = error
            self._finish_job(JobStatus.FAILED)

    def _finish_job(self, status: JobStatus) -> None:
        self._job.status = status
        self._job.finished_at = datetime.now(UTC)
        self._progress.save()
