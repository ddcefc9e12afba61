from huelark.catalog.models import JobStatus, SyncPhase
from huelark.schemas import ApiModel


class JobProgress(ApiModel):
    """The public view of a sync job: its status and counts, and no message or address."""

    status: JobStatus
    phase: SyncPhase | None
    row_count: int
    image_count: int
    processed_image_count: int
    product_count: int
    added_count: int
    updated_count: int
    removed_count: int
    skipped_counts: dict[str, int]
