"""Reduces the lit and shaded pixels of one material to the color that a shopper would name."""

import numpy as np

from huelark.catalog.image_color.photo import FloatArray, Photo
from huelark.color.conversion import convert_rgb_to_hex

# Folds and shadows only darken a material, so its color lies above the median lightness.
_LIT_QUANTILE = 0.57
# A shaded white would read as gray, and a shaded navy or forest green as black.
_WHITE_QUANTILE = 0.85
_DARK_COLOR_QUANTILE = 0.72
# Sheen only lightens a black, which would read as gray.
_BLACK_QUANTILE = 0.35
_QUANTILE_SIGMA = 0.1


def measure_color(photo: Photo, weights: FloatArray) -> str:
    """Return the mean color around one lightness quantile of the pixels with `weights`."""
    is_included = weights > 0.02 * weights.max()
    order = np.argsort(photo.lab[..., 0][is_included], kind="stable")
    rgb, lab, weights = (values[is_included][order] for values in (photo.rgb, photo.lab, weights))
    weights = weights / weights.sum()
    quantiles = np.cumsum(weights) - weights / 2

    highlight_lightness = float(np.interp(_WHITE_QUANTILE, quantiles, lab[:, 0]))
    target_quantile = _select_quantile(
        np.average(lab, axis=0, weights=weights), highlight_lightness
    )
    band_weights = weights * np.exp(-0.5 * ((quantiles - target_quantile) / _QUANTILE_SIGMA) ** 2)
    return convert_rgb_to_hex(np.average(rgb, axis=0, weights=band_weights))


def _select_quantile(mean_lab: FloatArray, highlight_lightness: float) -> float:
    """Blend the quantiles gradually, so that similar photos give similar colors."""
    lightness, a, b = mean_lab
    chroma = np.hypot(a, b)
    if lightness < 50:
        dark_quantile = float(np.interp(chroma, [3, 7], [_BLACK_QUANTILE, _DARK_COLOR_QUANTILE]))
        return float(np.interp(lightness, [24, 40], [dark_quantile, _LIT_QUANTILE]))
    light_quantile = float(np.interp(chroma, [8, 14], [_WHITE_QUANTILE, _LIT_QUANTILE]))
    return float(np.interp(highlight_lightness, [78, 88], [_LIT_QUANTILE, light_quantile]))
