"""The ASGI application: `uvicorn huelark.main:app`."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from fastapi.middleware.gzip import GZipMiddleware
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from threadpoolctl import threadpool_limits

from huelark.analysis.router import router as analysis_router
from huelark.catalog.router import router as catalog_router
from huelark.database import create_snapshot_engine, get_engine
from huelark.error_handlers import BodyLimitErrorMiddleware, register_error_handlers
from huelark.errors import (
    ApiError,
    BodyTooLargeError,
    InvalidRequestError,
    MethodNotAllowedError,
    NotFoundError,
    document_errors,
)
from huelark.feedback.router import router as feedback_router
from huelark.health.router import router as health_router
from huelark.products.router import router as products_router
from huelark.sharing.router import router as sharing_router

# The largest legitimate body is a 1024 px JPEG, about 2 MB for noise at quality 100.
MAX_BODY_BYTES = 4 * 1024 * 1024


@asynccontextmanager
async def manage_resources(app: FastAPI) -> AsyncIterator[None]:
    # Fails at start-up on invalid settings. An engine connects on first use.
    engine = get_engine()
    app.state.snapshot_engine = create_snapshot_engine()
    # OpenBLAS's threads spin after each call, which adds half to the CPU time of a wide search.
    with threadpool_limits(limits=1):
        yield
    await app.state.snapshot_engine.dispose()
    engine.dispose()


def create_app() -> FastAPI:
    app = FastAPI(
        title="Huelark API",
        summary="Shop by color across many stores.",
        version=version("huelark"),
        # Swagger UI would load its scripts from a CDN.
        docs=None,
        lifespan=manage_resources,
        generate_unique_id_function=lambda route: route.name,
        responses=document_errors(
            NotFoundError, MethodNotAllowedError, BodyTooLargeError, InvalidRequestError, ApiError
        ),
    )
    register_error_handlers(app)

    # Innermost first. FastAPI's own `max_body_size` would answer outside all of these.
    app.add_middleware(RequestBodyLimitMiddleware, max_body_size=MAX_BODY_BYTES)
    app.add_middleware(BodyLimitErrorMiddleware)
    app.add_middleware(GZipMiddleware, compresslevel=3)
    # Any origin may call: the API is anonymous and uses no cookies.
    app.add_middleware(
        CORSMiddleware,
        allow_origins=["*"],
        allow_methods=["GET", "POST"],
        allow_headers=["*"],
        expose_headers=["Retry-After"],
    )

    app.include_router(health_router)
    app.include_router(products_router)
    app.include_router(analysis_router)
    app.include_router(feedback_router)
    app.include_router(catalog_router)
    # Last, because it serves the web version at paths that no API route claims.
    app.include_router(sharing_router)
    return app


app = create_app()
