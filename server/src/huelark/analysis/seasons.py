"""Classifies three swatches. Lightness, chroma and hue are CIELAB L*, C* and h in degrees."""

import math
from dataclasses import dataclass

import numpy as np

from huelark.analysis.schemas import Contrast, Depth, Season, SubSeason, Swatches, Undertone
from huelark.color.conversion import FloatArray, convert_hexes_to_lab

# Skin ranges from pink (about 35°) to golden (about 70°) at every depth. The neutral hue is
# about the median of photographed skin.
_NEUTRAL_SKIN_HUE = 46.0
_SKIN_HUE_PER_WARMTH = 18.0
_SKIN_WARMTH_RANGE = (-2.0, 2.0)

# Ash hair has a chroma below this line (9 for dark brown, 15 for blond); gold, copper and chestnut
# are above it. Hair chroma is the most repeatable sign of warmth, so it has the finest unit.
_NEUTRAL_HAIR_CHROMA = 7.0
_NEUTRAL_HAIR_CHROMA_PER_LIGHTNESS = 0.11
_HAIR_CHROMA_PER_WARMTH = 4.0
_MAX_HAIR_WARMTH = 2.0
# Black hair is a sign of cool coloring with fair skin, but the norm with deep skin of any
# undertone. The least warmth of hair is interpolated between the two.
_DEEP_AND_FAIR_SKIN_LIGHTNESSES = (50.0, 72.0)
_MIN_HAIR_WARMTHS = (-0.2, -0.9)

# Blue and gray irises have b* below this value; amber, hazel and green ones exceed it.
_NEUTRAL_EYE_YELLOWNESS = 5.0
_EYE_YELLOWNESS_PER_WARMTH = 40.0
_EYE_WARMTH_RANGE = (-0.5, 0.5)

_MAX_NEUTRAL_WARMTH = 0.4

# Exposure scales L* + 16, a* and b* of all colors by one factor, which keeps their ratios.
LIGHTNESS_OFFSET = 16.0

# The iris is small and often shaded, so the hair dominates.
_HAIR_LIGHTNESS_WEIGHT = 0.85
# Between dark golden blond, which is light, and copper, which is not.
_MIN_LIGHT_FEATURE_LIGHTNESS = 46.0

# Contrast is 1 minus the ratio of the darker to the lighter of skin and hair. Fair skin has low
# contrast with blond hair and high contrast with dark brown hair.
_MIN_MEDIUM_CONTRAST = 0.3
_MIN_HIGH_CONTRAST = 0.53

# Tan skin with black hair is deep, and fair skin with blond hair is light.
_MIN_MEDIUM_OVERALL_LIGHTNESS = 41.0
_MIN_LIGHT_OVERALL_LIGHTNESS = 60.0

# The typical (warmth, overall lightness, contrast) of each sub-season.
_SUB_SEASON_PROTOTYPES = {
    Season.SPRING: {
        SubSeason.LIGHT_SPRING: (1.5, 75, 0.12),
        SubSeason.WARM_SPRING: (3.0, 60, 0.20),
        SubSeason.BRIGHT_SPRING: (1.0, 67, 0.36),
    },
    Season.SUMMER: {
        SubSeason.LIGHT_SUMMER: (-1.0, 73, 0.15),
        SubSeason.COOL_SUMMER: (-1.8, 55, 0.45),
        SubSeason.SOFT_SUMMER: (-0.6, 55, 0.27),
    },
    Season.AUTUMN: {
        SubSeason.SOFT_AUTUMN: (0.6, 54, 0.35),
        SubSeason.WARM_AUTUMN: (2.5, 54, 0.45),
        SubSeason.DEEP_AUTUMN: (1.2, 35, 0.52),
    },
    Season.WINTER: {
        SubSeason.DEEP_WINTER: (-0.5, 33, 0.55),
        SubSeason.COOL_WINTER: (-1.6, 46, 0.58),
        SubSeason.BRIGHT_WINTER: (-0.6, 52, 0.72),
    },
}
# Differences in the three traits that are about equally noticeable.
_TRAIT_UNITS = np.array([1.0, 10.0, 0.12])


@dataclass(frozen=True)
class Traits:
    # Positive is golden; negative is pink or ash.
    warmth: float
    # Of the hair and eyes, so that deep skin can be Spring too.
    feature_lightness: float
    # The mean of skin and features.
    overall_lightness: float
    contrast: float

    @property
    def has_light_features(self) -> bool:
        return self.feature_lightness >= _MIN_LIGHT_FEATURE_LIGHTNESS


