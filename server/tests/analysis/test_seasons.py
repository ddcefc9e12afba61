import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from huelark.analysis.schemas import Season, Swatches
from huelark.analysis.service import analyze_swatches

# The swatches are model-labelled from the textbook descriptions of the seasons.
TEXTBOOK_SEASONS = {
    "fair golden skin, golden blond hair": ("#F7D9B9", "#D9B36C", "#7FA37A", "spring"),
    "fair peach skin, strawberry blond hair": ("#F6D2B5", "#C98B56", "#6FA0B8", "spring"),
    "fair neutral skin, pale golden hair": ("#EBC2B2", "#D4C2A6", "#858B8D", "spring"),
    "medium golden skin, honey hair": ("#D9A873", "#B5843F", "#8A7A3C", "spring"),
    "tan golden skin, caramel hair": ("#B98250", "#A8743A", "#96692E", "spring"),
    "deep golden skin, honey hair": ("#8D5A2E", "#A06E34", "#8A5F2A", "spring"),
    "fair pink skin, ash blond hair": ("#F2D6D0", "#B8A88F", "#8099B0", "summer"),
    "fair rosy skin, ash brown hair": ("#EBC8BC", "#6B5D52", "#6F8496", "summer"),
    "medium rosy skin, ash brown hair": ("#C99C8E", "#7D7068", "#707C80", "summer"),
    "tan rosy skin, ash brown hair": ("#A67868", "#756A64", "#5F5A55", "summer"),
    "deep rosy skin, gray hair": ("#74504A", "#8C8886", "#54463F", "summer"),
    "fair golden skin, copper hair": ("#F0CDA6", "#9C4F26", "#6B6B33", "autumn"),
    "medium golden skin, chestnut hair": ("#D2A06C", "#5C3820", "#6A4A22", "autumn"),
    "tan golden skin, dark brown hair": ("#B07A48", "#3B2414", "#4A2E16", "autumn"),
    "deep golden skin, brown-black hair": ("#7A4A2B", "#24160E", "#3A2212", "autumn"),
    "deep golden skin, black hair": ("#8D5524", "#141210", "#33200F", "autumn"),
    "very deep golden skin, brown-black hair": ("#4E3019", "#1E130C", "#2B190D", "autumn"),
    "very deep golden skin, copper hair": ("#4E3019", "#B4602F", "#7D6B3A", "autumn"),
    "fair pink skin, black hair": ("#F3DCD6", "#17151A", "#3F6C9E", "winter"),
    "fair pink skin, dark brown hair": ("#EED2CB", "#2E2220", "#4F7A6A", "winter"),
    "fair neutral skin, plum hair": ("#EBC2B2", "#33202F", "#33241F", "winter"),
    "medium rosy skin, black hair": ("#C79A8A", "#18161A", "#33241F", "winter"),
    "tan rosy skin, black hair": ("#9C6E60", "#141216", "#2B1E1A", "winter"),
    "deep rosy skin, black hair": ("#5E3E38", "#100F12", "#241815", "winter"),
    "very deep rosy skin, soft black hair": ("#3B2A28", "#252226", "#1E1412", "winter"),
}

TEXTBOOK_SUB_SEASONS = {
    "light_spring": ("#F9E0C8", "#E6CE9A", "#8FB5C4"),
    "warm_spring": ("#DDAA76", "#B5803A", "#7C7A3A"),
    "bright_spring": ("#F8DCC8", "#8C735C", "#2F8FB0"),
    "light_summer": ("#F5DDD8", "#CBBFAD", "#93AEC6"),
    "cool_summer": ("#E3BDB8", "#625A58", "#5F7C9C"),
    "soft_summer": ("#BE9888", "#857A70", "#78807A"),
    "soft_autumn": ("#BE9678", "#6E5E4E", "#6E6A48"),
    "warm_autumn": ("#E8BE92", "#8F4620", "#66662E"),
    "deep_autumn": ("#7A4E2E", "#24160E", "#3A2212"),
    "deep_winter": ("#5E3E38", "#100F12", "#241815"),
    "cool_winter": ("#D9B0AE", "#2E2C32", "#4A6288"),
    "bright_winter": ("#F5E0D6", "#121114", "#2F7FB8"),
}

# The traits that would make the sentence under a result contradict a word of its sub-season.
CONTRADICTING_TRAITS = {
    "spring": {"cool undertone", "deep depth"},
    "summer": {"warm undertone", "deep depth", "high contrast"},
    "autumn": {"cool undertone", "light depth"},
    "winter": {"warm undertone"},
    "light": {"medium depth", "deep depth"},
    "deep": {"light depth"},
    "bright": {"low contrast"},
    "soft": {"high contrast"},
    "warm": {"cool undertone"},
    "cool": {"warm undertone"},
}

hex_colors = st.binary(min_size=3, max_size=3).map(lambda channels: f"#{channels.hex()}")


def analyze_hexes(skin_hex, hair_hex, eye_hex, chosen_season=None):
    swatches = Swatches(skin_hex=skin_hex, hair_hex=hair_hex, eye_hex=eye_hex)
    return analyze_swatches(swatches, chosen_season=chosen_season)


@pytest.mark.parametrize("coloring", TEXTBOOK_SEASONS)
def test_textbook_coloring_gets_its_season(coloring):
    *color_hexes, expected_season = TEXTBOOK_SEASONS[coloring]

    assert analyze_hexes(*color_hexes).season == expected_season


@pytest.mark.parametrize("sub_season", TEXTBOOK_SUB_SEASONS)
def test_textbook_coloring_gets_its_sub_season(sub_season):
    assert analyze_hexes(*TEXTBOOK_SUB_SEASONS[sub_season]).sub_season == sub_season


@pytest.mark.parametrize(
    ("color_hexes", "expected_traits"),
    [
        (("#F7D9B9", "#D9B36C", "#7FA37A"), ("warm", "light", "low")),
        (("#C99F8E", "#5C4C42", "#55483F"), ("neutral", "medium", "medium")),
        (("#F3DCD6", "#17151A", "#3F6C9E"), ("cool", "medium", "high")),
        (("#F2D5B8", "#6B4A2E", "#603D24"), ("warm", "medium", "medium")),
        (("#3B2A28", "#252226", "#1E1412"), ("cool", "deep", "low")),
    ],
)
def test_undertone_depth_and_contrast_describe_the_swatches(color_hexes, expected_traits):
    analysis = analyze_hexes(*color_hexes)

    assert (analysis.undertone, analysis.depth, analysis.contrast) == expected_traits


@settings(derandomize=True, deadline=None)
@given(hex_colors, hex_colors, hex_colors, st.none() | st.sampled_from(Season))
def test_sub_season_belongs_to_the_season_for_any_swatches(skin, hair, eye, chosen_season):
    analysis = analyze_hexes(skin, hair, eye, chosen_season)

    assert analysis.sub_season.endswith(chosen_season or analysis.season)


@settings(derandomize=True, deadline=None, max_examples=500)
@given(hex_colors, hex_colors, hex_colors)
def test_traits_do_not_contradict_the_sub_season_for_any_swatches(skin, hair, eye):
    analysis = analyze_hexes(skin, hair, eye)

    traits = {f"{getattr(analysis, name)} {name}" for name in ("undertone", "depth", "contrast")}
    for word in analysis.sub_season.split("_"):
        assert not traits & CONTRADICTING_TRAITS[word]
