"""The geometry of a subject, and where on it the product is expected."""

import re
from dataclasses import dataclass

import cv2
import numpy as np

from huelark.catalog.image_color.photo import FloatArray, Mask

# Positions run from 0 at the top of the subject to 1 at its bottom.
_HEAD_POSITION = 0.1
_CROPPED_WAIST_POSITION = 0.3
_CHEST_POSITION = 0.45
_LEG_POSITION = 0.65
_BOTTLE_POSITION = 0.75
_FOOT_POSITION = 0.85
_POSITION_SIGMA = 0.25

# English puts the head noun last, so the last match decides: "Cap Sleeve Dress", "Dress Pants".
_GARMENT_NOUN_PATTERN = re.compile(
    r"\b(?:(?P<head>hat|cap|beanie|beret|headband)s?"
    r"|(?P<legs>shorts|(?:jean|pant|sweatpant|trouser|chino|jogger|legging|skirt|culotte)s?)"
    r"|(?:top|tee|shirt|sweatshirt|blouse|tank|bra|sweater|hoodie|jacket|coat|vest|dress"
    r"|jumpsuit|bodysuit|sleeve|bag|belt)s?)\b",
    re.IGNORECASE,
)


@dataclass(frozen=True)
class Silhouette:
    mask: Mask
    row_positions: FloatArray
    """The position of each image row on the subject, shaped (height, 1)."""

    @property
    def is_cropped_at_top(self) -> bool:
        return bool(self.mask[0].mean() > 0.12)

    @property
    def cut_mask(self) -> Mask:
        """The pixels at which the frame cuts through the subject."""
        cut_mask = self.mask.copy()
        cut_mask[1:-1, 1:-1] = False
        return cut_mask

    @property
    def top_mask(self) -> Mask:
        """The pixels at the height of a model's head and neck."""
        return self.mask & (self.row_positions < 0.22)

    @property
    def has_narrow_top(self) -> bool:
        row_widths = self.mask.sum(axis=1, keepdims=True)
        return bool(row_widths[self.row_positions < 0.14].max() < 0.65 * row_widths.max())

    @property
    def is_bottle(self) -> bool:
        """Whether the subject is upright, with a straight-sided cap no wider than its body."""
        row_widths = self.mask.sum(axis=1, keepdims=True)
        cap = row_widths[(self.row_positions > 0.06) & (self.row_positions < 0.3)]
        body = row_widths[(self.row_positions > 0.6) & (self.row_positions < 0.85)]
        height = np.count_nonzero((self.row_positions >= 0) & (self.row_positions < 1))
        if self.is_cropped_at_top or height < max(16, 1.1 * row_widths.max()):
            return False
        return bool(np.ptp(cap) <= 1 + 0.2 * cap.mean() and cap.mean() <= 1.05 * body.mean())


def build_silhouette(subject: FloatArray) -> Silhouette:
    row_sums = subject.sum(axis=1)
    # A hanger, a strap or a stray hair does not extend the subject.
    top, bottom = np.flatnonzero(row_sums >= 0.12 * row_sums.max())[[0, -1]]
    row_positions = (np.arange(len(subject)) - top) / (bottom - top + 1)
    return Silhouette(subject > 0.25, row_positions[:, np.newaxis])


def compute_depths(mask: Mask) -> FloatArray:
    """Return each pixel's distance to the outside of `mask`, as a fraction of the largest."""
    distances = cv2.distanceTransform(np.pad(mask, 1).astype(np.uint8), cv2.DIST_L2, 3)[1:-1, 1:-1]
    return np.asarray(distances / max(float(distances.max()), 1))


def compute_position_weights(
    silhouette: Silhouette, category: str | None, title: str | None
) -> FloatArray:
    """Favor the product's expected height, and thick parts over limbs, straps and handles."""
    depth_weights = np.interp(compute_depths(silhouette.mask), [0, 0.05, 0.65], [0.05, 0.2, 1])
    # A lipstick's color is at its top and a foundation's below. Painted nails can be anywhere.
    is_on_hand = (
        category == "nail_polish" and silhouette.cut_mask.any() and not silhouette.is_bottle
    )
    if category == "makeup" or is_on_hand:
        return depth_weights
    offsets = silhouette.row_positions - _select_product_position(silhouette, category, title)
    row_weights = 0.03 + np.exp(-0.5 * (offsets / _POSITION_SIGMA) ** 2)
    return np.asarray(row_weights * depth_weights)


def _select_product_position(
    silhouette: Silhouette, category: str | None, title: str | None
) -> float:
    if category == "nail_polish":
        return _BOTTLE_POSITION
    garment_nouns = list(_GARMENT_NOUN_PATTERN.finditer(title or ""))
    body_part = garment_nouns[-1].lastgroup if garment_nouns else None
    if category in (None, "clothing", "accessories") and body_part == "head":
        return _HEAD_POSITION
    if silhouette.is_cropped_at_top:
        return _FOOT_POSITION if category == "shoes" else _CROPPED_WAIST_POSITION
    if category in (None, "clothing") and body_part == "legs":
        return _LEG_POSITION
    return _CHEST_POSITION