def compute_traits(swatches: Swatches) -> Traits:
    skin, hair, eye = convert_hexes_to_lab([swatches.skin_hex, swatches.hair_hex, swatches.eye_hex])
    lightness = _HAIR_LIGHTNESS_WEIGHT * hair[0] + (1 - _HAIR_LIGHTNESS_WEIGHT) * eye[0]
    darker, lighter = sorted([skin[0], hair[0]])
    return Traits(
        warmth=_compute_warmth(skin, hair, eye),
        feature_lightness=lightness,
        overall_lightness=(skin[0] + lightness) / 2,
        contrast=1 - (darker + LIGHTNESS_OFFSET) / (lighter + LIGHTNESS_OFFSET),
    )


def compute_excess_hair_chroma(hair_lab: FloatArray) -> float:
    """Return the chroma above that of neutral hair: positive if golden and negative if ash."""
    lightness, redness, yellowness = hair_lab
    # Only red and yellow count, and blue cancels red: blue-black and plum hair are not warm.
    chroma = math.hypot(max(redness + min(yellowness, 0), 0), max(yellowness, 0))
    return float(chroma - _NEUTRAL_HAIR_CHROMA - _NEUTRAL_HAIR_CHROMA_PER_LIGHTNESS * lightness)


def classify_season(traits: Traits) -> Season:
    is_deep = classify_depth(traits) is Depth.DEEP
    if traits.warmth > 0:
        return Season.SPRING if traits.has_light_features and not is_deep else Season.AUTUMN
    if is_deep or classify_contrast(traits) is Contrast.HIGH:
        return Season.WINTER
    return Season.SUMMER


def classify_sub_season(traits: Traits, season: Season) -> SubSeason:
    """Return the sub-season of `season` nearest to `traits`, among those whose names fit them."""
    point = np.array([traits.warmth, traits.overall_lightness, traits.contrast])
    distances = {
        sub_season: float(np.linalg.norm((point - prototype) / _TRAIT_UNITS))
        for sub_season, prototype in _SUB_SEASON_PROTOTYPES[season].items()
        if _has_defining_trait(traits, sub_season)
    }
    return min(distances, key=lambda sub_season: distances[sub_season])


def classify_undertone(traits: Traits) -> Undertone:
    if abs(traits.warmth) <= _MAX_NEUTRAL_WARMTH:
        return Undertone.NEUTRAL
    return Undertone.WARM if traits.warmth > 0 else Undertone.COOL


def classify_depth(traits: Traits) -> Depth:
    # Very fair skin with auburn or brown hair has a high mean lightness, but is not light coloring.
    if traits.has_light_features and traits.overall_lightness >= _MIN_LIGHT_OVERALL_LIGHTNESS:
        return Depth.LIGHT
    return Depth.MEDIUM if traits.overall_lightness >= _MIN_MEDIUM_OVERALL_LIGHTNESS else Depth.DEEP


def classify_contrast(traits: Traits) -> Contrast:
    if traits.contrast >= _MIN_HIGH_CONTRAST:
        return Contrast.HIGH
    return Contrast.MEDIUM if traits.contrast >= _MIN_MEDIUM_CONTRAST else Contrast.LOW


def _has_defining_trait(traits: Traits, sub_season: SubSeason) -> bool:
    """Every season has a warm or a cool sub-season, which requires no further trait."""
    match sub_season:
        case SubSeason.LIGHT_SPRING | SubSeason.LIGHT_SUMMER:
            return classify_depth(traits) is Depth.LIGHT
        case SubSeason.DEEP_AUTUMN | SubSeason.DEEP_WINTER:
            return classify_depth(traits) is not Depth.LIGHT
        case SubSeason.BRIGHT_SPRING | SubSeason.BRIGHT_WINTER:
            return classify_contrast(traits) is not Contrast.LOW
        case SubSeason.SOFT_SUMMER | SubSeason.SOFT_AUTUMN:
            return classify_contrast(traits) is not Contrast.HIGH
        case _:
            return True


def _compute_warmth(skin: FloatArray, hair: FloatArray, eye: FloatArray) -> float:
    skin_hue = math.degrees(math.atan2(skin[2], skin[1]))
    skin_warmth = (skin_hue - _NEUTRAL_SKIN_HUE) / _SKIN_HUE_PER_WARMTH
    hair_warmth = compute_excess_hair_chroma(hair) / _HAIR_CHROMA_PER_WARMTH
    min_hair_warmth = np.interp(skin[0], _DEEP_AND_FAIR_SKIN_LIGHTNESSES, _MIN_HAIR_WARMTHS)
    eye_warmth = (eye[2] - _NEUTRAL_EYE_YELLOWNESS) / _EYE_YELLOWNESS_PER_WARMTH
    return float(
        np.clip(skin_warmth, *_SKIN_WARMTH_RANGE)
        + np.clip(hair_warmth, min_hair_warmth, _MAX_HAIR_WARMTH)
        + np.clip(eye_warmth, *_EYE_WARMTH_RANGE)
    )
