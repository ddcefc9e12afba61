"""Estimates the color and the brightness of the light on a face."""

from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray

from huelark.analysis.measurement.alignment import AlignedFace
from huelark.analysis.measurement.linear_rgb import (
    NOISE_FLOOR,
    LinearRgb,
    compute_chromaticity,
    compute_luminance,
    convert_chromaticity_to_rgb,
    decode_srgb,
)

_THUMBNAIL_SIDE = 96
_MAX_UNCLIPPED_LEVEL = 250

# The sclera's chromaticity under neutral light: blood vessels make it slightly warm and pink.
_SCLERA_CHROMATICITY = np.array([0.3, -0.08], dtype=np.float32)
# How far (temperature, tint) may be from the current estimate for a surface to count as neutral.
_NEUTRAL_BANDWIDTH = np.array([0.35, 0.15], dtype=np.float32)
_MEAN_SHIFT_ITERATION_COUNT = 4
# The sclera counts as much as a white surface that fills this fraction of the photo.
_SCLERA_AREA_WEIGHT = 0.005
# Every skin is at least this much warmer than gray, so warmer pixels are no neutral reference.
_MIN_SKIN_TEMPERATURE = 0.3

# The quantile of the pixels around the head that stands for white, above which are highlights.
_WHITE_QUANTILE = 0.95
_SCLERA_TO_WHITE_RATIO = 0.45
# The sclera darkens in a smile, and the surroundings may hold nothing white or a bright window.
# The estimate is their weighted geometric mean, and stays within a factor of the sclera's.
_SCLERA_EXPOSURE_WEIGHT = 0.3
_MAX_EXPOSURE_DISAGREEMENT = 2.5

# The luminance of white in a corrected photo.
_TARGET_WHITE_LUMINANCE = 0.9
# Two stops. More gain would amplify noise.
_MAX_EXPOSURE_GAIN = 4.0


@dataclass(frozen=True)
class Illuminant:
    """How a white surface next to the face appears in the photo."""

    chromaticity: NDArray[np.float32]
    luminance: float

    def correct_color(self, color: LinearRgb) -> LinearRgb:
        """Return `color` as it would appear in neutral light at the standard exposure."""
        gain = min(_TARGET_WHITE_LUMINANCE / self.luminance, _MAX_EXPOSURE_GAIN)
        corrected = color * gain / convert_chromaticity_to_rgb(self.chromaticity)
        # Scaling keeps the hue of a color that would otherwise clip in one channel.
        return corrected / max(1.0, float(corrected.max()))


def estimate_illuminant(
    pixels: NDArray[np.uint8],
    face: AlignedFace,
    skin_color: LinearRgb,
    sclera_color: LinearRgb | None,
) -> Illuminant:
    luminance = _estimate_white_luminance(face, sclera_color)
    chromaticity = _estimate_chromaticity(pixels, skin_color, sclera_color, luminance)
    return Illuminant(chromaticity=chromaticity, luminance=luminance)


def _estimate_white_luminance(face: AlignedFace, sclera_color: LinearRgb | None) -> float:
    levels = face.pixels[::4, ::4][face.photo_mask[::4, ::4]].max(axis=1)
    scene_white = float(np.quantile(decode_srgb(levels), _WHITE_QUANTILE)) + NOISE_FLOOR
    if sclera_color is None:
        # The brightest surface may be deep skin, so the camera's exposure counts equally.
        return float(np.sqrt(scene_white * _TARGET_WHITE_LUMINANCE))
    sclera_white = float(compute_luminance(sclera_color)) / _SCLERA_TO_WHITE_RATIO
    ratio = np.clip(
        scene_white / sclera_white, 1 / _MAX_EXPOSURE_DISAGREEMENT, _MAX_EXPOSURE_DISAGREEMENT
    )
    return float(sclera_white * ratio ** (1 - _SCLERA_EXPOSURE_WEIGHT))


def _estimate_chromaticity(
    pixels: NDArray[np.uint8],
    skin_color: LinearRgb,
    sclera_color: LinearRgb | None,
    white_luminance: float,
) -> NDArray[np.float32]:
    """Return the mode of the bright surfaces that are close to the sclera's estimate of gray.

    The sclera is always present but small and noisy. A white shirt or a gray wall is precise, but
    only the sclera tells it from a blue one. Mean shift that starts at the sclera uses both.
    """
    step = max(1, max(pixels.shape) // _THUMBNAIL_SIDE)
    thumbnail = pixels[::step, ::step].reshape(-1, 3)
    colors = decode_srgb(thumbnail)
    chromaticities = compute_chromaticity(colors)
    max_temperature = compute_chromaticity(skin_color)[0] - _MIN_SKIN_TEMPERATURE
    is_candidate = (thumbnail.max(axis=1) <= _MAX_UNCLIPPED_LEVEL) & (
        chromaticities[:, 0] < max_temperature
    )
    brightness = np.minimum(compute_luminance(colors) / white_luminance, 1)
    area_weights = is_candidate * brightness**2 / len(colors)

    prior = np.zeros(2, np.float32)
    if sclera_color is not None:
        prior = compute_chromaticity(sclera_color) - _SCLERA_CHROMATICITY
    estimate = prior
    for _ in range(_MEAN_SHIFT_ITERATION_COUNT):
        distances = np.square((chromaticities - estimate) / _NEUTRAL_BANDWIDTH).sum(axis=1)
        weights = area_weights * np.exp(-distances / 2)
        estimate = (weights @ chromaticities + _SCLERA_AREA_WEIGHT * prior) / (
            weights.sum() + _SCLERA_AREA_WEIGHT
        )
    return estimate
