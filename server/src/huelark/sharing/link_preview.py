"""The Open Graph and Twitter tags with which a chat app previews a link."""

from collections.abc import Sequence

from jinja2 import Environment, PackageLoader, StrictUndefined

from huelark.sharing.links import create_color_slug
from huelark.sharing.palette_image import IMAGE_HEIGHT, IMAGE_WIDTH

# The tail feathers of the logo.
_BRAND_COLORS = ("#7A4FD6", "#2F7BEA", "#16B08A", "#FFCE1F", "#F2475B")

_templates = Environment(
    loader=PackageLoader("huelark.sharing"), autoescape=True, undefined=StrictUndefined
)


def render_site_tags(origin: str, path: str) -> str:
    return _render_tags("Huelark: shop by color", origin, path, _BRAND_COLORS)


def render_search_tags(origin: str, colors: Sequence[str]) -> str:
    subject = colors[0] if len(colors) == 1 else f"these {len(colors)} colors"
    path = f"/c/{create_color_slug(colors)}"
    return _render_tags(f"Shop {subject} on Huelark", origin, path, colors)


def _render_tags(title: str, origin: str, path: str, colors: Sequence[str]) -> str:
    return _templates.get_template("link_preview.html").render(
        title=title,
        url=origin + path,
        image_url=f"{origin}/palette-images/{create_color_slug(colors)}.png",
        image_width=IMAGE_WIDTH,
        image_height=IMAGE_HEIGHT,
        colors=colors,
    )
