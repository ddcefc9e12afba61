"""Operations on linear RGB, in which a change of light is one gain for each channel."""

import numpy as np
from numpy.typing import NDArray

from huelark.color.conversion import FloatArray, convert_rgb_to_lab

LinearRgb = NDArray[np.float32]

# IEC 61966-2-1. A lookup table decodes 8-bit pixels far faster than the power function.
_SRGB_LEVELS = np.arange(256) / 255
_LINEAR_BY_SRGB_LEVEL = np.where(
    _SRGB_LEVELS <= 0.04045, _SRGB_LEVELS / 12.92, ((_SRGB_LEVELS + 0.055) / 1.055) ** 2.4
).astype(np.float32)
_LUMINANCE_WEIGHTS = np.array([0.2126, 0.7152, 0.0722], dtype=np.float32)

# About sRGB level 7. Below it, ratios between channels are mostly compression noise.
NOISE_FLOOR = 0.002

# Rows are log R, log G and log B; columns are temperature and tint.
_LOG_RGB_TO_CHROMATICITY = np.array([[1, -0.5], [0, 1], [-1, -0.5]], dtype=np.float32)


def decode_srgb(pixels: NDArray[np.uint8]) -> LinearRgb:
    return _LINEAR_BY_SRGB_LEVEL.take(pixels)


def _compute_srgb_levels(colors: LinearRgb) -> FloatArray:
    return np.asarray(np.interp(colors, _LINEAR_BY_SRGB_LEVEL, np.arange(256)))


def encode_srgb(color: LinearRgb) -> NDArray[np.uint8]:
    """Return the nearest 8-bit levels, clipping values outside 0 to 1."""
    return np.rint(_compute_srgb_levels(color)).astype(np.uint8)


def convert_linear_to_lab(colors: LinearRgb) -> FloatArray:
    """Convert without rounding to 8 bits, which would add noise to the hue of skin."""
    return convert_rgb_to_lab(_compute_srgb_levels(colors))


def compute_luminance(colors: LinearRgb) -> NDArray[np.float32]:
    return colors @ _LUMINANCE_WEIGHTS


def compute_chromaticity(colors: LinearRgb) -> NDArray[np.float32]:
    """Return (temperature, tint): log(R / B) and log(G / sqrt(R × B)).

    Gray is (0, 0). Exposure changes neither value, and a cast shifts all colors equally.
    """
    return np.asarray(np.log(colors + NOISE_FLOOR) @ _LOG_RGB_TO_CHROMATICITY, dtype=np.float32)


def convert_chromaticity_to_rgb(chromaticity: NDArray[np.float32]) -> LinearRgb:
    """Return the color of luminance 1 that has `chromaticity`."""
    temperature, tint = chromaticity
    color = np.exp([temperature / 2, tint, -temperature / 2]).astype(np.float32)
    return color / compute_luminance(color)


def average_luminance_band(colors: LinearRgb, band: tuple[float, float]) -> LinearRgb:
    """Return the mean of the non-empty `colors` whose luminance is between the quantiles `band`."""
    start, stop = (int(quantile * len(colors)) for quantile in band)
    stop = max(stop, start + 1)
    order = np.argpartition(compute_luminance(colors), (start, stop - 1))
    band_colors = colors.take(order[start:stop], axis=0)
    # A matrix product is several times faster than mean(axis=0) on three columns.
    return np.full(len(band_colors), 1 / len(band_colors), dtype=np.float32) @ band_colors
