"""Samples the hair on the head, and the eyebrows as its fallback."""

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
_MIN_HAIR_SAMPLE_COUNT = 100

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

# The brighter pixels of dark hair are gloss and scalp, whereas the darker pixels of light hair are
# shadows and roots. The sample moves from one band to the other between these reflectances, which
# are those of brown and dark blond hair.
_DARK_HAIR_LUMINANCE_BAND = (0.15, 0.65)
_LIGHT_HAIR_LUMINANCE_BAND = (0.35, 0.85)
_DARK_TO_LIGHT_HAIR_REFLECTANCES = (0.06, 0.16)
# Skin shows between the hairs of an eyebrow. Even in its darkest pixels, a third of the chroma
# is the skin's.
_EYEBROW_LUMINANCE_BAND = (0.0, 0.1)
_EYEBROW_CHROMA_FRACTION = 0.65


def sample_hair(
    face: AlignedFace, skin_color: LinearRgb, white_luminance: float
) -> LinearRgb | None:
    """Return the color on the crown, or None if it is bald, cropped, or has fabric's texture."""
    crown = _create_crown_mask(face)
    pixels = face.pixels[:_CROWN_ROW_COUNT]
    texture = _compute_texture(pixels, skin_color)[crown]
    smoothed_pixels = np.asarray(cv2.blur(pixels, (5, 5)), dtype=np.uint8)
    skin_distance = compute_skin_distance(decode_srgb(smoothed_pixels[crown]), skin_color)
    hair_score = np.hypot(skin_distance, texture / _STRAND_TEXTURE)
    if face.photo_mask[_HAIRLINE_ROW, EYE_MIDPOINT[0]]:
        is_hair = hair_score > 1
        if _is_bald(crown, is_hair):
            return None
    else:
        is_hair = hair_score > _MIN_CROPPED_HAIR_SCORE
    if is_hair.sum() < _MIN_HAIR_SAMPLE_COUNT:
        return None
    hair_colors = decode_srgb(pixels[crown][is_hair])
    is_smooth = np.median(texture[is_hair]) < _MIN_HAIR_TEXTURE
    if is_smooth or _is_patterned(hair_colors / white_luminance):
        return None
    return _average_strands(hair_colors, white_luminance)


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


def _create_crown_mask(face: AlignedFace) -> Mask:
    person = (face.person_probability > _MIN_PERSON_PROBABILITY) & face.photo_mask
    head = cv2.erode(person.view(np.uint8), _EDGE_KERNEL).astype(np.bool_)
    sample_grid = np.zeros_like(head)
    sample_grid[::_SAMPLE_STEP, ::_SAMPLE_STEP] = True
    return (head & sample_grid & ~create_polygon_mask(face, _FACE_OUTLINE))[:_CROWN_ROW_COUNT]


def _compute_texture(pixels: NDArray[np.uint8], skin_color: LinearRgb) -> NDArray[np.float32]:
    floor = _TEXTURE_FLOOR * compute_luminance(skin_color) + NOISE_FLOOR
    log_luminance = np.log(compute_luminance(decode_srgb(pixels)) + floor)
    fine, coarse = (cv2.GaussianBlur(log_luminance, (0, 0), sigma) for sigma in (0.7, 2.0))
    return np.asarray(cv2.blur(cv2.absdiff(fine, coarse), (9, 9)), dtype=np.float32)


def _average_strands(colors: LinearRgb, white_luminance: float) -> LinearRgb:
    shaded = average_luminance_band(colors, _DARK_HAIR_LUMINANCE_BAND)
    lit = average_luminance_band(colors, _LIGHT_HAIR_LUMINANCE_BAND)
    reflectance = compute_luminance(shaded) / white_luminance
    lit_weight = float(np.interp(reflectance, _DARK_TO_LIGHT_HAIR_REFLECTANCES, (0, 1)))
    return shaded + lit_weight * (lit - shaded)


def _is_bald(crown: Mask, is_hair: Mask) -> bool:
    """`is_hair` has one element for each pixel of `crown`."""
    _, columns = np.nonzero(crown)
    is_top = np.abs(columns - EYE_MIDPOINT[0]) < _TOP_HALF_WIDTH
    return bool(is_hair[is_top].sum() < _MIN_TOP_HAIR_FRACTION * is_top.sum())


def _is_patterned(reflectances: LinearRgb) -> bool:
    dark, light = np.quantile(compute_luminance(reflectances), (0.1, 0.9)) + _REFLECTANCE_FLOOR
    return bool(light > _MAX_HAIR_LUMINANCE_RATIO * dark)
