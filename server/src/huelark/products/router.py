from typing import Annotated

from fastapi import APIRouter, Depends, Query, Response

from huelark.database import SnapshotFactoryDependency
from huelark.errors import DatabaseUnavailableError, RateLimitedError, document_errors
from huelark.products import repository, service
from huelark.products.schemas import (
    CategoryList,
    CategoryOption,
    ProductQuery,
    RetailerList,
    RetailerOption,
    SearchResult,
)
from huelark.products.taxonomy import Category
from huelark.rate_limit import limit_search_rate

CACHE_MAX_AGE_SECONDS = 60


async def allow_shared_caching(response: Response) -> None:
    """The catalog is the same for everyone and changes daily. Errors do not get this header."""
    response.headers["Cache-Control"] = f"public, max-age={CACHE_MAX_AGE_SECONDS}"


router = APIRouter(tags=["products"], dependencies=[Depends(allow_shared_caching)])


@router.get(
    "/products",
    dependencies=[Depends(limit_search_rate)],
    responses=document_errors(RateLimitedError, DatabaseUnavailableError),
)
async def search_products(
    query: Annotated[ProductQuery, Query()], snapshots: SnapshotFactoryDependency
) -> SearchResult:
    """Find the products within ΔE2000 12 of each color, closest first."""
    async with snapshots() as connection:
        return SearchResult(sections=await connection.run_sync(service.search_products, query))


@router.get("/retailers", responses=document_errors(DatabaseUnavailableError))
async def list_retailers(snapshots: SnapshotFactoryDependency) -> RetailerList:
    """List the retailers that have products, by name."""
    async with snapshots() as connection:
        rows = await connection.run_sync(repository.list_retailers_with_products)
    return RetailerList(retailers=[RetailerOption.model_validate(row) for row in rows])


@router.get("/categories")
async def list_categories() -> CategoryList:
    """List the product categories, in display order."""
    return CategoryList(
        categories=[
            CategoryOption(slug=category, name=category.display_name) for category in Category
        ]
    )
