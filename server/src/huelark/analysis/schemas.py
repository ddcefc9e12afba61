from enum import StrEnum, auto

from pydantic import Field

from huelark.schemas import ApiModel, HexColor

PALETTE_SIZE = 12


class Season(StrEnum):
    SPRING = auto()
    SUMMER = auto()
    AUTUMN = auto()
    WINTER = auto()


class SubSeason(StrEnum):
    LIGHT_SPRING = auto()
    WARM_SPRING = auto()
    BRIGHT_SPRING = auto()
    LIGHT_SUMMER = auto()
    COOL_SUMMER = auto()
    SOFT_SUMMER = auto()
    SOFT_AUTUMN = auto()
    WARM_AUTUMN = auto()
    DEEP_AUTUMN = auto()
    DEEP_WINTER = auto()
    COOL_WINTER = auto()
    BRIGHT_WINTER = auto()


class Undertone(StrEnum):
    WARM = auto()
    NEUTRAL = auto()
    COOL = auto()


class Depth(StrEnum):
    LIGHT = auto()
    MEDIUM = auto()
    DEEP = auto()


class Contrast(StrEnum):
    LOW = auto()
    MEDIUM = auto()
    HIGH = auto()


class AnalysisWarning(StrEnum):
    DIM_LIGHT = auto()
    OVEREXPOSED = auto()
    COLOR_CAST = auto()
    BLACK_AND_WHITE = auto()
    HAIR_FROM_EYEBROWS = auto()
    EYES_NOT_VISIBLE = auto()
    SKIN_PARTLY_COVERED = auto()


class Swatches(ApiModel):
    skin_hex: HexColor
    hair_hex: HexColor
    eye_hex: HexColor


class PaletteRequest(Swatches):
    season: Season | None = Field(
        default=None, description="Replaces the season that the swatches indicate."
    )


class Analysis(Swatches):
    season: Season
    sub_season: SubSeason
    undertone: Undertone
    depth: Depth
    contrast: Contrast
    palette: list[HexColor] = Field(
        min_length=PALETTE_SIZE,
        max_length=PALETTE_SIZE,
        description="Eight accents, then four neutrals.",
    )
    warnings: list[AnalysisWarning] = Field(
        description="What made the photo less reliable. Always empty for `POST /palettes`."
    )
