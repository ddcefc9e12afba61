from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Identity, Index, func
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from huelark.catalog.feeds.records import FeedFormat
from huelark.database import Base
from huelark.products.taxonomy import Category, Department


class Retailer(Base):
    __tablename__ = "retailers"

    id: Mapped[int] = mapped_column(Identity(), primary_key=True)
    slug: Mapped[str] = mapped_column(unique=True)
    name: Mapped[str]
    feed_format: Mapped[FeedFormat] = mapped_column(server_default=FeedFormat.GOOGLE.value)
    feed_source: Mapped[str | None]
    """A URL, which can hold a key, or an absolute path. A retailer without one is not synced."""
    currency: Mapped[str | None]
    site_url: Mapped[str | None]
    default_category: Mapped[Category | None]
    default_department: Mapped[Department | None]


class ImageColor(Base):
    """A measured image. It persists after a failed sync, so that no image is downloaded twice."""

    __tablename__ = "image_colors"

    retailer_id: Mapped[int] = mapped_column(
        ForeignKey("retailers.id", ondelete="CASCADE"), primary_key=True
    )
    image_url: Mapped[str] = mapped_column(primary_key=True)
    color_hex: Mapped[str]
    measured_at: Mapped[datetime] = mapped_column(server_default=func.now())


class JobStatus(StrEnum):
    QUEUED = "queued"
    RUNNING = "running"
    SUCCEEDED = "succeeded"
    FAILED = "failed"

    @property
    def is_final(self) -> bool:
        return self in (JobStatus.SUCCEEDED, JobStatus.FAILED)


class SyncPhase(StrEnum):
    DOWNLOADING = "downloading"
    READING = "reading"
    MEASURING = "measuring"
    PUBLISHING = "publishing"


class SyncJob(Base):
    __tablename__ = "sync_jobs"
    __table_args__ = (Index(None, "retailer_id", "created_at"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    """Random, because it is the only credential of `WS /jobs/{job_id}`."""
    retailer_id: Mapped[int] = mapped_column(ForeignKey("retailers.id", ondelete="CASCADE"))
    status: Mapped[JobStatus] = mapped_column(default=JobStatus.QUEUED)
    phase: Mapped[SyncPhase | None]
    row_count: Mapped[int] = mapped_column(default=0)
    image_count: Mapped[int] = mapped_column(default=0)
    processed_image_count: Mapped[int] = mapped_column(default=0)
    product_count: Mapped[int] = mapped_column(default=0)
    added_count: Mapped[int] = mapped_column(default=0)
    updated_count: Mapped[int] = mapped_column(default=0)
    removed_count: Mapped[int] = mapped_column(default=0)
    skipped_counts: Mapped[dict[str, int]] = mapped_column(JSONB, default=dict)
    """By `SkipReason`."""
    skip_examples: Mapped[dict[str, str]] = mapped_column(JSONB, default=dict)
    """The first skipped row of each reason."""
    warnings: Mapped[list[str]] = mapped_column(JSONB, default=list)
    error: Mapped[str | None]
    created_at: Mapped[datetime] = mapped_column(server_default=func.clock_timestamp())
    finished_at: Mapped[datetime | None]
