"""Routes through which the dev app and the end-to-end tests reach the stand-ins."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from pydantic import AwareDatetime

from daymark.core.context import Runtime
from daymark.core.schemas import Schema
from daymark.jobs import run_daily_job
from dev.fakes import FakeEmailSender, FakePushSender, FakeRunningClock, SentEmail, SentPush
from dev.logins import DEMO_LOGINS, DemoLogin


class ClockUpdate(Schema):
    now: AwareDatetime | None


def create_dev_router(
    runtime: Runtime,
    clock: FakeRunningClock,
    email_sender: FakeEmailSender,
    push_sender: FakePushSender,
) -> APIRouter:
    router = APIRouter(prefix="/dev")

    @router.get("/logins")
    async def list_logins() -> list[DemoLogin]:
        return DEMO_LOGINS

    @router.get("/emails")
    async def list_emails(to: str) -> list[SentEmail]:
        return [email for email in email_sender.emails if email.to == to.lower()]

    @router.get("/pushes")
    async def list_pushes(user_id: Annotated[UUID, Query(alias="userId")]) -> list[SentPush]:
        return [push for push in push_sender.pushes if push.user_id == user_id]

    @router.put("/clock", status_code=204)
    async def set_clock(body: ClockUpdate) -> None:
        clock.set(body.now)

    @router.post("/jobs/daily", status_code=204)
    async def trigger_daily_job() -> None:
        await run_daily_job(runtime)

    return router
