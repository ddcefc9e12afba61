"""Crops of a photo that show one face at the size that the face models detect best."""

from dataclasses import dataclass

import cv2
import numpy as np
from numpy.typing import NDArray

from huelark.analysis.measurement.landmarks import Landmarks, Point

# The mesh model is most reliable when a face spans about 40% of its input.
_CROP_SIDE_PER_FACE_SIDE = 2.5
_CROP_SIDE = 384


@dataclass(frozen=True)
class FaceCrop:
    pixels: NDArray[np.uint8]
    # The affine transform from the photo to the crop, shaped (2, 3).
    transform: NDArray[np.float64]

    def convert_to_photo(self, landmarks: Landmarks) -> Landmarks:
        inverse = cv2.invertAffineTransform(self.transform)
        return np.asarray(landmarks @ inverse[:, :2].T + inverse[:, 2], dtype=np.float64)


def crop_face(
    pixels: NDArray[np.uint8], center: Point, face_side: float, roll: float = 0
) -> FaceCrop:
    """Return a square around `center` in which a face with `roll`, in degrees, is upright."""
    scale = _CROP_SIDE / (face_side * _CROP_SIDE_PER_FACE_SIDE)
    transform = np.asarray(cv2.getRotationMatrix2D(tuple(center), roll, scale), dtype=np.float64)
    transform[:, 2] += _CROP_SIDE / 2 - center
    crop = cv2.warpAffine(pixels, transform, (_CROP_SIDE, _CROP_SIDE))
    return FaceCrop(np.asarray(crop, dtype=np.uint8), transform)
