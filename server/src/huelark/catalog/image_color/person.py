"""Tells a model's skin and hair from a product of a similar color."""

import cv2
import numpy as np

from huelark.catalog.image_color.histogram import ColorHistogram
from huelark.catalog.image_color.photo import FloatArray, Mask
from huelark.catalog.image_color.silhouette import Silhouette

# Clothes split skin into a face, arms and legs, so one dominant skin-colored region is a tan
# product. The discount fades over these shares of the subject, which are higher with a model.
_TAN_PRODUCT_SHARES = (0.4, 0.65)
_TAN_PRODUCT_SHARES_ON_MODEL = (0.75, 0.92)
_SKIN_DISCOUNTS = (0.92, 0.3)
_HAIR_FACTOR = 0.4


def compute_skin_likelihoods(histogram: ColorHistogram) -> FloatArray:
    """Return from 0 to 1 whether each color can be skin, of any tone, or brown or blond hair."""
    saturations = histogram.chromas / (histogram.colors[:, 0] + 16)
    return np.asarray(
        np.interp(histogram.hues, [22, 34, 64, 76], [0, 1, 1, 0])
        * np.interp(histogram.chromas, [5, 9, 36, 44], [0, 1, 1, 0])
        * np.interp(saturations, [0.08, 0.14, 0.6, 0.75], [0, 1, 1, 0])
    )


def compute_person_factors(
    histogram: ColorHistogram, silhouette: Silhouette, weights: FloatArray
) -> FloatArray:
    """Return a factor below 1 for each color that is probably a model's skin or hair."""
    skin_likelihoods = compute_skin_likelihoods(histogram)
    is_skin_colored = silhouette.mask & (skin_likelihoods > 0.5)[histogram.bin_indices]

    top_mask = silhouette.top_mask
    top_skin_mask = top_mask & is_skin_colored
    shows_model = top_skin_mask.sum() > 0.2 * top_mask.sum() and (
        silhouette.has_narrow_top or silhouette.is_cropped_at_top
    )
    if not shows_model:
        region_share = _compute_largest_region_share(is_skin_colored, silhouette.mask)
        discount = np.interp(region_share, _TAN_PRODUCT_SHARES, _SKIN_DISCOUNTS)
        return np.asarray(1 - discount * skin_likelihoods)

    region_share = _compute_largest_region_share(is_skin_colored, weights)
    discount = np.interp(region_share, _TAN_PRODUCT_SHARES_ON_MODEL, _SKIN_DISCOUNTS)
    # The top of the subject samples this model's skin, so other skin-like colors can be garments.
    skin_likelihoods *= np.interp(histogram.compute_shares(top_skin_mask), [0.03, 0.2], [0.4, 1])
    # Hair of any color is more common at the top than where the product is expected.
    top_ratios = histogram.compute_shares(top_mask) / (histogram.compute_shares(weights) + 0.01)
    hair_factors = np.interp(top_ratios, [1, 2], [1, _HAIR_FACTOR])
    return np.asarray(np.minimum(1 - discount * skin_likelihoods, hair_factors))


def _compute_largest_region_share(mask: Mask, weights: FloatArray | Mask) -> float:
    _, labels = cv2.connectedComponents(mask.astype(np.uint8), connectivity=4)
    # Label 0 is everything outside the mask.
    region_weights = np.bincount(labels.astype(np.intp).ravel(), weights.ravel())[1:]
    return float(region_weights.max(initial=0) / weights.sum())
