from typing import Literal

from fastapi import APIRouter, Response
from sqlalchemy import select

from huelark.database import SessionDependency
from huelark.errors import DatabaseUnavailableError, document_errors
from huelark.schemas import ApiModel

router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: Literal["ok"]


@router.get("/health", responses=document_errors(DatabaseUnavailableError))
def get_health(session: SessionDependency, response: Response) -> Health:
    """Report whether the database is reachable."""
    session.execute(select(1))
    response.headers["Cache-Control"] = "no-store"
    return Health(status="ok")
