"""Detects the lighting that correction cannot undo."""

import numpy as np

from huelark.analysis.measurement.alignment import AlignedFace
from huelark.analysis.measurement.illumination import Illuminant
from huelark.analysis.measurement.linear_rgb import compute_chromaticity
from huelark.analysis.measurement.skin import SkinSample
from huelark.analysis.schemas import AnalysisWarning

# About two stops below the standard exposure. It applies to white and never to the skin, because
# deep skin in good light is not a dim photo.
_MIN_WHITE_LUMINANCE = 0.2

# With more than this fraction of the skin clipped, the sampled luminance band is affected.
_MAX_CLIPPED_SKIN_FRACTION = 0.3

# As temperature and tint: about 20 b* and 10 a* on white.
_MAX_CAST = np.array([0.6, 0.22])

# Skin outside this range of chromaticities indicates a cast even if nothing white reveals it.
_MIN_SKIN_CHROMATICITY = np.array([0.15, -0.55])
_MAX_SKIN_CHROMATICITY = np.array([3.0, 0.35])

# The difference between a pixel's largest and smallest channel that JPEG adds to gray.
_MAX_GRAY_CHANNEL_RANGE = 4
_GRAY_PIXEL_QUANTILE = 0.95


def detect_lighting_warnings(
    face: AlignedFace, skin: SkinSample, illuminant: Illuminant
) -> list[AnalysisWarning]:
    warnings = []
    if illuminant.luminance < _MIN_WHITE_LUMINANCE:
        warnings.append(AnalysisWarning.DIM_LIGHT)
    if skin.clipped_fraction > _MAX_CLIPPED_SKIN_FRACTION:
        warnings.append(AnalysisWarning.OVEREXPOSED)
    if _is_black_and_white(face):
        warnings.append(AnalysisWarning.BLACK_AND_WHITE)
    elif _has_color_cast(skin, illuminant):
        warnings.append(AnalysisWarning.COLOR_CAST)
    return warnings


def _is_black_and_white(face: AlignedFace) -> bool:
    channel_ranges = np.ptp(face.pixels[::8, ::8], axis=2)
    return bool(np.quantile(channel_ranges, _GRAY_PIXEL_QUANTILE) <= _MAX_GRAY_CHANNEL_RANGE)


def _has_color_cast(skin: SkinSample, illuminant: Illuminant) -> bool:
    skin_chromaticity = compute_chromaticity(skin.color)
    return bool(
        np.any(np.abs(illuminant.chromaticity) > _MAX_CAST)
        or np.any(skin_chromaticity < _MIN_SKIN_CHROMATICITY)
        or np.any(skin_chromaticity > _MAX_SKIN_CHROMATICITY)
    )
