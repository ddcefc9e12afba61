"""Measures the color of the product in a photo."""

import numpy as np

from huelark.images.decoding import decode_image

MAX_PIXEL_COUNT = 50_000_000


def extract_product_color(
    image_data: bytes, *, category: str | None = None, color_name: str | None = None
) -> str:
    """Return the product's color as '#RRGGBB'. Raise InvalidImageError or ImageTooLargeError."""
    image = decode_image(image_data, max_side=64, max_pixel_count=MAX_PIXEL_COUNT)
    pixels = np.asarray(image.convert("RGB"))
    row_margin, column_margin = image.height // 3, image.width // 3
    center = pixels[
        row_margin : image.height - row_margin, column_margin : image.width - column_margin
    ]
    red, green, blue = np.median(center.reshape(-1, 3), axis=0).astype(int)
    return f"#{red:02X}{green:02X}{blue:02X}"
