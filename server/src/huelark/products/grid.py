"""Lets a B-tree answer range queries in DIN99o.

The (lightness, a) plane is cut into square cells and the index is sorted by (cell, b), so a region
is one range scan per cell that it overlaps. Changing a constant requires regrouping all products.
"""

import math
from typing import NamedTuple

import numpy as np

from huelark.color.conversion import FloatArray
from huelark.products.bounds import AXIS_NAMES

CELL_SIZE = 3
CELLS_PER_ROW = 100

GridRegion = dict[str, float | list[int]]
"""The `cells` to scan, and `min_<axis>` and `max_<axis>` for each of `AXIS_NAMES`."""


class GridPoint(NamedTuple):
    cell: int
    din99o_l: float
    din99o_a: float
    din99o_b: float


def compute_cell(row: int, column: int) -> int:
    return row * CELLS_PER_ROW + column


def list_cells(min_l: float, max_l: float, min_a: float, max_a: float) -> list[int]:
    rows = range(math.floor(min_l / CELL_SIZE), math.floor(max_l / CELL_SIZE) + 1)
    columns = range(math.floor(min_a / CELL_SIZE), math.floor(max_a / CELL_SIZE) + 1)
    return [compute_cell(row, column) for row in rows for column in columns]


def locate_points(points: FloatArray) -> list[GridPoint]:
    rows, columns = np.floor(points[:, :2] / CELL_SIZE).astype(int).T.tolist()
    return list(map(GridPoint, map(compute_cell, rows, columns), *points.T.tolist()))


def locate_region(bounds: FloatArray) -> GridRegion:
    """Describe (axis, 2) lower and upper `bounds` for the SQL in `repository`."""
    ranges = dict(zip(AXIS_NAMES, bounds.tolist(), strict=True))
    region: GridRegion = {"cells": list_cells(*ranges["l"], *ranges["a"])}
    for axis, (lower, upper) in ranges.items():
        region[f"min_{axis}"], region[f"max_{axis}"] = lower, upper
    return region
