"""Factors that rate each histogram bin as the product's color.

No factor is zero, so a product that is tan, cropped or mislabeled still wins on area.
"""

import numpy as np

from huelark.catalog.image_color.color_names import MAX_NAME_DISTANCE, compute_name_distances
from huelark.catalog.image_color.histogram import ColorHistogram
from huelark.catalog.image_color.person import compute_person_factors, compute_skin_likelihoods
from huelark.catalog.image_color.photo import FloatArray
from huelark.catalog.image_color.silhouette import Silhouette, compute_depths

_COSMETIC_CATEGORIES = ("nail_polish", "makeup")
_CATEGORIES_WITHOUT_MODELS = ("fabric", "yarn", "home")


def compute_subject_priors(
    histogram: ColorHistogram, silhouette: Silhouette, weights: FloatArray, category: str | None
) -> FloatArray:
    """Rate colors by what else a subject contains: packaging, skin, prints and other garments."""
    crop_factors = _compute_crop_factors(histogram, silhouette)
    if category in _COSMETIC_CATEGORIES:
        return np.asarray(crop_factors * _compute_cosmetic_factors(histogram, silhouette))

    if category in _CATEGORIES_WITHOUT_MODELS:
        person_factors = np.ones_like(crop_factors)
    else:
        person_factors = compute_person_factors(histogram, silhouette, weights)
    print_factors = _compute_print_factors(histogram, silhouette, person_factors)
    # Trim, soles and the garments that a stylist adds are more often neutral than the product.
    chroma_factors = np.interp(histogram.chromas, [4, 25], [1, 1.5])
    return np.asarray(crop_factors * person_factors * print_factors * chroma_factors)


def compute_name_factors(histogram: ColorHistogram, color_name: str | None) -> FloatArray:
    """Favor the colors that the feed's name describes. An unknown name favors none."""
    distances = compute_name_distances(color_name or "", histogram.colors)
    if distances is None:
        return np.ones(len(histogram.colors))
    return np.interp(distances, [MAX_NAME_DISTANCE / 2, MAX_NAME_DISTANCE], [6, 1])


def _compute_crop_factors(histogram: ColorHistogram, silhouette: Silhouette) -> FloatArray:
    """Discount what the frame cuts through: photographers keep the product whole."""
    cut_mask = silhouette.cut_mask
    cut_lengths = histogram.compute_shares(cut_mask) * cut_mask.sum()
    return np.interp(cut_lengths / cut_mask.shape[1], [0.02, 0.12], [1, 0.5])


def _compute_cosmetic_factors(histogram: ColorHistogram, silhouette: Silhouette) -> FloatArray:
    """Discount packaging, and the hand or face that wears the product."""
    packaging_factors = _compute_packaging_factors(histogram)
    skin_likelihoods = compute_skin_likelihoods(histogram)
    # Nude shades have the colors of skin, but only skin reaches out of the frame.
    cut_skin_length = skin_likelihoods[histogram.bin_indices[silhouette.cut_mask]].sum()
    if silhouette.is_bottle or cut_skin_length < 0.1 * silhouette.mask.shape[1]:
        return packaging_factors
    # Nails and lips are a few percent of the skin around them, and packaging is less likely.
    return np.asarray(np.sqrt(packaging_factors) * (1 - 0.99 * skin_likelihoods))


def _compute_packaging_factors(histogram: ColorHistogram) -> FloatArray:
    """Discount the black, white, silver and gold of caps, tubes, labels and compacts."""
    is_gold = np.interp(histogram.hues, [68, 76, 95, 103], [0, 1, 1, 0])
    is_gold *= np.interp(histogram.chromas, [55, 68], [1, 0])
    return np.interp(histogram.chromas, [5, 12], [0.12, 1]) * (1 - 0.85 * is_gold)


def _compute_print_factors(
    histogram: ColorHistogram, silhouette: Silhouette, person_factors: FloatArray
) -> FloatArray:
    """Discount prints, logos and inner layers: they do not reach the edge of the clothing."""
    depths = compute_depths(silhouette.mask & (person_factors > 0.5)[histogram.bin_indices])
    edge_shares = histogram.compute_shares((depths > 0) & (depths < 0.3))
    interior_shares = histogram.compute_shares(depths >= 0.3)
    return np.interp((edge_shares + 0.01) / (interior_shares + 0.01), [0.1, 0.35], [0.2, 1])
