"""Masks and pixel samples of an aligned face."""

from collections.abc import Sequence

import cv2
import numpy as np
from numpy.typing import NDArray

from huelark.analysis.measurement.alignment import AlignedFace
from huelark.analysis.measurement.linear_rgb import LinearRgb, decode_srgb

Mask = NDArray[np.bool_]

# OpenCV draws at subpixel positions given as fixed-point numbers.
_FRACTION_BIT_COUNT = 4
_FIXED_POINT_SCALE = 1 << _FRACTION_BIT_COUNT


def create_polygon_mask(face: AlignedFace, *polygons: Sequence[int]) -> Mask:
    """Return the union of `polygons`, each a sequence of MediaPipe face mesh indices."""
    mask = np.zeros(face.photo_mask.shape, np.uint8)
    outlines = [
        np.rint(face.landmarks[list(polygon)] * _FIXED_POINT_SCALE).astype(np.int32)
        for polygon in polygons
    ]
    cv2.fillPoly(mask, outlines, (1,), shift=_FRACTION_BIT_COUNT)
    return mask.view(np.bool_)


def create_disc_mask(face: AlignedFace, center: NDArray[np.float64], radius: float) -> Mask:
    mask = np.zeros(face.photo_mask.shape, np.uint8)
    x, y, fixed_radius = (round(value * _FIXED_POINT_SCALE) for value in (*center, radius))
    cv2.circle(mask, (x, y), fixed_radius, (1,), cv2.FILLED, shift=_FRACTION_BIT_COUNT)
    return mask.view(np.bool_)


def sample_colors(face: AlignedFace, mask: Mask) -> LinearRgb:
    """Return the pixels of `mask` that are inside the photo, with shape (count, 3)."""
    indices = np.flatnonzero(mask & face.photo_mask)
    return decode_srgb(face.pixels.reshape(-1, 3).take(indices, axis=0))
