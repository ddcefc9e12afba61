"""The color search. Its results equal those of a CIEDE2000 scan of the whole catalog."""

from itertools import chain, islice
from typing import NamedTuple

import numpy as np
from pydantic import TypeAdapter
from sqlalchemy import Connection

from huelark.color.conversion import FloatArray, convert_hexes_to_lab
from huelark.color.din99o import convert_lab_to_din99o
from huelark.products import repository
from huelark.products.bounds import compute_cube_bounds, compute_match_bounds, contains_bounds
from huelark.products.grid import locate_region
from huelark.products.limits import MAX_PAGE_DEPTH
from huelark.products.ranking import (
    Candidates,
    RankedProduct,
    compute_candidate_delta_es,
    estimate_cutoff,
    rank_products,
)
from huelark.products.repository import Filters
from huelark.products.schemas import Product, ProductQuery, Section

# Half-widths, in DIN99o, of the cubes in which to look for a page's worth of nearby products.
PROBE_RADII = np.array([0.3, 0.6, 1, 1.5, 2.2, 3.3, 5, 8])
# A cube with this many products beyond the page usually holds every match, which saves a
# statement. The colors of a request share that statement, so they divide the surplus.
PROBE_SURPLUS_COUNT = 100

# Validates a list in half the time that constructing each product takes.
PRODUCT_LIST_ADAPTER = TypeAdapter(list[Product])


class Neighborhood(NamedTuple):
    """Every group inside `bounds`, with its difference from the target color."""

    bounds: FloatArray
    groups: Candidates
    delta_es: FloatArray


def search_products(connection: Connection, query: ProductQuery) -> list[Section]:
    """Return a section per color. `connection` must read one snapshot across its statements."""
    target_labs = convert_hexes_to_lab(query.colors)
    filters = resolve_filters(connection, query)
    if query.retailers or query.categories:
        repository.force_custom_plans(connection)
    page_end = query.offset + query.limit
    # One product past the page tells whether a next page exists.
    ranks = slice(query.offset, page_end + 1)

    probes = probe_neighborhoods(connection, target_labs, ranks.stop, filters)
    cutoffs = [estimate_cutoff(probe.groups, probe.delta_es, ranks.stop) for probe in probes]
    match_bounds = compute_match_bounds(target_labs, np.array(cutoffs))
    neighborhoods = widen_neighborhoods(connection, target_labs, probes, match_bounds, filters)
    rankings = [
        rank_products(neighborhood.groups, neighborhood.delta_es, cutoff, ranks)
        for neighborhood, cutoff in zip(neighborhoods, cutoffs, strict=True)
    ]
    pages = load_pages(connection, [ranking[: query.limit] for ranking in rankings])

    next_page = query.page + 1 if page_end < MAX_PAGE_DEPTH else None
    return [
        Section(
            color_hex=color_hex,
            products=products,
            next_page=next_page if len(ranking) > query.limit else None,
        )
        for color_hex, ranking, products in zip(query.colors, rankings, pages, strict=True)
    ]


def resolve_filters(connection: Connection, query: ProductQuery) -> Filters:
    # Ids are looked up first because the planner can estimate a filter's size only from values.
    retailer_ids = (
        repository.find_retailer_ids(connection, query.retailers) if query.retailers else None
    )
    return Filters(retailer_ids, query.categories or None, query.department)


def probe_neighborhoods(
    connection: Connection, target_labs: FloatArray, product_count: int, filters: Filters
) -> list[Neighborhood]:
    """Per color, fetch the smallest cube around it with more than `product_count` products."""
    cubes_by_color = [
        compute_cube_bounds(point, PROBE_RADII) for point in convert_lab_to_din99o(target_labs)
    ]
    rows = repository.find_nearby_groups(
        connection,
        [[locate_region(cube) for cube in cubes] for cubes in cubes_by_color],
        product_count + PROBE_SURPLUS_COUNT // len(target_labs),
        filters,
    )
    bounds = [cubes[index] for cubes, (index, _) in zip(cubes_by_color, rows, strict=True)]
    return create_neighborhoods(target_labs, bounds, [groups for _, groups in rows])


def widen_neighborhoods(
    connection: Connection,
    target_labs: FloatArray,
    probes: list[Neighborhood],
    match_bounds: FloatArray,
    filters: Filters,
) -> list[Neighborhood]:
    """Replace each probe that does not contain its `match_bounds` with the groups inside them."""
    indices = [
        index
        for index, probe in enumerate(probes)
        if not contains_bounds(probe.bounds, match_bounds[index])
    ]
    if not indices:
        return probes

    bounds = list(match_bounds[indices])
    groups = repository.find_groups_in_regions(
        connection, list(map(locate_region, bounds)), filters
    )
    widened = create_neighborhoods(target_labs[indices], bounds, groups)
    widened_by_index = dict(zip(indices, widened, strict=True))
    return [widened_by_index.get(index, probe) for index, probe in enumerate(probes)]


def create_neighborhoods(
    target_labs: FloatArray, bounds: list[FloatArray], groups: list[Candidates]
) -> list[Neighborhood]:
    return list(map(Neighborhood, bounds, groups, compute_candidate_delta_es(target_labs, groups)))


def load_pages(connection: Connection, pages: list[list[RankedProduct]]) -> list[list[Product]]:
    rows = repository.load_products(connection, list(chain.from_iterable(pages)))
    products = iter(PRODUCT_LIST_ADAPTER.validate_python(rows))
    return [list(islice(products, len(page))) for page in pages]
