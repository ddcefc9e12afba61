"""Loads a product photo as small arrays, without the padding that stores add to square it."""

from dataclasses import dataclass
from typing import Any

import cv2
import numpy as np
from numpy.typing import NDArray

from huelark.images.decoding import InvalidImageError, decode_image

# OpenCV computes in float32 and NumPy's reductions in float64.
FloatArray = NDArray[np.floating[Any]]
Mask = NDArray[np.bool_]

# Admits a 5000 × 6000 photo, and bounds a decoded image at 120 MB.
MAX_PIXEL_COUNT = 30_000_000
# Large enough to resolve a strap or a bottle cap, and small enough to blend a weave into its color.
_MAX_SIDE = 112
_PADDING_TOLERANCE = 6
# Resampling blends this many pixels of padding into the content.
_PADDING_BLEND_WIDTH = 2


@dataclass(frozen=True)
class Photo:
    rgb: NDArray[np.uint8]
    lab: FloatArray
    cutout: Mask | None
    """The opaque pixels, if the background is transparent."""


def load_photo(image_data: bytes) -> Photo:
    image = decode_image(image_data, max_side=_MAX_SIDE, max_pixel_count=MAX_PIXEL_COUNT)
    rgba = np.asarray(image.convert("RGBA"))
    if not rgba[..., 3].any():
        raise InvalidImageError("image is fully transparent")
    rgba = _crop_padding(rgba)
    rgb, alpha = rgba[..., :3], rgba[..., 3]
    # Drop shadows are translucent, so only nearly opaque pixels count.
    is_opaque = alpha >= 0.9 * alpha.max()
    # OpenCV's conversion is within 0.5 of huelark.color's and several times faster.
    lab = cv2.cvtColor(rgb.astype(np.float32) / 255, cv2.COLOR_RGB2Lab)
    return Photo(rgb, np.asarray(lab, np.float32), is_opaque if is_opaque.mean() < 0.95 else None)


def _crop_padding(rgba: NDArray[np.uint8]) -> NDArray[np.uint8]:
    """Remove uniform bars around a rectangular picture that spans the width or the height."""
    red, green, blue, alpha = np.abs(rgba.astype(np.int16) - rgba[0, 0]).transpose(2, 0, 1)
    is_content = np.maximum.reduce([red, green, blue, alpha]) > _PADDING_TOLERANCE
    left, top, width, height = cv2.boundingRect(is_content.astype(np.uint8))
    inset = _PADDING_BLEND_WIDTH
    window = np.s_[top + inset : top + height - inset, left + inset : left + width - inset]
    spans_frame = height == rgba.shape[0] or width == rgba.shape[1]
    if not spans_frame or is_content[window].size < 0.4 * is_content.size:
        return rgba
    content = is_content[window]
    edges = (content[0], content[-1], content[:, 0], content[:, -1])
    return rgba[window] if all(edge.mean() > 0.75 for edge in edges) else rgba
