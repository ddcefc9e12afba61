"""Finds the landmarks of every face in a photo."""

import cv2
import numpy as np
from numpy.typing import NDArray

from huelark.analysis.measurement.face_models import FaceBox, FaceModels

# The mesh model is most reliable when a face spans about 40% of its input.
_CROP_SIDE_PER_FACE_SIDE = 2.5
_CROP_SIDE = 384

# Bounds the CPU time for a crowd. The detector returns its best candidates first.
_MAX_CANDIDATE_COUNT = 4

# A face below this fraction of the largest face's size is a passer-by or a picture on the wall.
_MIN_RELATIVE_FACE_SIZE = 0.2


def detect_faces(pixels: NDArray[np.uint8], models: FaceModels) -> list[NDArray[np.float64]]:
    """Return the landmarks of each prominent face; the count is exact up to 2.

    The mesh model misses small faces and the box detector reports false ones, so a box counts
    only if the mesh model confirms it in a crop.
    """
    faces = models.detect_landmarks(pixels)
    for box in models.detect_boxes(pixels)[:_MAX_CANDIDATE_COUNT]:
        if not any(_contains_point(face, box.center) for face in faces):
            crop_faces = _detect_in_crop(pixels, box, models)
            faces += [face for face in crop_faces if _contains_point(face, box.center)][:1]
    if not faces:
        # A face that fills the frame is found once the crop has added a margin around it.
        height, width = pixels.shape[:2]
        frame = FaceBox(center=np.array([width / 2, height / 2]), side=min(width, height))
        faces = _detect_in_crop(pixels, frame, models)
    min_size = _MIN_RELATIVE_FACE_SIZE * max(map(compute_face_size, faces), default=0)
    return [face for face in faces if compute_face_size(face) >= min_size]


def compute_face_size(landmarks: NDArray[np.float64]) -> float:
    """Return the longer side of the bounding box of `landmarks`."""
    return float(np.ptp(landmarks, axis=0).max())


def _contains_point(landmarks: NDArray[np.float64], point: NDArray[np.float64]) -> bool:
    return bool(np.all((landmarks.min(axis=0) <= point) & (point <= landmarks.max(axis=0))))


def _detect_in_crop(
    pixels: NDArray[np.uint8], box: FaceBox, models: FaceModels
) -> list[NDArray[np.float64]]:
    """Return the faces in an enlarged crop around `box`, in the coordinates of `pixels`."""
    scale = _CROP_SIDE / (box.side * _CROP_SIDE_PER_FACE_SIDE)
    offset = _CROP_SIDE / 2 - box.center * scale
    transform = np.column_stack([np.eye(2) * scale, offset])
    crop = np.asarray(cv2.warpAffine(pixels, transform, (_CROP_SIDE, _CROP_SIDE)), dtype=np.uint8)
    return [(face - offset) / scale for face in models.detect_landmarks(crop)]
