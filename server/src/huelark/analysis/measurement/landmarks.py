"""The geometry of one face's landmarks: (x, y) pixel positions, indexed as in MediaPipe's mesh."""

import math

import numpy as np
from numpy.typing import NDArray

Landmarks = NDArray[np.float64]
Point = NDArray[np.float64]

# Eye corners, unlike the irises, do not move with the gaze.
_RIGHT_EYE_CORNERS = [33, 133]
_LEFT_EYE_CORNERS = [263, 362]


def compute_eye_centers(landmarks: Landmarks) -> tuple[Point, Point]:
    """Return the centers of the person's right eye and left eye."""
    return landmarks[_RIGHT_EYE_CORNERS].mean(axis=0), landmarks[_LEFT_EYE_CORNERS].mean(axis=0)


def compute_roll(landmarks: Landmarks) -> float:
    """Return the clockwise rotation of the face in degrees, from -180 to 180."""
    right_eye, left_eye = compute_eye_centers(landmarks)
    dx, dy = left_eye - right_eye
    return math.degrees(math.atan2(dy, dx))


def is_inverted(landmarks: Landmarks, reference: Landmarks) -> bool:
    """Return whether the rolls of `landmarks` and `reference` differ by more than 90 degrees."""
    return math.cos(math.radians(compute_roll(landmarks) - compute_roll(reference))) < 0


def compute_face_size(landmarks: Landmarks) -> float:
    """Return the longer side of the bounding box of `landmarks`."""
    return float(np.ptp(landmarks, axis=0).max())


def contains_point(landmarks: Landmarks, point: Point) -> bool:
    """Return whether `point` is inside the bounding box of `landmarks`."""
    return bool(np.all((landmarks.min(axis=0) <= point) & (point <= landmarks.max(axis=0))))
