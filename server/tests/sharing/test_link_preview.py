from io import BytesIO

import lxml.html
import pytest
from PIL import Image, ImageColor

pytestmark = pytest.mark.usefixtures("dist_directory")

COLORS = [f"{20 * index:02X}66CC" for index in range(13)]


def fetch_tags(client, path):
    elements = lxml.html.fromstring(client.get(path).text).xpath("/html/head/meta")
    return {tag.get("property") or tag.get("name"): tag.get("content") for tag in elements}


def fetch_preview_image(client, path):
    return Image.open(BytesIO(client.get(fetch_tags(client, path)["og:image"]).content))


@pytest.mark.parametrize(
    ("path", "expected_title"),
    [
        ("/c/3366cc", "Shop #3366CC on Huelark"),
        ("/c/3366CC-CC9933-FFFFFF", "Shop these 3 colors on Huelark"),
        ("/c/3366CC-3366cc/?utm_source=chat", "Shop #3366CC on Huelark"),
        ("/", "Huelark: shop by color"),
    ],
)
def test_title_describes_the_link(client, path, expected_title):
    assert fetch_tags(client, path)["og:title"] == expected_title


def test_urls_are_canonical_and_on_the_public_host(client, override_settings):
    override_settings(public_url="https://huelark.example/")

    tags = fetch_tags(client, "/c/3366cc-cc9933/")

    assert tags["og:url"] == "https://huelark.example/c/3366CC-CC9933"
    assert tags["og:image"] == "https://huelark.example/palette-images/3366CC-CC9933.png"


def test_host_header_cannot_add_markup(client):
    response = client.get("/c/3366CC", headers={"Host": 'x"><script>'})

    assert response.status_code == 200
    assert "<script>" not in response.text


def test_image_has_the_declared_size(client):
    tags = fetch_tags(client, "/c/3366CC")

    assert (tags["og:image:width"], tags["og:image:height"]) == ("1200", "630")
    assert fetch_preview_image(client, "/c/3366CC").size == (1200, 630)


@pytest.mark.parametrize("color_count", [1, 3, 6, 7, 12])
def test_image_shows_a_swatch_of_each_color(client, color_count):
    colors = COLORS[:color_count]

    image = fetch_preview_image(client, f"/c/{'-'.join(colors)}")

    swatch_colors = {rgb for pixel_count, rgb in image.getcolors(2**24) if pixel_count > 25_000}
    assert swatch_colors - {(255, 255, 255)} == {ImageColor.getrgb(f"#{color}") for color in colors}


@pytest.mark.parametrize(
    "slug", ["", "12345", "GGGGGG", "3366CC-", "3366CC/more", "3366CC.png", "-".join(COLORS)]
)
def test_invalid_link_gets_the_page_with_status_404_and_no_preview(client, slug):
    response = client.get(f"/c/{slug}")

    assert response.status_code == 404
    assert '<div id="root">' in response.text
    assert "og:image" not in response.text


def test_image_of_an_invalid_link_is_not_found(client):
    assert client.get("/palette-images/12345.png").status_code == 404
