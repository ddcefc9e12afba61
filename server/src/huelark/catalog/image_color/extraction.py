"""Measures the color of the product in a photo."""

import cv2
import numpy as np

from huelark.catalog.image_color.cosmetics import infer_cosmetic_category
from huelark.catalog.image_color.histogram import ColorHistogram, build_histogram
from huelark.catalog.image_color.measurement import measure_color
from huelark.catalog.image_color.photo import FloatArray, load_photo
from huelark.catalog.image_color.priors import compute_name_factors, compute_subject_priors
from huelark.catalog.image_color.silhouette import build_silhouette, compute_position_weights
from huelark.catalog.image_color.subject import estimate_subject

_CLOTH_CATEGORIES = ("fabric", "yarn")

# A reflection turns a glossy black gray, up to this CIELAB lightness.
_MAX_SHEEN_LIGHTNESS = 45
_MAX_BLACK_LIGHTNESS = 14
_MAX_NEUTRAL_CHROMA = 5
# Relative to the gray's share. The shadows of a gray product are a smaller share than this.
_MIN_BLACK_SHARE_RATIO = 0.5

# On images this small, OpenCV's thread pool saves no time and nearly doubles the CPU time.
cv2.setNumThreads(1)


def extract_product_color(
    image_data: bytes,
    *,
    category: str | None = None,
    color_name: str | None = None,
    title: str | None = None,
) -> str:
    """Return the product's color as `#RRGGBB`. Raise InvalidImageError or ImageTooLargeError.

    The keyword arguments are the feed's hints. They choose among the colors in the photo and
    never supply one.
    """
    photo = load_photo(image_data)
    histogram = build_histogram(photo.lab)
    subject = estimate_subject(photo, histogram, is_cloth=category in _CLOTH_CATEGORIES)

    priors = compute_name_factors(histogram, color_name)
    if subject is None:
        weights = np.ones(histogram.bin_indices.shape)
    else:
        silhouette = build_silhouette(subject)
        category = category or infer_cosmetic_category(silhouette)
        weights = subject * compute_position_weights(silhouette, category, title)
        priors = priors * compute_subject_priors(histogram, silhouette, weights, category)

    return measure_color(photo, _select_dominant_material(histogram, weights, priors))


def _select_dominant_material(
    histogram: ColorHistogram, weights: FloatArray, priors: FloatArray
) -> FloatArray:
    """Return the weighted pixels that are similar to the histogram's mode, and 0 elsewhere."""
    weights = weights * priors[histogram.bin_indices]
    mode_index = _select_mode(histogram, histogram.compute_shares(weights))
    memberships = np.interp(histogram.similarity[mode_index], [0.05, 0.3], [0, 1])
    # The exponent spreads the sample over the whole product, beyond its center.
    return np.asarray(weights**0.7 * memberships[histogram.bin_indices])


def _select_mode(histogram: ColorHistogram, shares: FloatArray) -> int:
    """Return the index of the bin with the largest share, unless it is the sheen on a black."""
    mode_index = int(np.argmax(shares))
    lightnesses = histogram.colors[:, 0]
    is_neutral = histogram.chromas < _MAX_NEUTRAL_CHROMA
    if is_neutral[mode_index] and lightnesses[mode_index] < _MAX_SHEEN_LIGHTNESS:
        black_shares = shares * (is_neutral & (lightnesses < _MAX_BLACK_LIGHTNESS))
        if black_shares.max() >= _MIN_BLACK_SHARE_RATIO * shares[mode_index]:
            return int(np.argmax(black_shares))
    return mode_index
