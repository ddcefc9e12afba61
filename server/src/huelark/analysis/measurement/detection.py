"""Finds the landmarks of every face in a photo, at any rotation."""

import numpy as np
from numpy.typing import NDArray

from huelark.analysis.measurement.cropping import FaceCrop, crop_face
from huelark.analysis.measurement.face_models import FaceModels
from huelark.analysis.measurement.landmarks import (
    Landmarks,
    compute_face_size,
    compute_roll,
    contains_point,
    is_inverted,
)

# Bounds the CPU time for a crowd. The detector returns its best candidates first.
_MAX_CANDIDATE_COUNT = 4

# A face below this fraction of the largest face's size is a passer-by or a picture on the wall.
_MIN_RELATIVE_FACE_SIZE = 0.2

# The box detector rarely scores an upside-down face this high, and nine in ten upright ones higher,
# so most photos skip the orientation check.
_MIN_UPRIGHT_SCORE = 0.8
# In degrees. Beyond this roll, the landmarks are imprecise until the crop is upright.
_MAX_PRECISE_ROLL = 45
# The first crop is placed by imprecise landmarks, so a second one follows.
_REFIT_COUNT = 2


def detect_faces(pixels: NDArray[np.uint8], models: FaceModels) -> list[Landmarks]:
    """Return the landmarks of each prominent face; the count is exact up to 2.

    The mesh model misses small faces and the box detector reports false ones, so a box counts
    only if the mesh model confirms it in a crop.
    """
    faces = models.detect_landmarks(pixels)
    boxes = models.detect_boxes(pixels)[:_MAX_CANDIDATE_COUNT]
    for box in boxes:
        if not any(contains_point(face, box.center) for face in faces):
            crop_faces = _detect_in_crop(crop_face(pixels, box.center, box.side), models)
            faces += [face for face in crop_faces if contains_point(face, box.center)][:1]
    faces = faces or _detect_in_padded_photo(pixels, models)

    min_size = _MIN_RELATIVE_FACE_SIZE * max(map(compute_face_size, faces), default=0)
    upright_centers = [box.center for box in boxes if box.score >= _MIN_UPRIGHT_SCORE]
    return [
        face
        if any(contains_point(face, center) for center in upright_centers)
        else _correct_orientation(pixels, models, face)
        for face in faces
        if compute_face_size(face) >= min_size
    ]


def _detect_in_padded_photo(pixels: NDArray[np.uint8], models: FaceModels) -> list[Landmarks]:
    """Find a face that the models missed because it fills the frame or is not upright."""
    height, width = pixels.shape[:2]
    for roll in (0, 180, 90, 270):
        crop = crop_face(pixels, np.array([width, height]) / 2, min(width, height), roll)
        if faces := _detect_in_crop(crop, models):
            return faces
    return []


def _correct_orientation(
    pixels: NDArray[np.uint8], models: FaceModels, face: Landmarks
) -> Landmarks:
    """Return `face`, or its landmarks from an upright crop if it is sideways or upside down."""
    face = _resolve_inversion(pixels, models, face)
    if abs(compute_roll(face)) > _MAX_PRECISE_ROLL:
        for _ in range(_REFIT_COUNT):
            face = _refit_face(pixels, models, face)
    return face


def _resolve_inversion(pixels: NDArray[np.uint8], models: FaceModels, face: Landmarks) -> Landmarks:
    """Return `face`, or the opposite mesh if `face` is inverted relative to the person.

    The mesh model fits an upright mesh to an upside-down face, but almost always orients a sideways
    one correctly. Two sideways crops vote, and the box detector breaks a tie.
    """
    fits = [_refit_face(pixels, models, face, roll_offset) for roll_offset in (90, -90)]
    if is_inverted(fits[0], fits[1]):
        fits.sort(key=lambda fit: _score_upright_crop(pixels, models, fit), reverse=True)
    return fits[0] if is_inverted(fits[0], face) else face


def _refit_face(
    pixels: NDArray[np.uint8], models: FaceModels, face: Landmarks, roll_offset: float = 0
) -> Landmarks:
    """Return the landmarks from a crop aligned with `face`, or `face` if the crop shows none."""
    center = face.mean(axis=0)
    crop = crop_face(pixels, center, compute_face_size(face), compute_roll(face) + roll_offset)
    return next((fit for fit in _detect_in_crop(crop, models) if contains_point(fit, center)), face)


def _score_upright_crop(pixels: NDArray[np.uint8], models: FaceModels, face: Landmarks) -> float:
    crop = crop_face(pixels, face.mean(axis=0), compute_face_size(face), compute_roll(face))
    return max((box.score for box in models.detect_boxes(crop.pixels)), default=0)


def _detect_in_crop(crop: FaceCrop, models: FaceModels) -> list[Landmarks]:
    return [crop.convert_to_photo(face) for face in models.detect_landmarks(crop.pixels)]
