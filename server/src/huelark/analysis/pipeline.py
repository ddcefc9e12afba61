"""The analysis of one photo, from its bytes to the result. It performs no I/O."""

import cv2
import numpy as np
from numpy.typing import NDArray
from threadpoolctl import threadpool_limits

from huelark.analysis.errors import (
    InvalidPhotoError,
    MultipleFacesError,
    NoFaceError,
    PhotoTooLargeError,
)
from huelark.analysis.measurement.alignment import align_face
from huelark.analysis.measurement.detection import detect_faces
from huelark.analysis.measurement.face_models import FaceModels
from huelark.analysis.measurement.landmarks import compute_face_size
from huelark.analysis.measurement.swatches import measure_swatches
from huelark.analysis.schemas import Analysis
from huelark.analysis.service import analyze_swatches
from huelark.images.decoding import ImageTooLargeError, InvalidImageError, decode_image

MAX_PHOTO_SIDE = 1024
# Admits an unscaled 12-megapixel camera photo, and bounds a decoded image at 64 MiB.
MAX_PHOTO_PIXEL_COUNT = 4096 * 4096

# In pixels. A smaller face has irises of under 4 pixels. Photos with a shorter side skip the face
# models, which raise an error if resizing rounds that side to zero.
_MIN_FACE_SIZE = 48


def limit_library_threads() -> None:
    """Keep OpenBLAS and OpenCV on one thread: their idle threads spin and double the CPU time."""
    threadpool_limits(limits=1)
    cv2.setNumThreads(1)


def analyze_photo(photo_data: bytes, models: FaceModels) -> Analysis:
    """The caller must have exclusive use of `models`."""
    pixels = _decode_photo(photo_data)
    faces = detect_faces(pixels, models) if min(pixels.shape[:2]) >= _MIN_FACE_SIZE else []
    if not faces:
        raise NoFaceError
    if len(faces) > 1:
        raise MultipleFacesError
    face_size = compute_face_size(faces[0])
    if face_size < _MIN_FACE_SIZE:
        raise NoFaceError(
            f"The face spans {face_size:.0f} pixels; the minimum is {_MIN_FACE_SIZE}."
        )
    swatches, warnings = measure_swatches(pixels, align_face(pixels, faces[0], models))
    return analyze_swatches(swatches, warnings=warnings)


def _decode_photo(photo_data: bytes) -> NDArray[np.uint8]:
    try:
        image = decode_image(
            photo_data, max_side=MAX_PHOTO_SIDE, max_pixel_count=MAX_PHOTO_PIXEL_COUNT
        )
    except InvalidImageError as error:
        raise InvalidPhotoError(f"photo: {error}") from error
    except ImageTooLargeError as error:
        raise PhotoTooLargeError(f"photo: {error}") from error
    return np.asarray(image if image.mode == "RGB" else image.convert("RGB"))
