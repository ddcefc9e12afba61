import numpy as np

from huelark.analysis.measurement.linear_rgb import convert_linear_to_lab, decode_srgb


def test_lab_conversion_keeps_differences_below_one_srgb_level():
    gray = decode_srgb(np.array([128, 128, 128], dtype=np.uint8))

    assert convert_linear_to_lab(gray * 1.002)[0] > convert_linear_to_lab(gray)[0]
