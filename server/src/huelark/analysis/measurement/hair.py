"""Samples the hair on the head, and the eyebrows as its fallback."""

from dataclasses import dataclass

import cv2
import numpy as np
from numpy.typing import NDArray

from huelark.analysis.measurement.alignment import EYE_DISTANCE, EYE_MIDPOINT, AlignedFace
from huelark.analysis.measurement.linear_rgb import (
    NOISE_FLOOR,
    LinearRgb,
    average_luminance_band,
    compute_chromaticity,
    compute_luminance,
    decode_srgb,
)
from huelark.analysis.measurement.regions import Mask, create_polygon_mask, sample_colors
from huelark.analysis.measurement.skin import compute_skin_distance

_FACE_OUTLINE = (
    *(10, 338, 297, 332, 284, 251, 389, 356, 454, 323, 361, 288, 397, 365, 379, 378, 400, 377),
    *(152, 148, 176, 149, 150, 136, 172, 58, 132, 93, 234, 127, 162, 21, 54, 103, 67, 109),
)
_EYEBROWS = ((63, 105, 66, 107, 55, 65, 52, 53), (293, 334, 296, 336, 285, 295, 282, 283))

# The rows above the ears. Lower rows contain collars, earrings and beards.
_CROWN_ROW_COUNT = EYE_MIDPOINT[1] - EYE_DISTANCE // 4

_MIN_PERSON_PROBABILITY = 0.8
# The background shows through the outermost hair.
_EDGE_KERNEL = np.ones((9, 9), np.uint8)

# Texture is the mean absolute detail of the log luminance. Strands of hair exceed
# _STRAND_TEXTURE, which separates blond hair from a scalp of the same color. Even blurred black
# hair exceeds _MIN_HAIR_TEXTURE, and plain fabric does not.
_STRAND_TEXTURE = 0.054
_MIN_HAIR_TEXTURE = 0.02
# Added before the logarithm, as a fraction of the skin's luminance, to ignore noise in blacks.
_TEXTURE_FLOOR = 0.03

# Baldness is judged above the forehead, because the sides have a fringe of hair and deep shade.
_MIN_TOP_HAIR_FRACTION = 0.3
_TOP_HALF_WIDTH = 0.6 * EYE_DISTANCE
# A photo cropped below this row cannot show baldness, so it requires a higher hair score.
_HAIRLINE_ROW = EYE_MIDPOINT[1] - round(1.5 * EYE_DISTANCE)
_MIN_CROPPED_HAIR_SCORE = 1.6

# Every third pixel of every third row, which leaves about 2,000 samples of a full head of hair.
_SAMPLE_STEP = 3
_SAMPLE_GRID = np.s_[:_CROWN_ROW_COUNT:_SAMPLE_STEP, ::_SAMPLE_STEP]
_MIN_HAIR_SAMPLE_COUNT = 100

# The edge of the hair has texture too, which spreads about three samples into the forehead.
_HAIRLINE_KERNEL = cv2.getStructuringElement(cv2.MORPH_ELLIPSE, (7, 7))
# Sparse hair can lie entirely within that distance of skin, and then keeps all its samples.
_MIN_INNER_SAMPLE_COUNT = 50

# Added before taking ratios, which are otherwise noise in black hair.
_REFLECTANCE_FLOOR = 0.012

# The ratio of the 90th to the 10th percentile of luminance. Glossy hair reaches about 20; a
# larger ratio is a pattern or a hat with a band.
_MAX_HAIR_LUMINANCE_RATIO = 28

# Melanin gives gray, brown, gold and red. Other chromaticities are fabric or fashion dye.
_MIN_HAIR_TEMPERATURE = -0.5
_MAX_HAIR_TINT = 0.15
_MIN_HAIR_TINT = -0.3
# Saturated gold and copper spread further in tint, in proportion to their temperature.
_TINT_RANGE_PER_TEMPERATURE = 0.12

# The midtones exclude the deepest shadows and the gloss. The lit strands exclude only glare.
_MIDTONE_LUMINANCE_BAND = (0.15, 0.65)
_LIT_LUMINANCE_BAND = (0.55, 0.95)
# Skin shows between the hairs of an eyebrow. Even in its darkest pixels, a third of the chroma
# is the skin's.
_EYEBROW_LUMINANCE_BAND = (0.0, 0.1)
_EYEBROW_CHROMA_FRACTION = 0.65


@dataclass(frozen=True)
class HairSample:
    midtone_color: LinearRgb
    lit_color: LinearRgb


