"""Fixed-window rate limits. The counters are rows, so they hold across processes."""

import math
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import case, delete, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Mapped, mapped_column

from daymark.core.context import Context
from daymark.core.database import Model
from daymark.core.errors import RateLimitedError
from daymark.core.hashing import compute_keyed_hash


class RateLimitCounter(Model):
    __tablename__ = "rate_limit_counters"

    key: Mapped[str] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_attempts: int
    window: timedelta


async def count_attempt(context: Context, limit: RateLimit, *subject: object) -> None:
    """Count one attempt by `subject`, or raise RateLimitedError.

    The count is part of the transaction: commit it if a failed attempt must count too.
    """
    is_expired = RateLimitCounter.expires_at <= context.now
    window_end = context.now + limit.window
    result = await context.session.execute(
        insert(RateLimitCounter)
        .values(
            key=compute_keyed_hash(context.settings, limit.name, *subject),
            attempt_count=1,
            expires_at=window_end,
        )
        .on_conflict_do_update(
            index_elements=[RateLimitCounter.key],
            set_={
                "attempt_count": case((is_expired, 1), else_=RateLimitCounter.attempt_count + 1),
                "expires_at": case((is_expired, window_end), else_=RateLimitCounter.expires_at),
            },
        )
        .returning(RateLimitCounter.attempt_count, RateLimitCounter.expires_at)
    )
    attempt_count, expires_at = result.one()
    if attempt_count > limit.max_attempts:
        raise RateLimitedError(limit.name, math.ceil((expires_at - context.now).total_seconds()))


async def refund_attempt(context: Context, limit: RateLimit, *subject: object) -> None:
    await context.session.execute(
        update(RateLimitCounter)
        .where(RateLimitCounter.key == compute_keyed_hash(context.settings, limit.name, *subject))
        .values(attempt_count=RateLimitCounter.attempt_count - 1)
    )


async def delete_expired_counters(context: Context) -> None:
    await context.session.execute(
        delete(RateLimitCounter).where(RateLimitCounter.expires_at <= context.now)
    )
