"""Computes a page from color groups and their product counts, without reading any product."""

from dataclasses import dataclass
from typing import NamedTuple

import numpy as np
from numpy.typing import NDArray

from huelark.color.conversion import FloatArray, convert_hexes_to_lab
from huelark.color.difference import compute_delta_e
from huelark.products.limits import MAX_DELTA_E

IntArray = NDArray[np.int64]

DELTA_E_DECIMALS = 1
ROUNDING_RADIUS = 0.5 * 10**-DELTA_E_DECIMALS


@dataclass(frozen=True)
class Candidates:
    """Color groups, as parallel columns."""

    group_ids: IntArray
    retailer_ids: IntArray
    product_counts: IntArray
    color_hexes: str
    """Concatenated `#RRGGBB` values."""


class RankedProduct(NamedTuple):
    group_id: int
    index_in_group: int
    delta_e: float


def compute_candidate_delta_es(
    target_labs: FloatArray, candidates_by_color: list[Candidates]
) -> list[FloatArray]:
    """Compare each target with its candidates, in one call because its overhead dominates."""
    group_counts = [len(candidates.group_ids) for candidates in candidates_by_color]
    labs = convert_hexes_to_lab(candidates.color_hexes for candidates in candidates_by_color)
    delta_es = compute_delta_e(np.repeat(target_labs, group_counts, axis=0), labs)
    return np.split(delta_es, np.cumsum(group_counts)[:-1])


def estimate_cutoff(candidates: Candidates, delta_es: FloatArray, product_count: int) -> float:
    """Return a difference that the best `product_count` matches cannot exceed.

    Any candidates give a valid cutoff, and nearer ones give a tighter one.
    """
    order = delta_es.argsort()
    last_index = np.searchsorted(candidates.product_counts[order].cumsum(), product_count)
    if last_index == len(order):
        return MAX_DELTA_E
    # Every product that rounds to the same value competes for the last rank.
    last_delta_e = float(delta_es[order[last_index]].round(DELTA_E_DECIMALS))
    return min(last_delta_e + ROUNDING_RADIUS, MAX_DELTA_E)


def number_within_runs(*sorted_keys: FloatArray | IntArray) -> IntArray:
    """Number the elements of each run of equal keys from zero: a a a b b gives 0 1 2 0 1."""
    indices = np.arange(len(sorted_keys[0]))
    is_run_start = np.zeros(len(indices), dtype=bool)
    for key in sorted_keys:
        is_run_start[1:] |= key[1:] != key[:-1]
    run_starts: IntArray = np.maximum.accumulate(np.where(is_run_start, indices, 0))
    return indices - run_starts


def rank_products(
    candidates: Candidates, exact_delta_es: FloatArray, cutoff: float, ranks: slice
) -> list[RankedProduct]:
    """Return a slice of the ranking of the candidates' products within `cutoff`.

    The order is the rounded difference, then round-robin across retailers, then group and index.
    """
    delta_es = exact_delta_es.round(DELTA_E_DECIMALS)
    retailer_ids, group_ids = candidates.retailer_ids, candidates.group_ids

    groups = np.flatnonzero(exact_delta_es <= cutoff)
    groups = groups[np.lexsort((group_ids[groups], retailer_ids[groups], delta_es[groups]))]
    # One element per product, holding the row of its group in `candidates`.
    rows = np.repeat(groups, np.minimum(candidates.product_counts[groups], ranks.stop))

    turns = number_within_runs(delta_es[rows], retailer_ids[rows])
    page = np.lexsort((retailer_ids[rows], turns, delta_es[rows]))[ranks]
    indices_in_group = number_within_runs(rows)
    return list(
        map(
            RankedProduct,
            group_ids[rows[page]].tolist(),
            indices_in_group[page].tolist(),
            delta_es[rows[page]].tolist(),
        )
    )
