"""Classifies three swatches. Lightness, chroma and hue are CIELAB L*, C* and h in degrees."""

import math
from dataclasses import dataclass

import numpy as np

from huelark.analysis.schemas import Contrast, Depth, Season, SubSeason, Swatches, Undertone
from huelark.color.conversion import FloatArray, convert_hexes_to_lab

# Skin ranges from pink (about 35°) to golden (about 70°) at every depth.
_NEUTRAL_SKIN_HUE = 52.0
_SKIN_HUE_PER_WARMTH = 12.0

# Ash brown and ash blond hair have a chroma below this fraction of their lightness; gold, copper
# and chestnut exceed it. Black hair is near zero on both, so the skin decides its undertone.
_NEUTRAL_HAIR_CHROMA_PER_LIGHTNESS = 0.22
_HAIR_CHROMA_PER_WARMTH = 5.0

# Blue and gray irises have b* below this value; amber, hazel and green ones exceed it.
_NEUTRAL_EYE_YELLOWNESS = 5.0
_EYE_YELLOWNESS_PER_WARMTH = 40.0

# No single feature outvotes the other two: gray hair does not make golden skin cool.
_MAX_FEATURE_WARMTH = 1.25

# The iris is small and often shaded, so the hair dominates the lightness of the features.
_HAIR_LIGHTNESS_WEIGHT = 0.85

# Medium brown hair belongs to Summer if it is ash and to Autumn if it is golden, so the boundary
# between light and deep is dark blond for warm coloring and dark brown for cool coloring.
_MIN_SPRING_LIGHTNESS = 48.0
_MIN_SUMMER_LIGHTNESS = 30.0

# Lightness difference between skin and hair. Fair skin with dark brown hair is high.
_MIN_MEDIUM_CONTRAST = 25.0
_MIN_HIGH_CONTRAST = 52.0

_MAX_NEUTRAL_WARMTH = 0.4

# The mean of the skin's and the features' lightness.
_MIN_MEDIUM_DEPTH_LIGHTNESS = 45.0
_MIN_LIGHT_DEPTH_LIGHTNESS = 62.0

# A difference in lightness that is as noticeable as one unit of warmth.
_LIGHTNESS_PER_TRAIT_UNIT = 10.0


@dataclass(frozen=True)
class Traits:
    # Positive is golden and negative is pink or ash; ±1 is unmistakable.
    warmth: float
    # Of the hair and eyes only, so that skin depth alone never decides a season.
    feature_lightness: float
    overall_lightness: float
    contrast: float


def compute_traits(swatches: Swatches) -> Traits:
    skin, hair, eye = convert_hexes_to_lab([swatches.skin_hex, swatches.hair_hex, swatches.eye_hex])
    feature_lightness = _HAIR_LIGHTNESS_WEIGHT * hair[0] + (1 - _HAIR_LIGHTNESS_WEIGHT) * eye[0]
    return Traits(
        warmth=_compute_warmth(skin, hair, eye),
        feature_lightness=feature_lightness,
        overall_lightness=(skin[0] + feature_lightness) / 2,
        contrast=abs(skin[0] - hair[0]),
    )


def classify_season(traits: Traits) -> Season:
    if traits.warmth > 0:
        return Season.SPRING if traits.feature_lightness >= _MIN_SPRING_LIGHTNESS else Season.AUTUMN
    if traits.feature_lightness < _MIN_SUMMER_LIGHTNESS or traits.contrast >= _MIN_HIGH_CONTRAST:
        return Season.WINTER
    return Season.SUMMER


def classify_sub_season(traits: Traits, season: Season) -> SubSeason:
    """Return the sub-season of `season` that is named after the most pronounced trait."""
    warm = traits.warmth / 2
    middle_lightness = (_MIN_MEDIUM_DEPTH_LIGHTNESS + _MIN_LIGHT_DEPTH_LIGHTNESS) / 2
    light = (traits.overall_lightness - middle_lightness) / _LIGHTNESS_PER_TRAIT_UNIT
    middle_contrast = (_MIN_MEDIUM_CONTRAST + _MIN_HIGH_CONTRAST) / 2
    bright = (traits.contrast - middle_contrast) / _LIGHTNESS_PER_TRAIT_UNIT / 2
    scores = {
        Season.SPRING: {
            SubSeason.LIGHT_SPRING: light,
            SubSeason.WARM_SPRING: warm,
            SubSeason.BRIGHT_SPRING: bright,
        },
        Season.SUMMER: {
            SubSeason.LIGHT_SUMMER: light,
            SubSeason.COOL_SUMMER: -warm,
            SubSeason.SOFT_SUMMER: -bright,
        },
        Season.AUTUMN: {
            SubSeason.DEEP_AUTUMN: -light,
            SubSeason.WARM_AUTUMN: warm,
            SubSeason.SOFT_AUTUMN: -bright,
        },
        Season.WINTER: {
            SubSeason.DEEP_WINTER: -light,
            SubSeason.COOL_WINTER: -warm,
            SubSeason.BRIGHT_WINTER: bright,
        },
    }[season]
    return max(scores, key=lambda sub_season: scores[sub_season])


def classify_undertone(traits: Traits) -> Undertone:
    if abs(traits.warmth) <= _MAX_NEUTRAL_WARMTH:
        return Undertone.NEUTRAL
    return Undertone.WARM if traits.warmth > 0 else Undertone.COOL


def classify_depth(traits: Traits) -> Depth:
    if traits.overall_lightness >= _MIN_LIGHT_DEPTH_LIGHTNESS:
        return Depth.LIGHT
    return Depth.MEDIUM if traits.overall_lightness >= _MIN_MEDIUM_DEPTH_LIGHTNESS else Depth.DEEP


def classify_contrast(traits: Traits) -> Contrast:
    if traits.contrast >= _MIN_HIGH_CONTRAST:
        return Contrast.HIGH
    return Contrast.MEDIUM if traits.contrast >= _MIN_MEDIUM_CONTRAST else Contrast.LOW


def _compute_warmth(skin: FloatArray, hair: FloatArray, eye: FloatArray) -> float:
    skin_hue = math.degrees(math.atan2(skin[2], skin[1]))
    hair_chroma = math.hypot(max(hair[1], 0), max(hair[2], 0))
    feature_warmths = [
        (skin_hue - _NEUTRAL_SKIN_HUE) / _SKIN_HUE_PER_WARMTH,
        (hair_chroma - _NEUTRAL_HAIR_CHROMA_PER_LIGHTNESS * hair[0]) / _HAIR_CHROMA_PER_WARMTH,
        (eye[2] - _NEUTRAL_EYE_YELLOWNESS) / _EYE_YELLOWNESS_PER_WARMTH,
    ]
    return float(np.clip(feature_warmths, -_MAX_FEATURE_WARMTH, _MAX_FEATURE_WARMTH).sum())
