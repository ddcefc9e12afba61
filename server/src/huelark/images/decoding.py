"""Decodes untrusted image bytes to a small, upright sRGB image."""

import struct
from contextlib import suppress
from functools import lru_cache
from io import BytesIO

import numpy as np
from PIL import Image, ImageCms, ImageOps, UnidentifiedImageError

# Pillow has dozens of other decoders, and its EPS decoder runs Ghostscript.
ALLOWED_FORMATS = ("JPEG", "PNG", "WEBP", "AVIF", "GIF")

# Pillow's plugins have no common exception type for corrupt data.
_DECODER_ERRORS = (
    EOFError,
    LookupError,
    OSError,
    RuntimeError,
    SyntaxError,
    TypeError,
    ValueError,
    struct.error,
)


class InvalidImageError(ValueError):
    """The data is not a complete image in one of ALLOWED_FORMATS."""


class ImageTooLargeError(ValueError):
    """The image header declares more pixels than the caller accepts."""


def decode_image(data: bytes, *, max_side: int, max_pixel_count: int) -> Image.Image:
    """Return the first frame of `data`: upright, in sRGB, at most `max_side` pixels a side.

    The mode is RGBA if the file can have transparency and RGB otherwise. The format is detected
    from the content, and `max_pixel_count` is checked before any pixel is decoded.
    """
    image = _open_image(data)
    if image.width * image.height > max_pixel_count:
        raise ImageTooLargeError(
            f"image is {image.width}×{image.height} pixels; the limit is {max_pixel_count:,} pixels"
        )
    icc_profile = image.info.get("icc_profile")
    try:
        image = _load_downscaled(image, max_side)
    except _DECODER_ERRORS as error:
        raise InvalidImageError(f"image data is corrupt or truncated: {error}") from error
    # Corrupt EXIF data does not invalidate the pixels.
    with suppress(*_DECODER_ERRORS):
        ImageOps.exif_transpose(image, in_place=True)
    return _convert_to_srgb(image, icc_profile)


def _open_image(data: bytes) -> Image.Image:
    try:
        return Image.open(BytesIO(data), formats=ALLOWED_FORMATS)
    except (Image.DecompressionBombError, Image.DecompressionBombWarning) as error:
        raise ImageTooLargeError(str(error)) from error
    except UnidentifiedImageError as error:
        raise InvalidImageError(
            f"data of {len(data):,} bytes is not an image in one of the formats "
            f"{', '.join(ALLOWED_FORMATS)}"
        ) from error
    except _DECODER_ERRORS as error:
        raise InvalidImageError(f"image header is corrupt or truncated: {error}") from error


def _load_downscaled(image: Image.Image, max_side: int) -> Image.Image:
    scale = min(1.0, max_side / max(image.size))
    size = (max(1, round(image.width * scale)), max(1, round(image.height * scale)))
    # JPEG decodes directly at 1/2, 1/4 or 1/8 scale. The other formats ignore the request.
    image.draft(None, size)
    image.load()
    return _convert_to_8_bit(image).resize(size, Image.Resampling.HAMMING, reducing_gap=3.0)


def _convert_to_8_bit(image: Image.Image) -> Image.Image:
    """Return `image` in mode L, LA, RGB, RGBA or CMYK, keeping its color space and metadata."""
    if image.mode.startswith("I"):
        # Image.convert() clips 16-bit samples to 255 instead of scaling them.
        gray_image = Image.fromarray((np.asarray(image) >> 8).astype(np.uint8))
        gray_image.info = image.info
        return gray_image
    if image.mode == "CMYK":
        return image
    mode = "L" if image.mode in ("1", "L", "LA") else "RGB"
    if image.has_transparency_data:
        mode += "A"
    return image if image.mode == mode else image.convert(mode)


def _convert_to_srgb(image: Image.Image, icc_profile: bytes | None) -> Image.Image:
    has_alpha = image.mode in ("LA", "RGBA")
    color_image = image.convert(image.mode.removesuffix("A")) if has_alpha else image
    transform = _build_srgb_transform(icc_profile, color_image.mode) if icc_profile else None
    srgb_image = transform.apply(color_image) if transform else color_image.convert("RGB")
    if has_alpha:
        srgb_image.putalpha(image.getchannel("A"))
    srgb_image.info = {}
    return srgb_image


@lru_cache(maxsize=8)
def _build_srgb_transform(icc_profile: bytes, mode: str) -> ImageCms.ImageCmsTransform | None:
    """Return None if `icc_profile` is corrupt or does not describe `mode`; browsers ignore it too.

    The result is cached because a retailer's photos share one profile, and building a transform
    costs more than applying it.
    """
    try:
        return ImageCms.buildTransform(
            BytesIO(icc_profile),
            ImageCms.createProfile("sRGB"),
            mode,
            "RGB",
            renderingIntent=ImageCms.Intent.RELATIVE_COLORIMETRIC,
            # Little CMS's one-pixel cache is not thread-safe, and threads share the transform.
            flags=ImageCms.Flags.BLACKPOINTCOMPENSATION | ImageCms.Flags.NOCACHE,
        )
    except ImageCms.PyCMSError:
        return None
