import numpy as np
from hypothesis import given, settings
from hypothesis import strategies as st
from PIL import Image, ImageDraw

from huelark.catalog.image_color.extraction import extract_product_color
from huelark.color.conversion import convert_hexes_to_rgb
from huelark.products.taxonomy import Category
from tests.images.encoding import encode_image

channels = st.integers(0, 255)
sides = st.integers(1, 112)


@st.composite
def draw_rectangles(draw):
    """Draw overlapping rectangles, some translucent, with at least one opaque pixel."""
    colors = st.tuples(channels, channels, channels, st.sampled_from([255, 255, 40, 0]))
    image = Image.new("RGBA", draw(st.tuples(sides, sides)), draw(colors))
    for left, top, width, height in draw(st.lists(st.tuples(*[sides] * 4), max_size=5)):
        ImageDraw.Draw(image).rectangle((left, top, left + width, top + height), draw(colors))
    image.putpixel((image.width // 2, image.height // 2), (*draw(colors)[:3], 255))
    return image


@settings(deadline=None, derandomize=True, max_examples=200)
@given(image=draw_rectangles(), category=st.none() | st.sampled_from(Category), hint=st.text())
def test_result_lies_within_the_range_of_the_visible_pixels(image, category, hint):
    color_hex = extract_product_color(
        encode_image(image, "PNG"), category=category, color_name=hint, title=hint
    )

    rgba = np.asarray(image)
    visible_pixels = rgba[rgba[..., 3] > 0, :3]
    [rgb] = convert_hexes_to_rgb([color_hex])
    assert np.all((visible_pixels.min(axis=0) <= rgb) & (rgb <= visible_pixels.max(axis=0)))
