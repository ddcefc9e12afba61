"""Draws the image with which a shared link previews as its colors."""

import math
from collections.abc import Iterator
from functools import lru_cache
from io import BytesIO
from pathlib import Path

from PIL import Image, ImageColor, ImageDraw, ImageFont

from huelark.color.conversion import convert_hex_to_lab

IMAGE_WIDTH = 1200
IMAGE_HEIGHT = 630

_ASSET_DIRECTORY = Path(__file__).parent / "assets"
# Pillow does not antialias shapes, so the image is drawn enlarged and then reduced.
_SCALE = 2
_MARGIN = 40 * _SCALE
_GAP = 12 * _SCALE
_FOOTER_HEIGHT = 140 * _SCALE
_MAX_COLUMN_COUNT = 6
_TEXT_COLOR = "#1A1A1A"
_BUTTON_COLOR = "#FFCE1F"
# Above this CIELAB lightness, _TEXT_COLOR has more contrast than white.
_DARK_TEXT_MIN_LIGHTNESS = 53

Box = tuple[int, int, int, int]


@lru_cache(maxsize=256)
def render_palette_image(colors: tuple[str, ...]) -> bytes:
    """Return a PNG with a labeled swatch for each `#RRGGBB` color, above the logo."""
    image = Image.new("RGB", (IMAGE_WIDTH * _SCALE, IMAGE_HEIGHT * _SCALE), "white")
    font_size = 40 if len(colors) <= 3 else 26
    for color, box in zip(colors, _compute_swatch_boxes(image, len(colors)), strict=True):
        _draw_swatch(image, color, box, font_size)
    _draw_footer(image, "Shop this color" if len(colors) == 1 else "Shop these colors")
    output = BytesIO()
    image.reduce(_SCALE).save(output, "PNG")
    return output.getvalue()


def _compute_swatch_boxes(image: Image.Image, color_count: int) -> Iterator[Box]:
    """Fill one row or two. A shorter second row has wider swatches, so no cell is empty."""
    column_counts = [color_count]
    if color_count > _MAX_COLUMN_COUNT:
        column_counts = [math.ceil(color_count / 2), color_count // 2]
    rows = _split_span(_MARGIN, image.height - _FOOTER_HEIGHT, len(column_counts))
    for (top, bottom), column_count in zip(rows, column_counts, strict=True):
        for left, right in _split_span(_MARGIN, image.width - _MARGIN, column_count):
            yield left, top, right, bottom


def _split_span(start: int, end: int, part_count: int) -> list[tuple[int, int]]:
    step = (end - start + _GAP) / part_count
    return [
        (round(start + index * step), round(start + (index + 1) * step) - _GAP)
        for index in range(part_count)
    ]


def _draw_swatch(image: Image.Image, color: str, box: Box, font_size: int) -> None:
    draw = ImageDraw.Draw(image)
    # A 10% black hairline keeps a white swatch visible.
    outline = tuple(round(0.9 * channel) for channel in ImageColor.getrgb(color))
    draw.rounded_rectangle(box, 20 * _SCALE, fill=color, outline=outline, width=2 * _SCALE)
    left, _, _, bottom = box
    padding = 0.8 * font_size * _SCALE
    is_light = convert_hex_to_lab(color)[0] > _DARK_TEXT_MIN_LIGHTNESS
    text_color = _TEXT_COLOR if is_light else "white"
    draw.text((left + padding, bottom - padding), color, text_color, _load_font(font_size), "ls")


def _draw_footer(image: Image.Image, button_label: str) -> None:
    draw = ImageDraw.Draw(image)
    center_y = image.height - _FOOTER_HEIGHT // 2
    with Image.open(_ASSET_DIRECTORY / "logo.png") as logo:
        image.paste(logo, (_MARGIN, center_y - logo.height // 2))
        name_left = _MARGIN + logo.width + _GAP
    draw.text((name_left, center_y), "huelark", _TEXT_COLOR, _load_font(46), "lm")

    font = _load_font(30)
    right = image.width - _MARGIN
    left = right - font.getlength(button_label) - 72 * _SCALE
    half_height = 36 * _SCALE
    button_box = (left, center_y - half_height, right, center_y + half_height)
    draw.rounded_rectangle(button_box, 14 * _SCALE, fill=_BUTTON_COLOR)
    draw.text(((left + right) / 2, center_y), button_label, _TEXT_COLOR, font, "mm")


def _load_font(size: int) -> ImageFont.FreeTypeFont:
    return ImageFont.truetype(_ASSET_DIRECTORY / "Inter-SemiBold-ascii.ttf", size * _SCALE)
