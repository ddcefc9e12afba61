import numpy as np
import pytest
from hypothesis import example, given, settings
from hypothesis import strategies as st

from huelark.color.conversion import convert_hex_to_lab, convert_rgb_to_lab
from huelark.color.difference import compute_delta_e
from huelark.color.din99o import convert_lab_to_din99o
from huelark.products.bounds import compute_match_bounds, project_onto_axes


@pytest.fixture(scope="module")
def srgb_lattice():
    channel = np.arange(0, 256, 5)
    labs = convert_rgb_to_lab(np.stack(np.meshgrid(channel, channel, channel), -1).reshape(-1, 3))
    return labs, project_onto_axes(convert_lab_to_din99o(labs))


@settings(max_examples=100, derandomize=True, deadline=None)
@given(color_hex=st.binary(min_size=3, max_size=3).map(bytes.hex), cutoff=st.floats(0.05, 12))
# Blues whose regions have an island or a long arm, and the two ends of the lightness axis.
@example(color_hex="#021820", cutoff=12)
@example(color_hex="#7D85FD", cutoff=9)
@example(color_hex="#234A68", cutoff=6)
@example(color_hex="#000000", cutoff=12)
@example(color_hex="#FFFFFF", cutoff=12)
def test_bounds_hold_every_color_within_the_cutoff(srgb_lattice, color_hex, cutoff):
    labs, points = srgb_lattice
    target_lab = convert_hex_to_lab(color_hex)
    matches = points[compute_delta_e(target_lab, labs) <= cutoff]

    (bounds,) = compute_match_bounds(np.array([target_lab]), np.array([cutoff]))

    assert np.all((bounds[:, 0] <= matches) & (matches <= bounds[:, 1]))
