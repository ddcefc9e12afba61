"""Estimates the color that a person sees in hair, from its midtones and its lit strands.

The brighter pixels of dark hair are gloss, so it looks like its midtones. The darker pixels of
light or golden hair are shadows and roots, so it looks as light as its lit strands.
"""

import numpy as np

from huelark.analysis.seasons import LIGHTNESS_OFFSET, compute_excess_hair_chroma
from huelark.color.conversion import FloatArray

# The L* of the midtones of brown and of dark blond hair.
_DARK_TO_LIGHT_LIGHTNESSES = (29.0, 47.0)
# The lit strands of ash and gray hair cannot be told from gloss, so they count only in part.
_MAX_ASH_LIT_WEIGHT = 0.5
# The chroma of the midtones of ash and of golden hair, relative to neutral hair.
_ASH_TO_GOLDEN_EXCESS_CHROMAS = (-2.0, 3.0)


def estimate_perceived_hair_lab(midtone_lab: FloatArray, lit_lab: FloatArray) -> FloatArray:
    """Both colors must be corrected for the light and for saturation."""
    light_weight = np.interp(midtone_lab[0], _DARK_TO_LIGHT_LIGHTNESSES, (0, _MAX_ASH_LIT_WEIGHT))
    ash_lab = midtone_lab + light_weight * (lit_lab - midtone_lab)

    # Gloss makes the lit strands too gray, and the midtones at the same lightness are too vivid,
    # because they include roots. Gray hair is exempt: the scalp tints its midtones.
    exposure_gain = (lit_lab[0] + LIGHTNESS_OFFSET) / (midtone_lab[0] + LIGHTNESS_OFFSET)
    brightened_midtone_lab = np.array([lit_lab[0], *(exposure_gain * midtone_lab[1:])])
    golden_lab = (lit_lab + brightened_midtone_lab) / 2

    excess_chroma = compute_excess_hair_chroma(midtone_lab)
    golden_weight = np.interp(excess_chroma, _ASH_TO_GOLDEN_EXCESS_CHROMAS, (0, 1))
    return np.asarray(ash_lab + golden_weight * (golden_lab - ash_lab))
