"""Detects the lighting that correction cannot undo."""

import numpy as np

from huelark.analysis.measurement.alignment import AlignedFace
from huelark.analysis.measurement.illumination import Illuminant
from huelark.analysis.measurement.linear_rgb import compute_chromaticity
from huelark.analysis.measurement.skin import SkinSample
from huelark.analysis.schemas import AnalysisWarning

# About two stops below the standard exposure. It applies to white and never to the skin, because
# deep skin in good light is not a dim photo.
_MIN_WHITE_LUMINANCE = 0.32

# With more than this fraction of the skin clipped, the sampled luminance band is affected.
_MAX_CLIPPED_SKIN_FRACTION = 0.3

# As temperature and tint: about 20 b* and 10 a* on white.
_MAX_CAST = np.array([0.6, 0.22])

# Skin outside this range of chromaticities indicates a cast even if nothing white reveals it.
_MIN_SKIN_CHROMATICITY = np.array([0.15, -0.55])
_MAX_SKIN_CHROMATICITY = np.array([3.0, 0.35])

# The root mean square error, in sRGB levels, that JPEG adds to a monochrome photo.
_MAX_MONOCHROME_ERROR = 2.5
# High enough to follow a sepia filter, which tints shadows and highlights differently.
_TONING_CURVE_DEGREE = 6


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
    """Return whether green predicts red and blue, as it does in a gray or a sepia photo."""
    pixels = face.pixels[::8, ::8].reshape(-1, 3)
    powers_of_green = np.vander(pixels[:, 1] / 255, _TONING_CURVE_DEGREE + 1)
    coefficients, *_ = np.linalg.lstsq(powers_of_green, pixels[:, ::2], rcond=None)
    errors = powers_of_green @ coefficients - pixels[:, ::2]
    return bool(np.sqrt(np.mean(errors**2)) <= _MAX_MONOCHROME_ERROR)


def _has_color_cast(skin: SkinSample, illuminant: Illuminant) -> bool:
    skin_chromaticity = compute_chromaticity(skin.color)
    return bool(
        np.any(np.abs(illuminant.chromaticity) > _MAX_CAST)
        or np.any(skin_chromaticity < _MIN_SKIN_CHROMATICITY)
        or np.any(skin_chromaticity > _MAX_SKIN_CHROMATICITY)
    )
