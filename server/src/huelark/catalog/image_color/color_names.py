"""Relates a feed's color names, such as "Heather Navy/White", to measured colors."""

import re
import tomllib
import unicodedata
from collections.abc import Sequence
from functools import cache
from importlib import resources

import numpy as np

from huelark.color.conversion import FloatArray, convert_hex_to_lab, convert_hexes_to_lab
from huelark.color.din99o import convert_lab_to_din99o

# A name describes the colors within this distance, in DIN99o units with lightness halved.
MAX_NAME_DISTANCE = 13.0

# Lightness counts half because it varies with exposure and shading.
_AXIS_WEIGHTS = np.array([0.5, 1.0, 1.0])
# A broad term has more references, so this lets "navy" win over "blue" where both fit.
_DISTANCE_PER_REFERENCE = 0.25
_LIGHT_MODIFIERS = frozenset({"light", "lt", "pale", "pastel", "baby"})
_DARK_MODIFIERS = frozenset({"dark", "dk", "deep"})
_SECONDARY_COLOR_SEPARATOR = re.compile(r"[/,&+|]| (?:and|with) ")


def select_color_name(color_hex: str, color_names: Sequence[str]) -> str | None:
    """Return the entry of `color_names` that best describes `color_hex`, or None if none does.

    A name without a known color term, such as "Daydream", is never selected.
    """
    color = convert_hex_to_lab(color_hex)[np.newaxis]
    distance_by_name = {
        color_name: float(distances[0])
        for color_name in color_names
        if (distances := compute_name_distances(color_name, color)) is not None
        and distances[0] <= MAX_NAME_DISTANCE
    }
    return min(distance_by_name, key=distance_by_name.__getitem__, default=None)


def compute_name_distances(color_name: str, colors: FloatArray) -> FloatArray | None:
    """Return the distance from each CIELAB color to `color_name`, or None for an unknown name."""
    words = _parse_primary_color_words(color_name)
    terms = _find_terms(words)
    if not terms:
        return None
    coordinates = convert_lab_to_din99o(colors)[:, np.newaxis]
    term_distances = []
    for term in terms:
        references = convert_lab_to_din99o(_apply_modifiers(_load_color_terms()[term], words))
        offsets = (coordinates - references) * _AXIS_WEIGHTS
        nearest_distances = np.linalg.norm(offsets, axis=-1).min(axis=1)
        term_distances.append(nearest_distances + _DISTANCE_PER_REFERENCE * len(references))
    # The last term is the head of the phrase: "blue gray" is a gray.
    term_weights = [1] * (len(terms) - 1) + [2]
    return np.asarray(np.average(term_distances, axis=0, weights=term_weights))


def _parse_primary_color_words(color_name: str) -> list[str]:
    """Return the words of the first part that names a color: "Black/White" is mostly black."""
    ascii_name = unicodedata.normalize("NFKD", color_name.casefold()).encode("ascii", "ignore")
    for part in _SECONDARY_COLOR_SEPARATOR.split(ascii_name.decode()):
        words = re.findall(r"[a-z]+", part)
        if _find_terms(words):
            return words
    return []


def _find_terms(words: list[str]) -> list[str]:
    """Return the known terms in order. A two-word term takes precedence over its words."""
    known_terms = _load_color_terms()
    terms = []
    index = 0
    while index < len(words):
        word_count = 2 if " ".join(words[index : index + 2]) in known_terms else 1
        term = " ".join(words[index : index + word_count])
        if term in known_terms:
            terms.append(term)
        index += word_count
    return terms


def _apply_modifiers(references: FloatArray, words: list[str]) -> FloatArray:
    """Move CIELAB `references` into the lightness range that "light" or "dark" denotes."""
    if _LIGHT_MODIFIERS.intersection(words):
        lightness = np.maximum(references[:, 0], 0.4 * references[:, 0] + 52)
    elif _DARK_MODIFIERS.intersection(words):
        lightness = np.minimum(references[:, 0], 0.5 * references[:, 0] + 8)
    else:
        return references
    # The sRGB gamut narrows toward white and black.
    return np.column_stack([lightness, 0.8 * references[:, 1:]])


@cache
def _load_color_terms() -> dict[str, FloatArray]:
    """Return the CIELAB reference colors of each term."""
    document = resources.files(__package__).joinpath("color_terms.toml").read_text("utf-8")
    return {
        term: convert_hexes_to_lab(color_hexes)
        for synonyms, color_hexes in tomllib.loads(document).items()
        for term in synonyms.split(", ")
    }
