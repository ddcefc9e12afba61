import numpy as np
import pytest

from huelark.analysis.measurement.hair_appearance import estimate_perceived_hair_lab

# The CIELAB colors of the midtones and of the lit strands.
GLOSSY_BLACK = np.array([[12.0, 1, 1], [35, 2, 3]])
DARK_GOLDEN_BLOND = np.array([[36.0, 6, 14], [54, 5, 13]])
GINGER = np.array([[28.0, 15, 18], [44, 15, 19]])
GRAY = np.array([[50.0, 3, 5], [70, 1, 3]])


def compute_chroma(lab):
    return np.hypot(lab[1], lab[2])


def test_black_hair_ignores_its_gloss():
    midtone_lab, lit_lab = GLOSSY_BLACK

    assert estimate_perceived_hair_lab(midtone_lab, lit_lab) == pytest.approx(midtone_lab)


@pytest.mark.parametrize("labs", [DARK_GOLDEN_BLOND, GINGER], ids=["blond", "ginger"])
def test_golden_hair_is_as_light_as_its_lit_strands(labs):
    midtone_lab, lit_lab = labs

    assert estimate_perceived_hair_lab(midtone_lab, lit_lab)[0] == pytest.approx(lit_lab[0])


@pytest.mark.parametrize("labs", [DARK_GOLDEN_BLOND, GINGER], ids=["blond", "ginger"])
def test_golden_hair_regains_the_chroma_that_gloss_dilutes(labs):
    midtone_lab, lit_lab = labs

    perceived_lab = estimate_perceived_hair_lab(midtone_lab, lit_lab)

    assert compute_chroma(perceived_lab) > 1.1 * compute_chroma(lit_lab)


def test_gray_hair_is_the_mean_of_its_midtones_and_lit_strands():
    assert estimate_perceived_hair_lab(*GRAY) == pytest.approx(GRAY.mean(axis=0))
