from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import Select, select, tuple_

from daymark.accounts.locks import lock_user
from daymark.accounts.models import User
from daymark.core.context import Context
from daymark.core.errors import NotFoundError
from daymark.core.pagination import fetch_page
from daymark.core.rate_limits import RateLimit, count_attempt
from daymark.core.realtime import get_user_room
from daymark.notifications.contents import InquiryAnswered
from daymark.notifications.service import notify_user
from daymark.support.models import Inquiry
from daymark.support.schemas import InquiryAnswer, InquiryCreation

PAGE_SIZE = 20
INQUIRY_LIMIT = RateLimit("inquiries", 20, timedelta(days=1))


async def create_inquiry(context: Context, user: User, creation: InquiryCreation) -> Inquiry:
    await lock_user(context, user)
    inquiry = await context.session.scalar(
        select(Inquiry).where(
            Inquiry.user_id == user.id, Inquiry.idempotency_key == creation.idempotency_key
        )
    )
    if inquiry is None:
        await count_attempt(context, INQUIRY_LIMIT, user.id)
        inquiry = Inquiry(**creation.model_dump(by_alias=False), user=user, created_at=context.now)
        context.session.add(inquiry)
        await context.session.flush()
    return inquiry


def build_history_query(user: User) -> Select[Inquiry]:
    return (
        select(Inquiry)
        .where(Inquiry.user_id == user.id)
        .order_by(Inquiry.created_at.desc(), Inquiry.id.desc())
    )


async def list_user_inquiries(context: Context, user: User) -> list[Inquiry]:
    return list(await context.session.scalars(build_history_query(user)))


async def list_inquiry_page(
    context: Context, user: User, cursor: UUID | None
) -> tuple[Sequence[Inquiry], str | None]:
    """`cursor` is the id of the last inquiry of the previous page."""
    query = build_history_query(user)
    if cursor is not None:
        last = await context.session.scalar(query.where(Inquiry.id == cursor))
        if last is None:
            raise NotFoundError("inquiry", cursor)
        query = query.where(tuple_(Inquiry.created_at, Inquiry.id) < (last.created_at, last.id))
    return await fetch_page(context, query, PAGE_SIZE, lambda inquiry: inquiry.id)


async def list_open_inquiries(context: Context) -> list[Inquiry]:
    query = select(Inquiry).where(Inquiry.answer.is_(None)).order_by(Inquiry.created_at)
    return list(await context.session.scalars(query))


async def answer_inquiry(context: Context, inquiry_id: UUID, answer: InquiryAnswer) -> None:
    """Store the answer, replacing an earlier one, and notify the user."""
    inquiry = await context.session.get(Inquiry, inquiry_id)
    if inquiry is None:
        raise NotFoundError("inquiry", inquiry_id)
    inquiry.answer = answer.text
    inquiry.answered_at = context.now
    await notify_user(context, inquiry.user_id, InquiryAnswered(inquiry_id=inquiry.id))
    context.publish_change([get_user_room(inquiry.user_id)], "support")
