"""Translates a CIEDE2000 cutoff into DIN99o ranges that hold every color within it.

The squared difference is a lightness term plus a chromatic term, neither of them negative, so
each axis can be bounded with the other term at zero. docs/search.md has the measurements behind
the constants, which `python -m benchmarks.search.bounds` repeats.
"""

import numpy as np

from huelark.color.conversion import FloatArray
from huelark.color.difference import compute_delta_e
from huelark.color.din99o import (
    convert_din99o_to_lab,
    convert_lab_to_din99o,
    convert_lightness_to_din99o,
)

# A region is a range along each of these. The diagonals halve the candidates around blues, whose
# regions are long and tilted.
AXIS_NAMES = ("l", "a", "b", "a_plus_b", "a_minus_b")
AXIS_VECTORS = np.array([[1, 0, 0], [0, 1, 0], [0, 0, 1], [0, 1, 1], [0, 1, -1]], dtype=float)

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


def project_onto_axes(points: FloatArray) -> FloatArray:
    """Turn DIN99o points into their coordinates along `AXIS_NAMES`."""
    return np.asarray(points @ AXIS_VECTORS.T)


def compute_lightness_ranges(target_labs: FloatArray, cutoffs: FloatArray) -> FloatArray:
    """Return (target, 2) DIN99o lightnesses: the lowest and the highest. This bound is proven."""
    target_weights = 1 + LIGHTNESS_WEIGHT_SLOPE * np.abs(target_labs[:, 0] - 50)
    # The mean lightness moves by half of the difference, which raises the weight further.
    max_differences = cutoffs * target_weights / (1 - LIGHTNESS_WEIGHT_SLOPE * cutoffs / 2)
    return convert_lightness_to_din99o(target_labs[:, [0]] + np.outer(max_differences, [-1, 1]))


def compute_chromatic_ranges(target_labs: FloatArray, cutoffs: FloatArray) -> FloatArray:
    """Return (target, axis, 2) ranges for the axes after lightness. This bound is measured.

    It samples a whole disk and not only an outline because, around blues, the region grows thin
    curved arms and separate islands.
    """
    # The dimensions are (target, sample, channel).
    labs, radii = target_labs[:, np.newaxis], cutoffs[:, np.newaxis, np.newaxis]
    centers = convert_lab_to_din99o(labs)
    offsets = radii * SAMPLE_OFFSETS
    delta_es = compute_delta_e(labs, convert_din99o_to_lab(centers + offsets))

    # Move the samples near the region's edge onto it, and collapse the distant ones.
    scales = radii / delta_es[..., np.newaxis]
    scales = np.where(scales < 1 / SAMPLE_TOLERANCE, 0, np.minimum(scales, SAMPLE_TOLERANCE))
    edge_points = centers + SAFETY_FACTOR * scales * offsets
    # (target, axis, sample), because NumPy reduces the last dimension fastest.
    coordinates = AXIS_VECTORS[1:] @ edge_points.swapaxes(1, 2)
    return np.stack([coordinates.min(axis=-1), coordinates.max(axis=-1)], axis=-1)


def compute_match_bounds(target_labs: FloatArray, cutoffs: FloatArray) -> FloatArray:
    """Return (target, axis, 2) lower and upper bounds. `cutoffs` must be positive."""
    lightness_ranges = compute_lightness_ranges(target_labs, cutoffs)[:, np.newaxis]
    return np.concatenate(
        [lightness_ranges, compute_chromatic_ranges(target_labs, cutoffs)], axis=1
    )


def compute_cube_bounds(point: FloatArray, radii: FloatArray) -> FloatArray:
    """Return (radius, axis, 2) bounds of cubes around a DIN99o point."""
    unit_bounds = np.outer([1, 1, 1, 2, 2], [-1, 1])
    offsets: FloatArray = np.multiply.outer(radii, unit_bounds)
    return project_onto_axes(point)[:, np.newaxis] + offsets


def contains_bounds(outer: FloatArray, inner: FloatArray) -> bool:
    """Compare two (axis, 2) arrays of lower and upper bounds."""
    return bool((outer[:, 0] <= inner[:, 0]).all() and (inner[:, 1] <= outer[:, 1]).all())
