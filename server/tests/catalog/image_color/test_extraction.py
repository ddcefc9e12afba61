import pytest
from PIL import Image, ImageOps

from huelark.catalog.image_color.extraction import extract_product_color
from huelark.color.conversion import convert_hex_to_lab
from huelark.color.difference import compute_delta_e
from huelark.images.decoding import InvalidImageError
from tests.catalog.image_color.drawings import (
    CAP_COLORS,
    draw_bottle,
    draw_cloth,
    draw_glossy_bag,
    draw_hand,
    draw_lipstick,
    draw_model,
    draw_shirt,
    draw_swatch,
)
from tests.images.encoding import encode_image

RED, NAVY, GREEN, YELLOW = "#C0202E", "#1B2440", "#2E7D4F", "#F2D43C"
BLACK, GRAY, WHITE = "#18181A", "#9A9A9C", "#F7F7F5"
NUDE, PALE_PINK, CAMEL = "#D9AE94", "#F3D3D9", "#B98A5A"
LIGHT_SKIN, MEDIUM_SKIN, DEEP_SKIN = "#EBC0A6", "#BC8663", "#6B4230"
POLISH_COLORS = [RED, NAVY, NUDE, PALE_PINK, YELLOW]


def assert_measured_color(image, expected_hex, **hints):
    """Require ΔE2000 ≤ 5, well inside the search's threshold of 12."""
    image_data = encode_image(image, "PNG" if image.mode == "RGBA" else "JPEG")
    actual_hex = extract_product_color(image_data, **hints)
    delta_e = compute_delta_e(convert_hex_to_lab(actual_hex), convert_hex_to_lab(expected_hex))
    assert delta_e <= 5, f"measured {actual_hex}, expected {expected_hex}"


@pytest.mark.parametrize("category", [None, "nail_polish"])
@pytest.mark.parametrize("cap_name", CAP_COLORS)
@pytest.mark.parametrize("color", POLISH_COLORS)
def test_bottle_reads_as_its_polish_not_its_cap(color, cap_name, category):
    image = draw_bottle(color, cap_color=CAP_COLORS[cap_name])

    assert_measured_color(image, color, category=category)


@pytest.mark.parametrize("category", [None, "nail_polish"])
@pytest.mark.parametrize("cap_name", CAP_COLORS)
def test_cap_larger_than_the_bottle_is_ignored(cap_name, category):
    image = draw_bottle(NUDE, cap_color=CAP_COLORS[cap_name], cap_width=156)

    assert_measured_color(image, NUDE, category=category)


@pytest.mark.parametrize("category", [None, "nail_polish"])
@pytest.mark.parametrize(
    ("color", "cap_name"),
    [(BLACK, "gold"), (WHITE, "black"), (GRAY, "gold"), (CAP_COLORS["gold"], "black")],
)
def test_polish_in_a_packaging_color_is_still_found(color, cap_name, category):
    image = draw_bottle(color, cap_color=CAP_COLORS[cap_name])

    assert_measured_color(image, color, category=category)


@pytest.mark.parametrize("cap_name", CAP_COLORS)
def test_category_finds_the_polish_in_a_tilted_bottle(cap_name):
    image = draw_bottle(NUDE, cap_color=CAP_COLORS[cap_name]).rotate(
        70, expand=True, fillcolor="#FFF"
    )

    assert_measured_color(image, NUDE, category="nail_polish")


@pytest.mark.parametrize("category", [None, "nail_polish"])
@pytest.mark.parametrize("color", [*POLISH_COLORS, BLACK])
def test_painted_swatch_reads_as_its_color(color, category):
    assert_measured_color(draw_swatch(color), color, category=category)


@pytest.mark.parametrize("category", [None, "fabric"])
@pytest.mark.parametrize("fold_depth", [0, 0.1, 0.4])
@pytest.mark.parametrize("color", [RED, NAVY, NUDE, GRAY, WHITE])
def test_full_frame_cloth_reads_as_its_lit_color(color, fold_depth, category):
    assert_measured_color(draw_cloth(color, fold_depth=fold_depth), color, category=category)


@pytest.mark.parametrize("category", [None, "fabric"])
@pytest.mark.parametrize("fold_depth", [0, 0.22])
@pytest.mark.parametrize("pattern", ["stripes", "dots"])
@pytest.mark.parametrize(("color", "pattern_color"), [(NAVY, WHITE), (WHITE, RED)])
def test_patterned_cloth_reads_as_its_ground(color, pattern_color, pattern, fold_depth, category):
    image = draw_cloth(color, pattern=pattern, pattern_color=pattern_color, fold_depth=fold_depth)

    assert_measured_color(image, color, category=category)


@pytest.mark.parametrize("skin_color", [LIGHT_SKIN, MEDIUM_SKIN, DEEP_SKIN])
@pytest.mark.parametrize("color", [RED, NAVY, BLACK])
def test_category_finds_the_polish_on_a_hand(color, skin_color):
    assert_measured_color(draw_hand(color, skin_color=skin_color), color, category="nail_polish")


