"""Estimates the color and the brightness of the light on a face.

No single cue is reliable, so each estimate combines the camera's own choice, the sclera and the
bright surfaces of the scene. Chromaticities are (temperature, tint), as in `linear_rgb`.
"""

from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray

from huelark.analysis.measurement.alignment import EYE_DISTANCE, EYE_MIDPOINT, AlignedFace
from huelark.analysis.measurement.linear_rgb import (
    NOISE_FLOOR,
    LinearRgb,
    compute_chromaticity,
    compute_luminance,
    convert_chromaticity_to_rgb,
    decode_srgb,
)

_THUMBNAIL_SIDE = 80
# About sRGB level 250. JPEG spreads clipped values over the levels above it.
_MAX_UNCLIPPED_VALUE = 0.96

# Exposure

# The luminance of white in a well-exposed photo.
_STANDARD_WHITE_LUMINANCE = 0.9
# The samples include shaded pixels, so swatches look right slightly above that.
_CORRECTED_WHITE_LUMINANCE = 1.08
# The quantile of the photo that stands for white; specular highlights are above it.
_WHITE_QUANTILE = 0.99
# A clipped white hides its true value: with 60% of the photo clipped, it is half a stop higher.
_WHITE_GAIN_PER_CLIPPED_FRACTION = 0.7
# The eyelids shade the sclera.
_SCLERA_TO_WHITE_RATIO = 0.4
# Weights in a geometric mean, whose remainder goes to the camera's exposure. The sclera darkens in
# a smile and behind glasses, and a scene may hold nothing white. Trusting either in full would
# brighten deep skin until it looked light.
_SCENE_EXPOSURE_WEIGHT = 0.65
_SCLERA_EXPOSURE_WEIGHT = 0.2

# White balance

# Under neutral light. Blood vessels and light from the eyelids make the sclera warm and pink.
_TYPICAL_SCLERA_CHROMATICITY = np.array([0.5, -0.1], dtype=np.float32)
_TYPICAL_SKIN_CHROMATICITY = np.array([1.0, -0.15], dtype=np.float32)
# Weights in the first estimate, whose remainder goes to the camera's white balance.
_SCLERA_BALANCE_WEIGHT = 0.5
_SKIN_BALANCE_WEIGHT = 0.4

# How far a surface may be from the current estimate and still count as gray.
_NEUTRAL_BANDWIDTH = np.array([0.25, 0.12], dtype=np.float32)
_MEAN_SHIFT_ITERATION_COUNT = 4
# The first estimate counts as much as a white surface that fills this fraction of the photo.
_FIRST_ESTIMATE_AREA = 0.005
# All skin is at least this much warmer than gray, so warmer pixels are no reference.
_MIN_SKIN_TEMPERATURE = 0.3
# An ellipse in the aligned frame. The head is no reference either: blond hair, teeth and the
# highlights of skin are bright and nearly gray, but warm.
_HEAD_CENTER_X, _HEAD_CENTER_Y = EYE_MIDPOINT[0], EYE_MIDPOINT[1] - EYE_DISTANCE / 6
_HEAD_RADIUS_X, _HEAD_RADIUS_Y = 1.55 * EYE_DISTANCE, 2.0 * EYE_DISTANCE


@dataclass(frozen=True)
class Illuminant:
    """How a white surface next to the face appears in the photo."""

    chromaticity: NDArray[np.float32]
    luminance: float

    def correct_color(self, color: LinearRgb) -> LinearRgb:
        """Return `color` as it would appear in neutral light at the standard exposure."""
        gain = _CORRECTED_WHITE_LUMINANCE / self.luminance
        corrected = color * gain / convert_chromaticity_to_rgb(self.chromaticity)
        # Scaling keeps the hue of a color that would otherwise clip in one channel.
        return corrected / max(1.0, float(corrected.max()))


