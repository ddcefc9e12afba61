"""Relates a feed's color names to measured colors."""

from collections.abc import Sequence

import numpy as np
from PIL import ImageColor


def select_color_name(color_hex: str, color_names: Sequence[str]) -> str | None:
    """Return the entry of `color_names` that describes `color_hex`, or None if none does."""
    known_names = [name for name in color_names if name.lower() in ImageColor.colormap]
    color = np.array(ImageColor.getrgb(color_hex))
    return min(
        known_names,
        key=lambda name: float(np.linalg.norm(color - ImageColor.getrgb(name))),
        default=None,
    )
