"""The only module that imports mediapipe: face boxes, landmarks and the person mask."""

from dataclasses import dataclass

import numpy as np
from mediapipe.python.solutions.face_detection import FaceDetection
from mediapipe.python.solutions.face_mesh import FaceMesh
from mediapipe.python.solutions.selfie_segmentation import SelfieSegmentation
from numpy.typing import NDArray

from huelark.analysis.measurement.landmarks import Landmarks, Point

_FULL_RANGE_MODEL = 1
_SQUARE_INPUT_MODEL = 0

# The second face only serves to reject the photo, so a third is never needed.
_MAX_MESH_COUNT = 2


@dataclass(frozen=True)
class FaceBox:
    """A square around a face candidate, in pixels."""

    center: Point
    side: float
    # The detector's confidence, from 0 to 1.
    score: float


class FaceModels:
    """MediaPipe graphs. Not thread-safe: concurrent calls leave a graph permanently failed."""

    def __init__(self) -> None:
        self._detector = FaceDetection(model_selection=_FULL_RANGE_MODEL)
        self._mesh = FaceMesh(
            static_image_mode=True, max_num_faces=_MAX_MESH_COUNT, refine_landmarks=True
        )
        self._segmenter = SelfieSegmentation(model_selection=_SQUARE_INPUT_MODEL)

    def detect_boxes(self, pixels: NDArray[np.uint8]) -> list[FaceBox]:
        """Return face candidates, including small ones and occasional false positives."""
        height, width = pixels.shape[:2]
        detections = self._detector.process(pixels).detections or []
        face_boxes = []
        for detection in detections:
            box = detection.location_data.relative_bounding_box
            center = [(box.xmin + box.width / 2) * width, (box.ymin + box.height / 2) * height]
            side = max(box.width * width, box.height * height)
            face_boxes.append(FaceBox(np.array(center), side, detection.score[0]))
        return face_boxes

    def detect_landmarks(self, pixels: NDArray[np.uint8]) -> list[Landmarks]:
        """Return 478 (x, y) pixel positions for each face that is large within `pixels`."""
        height, width = pixels.shape[:2]
        meshes = self._mesh.process(pixels).multi_face_landmarks or []
        return [
            np.array([(point.x * width, point.y * height) for point in mesh.landmark])
            for mesh in meshes
        ]

    def segment_person(self, pixels: NDArray[np.uint8]) -> NDArray[np.float32]:
        """Return each pixel's probability of belonging to a person."""
        # The result is a view of a buffer that the graph owns.
        return np.array(self._segmenter.process(pixels).segmentation_mask, dtype=np.float32)
