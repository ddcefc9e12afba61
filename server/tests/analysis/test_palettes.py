import itertools

import numpy as np
import pytest

from huelark.analysis.palettes import PALETTES
from huelark.analysis.schemas import PALETTE_SIZE, SubSeason
from huelark.color.conversion import convert_hexes_to_lab
from huelark.color.difference import compute_delta_e

ACCENT_COUNT = 8


def compute_chromas(color_hexes):
    return np.linalg.norm(convert_hexes_to_lab(color_hexes)[:, 1:], axis=1)


@pytest.mark.parametrize("sub_season", SubSeason)
def test_palette_has_twelve_colors(sub_season):
    assert len(PALETTES[sub_season]) == PALETTE_SIZE


@pytest.mark.parametrize("sub_season", SubSeason)
def test_no_two_colors_are_within_delta_e_8(sub_season):
    pairs = itertools.combinations(convert_hexes_to_lab(PALETTES[sub_season]), 2)

    assert min(compute_delta_e(first, second) for first, second in pairs) > 8


@pytest.mark.parametrize("sub_season", SubSeason)
def test_accents_are_more_colorful_than_neutrals(sub_season):
    chromas = compute_chromas(PALETTES[sub_season])

    assert chromas[:ACCENT_COUNT].mean() > 1.5 * chromas[ACCENT_COUNT:].mean()


@pytest.mark.parametrize("sub_season", SubSeason)
def test_neutrals_include_a_light_and_a_dark_one(sub_season):
    lightnesses = convert_hexes_to_lab(PALETTES[sub_season][ACCENT_COUNT:])[:, 0]

    assert lightnesses.max() > 85
    assert lightnesses.min() < 45


def test_every_warm_palette_is_yellower_than_every_cool_palette():
    yellowness = {name: convert_hexes_to_lab(PALETTES[name])[:, 2].mean() for name in SubSeason}
    warm_names = {name for name in SubSeason if name.endswith(("spring", "autumn"))}
    cool_names = set(SubSeason) - warm_names

    assert min(map(yellowness.get, warm_names)) > max(map(yellowness.get, cool_names))
