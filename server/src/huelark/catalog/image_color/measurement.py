"""Reduces the lit and shaded pixels of one material to the color that a shopper would name."""

import numpy as np

from huelark.catalog.image_color.photo import FloatArray, Photo
from huelark.color.conversion import convert_rgb_to_hex

# Folds and shadows only darken a material, so its color lies above the median lightness.
_LIT_QUANTILE = 0.57
# A shaded white would read as gray, and a shaded navy or forest green as black.
_WHITE_QUANTILE = 0.85
_DARK_COLOR_QUANTILE = 0.72
_QUANTILE_SIGMA = 0.1


def measure_color(photo: Photo, weights: FloatArray) -> str:
    """Return the mean color around one lightness quantile of the pixels with `weights`."""
    is_included = weights > 0.02 * weights.max()
    order = np.argsort(photo.lab[..., 0][is_included], kind="stable")
    rgb, lab, weights = (values[is_included][order] for values in (photo.rgb, photo.lab, weights))
    weights = weights / weights.sum()
    quantiles = np.cumsum(weights) - weights / 2

    lightness, a, b = weights @ lab
    chroma = np.hypot(a, b)
    highlight_lightness = np.interp(_WHITE_QUANTILE, quantiles, lab[:, 0])
    is_white = np.interp(highlight_lightness, [78, 88], [0, 1]) * np.interp(chroma, [8, 14], [1, 0])
    is_dark_color = np.interp(lightness, [18, 32], [1, 0]) * np.interp(chroma, [3, 7], [0, 1])
    target_quantile = (
        _LIT_QUANTILE
        + is_white * (_WHITE_QUANTILE - _LIT_QUANTILE)
        + is_dark_color * (_DARK_COLOR_QUANTILE - _LIT_QUANTILE)
    )

    band_weights = weights * np.exp(-0.5 * ((quantiles - target_quantile) / _QUANTILE_SIGMA) ** 2)
    return convert_rgb_to_hex(np.average(rgb, axis=0, weights=band_weights))
