"""Finds the color and the size among a variant's options, which each store names itself."""

import re
from collections.abc import Mapping

# In order of preference: a store with both "Shade" and "Colour" uses the latter for the family.
COLOR_OPTION_PATTERNS = (
    re.compile(r"\bshades?\b", re.IGNORECASE),
    re.compile(
        r"\b(colou?r(s|ways?)?|couleur|farbe|colore|cor|kleur|färg|farve|farge|kolor)\b",
        re.IGNORECASE,
    ),
)
SIZE_OPTION_PATTERN = re.compile(
    r"\b(sizes?|length|width|volume|weight|taille|größe|talla|taglia|maat)\b", re.IGNORECASE
)


def find_color_name(values_by_option: Mapping[str, str]) -> str:
    for pattern in COLOR_OPTION_PATTERNS:
        for option_name, value in values_by_option.items():
            if value and pattern.search(option_name):
                return value
    return ""


def has_only_size_options(values_by_option: Mapping[str, str]) -> bool:
    """Report whether the variants differ only in size, and so are one colorway."""
    return bool(values_by_option) and all(map(SIZE_OPTION_PATTERN.search, values_by_option))
