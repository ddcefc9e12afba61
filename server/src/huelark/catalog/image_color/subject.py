"""Separates the subject of a photo, such as a garment and its model, from the background."""

import cv2
import numpy as np

from huelark.catalog.image_color.histogram import ColorHistogram
from huelark.catalog.image_color.photo import FloatArray, Mask, Photo

# A backdrop is plain if this share of the border is within the tolerance of a smooth surface.
_PLAIN_BORDER_SHARE = 0.7
_PLAIN_TOLERANCE_DELTA_E = 2.5
# Below this share of the frame, a region that stands out is noise, a fold or a watermark.
_MIN_SUBJECT_SHARE = 0.01
# Cloth is photographed close up, so a small region that stands out is a motif of its print.
_MIN_CLOTH_SUBJECT_SHARE = 0.15


def estimate_subject(
    photo: Photo, histogram: ColorHistogram, *, is_cloth: bool
) -> FloatArray | None:
    """Return each pixel's probability of being the subject, or None if there is no background."""
    if photo.cutout is not None:
        return photo.cutout.astype(np.float64)

    border = _create_border_mask(photo.lab.shape)
    scene_subject = _subtract_border_colors(histogram)
    min_share = _MIN_CLOTH_SUBJECT_SHARE if is_cloth else _MIN_SUBJECT_SHARE
    has_distinct_center = (scene_subject > 0.5).mean() >= min_share
    studio_subject = _subtract_plain_backdrop(photo.lab, border)
    if studio_subject is None or (studio_subject > 0).mean() < _MIN_SUBJECT_SHARE / 2:
        return scene_subject if has_distinct_center else None

    # A pale product on white has no distinct color, but it has one outline. The same contrast
    # is a fold if the ground is colored, and a print if it is in many pieces.
    is_pale_product = _is_light_neutral(photo.lab[border]) and not _is_scattered(studio_subject > 0)
    return studio_subject if has_distinct_center or is_pale_product else None


def _create_border_mask(shape: tuple[int, ...]) -> Mask:
    """Return the top, left and right edges. The bottom edge often cuts through the subject."""
    border = np.ones(shape[:2], bool)
    border[2:, 2:-2] = False
    return border


def _is_light_neutral(colors: FloatArray) -> bool:
    lightness, a, b = np.median(colors, axis=0)
    return bool(lightness > 70 and np.hypot(a, b) < 10)


def _is_scattered(mask: Mask) -> bool:
    statistics = cv2.connectedComponentsWithStats(mask.astype(np.uint8))[2]
    region_areas = statistics[1:, cv2.CC_STAT_AREA]
    return bool(region_areas.max() < 0.2 * region_areas.sum())


def _subtract_border_colors(histogram: ColorHistogram) -> FloatArray:
    """Rate each pixel by how much more common its color is at the center than at the border."""
    height, width = histogram.bin_indices.shape
    y = np.linspace(-1, 1, height)[:, np.newaxis]
    x = np.linspace(-1, 1, width)
    center = np.exp(-0.5 * (x / 0.4) ** 2) * np.exp(-0.5 * (y / 0.55) ** 2)
    border = np.maximum((np.abs(x) > 0.88) | (y < -0.94), 0.4 * (y > 0.94))
    border_ratios = histogram.compute_shares(border) / (histogram.compute_shares(center) + 1e-9)
    # The floor keeps a garment that reaches the border ahead of the print on it.
    probabilities = 0.1 + 0.9 / (1 + (border_ratios / 0.35) ** 2)
    return np.asarray(
        probabilities[histogram.bin_indices] * np.interp(center, [0.02, 0.25], [0, 1])
    )


def _subtract_plain_backdrop(lab: FloatArray, border: Mask) -> FloatArray | None:
    """Return what a studio backdrop encloses, or None if the border is not a plain backdrop."""
    distances = _compute_backdrop_distances(lab, border)
    noise = float(np.quantile(distances[border], _PLAIN_BORDER_SHARE))
    if noise > _PLAIN_TOLERANCE_DELTA_E:
        return None

    tolerance = 1.2 + 3 * noise
    differs = (distances > tolerance).astype(np.uint8)
    outline = cv2.morphologyEx(differs, cv2.MORPH_CLOSE, np.ones((3, 3), np.uint8))
    contours, _ = cv2.findContours(outline, cv2.RETR_EXTERNAL, cv2.CHAIN_APPROX_SIMPLE)
    silhouette = cv2.drawContours(np.zeros_like(outline), contours, -1, [1], cv2.FILLED)
    # An enclosed pixel near the backdrop's color is a white product, a shadow or a gap under an
    # arm, so it keeps a reduced probability.
    return np.asarray(silhouette * np.interp(distances, [0, tolerance, 25], [0.15, 0.55, 1]))


def _compute_backdrop_distances(lab: FloatArray, border: Mask) -> FloatArray:
    """Return each pixel's CIE76 distance from a smooth surface fitted to the border.

    The surface follows a lighting gradient. It is fitted by least trimmed squares, so that a
    subject crossing the border does not bend it.
    """
    y, x = np.indices(border.shape, np.float32) / max(border.shape)
    terms = np.stack([np.ones_like(x), x, y, y * y], axis=-1)
    border_terms, border_colors = terms[border], lab[border]
    residuals = np.linalg.norm(border_colors - np.median(border_colors, axis=0), axis=1)
    for _ in range(3):
        inliers = residuals <= max(np.quantile(residuals, _PLAIN_BORDER_SHARE), 0.5)
        coefficients = np.linalg.lstsq(border_terms[inliers], border_colors[inliers], rcond=None)[0]
        residuals = np.linalg.norm(border_colors - border_terms @ coefficients, axis=1)
    differences = lab - cv2.transform(terms, coefficients.T)
    return np.asarray(np.sqrt(np.einsum("ijk,ijk->ij", differences, differences)))
