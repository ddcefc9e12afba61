import pytest
from PIL import ExifTags, Image, ImageDraw, ImageOps

from huelark.color.conversion import convert_hex_to_lab
from huelark.color.difference import compute_delta_e
from tests.analysis.photos import (
    EYE_CENTERS,
    SKIN_RGB,
    apply_gains,
    cover_eyes,
    cover_hair,
    cover_lower_face,
    draw_ellipse,
    recolor_hair,
)

# Two swatches within this ΔE look alike unless they touch.
MAX_DELTA_E = 4


def compute_hex_delta_e(first_hex, second_hex):
    return compute_delta_e(convert_hex_to_lab(first_hex), convert_hex_to_lab(second_hex))


def compute_largest_delta_e(first, second):
    return max(
        compute_hex_delta_e(getattr(first, name), getattr(second, name))
        for name in ("skin_hex", "hair_hex", "eye_hex")
    )


def test_swatches_match_the_portraits_fair_skin_blond_hair_and_brown_eyes(portrait_analysis):
    assert compute_hex_delta_e(portrait_analysis.skin_hex, "#DEBEA2") < 6
    assert compute_hex_delta_e(portrait_analysis.hair_hex, "#A08850") < 6
    assert compute_hex_delta_e(portrait_analysis.eye_hex, "#6B4E30") < 6


def test_clear_portrait_has_no_warnings(portrait_analysis):
    assert portrait_analysis.warnings == []


@pytest.mark.parametrize(
    "gains",
    [0.7, 1.2, (1.1, 1, 0.9), (0.9, 1, 1.1), (1, 1.065, 1), (1, 0.94, 1)],
    ids=["darker", "brighter", "warm", "cool", "green", "magenta"],
)
def test_swatches_are_corrected_for_the_light(analyze_image, portrait, portrait_analysis, gains):
    analysis = analyze_image(apply_gains(portrait, gains))

    assert compute_largest_delta_e(analysis, portrait_analysis) < 2.5


def test_clipped_red_channel_keeps_the_skin_swatch(analyze_image, portrait, portrait_analysis):
    analysis = analyze_image(apply_gains(portrait, 1.6))

    assert compute_hex_delta_e(analysis.skin_hex, portrait_analysis.skin_hex) < MAX_DELTA_E


@pytest.mark.parametrize("degrees", [-45, 30, 90, 160, 180, 270])
def test_rotation_without_exif_keeps_the_swatches(
    analyze_image, portrait, portrait_analysis, degrees
):
    analysis = analyze_image(portrait.rotate(degrees, Image.Resampling.BICUBIC))

    assert compute_largest_delta_e(analysis, portrait_analysis) < MAX_DELTA_E


def test_exif_rotation_keeps_the_swatches(analyze_image, portrait, portrait_analysis):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 3

    analysis = analyze_image(portrait.rotate(180), exif=exif)

    assert compute_largest_delta_e(analysis, portrait_analysis) < MAX_DELTA_E


@pytest.mark.parametrize("degrees", [0, 180])
def test_tight_crop_keeps_the_skin_swatch(analyze_image, portrait, portrait_analysis, degrees):
    analysis = analyze_image(portrait.crop((260, 240, 510, 520)).rotate(degrees))

    assert compute_hex_delta_e(analysis.skin_hex, portrait_analysis.skin_hex) < 6


def test_crop_through_the_hair_measures_the_visible_hair(analyze_image, portrait):
    analysis = analyze_image(portrait.crop((190, 150, 590, 560)))

    assert "hair_from_eyebrows" not in analysis.warnings


def test_darker_skin_in_the_same_light_stays_dark_without_a_warning(analyze_image, portrait):
    face_mask = Image.new("1", portrait.size)
    ImageDraw.Draw(face_mask).ellipse((225, 190, 545, 580), fill=1)
    darkened = Image.composite(apply_gains(portrait, (0.26, 0.19, 0.15)), portrait, face_mask)
    eye_mask = cover_eyes(Image.new("1", portrait.size), 1, width=56, height=20)

    analysis = analyze_image(Image.composite(portrait, darkened, eye_mask))

    assert convert_hex_to_lab(analysis.skin_hex)[0] < 48
    assert "dim_light" not in analysis.warnings


