"""Resamples a head into a fixed frame, so that later steps are independent of size and tilt."""

from dataclasses import dataclass

import cv2
import numpy as np
from numpy.typing import NDArray

from huelark.analysis.measurement.face_models import FaceModels
from huelark.analysis.measurement.landmarks import Landmarks, compute_eye_centers

# Pixels between the eye centers in the frame. An iris is then about 18 pixels wide.
EYE_DISTANCE = 96
FRAME_WIDTH = 352
FRAME_HEIGHT = 416
# Leaves 2.25 eye distances above the eyes for hair and about 2 below for the chin.
EYE_MIDPOINT = (FRAME_WIDTH // 2, 216)


@dataclass(frozen=True)
class AlignedFace:
    pixels: NDArray[np.uint8]
    landmarks: Landmarks
    # False where the frame extends beyond the photo.
    photo_mask: NDArray[np.bool_]
    person_probability: NDArray[np.float32]


def align_face(pixels: NDArray[np.uint8], landmarks: Landmarks, models: FaceModels) -> AlignedFace:
    """Return the head in `pixels` with its eyes level and EYE_DISTANCE apart."""
    transform = _compute_transform(landmarks)
    size = (FRAME_WIDTH, FRAME_HEIGHT)
    # A black border would look like hair to the segmentation model.
    frame = np.asarray(
        cv2.warpAffine(pixels, transform, size, borderMode=cv2.BORDER_REPLICATE), dtype=np.uint8
    )
    coverage = cv2.warpAffine(
        np.ones(pixels.shape[:2], np.uint8), transform, size, flags=cv2.INTER_NEAREST
    )
    return AlignedFace(
        pixels=frame,
        landmarks=landmarks @ transform[:, :2].T + transform[:, 2],
        photo_mask=coverage.astype(np.bool_),
        person_probability=models.segment_person(frame),
    )


def _compute_transform(landmarks: Landmarks) -> NDArray[np.float64]:
    right_eye, left_eye = compute_eye_centers(landmarks)
    dx, dy = left_eye - right_eye
    rotation = np.array([[dx, dy], [-dy, dx]]) * EYE_DISTANCE / (dx**2 + dy**2)
    return np.column_stack([rotation, EYE_MIDPOINT - rotation @ (left_eye + right_eye) / 2])
