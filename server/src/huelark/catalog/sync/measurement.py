"""Assigns each colorway a color: from the feed, from an earlier sync, or from its image."""

from collections.abc import Iterator
from concurrent.futures import ThreadPoolExecutor
from functools import partial
from io import BytesIO
from itertools import islice
from threading import BoundedSemaphore

from sqlalchemy.orm import Session

from huelark.catalog import repository
from huelark.catalog.downloads.downloader import Downloader, DownloadLimits
from huelark.catalog.errors import DownloadError, FeedError
from huelark.catalog.feeds.colorway_index import ColorwayIndex
from huelark.catalog.feeds.records import (
    Colorway,
    ImageOutcome,
    ProductImage,
    SkippedRow,
    SkipReason,
)
from huelark.catalog.image_color.color_names import select_color_name
from huelark.catalog.image_color.extraction import extract_product_color
from huelark.catalog.limits import MAX_IMAGE_BYTES
from huelark.catalog.sync.progress import ProgressRecorder
from huelark.images.decoding import ImageTooLargeError, InvalidImageError

IMAGE_LIMITS = DownloadLimits(MAX_IMAGE_BYTES, timeout_seconds=60, max_rate_limited_attempt_count=5)
THREAD_COUNT = 12
# Fewer than the threads, because a decoded image can take hundreds of megabytes.
DECODING_SEMAPHORE = BoundedSemaphore(2)
# Colors are saved after each batch, so an interrupted sync repeats at most this many downloads.
BATCH_SIZE = 250
# Below this count, failed downloads are more likely broken links than an outage.
MIN_OUTAGE_IMAGE_COUNT = 10


def measure_images(
    session: Session,
    retailer_id: int,
    index: ColorwayIndex,
    downloader: Downloader,
    progress: ProgressRecorder,
) -> None:
    """Add an outcome to `index` for each of its images, downloading only the new ones."""
    progress.record_images(
        index.add_known_colors(repository.iterate_image_colors(session, retailer_id))
    )
    failed_download_count = 0
    failure_detail = ""
    images = index.iterate_pending_images()
    with ThreadPoolExecutor(THREAD_COUNT) as executor:
        while batch := list(islice(images, BATCH_SIZE)):
            outcomes = [
                _create_outcome(image, image.known_color_hex)
                for image in batch
                if image.known_color_hex
            ]
            progress.record_images(len(outcomes))

            new_images = [image for image in batch if not image.known_color_hex]
            new_colors = {}
            for outcome in executor.map(partial(_measure_image, downloader), new_images):
                outcomes.append(outcome)
                progress.record_images(1)
                if outcome.color_hex:
                    new_colors[outcome.url] = outcome.color_hex
                elif outcome.skip_reason == SkipReason.IMAGE_DOWNLOAD_FAILED:
                    failed_download_count += 1
                    failure_detail = failure_detail or outcome.skip_detail

            index.add_image_outcomes(outcomes)
            if new_colors:
                repository.save_image_colors(session, retailer_id, new_colors)
                progress.save()

    image_count = index.count_images()
    if failed_download_count > max(image_count / 2, MIN_OUTAGE_IMAGE_COUNT):
        raise FeedError(
            f"{failed_download_count:,} of {image_count:,} images could not be downloaded. "
            f"The first: {failure_detail}"
        )


def iterate_products(
    index: ColorwayIndex, progress: ProgressRecorder
) -> Iterator[tuple[Colorway, str | None]]:
    """Yield each colorway with its #RRGGBB, or with None if its image failed. Record skips."""
    for colorway in index.iterate_colorways():
        color_name = colorway.color_name
        if colorway.feed_color_hex:
            yield colorway, colorway.feed_color_hex
        elif colorway.image_color_hex is None:
            reason, detail = SkipReason(str(colorway.image_skip_reason)), colorway.image_skip_detail
            progress.record_skip(SkippedRow(colorway.location, reason, detail or ""))
            yield colorway, None
        elif color_name and color_name.lower() != colorway.image_color_name:
            detail = f"several colors share its image, which is not known to show {color_name!r}"
            progress.record_skip(SkippedRow(colorway.location, SkipReason.SHARED_IMAGE, detail))
        else:
            yield colorway, colorway.image_color_hex


def _measure_image(downloader: Downloader, image: ProductImage) -> ImageOutcome:
    data = BytesIO()
    try:
        downloader.download(image.url, data, IMAGE_LIMITS)
        with DECODING_SEMAPHORE:
            color_hex = extract_product_color(
                data.getvalue(),
                category=image.category,
                color_name=_get_only_color_name(image),
                title=image.title,
            )
    except DownloadError as error:
        reason, detail = SkipReason.IMAGE_DOWNLOAD_FAILED, str(error)
    except (InvalidImageError, ImageTooLargeError) as error:
        reason, detail = SkipReason.INVALID_IMAGE, str(error)
    else:
        return _create_outcome(image, color_hex)
    return ImageOutcome(image.url, skip_reason=reason.value, skip_detail=detail)


def _create_outcome(image: ProductImage, color_hex: str) -> ImageOutcome:
    if len(image.color_names) > 1:
        return ImageOutcome(image.url, color_hex, select_color_name(color_hex, image.color_names))
    return ImageOutcome(image.url, color_hex, _get_only_color_name(image))


def _get_only_color_name(image: ProductImage) -> str | None:
    return image.color_names[0] if len(image.color_names) == 1 else None