@pytest.mark.parametrize(
    "rgb",
    [SKIN_RGB, (20, 20, 22), (235, 235, 235), (150, 110, 70), (30, 50, 130)],
    ids=["bald", "black_fabric", "white_fabric", "brown_fabric", "blue_fabric"],
)
def test_head_without_visible_hair_falls_back_to_eyebrows(analyze_image, portrait, rgb):
    analysis = analyze_image(cover_hair(portrait, rgb))

    assert "hair_from_eyebrows" in analysis.warnings
    assert compute_hex_delta_e(analysis.hair_hex, "#7A6248") < 10


@pytest.mark.parametrize(
    "gains", [(0.3, 0.5, 1.6), (0.3, 1, 0.4), (1.6, 0.2, 0.25)], ids=["blue", "green", "red"]
)
def test_textured_covering_in_an_unnatural_color_is_not_hair(analyze_image, portrait, gains):
    assert "hair_from_eyebrows" in analyze_image(recolor_hair(portrait, gains)).warnings


def test_gray_hair_is_measured_as_gray(analyze_image, portrait):
    analysis = analyze_image(recolor_hair(portrait, 1.8))

    assert analysis.warnings == []
    assert compute_hex_delta_e(analysis.hair_hex, "#989898") < 8


def test_skin_along_the_hairline_is_excluded_from_receding_black_hair(analyze_image, portrait):
    image = draw_ellipse(recolor_hair(portrait, 0.12), SKIN_RGB, (220, 85, 560, 275))

    assert compute_hex_delta_e(analyze_image(image).hair_hex, "#202020") < MAX_DELTA_E


def test_highlight_on_the_forehead_is_excluded_from_black_hair(analyze_image, portrait):
    high_forehead = draw_ellipse(recolor_hair(portrait, 0.12), SKIN_RGB, (255, 110, 525, 275))
    image = draw_ellipse(high_forehead, (250, 245, 240), (290, 130, 490, 220))

    assert compute_hex_delta_e(analyze_image(image).hair_hex, "#202020") < MAX_DELTA_E


def test_beard_keeps_the_swatches(analyze_image, portrait, portrait_analysis):
    analysis = analyze_image(cover_lower_face(portrait, (50, 35, 25), top=405))

    assert compute_largest_delta_e(analysis, portrait_analysis) < MAX_DELTA_E


def test_glasses_keep_the_swatches(analyze_image, portrait, portrait_analysis):
    image = portrait.copy()
    draw = ImageDraw.Draw(image)
    for x, y in EYE_CENTERS:
        draw.rounded_rectangle((x - 52, y - 30, x + 52, y + 42), 20, outline="black", width=7)
    draw.line((370, 298, 400, 300), fill="black", width=7)

    assert compute_largest_delta_e(analyze_image(image), portrait_analysis) < MAX_DELTA_E


@pytest.mark.parametrize("rgb", [(160, 200, 225), (225, 225, 225)], ids=["blue", "white"])
def test_face_mask_is_excluded_from_the_skin(analyze_image, portrait, portrait_analysis, rgb):
    analysis = analyze_image(cover_lower_face(portrait, rgb, top=332))

    assert "skin_partly_covered" in analysis.warnings
    assert compute_hex_delta_e(analysis.skin_hex, portrait_analysis.skin_hex) < 6


@pytest.mark.parametrize(
    ("rgb", "width", "height"),
    [((200, 165, 140), 70, 36), ((18, 18, 20), 110, 66)],
    ids=["eyelids", "sunglasses"],
)
def test_hidden_eyes_fall_back_to_brown(analyze_image, portrait, rgb, width, height):
    analysis = analyze_image(cover_eyes(portrait, rgb, width, height))

    assert "eyes_not_visible" in analysis.warnings
    assert compute_hex_delta_e(analysis.eye_hex, "#4A3B31") < MAX_DELTA_E


@pytest.mark.parametrize(
    ("gains", "expected_warning"),
    [
        (0.2, "dim_light"),
        (2.5, "overexposed"),
        ((1.2, 0.9, 0.45), "color_cast"),
        ((0.55, 0.9, 1.35), "color_cast"),
        ((0.75, 1.1, 0.75), "color_cast"),
    ],
)
def test_poor_light_is_reported(analyze_image, portrait, gains, expected_warning):
    assert expected_warning in analyze_image(apply_gains(portrait, gains)).warnings


@pytest.mark.parametrize("midtone", ["#808080", "#9A7B58"], ids=["gray", "sepia"])
def test_monochrome_photo_is_reported(analyze_image, portrait, midtone):
    image = ImageOps.colorize(portrait.convert("L"), "black", "white", midtone)

    assert "black_and_white" in analyze_image(image).warnings
