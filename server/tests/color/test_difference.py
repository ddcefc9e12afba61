import pytest

from huelark.color.conversion import convert_hexes_to_lab
from huelark.color.difference import compute_delta_e

# From the test data of Sharma, Wu and Dalal (2005), "The CIEDE2000 color-difference formula:
# implementation notes, supplementary test data, and mathematical observations".
PUBLISHED_PAIRS = [
    # The blue rotation term.
    ((50, 2.6772, -79.7751), (50, 0, -82.7485), 2.0425),
    ((50, 3.1571, -77.2803), (50, 0, -82.7485), 2.8615),
    ((50, 2.8361, -74.02), (50, 0, -82.7485), 3.4412),
    # A neutral, which has no hue.
    ((50, 0, 0), (50, -1, 2), 2.3669),
    # Either side of the discontinuity at opposite hues.
    ((50, -0.001, 2.49), (50, 0.0009, -2.49), 4.8045),
    ((50, -0.001, 2.49), (50, 0.0011, -2.49), 4.7461),
    # Large differences.
    ((50, 2.5, 0), (73, 25, -18), 27.1492),
    ((50, 2.5, 0), (61, -5, 29), 22.8977),
    ((50, 2.5, 0), (56, -27, -3), 31.9030),
    ((50, 2.5, 0), (58, 24, 15), 19.4535),
    # Small differences across the gamut.
    ((50, 2.5, 0), (50, 3.1736, 0.5854), 1.0000),
    ((60.2574, -34.0099, 36.2677), (60.4626, -34.1751, 39.4387), 1.2644),
    ((63.0109, -31.0961, -5.8663), (62.8187, -29.7946, -4.0864), 1.2630),
    ((22.7233, 20.0904, -46.694), (23.0331, 14.973, -42.5619), 2.0373),
    ((36.4612, 47.858, 18.3852), (36.2715, 50.5065, 21.2231), 1.4146),
    ((90.9257, -0.5406, -0.9208), (88.6381, -0.8985, -0.7239), 1.5381),
    ((2.0776, 0.0795, -1.135), (0.9033, -0.0636, -0.5514), 0.9082),
]


@pytest.mark.parametrize(("first_lab", "second_lab", "expected"), PUBLISHED_PAIRS)
def test_delta_e_matches_the_published_pair(first_lab, second_lab, expected):
    assert compute_delta_e(first_lab, second_lab) == pytest.approx(expected, abs=1e-4)


def test_one_color_is_compared_with_each_of_many():
    labs = convert_hexes_to_lab(["#000000", "#FFFFFF"])

    assert compute_delta_e(labs[0], labs) == pytest.approx([0, 100], abs=1e-3)
