"""Factors that rate each histogram bin as the product's color.

No factor is zero, so a product that is tan, cropped or mislabeled still wins on area.
"""

import cv2
import numpy as np

from huelark.catalog.image_color.color_names import MAX_NAME_DISTANCE, compute_name_distances
from huelark.catalog.image_color.histogram import ColorHistogram
from huelark.catalog.image_color.photo import FloatArray
from huelark.catalog.image_color.silhouette import Silhouette, compute_depths

_COSMETIC_CATEGORIES = ("nail_polish", "makeup")


def compute_subject_priors(
    histogram: ColorHistogram, silhouette: Silhouette, weights: FloatArray, category: str | None
) -> FloatArray:
    """Rate colors by what else a subject contains: packaging, skin, prints and other garments."""
    crop_factors = _compute_crop_factors(histogram, silhouette)
    is_bottle = silhouette.is_bottle
    if category in _COSMETIC_CATEGORIES or (category is None and is_bottle):
        factors = crop_factors * _compute_packaging_factors(histogram)
        if is_bottle:
            return factors
        # Nude shades have the colors of skin, but only skin reaches out of the frame.
        return np.asarray(factors * crop_factors ** (3 * _compute_skin_likelihoods(histogram)))

    skin_likelihoods = _compute_skin_likelihoods(histogram)
    # Trim, soles and the garments that a stylist adds are more often neutral than the product.
    chroma_factors = np.interp(histogram.chromas, [4, 25], [1, 1.5])
    return np.asarray(
        crop_factors
        * chroma_factors
        * _compute_person_factors(histogram, silhouette, weights, skin_likelihoods)
        * _compute_print_factors(histogram, silhouette, skin_likelihoods)
    )


def compute_name_factors(histogram: ColorHistogram, color_name: str | None) -> FloatArray:
    """Favor the colors that the feed's name describes. An unknown name favors none."""
    distances = compute_name_distances(color_name or "", histogram.colors)
    if distances is None:
        return np.ones(len(histogram.colors))
    return np.interp(distances, [MAX_NAME_DISTANCE / 2, MAX_NAME_DISTANCE], [6, 1])


def _compute_crop_factors(histogram: ColorHistogram, silhouette: Silhouette) -> FloatArray:
    """Discount what the frame cuts through: photographers keep the product whole."""
    cut_pixels = silhouette.mask.copy()
    cut_pixels[1:-1, 1:-1] = False
    cut_lengths = histogram.compute_shares(cut_pixels) * cut_pixels.sum()
    return np.interp(cut_lengths / cut_pixels.shape[1], [0.02, 0.12], [1, 0.5])


def _compute_packaging_factors(histogram: ColorHistogram) -> FloatArray:
    """Discount the black, white, silver and gold of caps, tubes, labels and compacts."""
    is_gold = np.interp(_compute_hues(histogram), [68, 76, 95, 103], [0, 1, 1, 0])
    is_gold *= np.interp(histogram.chromas, [55, 68], [1, 0])
    return np.interp(histogram.chromas, [5, 12], [0.2, 1]) * (1 - 0.75 * is_gold)


def _compute_skin_likelihoods(histogram: ColorHistogram) -> FloatArray:
    """Return from 0 to 1 whether each color can be skin, of any tone, or brown or blond hair."""
    saturations = histogram.chromas / (histogram.colors[:, 0] + 16)
    return np.asarray(
        np.interp(_compute_hues(histogram), [22, 34, 64, 76], [0, 1, 1, 0])
        * np.interp(histogram.chromas, [5, 9, 36, 44], [0, 1, 1, 0])
        * np.interp(saturations, [0.08, 0.14, 0.6, 0.75], [0, 1, 1, 0])
    )


def _compute_person_factors(
    histogram: ColorHistogram,
    silhouette: Silhouette,
    weights: FloatArray,
    skin_likelihoods: FloatArray,
) -> FloatArray:
    is_skin_colored = silhouette.mask & (skin_likelihoods > 0.5)[histogram.bin_indices]

    # Clothes split skin into a face, arms and legs. One dominant region is a tan product.
    _, region_labels = cv2.connectedComponents(is_skin_colored.astype(np.uint8), connectivity=4)
    region_weights = np.bincount(region_labels.astype(np.intp).ravel(), weights.ravel(), 2)[1:]
    discount = np.interp(region_weights.max() / weights.sum(), [0.55, 0.8], [0.92, 0.3])

    is_top = silhouette.mask & (silhouette.row_positions < 0.22)
    if (is_top & is_skin_colored).sum() < 0.2 * is_top.sum():
        return np.asarray(1 - discount * skin_likelihoods)

    # The top of a model shows their own skin, so other skin-like colors can be garments. It
    # also shows their hair, which is more common there than where the product is expected.
    is_own_skin = np.interp(
        histogram.compute_shares(is_top & is_skin_colored), [0.03, 0.2], [0.4, 1]
    )
    top_ratios = histogram.compute_shares(is_top) / (histogram.compute_shares(weights) + 0.01)
    hair_factors = np.interp(top_ratios, [1, 2], [1, 0.4])
    return np.asarray(np.minimum(1 - discount * skin_likelihoods * is_own_skin, hair_factors))


def _compute_print_factors(
    histogram: ColorHistogram, silhouette: Silhouette, skin_likelihoods: FloatArray
) -> FloatArray:
    """Discount prints, logos and inner layers: they do not reach the edge of the clothing."""
    depths = compute_depths(silhouette.mask & (skin_likelihoods < 0.5)[histogram.bin_indices])
    edge_shares = histogram.compute_shares((depths > 0) & (depths < 0.3))
    interior_shares = histogram.compute_shares(depths >= 0.3)
    return np.interp((edge_shares + 0.01) / (interior_shares + 0.01), [0.1, 0.35], [0.2, 1])


def _compute_hues(histogram: ColorHistogram) -> FloatArray:
    """Return CIELAB hue angles in degrees, from -180 to 180."""
    return np.asarray(np.degrees(np.arctan2(histogram.colors[:, 2], histogram.colors[:, 1])))
