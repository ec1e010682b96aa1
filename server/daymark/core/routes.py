from fastapi import APIRouter
from sqlalchemy import select

from daymark.core.context import RequestContext

router = APIRouter(tags=["health"])


@router.get("/health")
async def check_health(context: RequestContext) -> None:
    """Respond with 200 when the database answers."""
    await context.session.execute(select(1))
