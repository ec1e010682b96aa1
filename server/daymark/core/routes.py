from fastapi import APIRouter, Request
from sqlalchemy import select

from daymark.core.context import Runtime

router = APIRouter(tags=["health"])


@router.get("/health")
async def check_health(request: Request) -> None:
    """Respond with 200 when the database answers."""
    # RequestContext would wait behind a rush of taps, and a load balancer would drop the process.
    runtime: Runtime = request.app.state.runtime
    async with runtime.open_context() as context:
        await context.session.execute(select(1))
