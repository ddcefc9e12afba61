from sqlalchemy import delete

from huelark.catalog.models import Retailer
from huelark.products import repository
from tests.products.factories import build_product, create_catalog


def test_search_is_unaffected_by_a_commit_between_its_statements(
    committing_client, committing_session, monkeypatch
):
    create_catalog(committing_session, "acme", [build_product("#3366CC")])
    committing_session.commit()
    load_products = repository.load_products

    def remove_retailer_then_load(*arguments):
        committing_session.execute(delete(Retailer))
        committing_session.commit()
        return load_products(*arguments)

    monkeypatch.setattr(repository, "load_products", remove_retailer_then_load)

    (section,) = committing_client.get("/products?colors=3366CC").json()["sections"]

    assert [product["retailer"] for product in section["products"]] == ["Acme"]