def estimate_illuminant(
    pixels: NDArray[np.uint8],
    face: AlignedFace,
    skin_color: LinearRgb,
    sclera_color: LinearRgb | None,
) -> Illuminant:
    step = max(1, max(pixels.shape) // _THUMBNAIL_SIDE)
    scene_colors = decode_srgb(pixels[::step, ::step].reshape(-1, 3))
    is_outside_head = ~_create_head_mask(pixels, face, step).ravel()
    luminance = _estimate_white_luminance(scene_colors, sclera_color)
    chromaticity = _refine_chromaticity(
        _estimate_chromaticity_from_face(skin_color, sclera_color),
        scene_colors,
        is_outside_head,
        skin_color,
        luminance,
    )
    return Illuminant(chromaticity=chromaticity, luminance=luminance)


def _create_head_mask(pixels: NDArray[np.uint8], face: AlignedFace, step: int) -> NDArray[np.bool_]:
    """Return whether each of `pixels[::step, ::step]` is inside the head's ellipse."""
    height, width = pixels.shape[:2]
    rows, columns = np.ogrid[:height:step, :width:step]
    frame_x, frame_y = (a * columns + b * rows + offset for a, b, offset in face.transform)
    x, y = (frame_x - _HEAD_CENTER_X) / _HEAD_RADIUS_X, (frame_y - _HEAD_CENTER_Y) / _HEAD_RADIUS_Y
    return np.asarray(x**2 + y**2 <= 1)


def _estimate_white_luminance(scene_colors: LinearRgb, sclera_color: LinearRgb | None) -> float:
    values = _compute_max_channel(scene_colors)
    clipped_fraction = float(np.mean(values > _MAX_UNCLIPPED_VALUE))
    clipping_gain = 1 + _WHITE_GAIN_PER_CLIPPED_FRACTION * clipped_fraction
    scene_white = float(np.quantile(values, _WHITE_QUANTILE)) * clipping_gain + NOISE_FLOOR
    exposure = (scene_white / _STANDARD_WHITE_LUMINANCE) ** _SCENE_EXPOSURE_WEIGHT
    if sclera_color is not None:
        sclera_white = float(compute_luminance(sclera_color)) / _SCLERA_TO_WHITE_RATIO
        exposure *= (sclera_white / _STANDARD_WHITE_LUMINANCE) ** _SCLERA_EXPOSURE_WEIGHT
    return float(exposure * _STANDARD_WHITE_LUMINANCE)


def _estimate_chromaticity_from_face(
    skin_color: LinearRgb, sclera_color: LinearRgb | None
) -> NDArray[np.float32]:
    skin_shift = compute_chromaticity(skin_color) - _TYPICAL_SKIN_CHROMATICITY
    estimate = _SKIN_BALANCE_WEIGHT * skin_shift
    if sclera_color is not None:
        sclera_shift = compute_chromaticity(sclera_color) - _TYPICAL_SCLERA_CHROMATICITY
        estimate += _SCLERA_BALANCE_WEIGHT * sclera_shift
    return np.asarray(estimate, dtype=np.float32)


def _refine_chromaticity(
    first_estimate: NDArray[np.float32],
    scene_colors: LinearRgb,
    is_outside_head: NDArray[np.bool_],
    skin_color: LinearRgb,
    white_luminance: float,
) -> NDArray[np.float32]:
    """Return the mode of the bright surfaces near `first_estimate`, found by mean shift.

    A white shirt or a gray wall is a precise reference, but only the face tells it from a blue one.
    """
    chromaticities = compute_chromaticity(scene_colors)
    max_temperature = compute_chromaticity(skin_color)[0] - _MIN_SKIN_TEMPERATURE
    is_unclipped = _compute_max_channel(scene_colors) <= _MAX_UNCLIPPED_VALUE
    is_candidate = is_outside_head & is_unclipped & (chromaticities[:, 0] < max_temperature)
    brightness = np.minimum(compute_luminance(scene_colors[is_candidate]) / white_luminance, 1)
    areas = brightness**2 / len(scene_colors)
    candidates = chromaticities[is_candidate]

    estimate = first_estimate
    for _ in range(_MEAN_SHIFT_ITERATION_COUNT):
        squared_distances = np.square(candidates - estimate) @ _NEUTRAL_BANDWIDTH**-2
        weights = areas * np.exp(-squared_distances / 2)
        weighted_sum = weights @ candidates + _FIRST_ESTIMATE_AREA * first_estimate
        estimate = weighted_sum / (weights.sum() + _FIRST_ESTIMATE_AREA)
    return estimate


def _compute_max_channel(colors: LinearRgb) -> NDArray[np.float32]:
    # Much faster than max(axis=1), which loops over the rows.
    red, green, blue = colors.T
    return np.asarray(np.maximum(np.maximum(red, green), blue))
