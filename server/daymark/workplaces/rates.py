from collections import defaultdict
from collections.abc import Collection, Sequence
from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, bindparam, select

from daymark.core.context import Context
from daymark.core.errors import ConflictError, NotFoundError
from daymark.workplaces.audit import record_audit_entry
from daymark.workplaces.closed_months import MonthClosedError, get_first_open_day
from daymark.workplaces.errors import WorkplaceErrorCode
from daymark.workplaces.locks import lock_membership
from daymark.workplaces.models import AuditAction, HourlyRate, Membership, RateSource
from daymark.workplaces.rooms import list_member_rooms

RATES_QUERY = (
    select(HourlyRate)
    .where(HourlyRate.membership_id == any_(bindparam("membership_ids", type_=ARRAY(Uuid))))
    .order_by(HourlyRate.effective_date)
)


def get_rate_on(rates: Sequence[HourlyRate], day: date) -> int | None:
    """Return the rate of `day` from `rates`, oldest first. The first also covers earlier days."""
    for rate in reversed(rates):
        if rate.effective_date <= day:
            return rate.hourly_rate
    return rates[0].hourly_rate if rates else None


async def load_rates(
    context: Context, membership_ids: Collection[UUID]
) -> defaultdict[UUID, list[HourlyRate]]:
    """Return each membership's rates, oldest first."""
    rates = await context.session.scalars(RATES_QUERY, {"membership_ids": list(membership_ids)})
    rates_by_membership = defaultdict(list)
    for rate in rates:
        rates_by_membership[rate.membership_id].append(rate)
    return rates_by_membership


async def list_rates(context: Context, membership: Membership) -> list[HourlyRate]:
    return (await load_rates(context, [membership.id]))[membership.id]


def publish_rate_change(context: Context, subject: Membership) -> None:
    context.publish_change(list_member_rooms(subject), "me", "memberships", "attendance", "payroll")


async def set_rate(
    context: Context,
    *,
    actor: Membership,
    subject: Membership,
    hourly_rate: int,
    effective_date: date,
    source: RateSource,
) -> None:
    """Set the rate from `effective_date` on, replacing a rate of the same date."""
    await lock_membership(context, subject)
    first_open_day = await get_first_open_day(context, subject.workplace_id)
    if effective_date < first_open_day:
        raise MonthClosedError(first_open_day - timedelta(days=1), field="effectiveDate")
    previous_rate = get_rate_on(await list_rates(context, subject), effective_date)
    await context.session.merge(
        HourlyRate(
            membership_id=subject.id,
            effective_date=effective_date,
            hourly_rate=hourly_rate,
            source=source,
        )
    )
    record_audit_entry(
        context,
        AuditAction.RATE_SET,
        actor=actor,
        subject=subject,
        before={"hourlyRate": previous_rate},
        after={"hourlyRate": hourly_rate, "effectiveDate": effective_date, "source": source},
    )
    publish_rate_change(context, subject)


async def remove_rate(
    context: Context,
    *,
    actor: Membership,
    subject: Membership,
    rate: HourlyRate,
    source: RateSource,
) -> None:
    """Remove a rate that has not taken effect yet. `source` is the cause of the removal."""
    await context.session.delete(rate)
    record_audit_entry(
        context,
        AuditAction.RATE_REMOVED,
        actor=actor,
        subject=subject,
        before={"hourlyRate": rate.hourly_rate, "effectiveDate": rate.effective_date},
        after={"source": source},
    )
    publish_rate_change(context, subject)


async def remove_future_rate(
    context: Context, *, actor: Membership, subject: Membership, effective_date: date
) -> None:
    await lock_membership(context, subject)
    rate = await context.session.get(HourlyRate, (subject.id, effective_date))
    if rate is None:
        raise NotFoundError("rate of", effective_date)
    today = subject.workplace.get_local_date(context.now)
    if effective_date <= today:
        raise ConflictError(
            WorkplaceErrorCode.RATE_IN_EFFECT,
            f"effectiveDate ({effective_date}) must be after today ({today}) to remove a rate",
        )
    await remove_rate(context, actor=actor, subject=subject, rate=rate, source=RateSource.ADMIN)
