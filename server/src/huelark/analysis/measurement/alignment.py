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
    # The affine transform from the photo to the frame, shaped (2, 3).
    transform: NDArray[np.float64]


def align_face(pixels: NDArray[np.uint8], landmarks: Landmarks, models: FaceModels) -> AlignedFace:
    """Return the head in `pixels` with its eyes level and EYE_DISTANCE apart."""
    transform = _compute_transform(landmarks)
    size = (FRAME_WIDTH, FRAME_HEIGHT)
    # A black border would look like hair to the segmentation model.
    frame = np.asarray(
        cv2.warpAffine(pixels, transform, size, borderMode=cv2.BORDER_REPLICATE), dtype=np.uint8
    )
    return AlignedFace(
        pixels=frame,
        landmarks=_apply_transform(transform, landmarks),
        photo_mask=_create_photo_mask(pixels, transform),
        person_probability=models.segment_person(frame),
        transform=transform,
    )


def _create_photo_mask(
    pixels: NDArray[np.uint8], transform: NDArray[np.float64]
) -> NDArray[np.bool_]:
    bottom, right = np.array(pixels.shape[:2]) - 1
    corners = _apply_transform(
        transform, np.array([[0, 0], [right, 0], [right, bottom], [0, bottom]])
    )
    mask = np.zeros((FRAME_HEIGHT, FRAME_WIDTH), np.uint8)
    cv2.fillConvexPoly(mask, np.rint(corners).astype(np.int32), (1,))
    return mask.view(np.bool_)


def _apply_transform(
    transform: NDArray[np.float64], points: NDArray[np.float64]
) -> NDArray[np.float64]:
    return np.asarray(points @ transform[:, :2].T + transform[:, 2], dtype=np.float64)


def _compute_transform(landmarks: Landmarks) -> NDArray[np.float64]:
    right_eye, left_eye = compute_eye_centers(landmarks)
    dx, dy = left_eye - right_eye
    rotation = np.array([[dx, dy], [-dy, dx]]) * EYE_DISTANCE / (dx**2 + dy**2)
    return np.column_stack([rotation, EYE_MIDPOINT - rotation @ (left_eye + right_eye) / 2])
