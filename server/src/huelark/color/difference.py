"""Perceptual color difference."""

import numpy as np
from numpy.typing import ArrayLike
from skimage.color import deltaE_ciede2000

from huelark.color.conversion import FloatArray


def compute_delta_e(first_lab: ArrayLike, second_lab: ArrayLike) -> FloatArray:
    """Return CIEDE2000 between CIELAB colors, broadcasting the two arguments."""
    first, second = np.broadcast_arrays(
        np.asarray(first_lab, dtype=np.float64), np.asarray(second_lab, dtype=np.float64)
    )
    return np.asarray(deltaE_ciede2000(first, second))
