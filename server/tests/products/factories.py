from decimal import Decimal
from uuid import uuid4

from sqlalchemy import insert

from huelark.catalog.models import Retailer
from huelark.products.color_index import rebuild_color_groups
from huelark.products.models import Product
from huelark.products.taxonomy import Category


def create_retailer(session, slug):
    retailer = Retailer(slug=slug, name=slug.title())
    session.add(retailer)
    session.flush()
    return retailer


def build_product(color_hex, **overrides):
    return {
        "external_id": uuid4().hex,
        "title": "Silk tie",
        "price_amount": Decimal("39.50"),
        "currency": "USD",
        "image_url": "https://shop.example/tie.jpg",
        "product_url": "https://shop.example/tie",
        "color_hex": color_hex,
        "category": Category.CLOTHING,
        "department": None,
        **overrides,
    }


def create_catalog(session, slug, products):
    """Create a retailer whose `products`, from `build_product`, are searchable."""
    retailer = create_retailer(session, slug)
    session.connection().execute(
        insert(Product), [{**product, "retailer_id": retailer.id} for product in products]
    )
    rebuild_color_groups(session, retailer.id)
    return retailer
