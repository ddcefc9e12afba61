from typing import Literal

from fastapi import APIRouter, Response
from sqlalchemy import select

from huelark.database import SnapshotFactoryDependency
from huelark.errors import DatabaseUnavailableError, document_errors
from huelark.schemas import ApiModel

router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: Literal["ok"]


@router.get("/health", responses=document_errors(DatabaseUnavailableError))
async def get_health(snapshots: SnapshotFactoryDependency, response: Response) -> Health:
    """Report whether the database is reachable."""
    async with snapshots() as connection:
        await connection.execute(select(1))
    response.headers["Cache-Control"] = "no-store"
    return Health(status="ok")
