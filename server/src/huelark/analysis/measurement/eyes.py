"""Samples the irises and the whites of the eyes."""

from dataclasses import dataclass

import numpy as np

from huelark.analysis.measurement.alignment import AlignedFace
from huelark.analysis.measurement.linear_rgb import (
    LinearRgb,
    average_luminance_band,
    compute_luminance,
)
from huelark.analysis.measurement.regions import (
    create_disc_mask,
    create_polygon_mask,
    sample_colors,
)


@dataclass(frozen=True)
class _EyeLandmarks:
    outline: tuple[int, ...]
    iris_center: int
    iris_edge: int


_EYES = (
    _EyeLandmarks(
        outline=(33, 246, 161, 160, 159, 158, 157, 173, 133, 155, 154, 153, 145, 144, 163, 7),
        iris_center=468,
        iris_edge=469,
    ),
    _EyeLandmarks(
        outline=(263, 466, 388, 387, 386, 385, 384, 398, 362, 382, 381, 380, 374, 373, 390, 249),
        iris_center=473,
        iris_edge=474,
    ),
)

# Fractions of the iris radius. The sampled ring excludes the pupil and the dark limbal ring.
_PUPIL_RADIUS = 0.4
_IRIS_RADIUS = 0.85
_SCLERA_RADIUS = 1.1

# Excludes eyelashes below and reflections of lamps above.
_IRIS_LUMINANCE_BAND = (0.3, 0.8)
# Most of the sclera is shaded by the eyelids; only its brightest part is close to white.
_SCLERA_LUMINANCE_BAND = (0.8, 0.98)

# An open eye shows about 110 pixels of the ring and a broad smile about half of that.
_MIN_IRIS_PIXEL_COUNT = 30

# The mesh also draws eyes on eyelids and on sunglasses, where the "iris" is as light as the
# "sclera", or the "sclera" is far darker than the skin.
_MIN_SCLERA_TO_IRIS_RATIO = 1.8
_MIN_SCLERA_TO_SKIN_RATIO = 0.25


@dataclass(frozen=True)
class EyeSample:
    iris_color: LinearRgb
    sclera_color: LinearRgb


def sample_eyes(face: AlignedFace, skin_color: LinearRgb) -> EyeSample | None:
    """Return the mean of the visible eyes, or None if both are closed or covered."""
    samples = [sample for eye in _EYES if (sample := _sample_eye(face, eye, skin_color))]
    if not samples:
        return None
    return EyeSample(
        iris_color=np.mean([sample.iris_color for sample in samples], axis=0),
        sclera_color=np.mean([sample.sclera_color for sample in samples], axis=0),
    )


def _sample_eye(face: AlignedFace, eye: _EyeLandmarks, skin_color: LinearRgb) -> EyeSample | None:
    center = face.landmarks[eye.iris_center]
    radius = float(np.linalg.norm(face.landmarks[eye.iris_edge] - center))
    opening = create_polygon_mask(face, eye.outline)
    pupil, iris, limbus = (
        create_disc_mask(face, center, radius * fraction)
        for fraction in (_PUPIL_RADIUS, _IRIS_RADIUS, _SCLERA_RADIUS)
    )
    iris_colors = sample_colors(face, opening & iris & ~pupil)
    sclera_colors = sample_colors(face, opening & ~limbus)
    if len(iris_colors) < _MIN_IRIS_PIXEL_COUNT or len(sclera_colors) == 0:
        return None
    iris_color = average_luminance_band(iris_colors, _IRIS_LUMINANCE_BAND)
    sclera_color = average_luminance_band(sclera_colors, _SCLERA_LUMINANCE_BAND)
    min_sclera_luminance = max(
        _MIN_SCLERA_TO_IRIS_RATIO * float(compute_luminance(iris_color)),
        _MIN_SCLERA_TO_SKIN_RATIO * float(compute_luminance(skin_color)),
    )
    if compute_luminance(sclera_color) <= min_sclera_luminance:
        return None
    return EyeSample(iris_color=iris_color, sclera_color=sclera_color)
