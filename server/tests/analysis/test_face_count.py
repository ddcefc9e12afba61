import pytest
from PIL import Image

from huelark.analysis.errors import MultipleFacesError, NoFaceError
from tests.analysis.photos import create_group_photo


@pytest.mark.parametrize("size", [(640, 480), (1, 1), (1024, 1), (48, 1024)])
def test_blank_image_has_no_face(analyze_image, size):
    with pytest.raises(NoFaceError):
        analyze_image(Image.new("RGB", size, "tan"))


def test_clothing_has_no_face(analyze_image, portrait):
    with pytest.raises(NoFaceError):
        analyze_image(portrait.crop((0, 550, 768, 768)))


def test_face_too_small_to_measure_is_refused(analyze_image, portrait):
    with pytest.raises(NoFaceError, match="the minimum is 48"):
        analyze_image(portrait.resize((96, 96)))


@pytest.mark.parametrize("sides", [(512, 512), (640, 220), (240, 240)])
def test_two_faces_are_refused(analyze_image, sides):
    with pytest.raises(MultipleFacesError):
        analyze_image(create_group_photo(*sides))


def test_one_small_face_in_a_wide_photo_is_measured(analyze_image, portrait, portrait_analysis):
    photo = Image.new("RGB", (1024, 768), "gray")
    photo.paste(portrait.resize((220, 220)), (600, 200))

    assert analyze_image(photo).undertone == portrait_analysis.undertone
