from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Annotated

import anyio
from fastapi import APIRouter, Depends, FastAPI, Request, Response

from huelark.analysis.errors import (
    AnalysisUnavailableError,
    InvalidPhotoError,
    MultipleFacesError,
    NoFaceError,
    PhotoTooLargeError,
)
from huelark.analysis.schemas import Analysis, PaletteRequest
from huelark.analysis.service import analyze_swatches
from huelark.analysis.upload import PHOTO_REQUEST_BODY, read_photo
from huelark.analysis.workers import AnalysisWorkers
from huelark.errors import (
    BodyTooLargeError,
    InvalidRequestError,
    RateLimitedError,
    document_errors,
)
from huelark.rate_limit import limit_analysis_rate


@asynccontextmanager
async def manage_workers(app: FastAPI) -> AsyncIterator[None]:
    workers = app.state.analysis_workers = AnalysisWorkers()
    async with anyio.create_task_group() as task_group:
        task_group.start_soon(workers.start_first_worker)
        yield
        task_group.cancel_scope.cancel()


router = APIRouter(tags=["analysis"], lifespan=manage_workers)


@router.post(
    "/analysis",
    dependencies=[Depends(limit_analysis_rate)],
    openapi_extra={"requestBody": PHOTO_REQUEST_BODY},
    responses=document_errors(
        BodyTooLargeError,
        PhotoTooLargeError,
        NoFaceError,
        MultipleFacesError,
        InvalidPhotoError,
        InvalidRequestError,
        RateLimitedError,
        AnalysisUnavailableError,
    ),
)
async def create_analysis(
    request: Request, response: Response, photo_data: Annotated[bytes, Depends(read_photo)]
) -> Analysis:
    """Measure the one face in a photo and return its season and palette. Nothing is stored."""
    workers: AnalysisWorkers = request.app.state.analysis_workers
    response.headers["Cache-Control"] = "no-store"
    return await workers.analyze_photo(photo_data)


@router.post("/palettes")
async def create_palette(body: PaletteRequest) -> Analysis:
    """Return the result of `POST /analysis` for corrected swatches or a chosen season."""
    return analyze_swatches(body, chosen_season=body.season)
