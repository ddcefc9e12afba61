from sqlalchemy import delete, select, text, update

from huelark.products.color_index import rebuild_color_groups
from huelark.products.models import ColorGroup, Product
from tests.products.factories import build_product, create_catalog

BLACK, WHITE = "#000000", "#FFFFFF"


def list_groups(session):
    columns = select(ColorGroup.color_hex, ColorGroup.product_count)
    return session.execute(columns.order_by(ColorGroup.first_product_id)).all()


def test_products_of_one_color_share_a_group(session):
    create_catalog(session, "acme", map(build_product, [BLACK, WHITE, BLACK]))

    assert list_groups(session) == [(BLACK, 2), (WHITE, 1)]


def test_rebuild_follows_a_changed_color(session):
    retailer = create_catalog(session, "acme", map(build_product, [BLACK, WHITE]))
    session.execute(update(Product).values(color_hex=WHITE))

    rebuild_color_groups(session, retailer.id)

    assert list_groups(session) == [(WHITE, 2)]


def test_rebuild_removes_only_the_groups_of_its_retailer(session):
    retailer = create_catalog(session, "acme", [build_product(BLACK)])
    create_catalog(session, "birch", [build_product(WHITE)])
    session.execute(delete(Product))

    rebuild_color_groups(session, retailer.id)

    assert list_groups(session) == [(WHITE, 1)]


def test_rebuild_does_not_rewrite_an_unchanged_group(session):
    retailer = create_catalog(session, "acme", [build_product(BLACK)])
    select_row_location = text("SELECT ctid FROM color_groups")
    original_location = session.scalar(select_row_location)

    rebuild_color_groups(session, retailer.id)

    assert session.scalar(select_row_location) == original_location
