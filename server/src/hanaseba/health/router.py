from fastapi import APIRouter
from sqlalchemy import select

from hanaseba.dependencies import AppServices, DatabaseSession

router = APIRouter(tags=["health"])


@router.get("/health", status_code=204)
async def check_health() -> None:
    """Succeeds while the process answers requests."""


@router.get("/ready", status_code=204)
def check_readiness(session: DatabaseSession, services: AppServices) -> None:
    """Answers 503 while MySQL or Redis is unreachable."""
    session.execute(select(1))
    services.redis.ping()
