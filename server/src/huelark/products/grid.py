"""Lets a B-tree answer box queries in DIN99o.

The (lightness, a) plane is cut into square cells and the index is sorted by (cell, b), so a box
is one range scan per cell that it overlaps. Changing a constant requires regrouping all products.
"""

import math
from typing import TypedDict

from huelark.color.conversion import FloatArray

CELL_SIZE = 3
CELLS_PER_ROW = 100


class GridBox(TypedDict):
    cells: list[int]
    min_l: float
    min_a: float
    min_b: float
    max_l: float
    max_a: float
    max_b: float


def list_cells(min_l: float, min_a: float, max_l: float, max_a: float) -> list[int]:
    rows = range(math.floor(min_l / CELL_SIZE), math.floor(max_l / CELL_SIZE) + 1)
    columns = range(math.floor(min_a / CELL_SIZE), math.floor(max_a / CELL_SIZE) + 1)
    return [row * CELLS_PER_ROW + column for row in rows for column in columns]


def locate_point(point: FloatArray) -> dict[str, float]:
    """Return the position columns of a color group at a DIN99o point."""
    lightness, a, b = point.tolist()
    (cell,) = list_cells(lightness, a, lightness, a)
    return {"cell": cell, "din99o_l": lightness, "din99o_a": a, "din99o_b": b}


def locate_box(lower_corner: FloatArray, upper_corner: FloatArray) -> GridBox:
    min_l, min_a, min_b = lower_corner.tolist()
    max_l, max_a, max_b = upper_corner.tolist()
    return GridBox(
        cells=list_cells(min_l, min_a, max_l, max_a),
        min_l=min_l,
        min_a=min_a,
        min_b=min_b,
        max_l=max_l,
        max_a=max_a,
        max_b=max_b,
    )
