"""Recognizes a cosmetic by its outline, for a product that has no category."""

import numpy as np

from huelark.catalog.image_color.silhouette import Silhouette

# As a fraction of the tube's width. A bullet is cut at a slant, so its tip is off its axis, whereas
# a cap, a head and a hanger are centered.
_MIN_BULLET_TIP_OFFSET = 0.12
_MAX_BULLET_WIDTH_PER_HEIGHT = 0.3
# In pixels. The slant of a smaller subject is not resolved.
_MIN_LIPSTICK_HEIGHT = 32


def infer_cosmetic_category(silhouette: Silhouette) -> str | None:
    if _is_lipstick(silhouette):
        return "makeup"
    return "nail_polish" if silhouette.is_bottle else None


def _is_lipstick(silhouette: Silhouette) -> bool:
    """Return whether the subject's top is a slanted tip on a narrow, straight, upright tube."""
    positions = silhouette.row_positions[:, 0]
    rows = silhouette.mask[(positions >= 0) & (positions < 1)]
    if silhouette.cut_mask.any() or len(rows) < _MIN_LIPSTICK_HEIGHT:
        return False
    # Further down, the case widens or its cap stands beside it.
    tube_rows = rows[len(rows) // 5 : len(rows) // 3]
    widths = tube_rows.sum(axis=1)
    if widths.min() == 0:
        return False
    row_indices, column_indices = np.nonzero(silhouette.mask)
    tip_columns = column_indices[row_indices < row_indices[0] + len(rows) // 20]
    centers = tube_rows @ np.arange(tube_rows.shape[1]) / widths
    is_straight = np.ptp(centers) <= 1.5 and np.ptp(widths) <= 0.35 * widths.max()
    return bool(
        is_straight
        and widths.max() <= _MAX_BULLET_WIDTH_PER_HEIGHT * len(rows)
        and abs(tip_columns.mean() - centers.mean()) >= _MIN_BULLET_TIP_OFFSET * widths.min()
    )
