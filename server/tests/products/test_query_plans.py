"""PostgreSQL may switch a prepared statement to a generic plan after five executions."""

import pytest
from sqlalchemy import text

from huelark.products.color_index import analyze_search_tables
from tests.products.factories import build_product, create_catalog

SEARCH_COUNT = 20
SELECT_PLAN_COUNTS = text("""
    SELECT sum(custom_plans) AS custom, sum(generic_plans) AS generic
    FROM pg_prepared_statements WHERE statement LIKE '%din99o_b BETWEEN%'
""")


@pytest.fixture
def count_plans(committing_client, committing_session):
    """Repeat a search on a new connection, and count the plans of its index scans."""
    create_catalog(committing_session, "acme", [build_product("#3366CC")])
    analyze_search_tables(committing_session)
    committing_session.commit()
    engine = committing_client.app.state.snapshot_engine
    committing_client.portal.call(engine.dispose)

    async def select_plan_counts():
        async with engine.connect() as connection:
            return (await connection.execute(SELECT_PLAN_COUNTS)).one()

    def repeat_search(**filters):
        for _ in range(SEARCH_COUNT):
            committing_client.get("/products", params={"colors": "3366CC"} | filters)
        return committing_client.portal.call(select_plan_counts)

    return repeat_search


def test_unfiltered_search_reuses_a_generic_plan(count_plans):
    assert count_plans().generic > 0


@pytest.mark.parametrize("filters", [{"retailers": "acme"}, {"categories": "clothing"}])
def test_filtered_search_is_planned_from_its_values(count_plans, filters):
    plan_counts = count_plans(**filters)

    assert plan_counts.custom > 0
    assert plan_counts.generic == 0
