"""The color search. Its results equal those of a CIEDE2000 scan of the whole catalog."""

from itertools import chain

import numpy as np
from sqlalchemy.orm import Session

from huelark.color.conversion import FloatArray, convert_hexes_to_lab
from huelark.color.din99o import convert_lab_to_din99o
from huelark.products import repository
from huelark.products.bounds import compute_cube_bounds, compute_match_bounds
from huelark.products.grid import locate_region
from huelark.products.limits import MAX_PAGE_DEPTH
from huelark.products.ranking import (
    RankedProduct,
    compute_candidate_delta_es,
    estimate_cutoff,
    rank_products,
)
from huelark.products.repository import Filters
from huelark.products.schemas import Product, ProductQuery, Section

# Half-widths, in DIN99o, of the cubes in which to look for a page's worth of nearby products.
PROBE_RADII = np.array([0.25, 0.5, 1, 2, 4, 8])


def search_products(session: Session, query: ProductQuery) -> list[Section]:
    """Return a section per color. `session` must read one snapshot across its statements."""
    target_labs = convert_hexes_to_lab(query.colors)
    filters = resolve_filters(session, query)
    page_end = query.offset + query.limit
    # One product past the page tells whether a next page exists.
    ranks = slice(query.offset, page_end + 1)

    cutoffs = estimate_cutoffs(session, target_labs, ranks.stop, filters)
    rankings = rank_matches(session, target_labs, cutoffs, ranks, filters)
    pages = load_pages(session, [ranking[: query.limit] for ranking in rankings])

    next_page = query.page + 1 if page_end < MAX_PAGE_DEPTH else None
    return [
        Section(
            color_hex=color_hex,
            products=products,
            next_page=next_page if len(ranking) > query.limit else None,
        )
        for color_hex, ranking, products in zip(query.colors, rankings, pages, strict=True)
    ]


def resolve_filters(session: Session, query: ProductQuery) -> Filters:
    # Ids are looked up first because the planner can estimate a filter's size only from values.
    retailer_ids = (
        repository.find_retailer_ids(session, query.retailers) if query.retailers else None
    )
    return Filters(retailer_ids, query.categories or None, query.department)


def estimate_cutoffs(
    session: Session, target_labs: FloatArray, product_count: int, filters: Filters
) -> FloatArray:
    """Per color, find a difference within which the best `product_count` products must lie."""
    probes_by_color = [
        [locate_region(bounds) for bounds in compute_cube_bounds(point, PROBE_RADII)]
        for point in convert_lab_to_din99o(target_labs)
    ]
    nearby_by_color = repository.find_nearby_groups(
        session, probes_by_color, product_count, filters
    )
    delta_es_by_color = compute_candidate_delta_es(target_labs, nearby_by_color)
    return np.array(
        [
            estimate_cutoff(nearby, delta_es, product_count)
            for nearby, delta_es in zip(nearby_by_color, delta_es_by_color, strict=True)
        ]
    )


def rank_matches(
    session: Session, target_labs: FloatArray, cutoffs: FloatArray, ranks: slice, filters: Filters
) -> list[list[RankedProduct]]:
    """Per color, fetch every group that can be within its cutoff and rank them exactly."""
    regions = [locate_region(bounds) for bounds in compute_match_bounds(target_labs, cutoffs)]
    groups_by_color = repository.find_groups_in_regions(session, regions, filters)
    delta_es_by_color = compute_candidate_delta_es(target_labs, groups_by_color)
    return [
        rank_products(groups, delta_es, cutoff, ranks)
        for groups, delta_es, cutoff in zip(
            groups_by_color, delta_es_by_color, cutoffs, strict=True
        )
    ]


def load_pages(session: Session, pages: list[list[RankedProduct]]) -> list[list[Product]]:
    rows = iter(repository.load_products(session, list(chain.from_iterable(pages))))
    return [[Product(**next(rows), delta_e=ranked.delta_e) for ranked in page] for page in pages]
