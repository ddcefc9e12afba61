"""Translates a CIEDE2000 cutoff into a DIN99o box that holds every color within it.

The squared difference is a lightness term plus a chromatic term, neither of them negative, so
each axis can be bounded with the other term at zero. docs/search.md has the measurements behind
the constants, which `python -m benchmarks.search.bounds` repeats.
"""

import numpy as np

from huelark.color.conversion import FloatArray
from huelark.color.difference import compute_delta_e
from huelark.color.din99o import convert_din99o_to_lab, convert_lab_to_din99o

# CIEDE2000 divides a lightness difference by at most 1 + slope × |mean lightness − 50|.
LIGHTNESS_WEIGHT_SLOPE = 0.015

SAMPLE_COUNT = 512
SAMPLE_RADIUS = 3.5
"""In cutoffs. No sRGB color is farther in DIN99o than this many times its difference."""
SAMPLE_TOLERANCE = 1.25
"""How far, as a ratio, a sample may be moved to the region's edge."""
SAFETY_FACTOR = 1.12


def create_disk_samples(count: int) -> FloatArray:
    """Spread DIN99o offsets evenly over the chromatic unit disk, on Vogel's spiral."""
    indices = np.arange(count)
    plane = np.sqrt((indices + 0.5) / count) * np.exp(1j * np.pi * (3 - np.sqrt(5)) * indices)
    return np.stack([np.zeros(count), plane.real, plane.imag], axis=-1)


SAMPLE_OFFSETS = SAMPLE_RADIUS * create_disk_samples(SAMPLE_COUNT)


def compute_lightness_range(target_lab: FloatArray, cutoff: float) -> FloatArray:
    """Return the lowest and highest DIN99o lightness within `cutoff`. This bound is proven."""
    target_weight = 1 + LIGHTNESS_WEIGHT_SLOPE * abs(target_lab[0] - 50)
    # The mean lightness moves by half of the difference, which raises the weight further.
    max_difference = cutoff * target_weight / (1 - LIGHTNESS_WEIGHT_SLOPE * cutoff / 2)
    offset = np.array([max_difference, 0, 0])
    return convert_lab_to_din99o(np.stack([target_lab - offset, target_lab + offset]))[:, 0]


def compute_chromatic_range(target_lab: FloatArray, cutoff: float) -> FloatArray:
    """Return the lowest and highest DIN99o (a, b) within `cutoff`. This bound is measured.

    It samples a whole disk and not only an outline because, around blues, the region grows thin
    curved arms and separate islands.
    """
    center = convert_lab_to_din99o(target_lab)
    offsets = cutoff * SAMPLE_OFFSETS
    scales = cutoff / compute_delta_e(target_lab, convert_din99o_to_lab(center + offsets))
    is_near = scales >= 1 / SAMPLE_TOLERANCE
    edge_offsets = offsets[is_near, 1:] * np.minimum(scales[is_near, np.newaxis], SAMPLE_TOLERANCE)
    extents = np.stack([edge_offsets.min(axis=0), edge_offsets.max(axis=0)])
    return np.asarray(center[1:] + SAFETY_FACTOR * extents)


def compute_bounding_box(target_lab: FloatArray, cutoff: float) -> FloatArray:
    """Return the box's lower and upper corner as a (2, 3) array. `cutoff` must be positive."""
    return np.column_stack(
        [compute_lightness_range(target_lab, cutoff), compute_chromatic_range(target_lab, cutoff)]
    )
