"""Turns swatches, measured or entered, into a season and its palette."""

from collections.abc import Sequence

from huelark.analysis import seasons
from huelark.analysis.palettes import PALETTES
from huelark.analysis.schemas import Analysis, AnalysisWarning, Season, Swatches


def analyze_swatches(
    swatches: Swatches,
    *,
    chosen_season: Season | None = None,
    warnings: Sequence[AnalysisWarning] = (),
) -> Analysis:
    """`chosen_season` replaces the season; undertone, depth and contrast stay as measured."""
    traits = seasons.compute_traits(swatches)
    season = chosen_season or seasons.classify_season(traits)
    sub_season = seasons.classify_sub_season(traits, season)
    return Analysis(
        skin_hex=swatches.skin_hex,
        hair_hex=swatches.hair_hex,
        eye_hex=swatches.eye_hex,
        season=season,
        sub_season=sub_season,
        undertone=seasons.classify_undertone(traits),
        depth=seasons.classify_depth(traits),
        contrast=seasons.classify_contrast(traits),
        palette=list(PALETTES[sub_season]),
        warnings=list(warnings),
    )
