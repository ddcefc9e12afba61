"""Undoes most of a camera's picture style, which can double the chroma of the same face."""

import numpy as np

from huelark.color.conversion import FloatArray

# The CIELAB chroma of skin under neutral light. It falls with lightness in deep skin.
_TYPICAL_SKIN_CHROMA = 21.0
_TYPICAL_CHROMA_PER_LIGHTNESS = 0.42

# Cameras differ in chroma more than people do, so most of a deviation is attributed to the camera.
_CORRECTION_STRENGTH = 0.8
# Keeps the noise of a nearly gray photo from becoming color.
_MAX_CHROMA_GAIN = 1.4


def correct_saturation(labs: FloatArray, skin_lab: FloatArray) -> FloatArray:
    """Scale the chroma of `labs` by the one factor that makes `skin_lab` more typical."""
    lightness, *opponent_axes = skin_lab
    typical_chroma = min(_TYPICAL_SKIN_CHROMA, _TYPICAL_CHROMA_PER_LIGHTNESS * lightness)
    chroma = max(float(np.linalg.norm(opponent_axes)), 1.0)
    gain = min((typical_chroma / chroma) ** _CORRECTION_STRENGTH, _MAX_CHROMA_GAIN)
    return np.asarray(labs * [1, gain, gain])
