import numpy as np
import pytest
from PIL import Image

from huelark.analysis.measurement.alignment import FRAME_HEIGHT, FRAME_WIDTH, AlignedFace
from huelark.analysis.measurement.illumination import estimate_illuminant
from huelark.analysis.measurement.linear_rgb import compute_chromaticity, decode_srgb
from tests.analysis.photos import draw_ellipse

SKIN_COLOR = decode_srgb(np.array([205, 155, 128], dtype=np.uint8))
SCLERA_COLOR = decode_srgb(np.array([185, 160, 148], dtype=np.uint8))
CREAM_RGB = (230, 218, 200)
# Too far from gray to be a reference.
BLUE_RGB = (40, 90, 200)


def create_backdrop(rgb):
    return Image.new("RGB", (FRAME_WIDTH, FRAME_HEIGHT), rgb)


def estimate_chromaticity(image, gains=1):
    """Treat `image` as the aligned frame. `gains` apply to the skin and the sclera."""
    pixels = np.asarray(image)
    face = AlignedFace(
        pixels=pixels,
        landmarks=np.empty((0, 2)),
        photo_mask=np.ones(pixels.shape[:2], np.bool_),
        person_probability=np.ones(pixels.shape[:2], np.float32),
        transform=np.eye(2, 3),
    )
    return estimate_illuminant(pixels, face, SKIN_COLOR * gains, SCLERA_COLOR * gains).chromaticity


def test_pale_wall_is_a_white_reference():
    wall_chromaticity = compute_chromaticity(decode_srgb(np.array(CREAM_RGB, dtype=np.uint8)))

    chromaticity = estimate_chromaticity(create_backdrop(CREAM_RGB))

    assert chromaticity == pytest.approx(wall_chromaticity, abs=0.02)


def test_pale_blond_hair_is_not_a_white_reference():
    backdrop = create_backdrop(BLUE_RGB)

    chromaticity = estimate_chromaticity(draw_ellipse(backdrop, CREAM_RGB, (80, 50, 270, 170)))

    assert chromaticity == pytest.approx(estimate_chromaticity(backdrop), abs=0.01)


def test_face_reveals_most_of_a_cast_without_a_white_reference():
    backdrop = create_backdrop(BLUE_RGB)
    gains = np.array([1.1, 1, 0.9], dtype=np.float32)

    shift = estimate_chromaticity(backdrop, gains) - estimate_chromaticity(backdrop)

    assert shift[0] == pytest.approx(compute_chromaticity(gains)[0], rel=0.15)
