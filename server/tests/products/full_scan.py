"""The definition of a correct search result, computed with no index or color group table."""

from collections import Counter

from sqlalchemy import select

from huelark.catalog.models import Retailer
from huelark.color.conversion import convert_hex_to_lab, convert_hexes_to_lab
from huelark.color.difference import compute_delta_e
from huelark.products.models import Product


class FullScan:
    def __init__(self, session):
        self.products = session.execute(
            select(
                Product.id,
                Product.retailer_id,
                Retailer.slug,
                Product.color_hex,
                Product.category,
                Product.department,
            )
            .join(Retailer, Retailer.id == Product.retailer_id)
            .order_by(Product.id)
        ).all()
        self.labs = convert_hexes_to_lab(product.color_hex for product in self.products)

    def rank_product_ids(self, color_hex, retailers=(), categories=(), department=None):
        delta_es = compute_delta_e(convert_hex_to_lab(color_hex), self.labs).tolist()
        lowest_ids = {}
        matches = []
        for product, delta_e in zip(self.products, delta_es, strict=True):
            if (
                delta_e <= 12
                and (not retailers or product.slug in retailers)
                and (not categories or product.category in categories)
                and (not department or product.department in (department, None))
            ):
                lowest_similar_id = lowest_ids.setdefault(product[1:], product.id)
                matches.append(
                    (round(delta_e, 1), product.retailer_id, lowest_similar_id, product.id)
                )

        turn_counts = Counter()
        ranking = []
        for delta_e, retailer_id, _, product_id in sorted(matches):
            turn_counts[delta_e, retailer_id] += 1
            ranking.append((delta_e, turn_counts[delta_e, retailer_id], retailer_id, product_id))
        return [str(product_id) for *_, product_id in sorted(ranking)]
