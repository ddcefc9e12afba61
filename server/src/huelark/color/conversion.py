"""Conversions between `#RRGGBB`, sRGB (0–255) and CIELAB (D65, 2° observer).

Array functions take any shape whose last axis holds the three channels.
"""

import re
import warnings
from collections.abc import Iterable

import numpy as np
from numpy.typing import ArrayLike, NDArray
from skimage.color import lab2rgb, rgb2lab

FloatArray = NDArray[np.float64]

HEX_PATTERN = re.compile(r"#?([0-9A-Fa-f]{6})")


def normalize_hex(value: str) -> str:
    """Return `value` as upper-case `#RRGGBB`. The `#` is optional in the input."""
    match = HEX_PATTERN.fullmatch(value)
    if match is None:
        raise ValueError(f"expected a color as RRGGBB or #RRGGBB, got {value!r}")
    return f"#{match[1].upper()}"


def convert_hexes_to_rgb(color_hexes: Iterable[str]) -> NDArray[np.uint8]:
    """Convert n valid `#RRGGBB` strings to an (n, 3) array."""
    channels = bytes.fromhex("".join(color_hexes).replace("#", ""))
    return np.frombuffer(channels, dtype=np.uint8).reshape(-1, 3)


def convert_rgb_to_hex(rgb: ArrayLike) -> str:
    channels = np.clip(np.rint(np.asarray(rgb, dtype=np.float64)), 0, 255).astype(np.uint8)
    return f"#{channels.tobytes().hex().upper()}"


def convert_rgb_to_lab(rgb: ArrayLike) -> FloatArray:
    return np.asarray(rgb2lab(np.asarray(rgb, dtype=np.float64) / 255))


def convert_lab_to_rgb(lab: ArrayLike) -> FloatArray:
    """Convert to unrounded sRGB, clipping colors outside its gamut."""
    with warnings.catch_warnings(action="ignore", category=UserWarning):
        return np.asarray(lab2rgb(np.asarray(lab, dtype=np.float64)) * 255)


def convert_hexes_to_lab(color_hexes: Iterable[str]) -> FloatArray:
    return convert_rgb_to_lab(convert_hexes_to_rgb(color_hexes))


def convert_hex_to_lab(color_hex: str) -> FloatArray:
    return convert_rgb_to_lab(convert_hexes_to_rgb([color_hex])[0])


def convert_lab_to_hex(lab: ArrayLike) -> str:
    return convert_rgb_to_hex(convert_lab_to_rgb(lab))
