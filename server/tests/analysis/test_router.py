import pytest
from PIL import Image

from huelark.analysis.palettes import PALETTES
from tests.analysis.photos import create_group_photo, upload_photo
from tests.analysis.responses import get_error
from tests.images.encoding import encode_image

SWATCHES = {"skinHex": "#F3DCD6", "hairHex": "#17151A", "eyeHex": "#3F6C9E"}


def test_analysis_returns_the_result_of_the_pipeline(client, portrait, portrait_analysis):
    response = upload_photo(client, encode_image(portrait))

    assert response.json() == portrait_analysis.model_dump(mode="json")


def test_analysis_forbids_caching(client, portrait):
    assert upload_photo(client, encode_image(portrait)).headers["Cache-Control"] == "no-store"


@pytest.mark.parametrize("image_format", ["PNG", "WEBP"])
def test_analysis_accepts_other_formats_with_alpha(client, portrait, image_format):
    image = portrait.convert("RGBA")
    image.putpixel((0, 0), (0, 0, 0, 0))

    assert upload_photo(client, encode_image(image, image_format)).status_code == 200


def test_analysis_accepts_an_unscaled_camera_photo(client, portrait):
    assert upload_photo(client, encode_image(portrait.resize((3024, 3024)))).status_code == 200


def test_analysis_refuses_a_photo_without_a_face(client):
    response = upload_photo(client, encode_image(Image.new("RGB", (640, 480), "tan")))

    assert get_error(response) == (422, "no_face")


def test_analysis_refuses_a_photo_with_two_faces(client):
    response = upload_photo(client, encode_image(create_group_photo(512, 512)))

    assert get_error(response) == (422, "multi_face")


def test_palettes_reproduces_an_analysis_from_its_swatches(client, portrait):
    analysis = upload_photo(client, encode_image(portrait)).json()

    response = client.post("/palettes", json={name: analysis[name] for name in SWATCHES})

    assert response.json() == analysis


def test_palettes_uses_the_chosen_season(client):
    result = client.post("/palettes", json={**SWATCHES, "season": "autumn"}).json()

    assert result["season"] == "autumn"
    assert result["palette"] == list(PALETTES[result["subSeason"]])


def test_palettes_normalizes_swatches_to_upper_case(client):
    response = client.post("/palettes", json={**SWATCHES, "skinHex": "#f3dcd6"})

    assert response.json()["skinHex"] == "#F3DCD6"


@pytest.mark.parametrize(("name", "value"), [("hairHex", "#12345"), ("season", "monsoon")])
def test_palettes_names_the_invalid_field(client, name, value):
    response = client.post("/palettes", json={**SWATCHES, name: value})

    assert get_error(response) == (422, "invalid_request")
    assert f"{name}={value!r}" in response.json()["message"]
