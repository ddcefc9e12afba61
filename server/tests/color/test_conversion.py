import numpy as np
import pytest

from huelark.color.conversion import (
    convert_hex_to_lab,
    convert_hexes_to_lab,
    convert_lab_to_hex,
    normalize_hex,
)
from huelark.color.din99o import convert_din99o_to_lab, convert_lab_to_din99o

COLORS = ["#000000", "#FFFFFF", "#808080", "#FF0000", "#00FF00", "#0000FF", "#1A2B3C"]


@pytest.mark.parametrize("value", ["#1a2b3c", "1A2b3C", "#1A2B3C"])
def test_hex_is_normalized_to_upper_case_with_a_hash(value):
    assert normalize_hex(value) == "#1A2B3C"


@pytest.mark.parametrize("value", ["", "#12345", "#1234567", "##123456", "#12345G", "#123456\n"])
def test_invalid_hex_is_refused(value):
    with pytest.raises(ValueError, match="expected a color"):
        normalize_hex(value)


@pytest.mark.parametrize(
    ("color_hex", "expected_lab"),
    [("#000000", (0, 0, 0)), ("#FFFFFF", (100, 0, 0)), ("#FF0000", (53.24, 80.09, 67.20))],
)
def test_lab_uses_srgb_and_d65(color_hex, expected_lab):
    assert convert_hex_to_lab(color_hex) == pytest.approx(expected_lab, abs=0.01)


@pytest.mark.parametrize("color_hex", COLORS)
def test_hex_survives_a_round_trip_through_lab(color_hex):
    assert convert_lab_to_hex(convert_hex_to_lab(color_hex)) == color_hex


def test_lab_survives_a_round_trip_through_din99o():
    labs = convert_hexes_to_lab(COLORS)

    np.testing.assert_allclose(convert_din99o_to_lab(convert_lab_to_din99o(labs)), labs, atol=1e-9)
