"""Measures the skin, hair and eye colors of one face."""

import numpy as np
from numpy.typing import NDArray

from huelark.analysis.errors import NoFaceError
from huelark.analysis.measurement.alignment import AlignedFace
from huelark.analysis.measurement.eyes import sample_eyes
from huelark.analysis.measurement.hair import (
    estimate_eyebrow_pigment,
    is_natural_hair_color,
    sample_eyebrows,
    sample_hair,
)
from huelark.analysis.measurement.hair_appearance import estimate_perceived_hair_lab
from huelark.analysis.measurement.illumination import estimate_illuminant
from huelark.analysis.measurement.linear_rgb import convert_linear_to_lab, decode_srgb
from huelark.analysis.measurement.photo_quality import detect_lighting_warnings
from huelark.analysis.measurement.saturation import correct_saturation
from huelark.analysis.measurement.skin import sample_skin
from huelark.analysis.schemas import AnalysisWarning, Swatches
from huelark.color.conversion import convert_lab_to_hex

# For hidden eyes: the most common eye color, muted so that it adds almost no warmth.
_DEFAULT_EYE_COLOR = decode_srgb(np.array([0x4A, 0x3B, 0x31], dtype=np.uint8))


def measure_swatches(
    pixels: NDArray[np.uint8], face: AlignedFace
) -> tuple[Swatches, list[AnalysisWarning]]:
    """Return the colors of `face` corrected for the light in `pixels`, the whole photo."""
    skin = sample_skin(face)
    eyebrow_color = sample_eyebrows(face)
    if skin is None or eyebrow_color is None:
        raise NoFaceError("The upper half of the face is outside the photo.")
    eyes = sample_eyes(face, skin.color)
    illuminant = estimate_illuminant(pixels, face, skin.color, eyes.sclera_color if eyes else None)
    warnings = detect_lighting_warnings(face, skin, illuminant)

    hair = sample_hair(face, skin.color, illuminant.luminance)
    if hair and is_natural_hair_color(illuminant.correct_color(hair.midtone_color)):
        midtone_color = illuminant.correct_color(hair.midtone_color)
        lit_color = illuminant.correct_color(hair.lit_color)
    else:
        midtone_color = estimate_eyebrow_pigment(illuminant.correct_color(eyebrow_color))
        lit_color = midtone_color
        warnings.append(AnalysisWarning.HAIR_FROM_EYEBROWS)
    if eyes is None:
        eye_color = _DEFAULT_EYE_COLOR
        warnings.append(AnalysisWarning.EYES_NOT_VISIBLE)
    else:
        eye_color = illuminant.correct_color(eyes.iris_color)
    if skin.is_partly_covered:
        warnings.append(AnalysisWarning.SKIN_PARTLY_COVERED)

    colors = [illuminant.correct_color(skin.color), midtone_color, lit_color, eye_color]
    labs = convert_linear_to_lab(np.array(colors))
    skin_lab, midtone_lab, lit_lab, eye_lab = correct_saturation(labs, labs[0])
    hair_lab = estimate_perceived_hair_lab(midtone_lab, lit_lab)
    skin_hex, hair_hex, eye_hex = map(convert_lab_to_hex, (skin_lab, hair_lab, eye_lab))
    return Swatches(skin_hex=skin_hex, hair_hex=hair_hex, eye_hex=eye_hex), warnings