def sample_hair(
    face: AlignedFace, skin_color: LinearRgb, white_luminance: float
) -> HairSample | None:
    """Return the colors on the crown, or None if it is bald, cropped, or has fabric's texture."""
    pixels = face.pixels[:_CROWN_ROW_COUNT]
    is_face = create_polygon_mask(face, _FACE_OUTLINE)[_SAMPLE_GRID]
    is_crown = _create_person_mask(face)[_SAMPLE_GRID] & ~is_face
    texture = _compute_texture(pixels, skin_color)[_SAMPLE_GRID]
    smoothed_colors = decode_srgb(np.asarray(cv2.blur(pixels, (5, 5)), np.uint8)[_SAMPLE_GRID])
    skin_distance = compute_skin_distance(smoothed_colors, skin_color)
    # A highlight on the forehead differs from skin in color, but is smoother than white hair.
    is_lighter_than_skin = compute_luminance(smoothed_colors) > compute_luminance(skin_color)
    is_skin_highlight = is_lighter_than_skin & (texture < _MIN_HAIR_TEXTURE)
    hair_score = np.where(is_skin_highlight, 0, np.hypot(skin_distance, texture / _STRAND_TEXTURE))
    if face.photo_mask[_HAIRLINE_ROW, EYE_MIDPOINT[0]]:
        is_hair = is_crown & (hair_score > 1)
        if _is_bald(is_crown, is_hair):
            return None
    else:
        is_hair = is_crown & (hair_score > _MIN_CROPPED_HAIR_SCORE)
    if is_hair.sum() < _MIN_HAIR_SAMPLE_COUNT:
        return None
    is_skin = is_face | (is_crown & ~is_hair)
    hair_colors = decode_srgb(
        pixels[_SAMPLE_GRID][_exclude_hairline(is_hair, is_skin, skin_distance)]
    )
    is_smooth = np.median(texture[is_hair]) < _MIN_HAIR_TEXTURE
    if is_smooth or _is_patterned(hair_colors / white_luminance):
        return None
    return HairSample(
        midtone_color=average_luminance_band(hair_colors, _MIDTONE_LUMINANCE_BAND),
        lit_color=average_luminance_band(hair_colors, _LIT_LUMINANCE_BAND),
    )


def is_natural_hair_color(corrected_color: LinearRgb) -> bool:
    """Return whether melanin can produce `corrected_color`, which has no color cast."""
    temperature, tint = compute_chromaticity(corrected_color + _REFLECTANCE_FLOOR)
    tint_margin = _TINT_RANGE_PER_TEMPERATURE * max(temperature, 0)
    return bool(
        temperature > _MIN_HAIR_TEMPERATURE and _MIN_HAIR_TINT < tint < _MAX_HAIR_TINT + tint_margin
    )


def sample_eyebrows(face: AlignedFace) -> LinearRgb | None:
    """Return the color of the eyebrows, or None if they are outside the photo."""
    colors = sample_colors(face, create_polygon_mask(face, *_EYEBROWS))
    return average_luminance_band(colors, _EYEBROW_LUMINANCE_BAND) if len(colors) else None


def estimate_eyebrow_pigment(corrected_color: LinearRgb) -> LinearRgb:
    """Return an eyebrow's `corrected_color` without the chroma of the skin beneath it."""
    gray = compute_luminance(corrected_color)
    return gray + _EYEBROW_CHROMA_FRACTION * (corrected_color - gray)


def _create_person_mask(face: AlignedFace) -> Mask:
    person = (face.person_probability > _MIN_PERSON_PROBABILITY) & face.photo_mask
    return cv2.erode(person.view(np.uint8), _EDGE_KERNEL).astype(np.bool_)


def _compute_texture(pixels: NDArray[np.uint8], skin_color: LinearRgb) -> NDArray[np.float32]:
    floor = _TEXTURE_FLOOR * compute_luminance(skin_color) + NOISE_FLOOR
    log_luminance = np.log(compute_luminance(decode_srgb(pixels)) + floor)
    fine, coarse = (cv2.GaussianBlur(log_luminance, (0, 0), sigma) for sigma in (0.7, 2.0))
    return np.asarray(cv2.blur(cv2.absdiff(fine, coarse), (9, 9)), dtype=np.float32)


def _exclude_hairline(is_hair: Mask, is_skin: Mask, skin_distance: NDArray[np.float32]) -> Mask:
    """Return `is_hair` without the samples that are near `is_skin` and have the skin's color."""
    is_near_skin = cv2.dilate(is_skin.view(np.uint8), _HAIRLINE_KERNEL).astype(np.bool_)
    is_inner = is_hair & ~(is_near_skin & (skin_distance < 1))
    return is_inner if is_inner.sum() >= _MIN_INNER_SAMPLE_COUNT else is_hair


def _is_bald(is_crown: Mask, is_hair: Mask) -> bool:
    columns = np.arange(is_crown.shape[1]) * _SAMPLE_STEP
    is_top = np.abs(columns - EYE_MIDPOINT[0]) < _TOP_HALF_WIDTH
    return bool(is_hair[:, is_top].sum() < _MIN_TOP_HAIR_FRACTION * is_crown[:, is_top].sum())


def _is_patterned(reflectances: LinearRgb) -> bool:
    dark, light = np.quantile(compute_luminance(reflectances), (0.1, 0.9)) + _REFLECTANCE_FLOOR
    return bool(light > _MAX_HAIR_LUMINANCE_RATIO * dark)
