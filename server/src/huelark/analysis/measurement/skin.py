"""Samples bare skin."""

from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray

from huelark.analysis.measurement.alignment import AlignedFace
from huelark.analysis.measurement.linear_rgb import (
    NOISE_FLOOR,
    LinearRgb,
    average_luminance_band,
    compute_chromaticity,
    compute_luminance,
)
from huelark.analysis.measurement.regions import create_polygon_mask, sample_colors

# The patches are above the beard line and avoid the lips, the eyelids and the lenses of glasses.
_PATCHES = (
    (69, 108, 151, 337, 299, 296, 336, 9, 107, 66),  # Forehead
    (197, 196, 236, 134, 45, 4, 275, 363, 456, 419),  # Nose
    (117, 118, 101, 36, 205, 187, 123),  # Right cheek
    (346, 347, 330, 266, 425, 411, 352),  # Left cheek
)
# The skin between the eyes is the reference, because neither bangs nor a face mask covers it.
_REFERENCE_PATCH = (9, 55, 193, 122, 6, 351, 417, 285)

# For comparing patches. It excludes the bridge of glasses, which can cover half of the reference.
_COMPARISON_LUMINANCE_BAND = (0.5, 0.85)
# Excludes shadows below and specular highlights above.
_LUMINANCE_BAND = (0.2, 0.7)

# How far one person's skin varies with shading and flushing, as log luminance, temperature and
# tint. Shading alone gives a factor of 4 in luminance.
_SKIN_VARIATION = np.array([1.45, 0.6, 0.2], dtype=np.float32)

# The reference is the glossiest skin, so bare patches can be slightly beyond that variation.
_MAX_PATCH_DISTANCE = 1.2
# For the same reason, a patch that is much grayer than the reference is a white mask or beard.
_MAX_TEMPERATURE_DROP = 0.35

# Bangs cover one patch and leave enough skin to measure.
_MIN_BARE_PATCH_COUNT = 3

_CLIPPED_LEVEL = 0.98
# Keeps the band of a clipped patch from shrinking to its creases and stray hairs.
_MIN_UNCLIPPED_FRACTION = 0.15


@dataclass(frozen=True)
class SkinSample:
    color: LinearRgb
    clipped_fraction: float
    is_partly_covered: bool


def sample_skin(face: AlignedFace) -> SkinSample | None:
    """Return the color of the uncovered patches, or None if the face is outside the photo."""
    reference_colors = sample_colors(face, create_polygon_mask(face, _REFERENCE_PATCH))
    if len(reference_colors) == 0:
        return None
    reference = average_luminance_band(reference_colors, _COMPARISON_LUMINANCE_BAND)
    patches = [sample_colors(face, create_polygon_mask(face, patch)) for patch in _PATCHES]
    bare_patches = [patch for patch in patches if _is_bare(patch, reference)]
    samples = [reference_colors, *bare_patches]
    # Patches count equally: by area the cheeks would dominate, and they redden in a smile.
    patch_colors = [_average_patch(sample) for sample in samples]
    return SkinSample(
        color=np.mean(patch_colors, axis=0),
        clipped_fraction=float(np.mean(np.concatenate(samples)[:, 0] > _CLIPPED_LEVEL)),
        is_partly_covered=len(bare_patches) < _MIN_BARE_PATCH_COUNT,
    )


def compute_skin_distance(colors: LinearRgb, skin_color: LinearRgb) -> NDArray[np.float32]:
    """Return the distance of `colors` from `skin_color`, where 1 is the limit of the same skin."""
    luminance_ratio = (compute_luminance(colors) + NOISE_FLOOR) / (
        compute_luminance(skin_color) + NOISE_FLOOR
    )
    chromaticity_shift = compute_chromaticity(colors) - compute_chromaticity(skin_color)
    differences = np.stack([np.log(luminance_ratio), *np.moveaxis(chromaticity_shift, -1, 0)], -1)
    return np.asarray(np.sqrt(np.square(differences) @ _SKIN_VARIATION**-2), dtype=np.float32)


def _average_patch(patch: LinearRgb) -> LinearRgb:
    """Return the color of `patch` with the hue of its unclipped pixels; clipped skin is yellow."""
    color = average_luminance_band(patch, _LUMINANCE_BAND)
    start, stop = _LUMINANCE_BAND
    unclipped_fraction = np.count_nonzero(patch[:, 0] <= _CLIPPED_LEVEL) / len(patch)
    if unclipped_fraction >= stop:
        return color
    band_stop = max(unclipped_fraction, _MIN_UNCLIPPED_FRACTION)
    unclipped_color = average_luminance_band(patch, (start * band_stop / stop, band_stop))
    return unclipped_color * compute_luminance(color) / compute_luminance(unclipped_color)


def _is_bare(patch: LinearRgb, reference: LinearRgb) -> bool:
    if len(patch) == 0:
        return False
    color = average_luminance_band(patch, _COMPARISON_LUMINANCE_BAND)
    distance = compute_skin_distance(color, reference)
    temperature_drop = compute_chromaticity(reference)[0] - compute_chromaticity(color)[0]
    return bool(distance < _MAX_PATCH_DISTANCE and temperature_drop < _MAX_TEMPERATURE_DROP)
