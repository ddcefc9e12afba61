import struct
import zlib
from contextlib import suppress

import numpy as np
import pytest
from hypothesis import given, settings
from hypothesis import strategies as st
from PIL import ExifTags, Image

from huelark.images.decoding import (
    ALLOWED_FORMATS,
    ImageTooLargeError,
    InvalidImageError,
    decode_image,
)
from tests.images.encoding import encode_image
from tests.images.icc_profiles import create_cmyk_profile, create_display_p3_profile

COLOR = (200, 80, 60)
# COLOR read as Display P3, by the conversion matrices of CSS Color 4.
DISPLAY_P3_COLOR_IN_SRGB = (216, 69, 50)


def decode_test_image(data, max_side=64):
    return decode_image(data, max_side=max_side, max_pixel_count=1_000_000)


def create_image(mode="RGB", color=COLOR):
    return Image.new(mode, (40, 20), color)


def create_exif(orientation):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    return exif


def assert_color(image, expected):
    assert image.getpixel((0, 0)) == pytest.approx(expected, abs=3)


@pytest.mark.parametrize("image_format", ALLOWED_FORMATS)
def test_allowed_format_is_decoded(image_format):
    assert_color(decode_test_image(encode_image(create_image(), image_format)), COLOR)


@pytest.mark.parametrize("image_format", ["TIFF", "BMP", "EPS"])
def test_other_format_is_refused(image_format):
    with pytest.raises(InvalidImageError, match="JPEG, PNG, WEBP, AVIF, GIF"):
        decode_test_image(encode_image(create_image(), image_format, quality=None))


@pytest.mark.parametrize("data", [b"", b"<html>Not found</html>"])
def test_other_data_is_refused(data):
    with pytest.raises(InvalidImageError, match="not an image"):
        decode_test_image(data)


@pytest.mark.parametrize("image_format", ALLOWED_FORMATS)
def test_truncated_file_is_refused(image_format):
    data = encode_image(Image.effect_noise((200, 200), 60), image_format)

    with pytest.raises(InvalidImageError):
        decode_test_image(data[: len(data) // 2])


@pytest.mark.parametrize("side", [1001, 60_000])
def test_pixel_limit_is_checked_from_the_header_alone(side):
    data = bytearray(encode_image(create_image(), "PNG"))
    data[16:24] = struct.pack(">II", side, side)
    data[29:33] = struct.pack(">I", zlib.crc32(data[12:29]))

    with pytest.raises(ImageTooLargeError):
        decode_test_image(bytes(data))


@pytest.mark.parametrize("image_format", ["JPEG", "PNG"])
@pytest.mark.parametrize(
    ("size", "expected_size"), [((900, 450), (64, 32)), ((30, 20), (30, 20)), ((900, 1), (64, 1))]
)
def test_image_is_reduced_to_max_side_and_never_enlarged(size, expected_size, image_format):
    assert (
        decode_test_image(encode_image(Image.new("RGB", size), image_format)).size == expected_size
    )


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "AVIF"])
def test_exif_orientation_is_applied(image_format):
    image = create_image(color="black")
    image.paste("white", (0, 0, 20, 20))

    upright_image = decode_test_image(
        encode_image(image, image_format, exif=create_exif(6)), max_side=20
    )

    assert upright_image.size == (10, 20)
    assert_color(upright_image, (255, 255, 255))


def test_corrupt_exif_is_ignored():
    assert_color(
        decode_test_image(encode_image(create_image(), "PNG", exif=b"Exif\0\0corrupt")), COLOR
    )


def test_metadata_is_removed():
    assert not decode_test_image(encode_image(create_image(), exif=create_exif(1))).getexif()


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "AVIF"])
def test_display_p3_is_converted_to_srgb(image_format):
    data = encode_image(create_image(), image_format, icc_profile=create_display_p3_profile())

    assert_color(decode_test_image(data), DISPLAY_P3_COLOR_IN_SRGB)


def test_profile_conversion_keeps_alpha():
    image = create_image("RGBA", (*COLOR, 128))

    data = encode_image(image, "PNG", icc_profile=create_display_p3_profile())

    assert_color(decode_test_image(data), (*DISPLAY_P3_COLOR_IN_SRGB, 128))


@pytest.mark.parametrize(
    "icc_profile", [b"corrupt", create_cmyk_profile((50, 0, 0))], ids=["corrupt", "mismatched"]
)
def test_unusable_profile_is_ignored(icc_profile):
    assert_color(decode_test_image(encode_image(create_image(), icc_profile=icc_profile)), COLOR)


@pytest.mark.parametrize(
    ("icc_profile", "expected"),
    [(None, (0, 255, 255)), (create_cmyk_profile(cyan_lab=(50, 0, 0)), (119, 119, 119))],
    ids=["without a profile", "with a profile"],
)
def test_cmyk_is_converted(icc_profile, expected):
    data = encode_image(create_image("CMYK", (255, 0, 0, 0)), icc_profile=icc_profile)

    assert_color(decode_test_image(data), expected)


def test_16_bit_samples_are_scaled_not_clipped():
    image = Image.fromarray(np.full((8, 8), 0x8000, np.uint16))

    assert_color(decode_test_image(encode_image(image, "PNG")), (128, 128, 128))


@pytest.mark.parametrize(
    ("image", "options"),
    [
        (create_image("LA", (90, 0)), {}),
        (create_image("P"), {"transparency": 0}),
        (create_image(), {"transparency": COLOR}),
    ],
    ids=["gray with alpha", "palette index", "color key"],
)
def test_transparency_becomes_an_alpha_channel(image, options):
    assert decode_test_image(encode_image(image, "PNG", **options)).getchannel(
        "A"
    ).getextrema() == (0, 0)


@pytest.mark.filterwarnings("ignore::UserWarning")
@pytest.mark.parametrize("image_format", ALLOWED_FORMATS)
@settings(deadline=None, derandomize=True)
@given(edits=st.dictionaries(st.integers(0, 999), st.integers(0, 255), min_size=1, max_size=6))
def test_corrupt_file_decodes_or_raises_a_documented_error(image_format, edits):
    data = bytearray(encode_image(create_image(), image_format, exif=create_exif(6)))
    for index, value in edits.items():
        data[index % len(data)] = value

    with suppress(InvalidImageError, ImageTooLargeError):
        assert decode_test_image(bytes(data)).mode in ("RGB", "RGBA")
