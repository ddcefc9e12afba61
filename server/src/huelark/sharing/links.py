"""The colors in a shared link, `/c/HEX-HEX...`."""

import re
from collections.abc import Sequence

from huelark.products.limits import MAX_COLOR_COUNT

_SLUG_PATTERN = re.compile(r"[0-9A-Fa-f]{6}(-[0-9A-Fa-f]{6})*")


def parse_color_slug(slug: str) -> tuple[str, ...] | None:
    """Return the distinct `#RRGGBB` colors of `slug`, or None if it is invalid.

    This accepts the same links as `parseShareUrl` in packages/core, which the clients use.
    """
    colors = [f"#{digits.upper()}" for digits in slug.split("-")]
    if not _SLUG_PATTERN.fullmatch(slug) or len(colors) > MAX_COLOR_COUNT:
        return None
    return tuple(dict.fromkeys(colors))


def create_color_slug(colors: Sequence[str]) -> str:
    return "-".join(color.removeprefix("#") for color in colors)
