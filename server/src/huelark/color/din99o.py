"""DIN99o (DIN 6176): a transform of CIELAB in which Euclidean distance approximates CIEDE2000.

The search indexes it because a spatial index needs a metric, and CIEDE2000 is not one.
"""

import numpy as np

from huelark.color.conversion import FloatArray

LIGHTNESS_SCALE = 303.67
LIGHTNESS_COMPRESSION = 0.0039
CHROMA_SCALE = 1 / 0.0435
CHROMA_COMPRESSION = 0.075
YELLOW_BLUE_SCALE = 0.83
HUE_ROTATION = np.exp(1j * np.radians(26))


def convert_lightness_to_din99o(lightness: FloatArray) -> FloatArray:
    return np.asarray(LIGHTNESS_SCALE * np.log1p(LIGHTNESS_COMPRESSION * lightness))


def convert_lab_to_din99o(lab: FloatArray) -> FloatArray:
    # The chromatic plane is a complex number, so that a rotation is a multiplication.
    rotated = (lab[..., 1] + 1j * lab[..., 2]) / HUE_ROTATION
    scaled = rotated.real + 1j * YELLOW_BLUE_SCALE * rotated.imag
    chroma = CHROMA_SCALE * np.log1p(CHROMA_COMPRESSION * np.abs(scaled))
    plane = chroma * np.exp(1j * np.angle(scaled)) * HUE_ROTATION
    return np.stack([convert_lightness_to_din99o(lab[..., 0]), plane.real, plane.imag], axis=-1)


def convert_din99o_to_lab(din99o: FloatArray) -> FloatArray:
    rotated = (din99o[..., 1] + 1j * din99o[..., 2]) / HUE_ROTATION
    chroma = np.expm1(np.abs(rotated) / CHROMA_SCALE) / CHROMA_COMPRESSION
    scaled = chroma * np.exp(1j * np.angle(rotated))
    plane = (scaled.real + 1j * scaled.imag / YELLOW_BLUE_SCALE) * HUE_ROTATION
    lightness = np.expm1(din99o[..., 0] / LIGHTNESS_SCALE) / LIGHTNESS_COMPRESSION
    return np.stack([lightness, plane.real, plane.imag], axis=-1)
