"""Ingest the demo stores with the operator's own commands, in one process to start them once.

The argument is a JSON list of `{slug, name, format, feedUrl}`.
"""

import json
import sys
from urllib.parse import urljoin

from huelark.catalog.models import Retailer
from huelark.catalog.repository import find_retailer
from huelark.cli import app
from huelark.database import create_session
from huelark.products.models import Product
from sqlalchemy import select
from sqlalchemy.orm import Session


def run_command(*arguments: str) -> None:
    if exit_code := app(arguments, standalone_mode=False):
        sys.exit(exit_code)


def has_products_at_origin(session: Session, retailer: Retailer, url: str) -> bool:
    query = select(Product.id).where(
        Product.retailer_id == retailer.id, Product.image_url.startswith(urljoin(url, "/"))
    )
    return session.scalar(query.limit(1)) is not None


def seed_store(store: dict[str, str]) -> None:
    """Skip a store that is already seeded, unless a new DEV_HOST changed its address."""
    with create_session() as session:
        retailer = find_retailer(session, store["slug"])
        if retailer and has_products_at_origin(session, retailer, store["feedUrl"]):
            return

    options = ("--name", store["name"], "--format", store["format"], "--source", store["feedUrl"])
    run_command("retailers", "update" if retailer else "add", store["slug"], *options)
    run_command("catalog", "sync", store["slug"], "--inline")


if __name__ == "__main__":
    for demo_store in json.loads(sys.argv[1]):
        seed_store(demo_store)
