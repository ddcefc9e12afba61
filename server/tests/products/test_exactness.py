"""Seeded property tests: the indexed search equals a scan of the whole catalog."""

import numpy as np
import pytest
from hypothesis import example, given, settings
from hypothesis import strategies as st
from sqlalchemy.orm import Session

from huelark.color.conversion import convert_rgb_to_hex
from huelark.database import get_engine
from huelark.products.color_index import analyze_search_tables
from huelark.products.schemas import ProductQuery
from huelark.products.service import search_products
from huelark.products.taxonomy import Category, Department
from tests.products.factories import build_product, create_catalog
from tests.products.full_scan import FullScan

PRODUCT_COUNTS = {"large": 9000, "medium": 2500, "small": 400, "tiny": 20}
CATEGORIES = ["clothing", "shoes", "fabric"]
BLACK, GRAY, NAVY = "#000000", "#808080", "#1F2A44"


def draw_color(random):
    """Draw duplicates of one color, two dense clusters and a sparse rest with no bright green."""
    kind = random.choice(["black", "gray", "navy", "sparse"])
    if kind == "black":
        return BLACK
    if kind == "sparse":
        return convert_rgb_to_hex(random.uniform(0, [255, 190, 255]))
    return convert_rgb_to_hex(random.normal([128, 128, 128] if kind == "gray" else [31, 42, 68], 4))


@pytest.fixture(scope="module")
def catalog(database_url):
    random = np.random.default_rng(2005)
    with Session(get_engine()) as session:
        for slug, product_count in PRODUCT_COUNTS.items():
            products = [
                build_product(
                    draw_color(random),
                    category=Category(random.choice(CATEGORIES, p=[0.8, 0.18, 0.02])),
                    department=[*Department, None][random.integers(4)],
                )
                for _ in range(product_count)
            ]
            create_catalog(session, slug, products)
        analyze_search_tables(session)
        yield session, FullScan(session)


colors = st.one_of(
    st.sampled_from([BLACK, GRAY, NAVY, "#FFFFFF", "#00FF00", "#0000FF"]),
    st.binary(min_size=3, max_size=3).map(lambda channels: f"#{channels.hex()}"),
)


@st.composite
def draw_queries(draw):
    limit = draw(st.sampled_from([1, 7, 24, 100]))
    return ProductQuery(
        colors=draw(st.lists(colors, min_size=1, max_size=4)),
        limit=limit,
        page=draw(st.integers(1, 3) | st.integers(1, 2400 // limit)),
        retailers=draw(st.just([]) | st.lists(st.sampled_from(list(PRODUCT_COUNTS)), max_size=2)),
        categories=draw(st.just([]) | st.lists(st.sampled_from(CATEGORIES), max_size=2)),
        department=draw(st.none() | st.sampled_from(Department)),
    )


@settings(max_examples=300, derandomize=True, deadline=None)
@given(query=draw_queries())
@example(query=ProductQuery(colors=[BLACK, GRAY, NAVY], limit=100, page=24))
@example(
    query=ProductQuery(colors=["#021820", "#234A68", "#7D85FD"], limit=100, retailers=["small"])
)
def test_page_equals_the_full_scan(catalog, query):
    session, full_scan = catalog
    page_end = query.offset + query.limit

    sections = search_products(session.connection(), query)

    for color_hex, section in zip(query.colors, sections, strict=True):
        expected_ids = full_scan.rank_product_ids(
            color_hex, query.retailers, query.categories, query.department
        )
        assert [product.id for product in section.products] == expected_ids[query.offset : page_end]
        assert (section.next_page is not None) == (page_end < min(len(expected_ids), 2400))


@pytest.mark.parametrize("color_hex", [BLACK, NAVY, "#3366CC"])
def test_following_next_page_visits_every_match_once(catalog, color_hex):
    session, full_scan = catalog
    product_ids, page = [], 1

    while page is not None:
        query = ProductQuery(colors=[color_hex], page=page, retailers=["medium,small"])
        (section,) = search_products(session.connection(), query)
        product_ids += [product.id for product in section.products]
        page = section.next_page

    assert len(product_ids) > 24
    assert product_ids == full_scan.rank_product_ids(color_hex, retailers=["medium", "small"])