@pytest.mark.parametrize("category", [None, "makeup"])
@pytest.mark.parametrize("color", [RED, NUDE, PALE_PINK])
def test_lipstick_reads_as_its_bullet_not_its_case(color, category):
    assert_measured_color(draw_lipstick(color), color, category=category)


def test_glossy_black_does_not_read_as_its_reflection():
    assert_measured_color(draw_glossy_bag(BLACK), BLACK)


def test_charcoal_does_not_read_as_its_shadows():
    assert_measured_color(draw_shirt(draw_cloth("#3C3C3E", fold_depth=0.5)), "#3C3C3E")


@pytest.mark.parametrize("color", [RED, NAVY])
def test_striped_shirt_reads_as_its_wider_stripe_not_a_blend(color):
    assert_measured_color(draw_shirt(draw_cloth(color, pattern="stripes")), color)


@pytest.mark.parametrize("backdrop", ["#FFFFFF", "#F2F2F2", "#DADADA", "#202020"])
def test_shaded_white_shirt_reads_as_white(backdrop):
    assert_measured_color(draw_shirt(draw_cloth(WHITE), backdrop=backdrop), WHITE)


@pytest.mark.parametrize("color", ["#C4C4C6", "#EFE6D2", PALE_PINK])
def test_pale_shirt_on_white_does_not_read_as_the_backdrop(color):
    assert_measured_color(draw_shirt(draw_cloth(color)), color)


@pytest.mark.parametrize("color", [NAVY, "#161B2C", "#16281E"])
def test_dark_color_does_not_read_as_black(color):
    assert_measured_color(draw_model(color, skin_color=MEDIUM_SKIN, pants_color=BLACK), color)


@pytest.mark.parametrize(("color", "print_color"), [(BLACK, RED), (WHITE, NAVY), (NUDE, BLACK)])
def test_chest_print_is_ignored(color, print_color):
    assert_measured_color(draw_shirt(draw_cloth(color), print_color=print_color), color)


@pytest.mark.parametrize("skin_color", [LIGHT_SKIN, MEDIUM_SKIN, DEEP_SKIN])
@pytest.mark.parametrize("color", [GREEN, BLACK, WHITE])
def test_small_top_reads_as_its_color_not_the_skin(color, skin_color):
    image = draw_model(color, skin_color=skin_color, pants_color=GRAY, top_hem=260)

    assert_measured_color(image, color)


@pytest.mark.parametrize("skin_color", [LIGHT_SKIN, MEDIUM_SKIN, DEEP_SKIN])
@pytest.mark.parametrize("color", [NUDE, CAMEL, "#5E3D2B"])
def test_skin_colored_top_is_not_mistaken_for_skin(color, skin_color):
    assert_measured_color(draw_model(color, skin_color=skin_color), color)


def test_patterned_background_is_ignored():
    rug = draw_cloth(RED, pattern="dots", pattern_color=YELLOW)

    assert_measured_color(draw_shirt(draw_cloth(GRAY), backdrop=rug), GRAY)


def test_padding_does_not_make_the_background_a_subject():
    photo = draw_shirt(draw_cloth(GRAY), backdrop=draw_cloth(RED))

    assert_measured_color(ImageOps.pad(photo, (700, 500), color="white"), GRAY)


@pytest.mark.parametrize("color", [RED, WHITE, BLACK])
def test_transparent_pixels_are_ignored(color):
    assert_measured_color(draw_shirt(draw_cloth(color), backdrop=None), color)


@pytest.mark.parametrize(
    ("title", "expected"),
    [("Linen Tank", RED), ("Slim Jeans", NAVY), ("Dress Pants", NAVY), ("Jean Jacket", RED)],
)
def test_title_selects_the_garment_in_a_full_length_photo(title, expected):
    image = draw_model(RED, skin_color=MEDIUM_SKIN, pants_color=NAVY, is_full_length=True)

    assert_measured_color(image, expected, category="clothing", title=title)


@pytest.mark.parametrize(("color_name", "expected"), [("Cherry", RED), ("Forest green", GREEN)])
def test_color_name_selects_between_two_garments(color_name, expected):
    image = draw_model(RED, skin_color=MEDIUM_SKIN, pants_color=GREEN, is_full_length=True)

    assert_measured_color(image, expected, color_name=color_name)


@pytest.mark.parametrize("color_name", ["Blue", "White", "Tan", "Daydream", ""])
def test_wrong_color_name_does_not_override_the_photo(color_name):
    assert_measured_color(draw_model(RED, skin_color=MEDIUM_SKIN), RED, color_name=color_name)


@pytest.mark.parametrize("size", [(1, 1), (2, 3), (1, 900), (900, 1), (300, 300)])
def test_flat_color_is_exact_at_any_size(size):
    assert extract_product_color(encode_image(Image.new("RGB", size, RED), "PNG")) == RED


def test_fully_transparent_image_is_invalid():
    with pytest.raises(InvalidImageError, match="fully transparent"):
        extract_product_color(encode_image(Image.new("RGBA", (50, 50)), "PNG"))
