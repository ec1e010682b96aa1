"""Builds response bodies from rows, leaving out what the caller may not see."""

from collections.abc import Sequence

from babel.numbers import get_currency_precision

from daymark.accounts.models import User
from daymark.accounts.schemas import UserResponse
from daymark.core.context import Context
from daymark.core.dates import get_utc_offset_minutes
from daymark.core.i18n import Language
from daymark.workplaces.memberships import list_user_memberships
from daymark.workplaces.models import HourlyRate, Membership
from daymark.workplaces.rates import get_rate_on, list_rates, load_rates
from daymark.workplaces.regions import (
    get_currency_codes,
    get_currency_label,
    get_time_zone_label,
    list_selectable_time_zones,
)
from daymark.workplaces.schemas import (
    CurrencyOption,
    MemberDetailResponse,
    MemberResponse,
    MembershipResponse,
    MeResponse,
    TimeZoneOption,
    WorkplaceOptionsResponse,
    WorkplaceResponse,
)


def build_workplace_response(context: Context, caller: Membership) -> WorkplaceResponse:
    workplace = caller.workplace
    is_admin = caller.is_active_admin
    return WorkplaceResponse(
        id=workplace.id,
        name=workplace.name,
        time_zone=workplace.time_zone,
        utc_offset_minutes=get_utc_offset_minutes(context.now, workplace.zone),
        currency=workplace.currency,
        currency_digits=get_currency_precision(workplace.currency),
        retention_days=workplace.retention_days,
        night_start=workplace.night_start,
        night_end=workplace.night_end,
        overtime_threshold_minutes=workplace.overtime_threshold_minutes,
        week_start_day=workplace.week_start_day,
        invite_code=workplace.invite_code if is_admin else None,
        invite_expires_at=workplace.localize(workplace.invite_expires_at) if is_admin else None,
    )


def build_member_response(
    context: Context, member: Membership, rates: Sequence[HourlyRate]
) -> MemberResponse:
    workplace = member.workplace
    return MemberResponse(
        id=member.id,
        workplace_id=member.workplace_id,
        display_name=member.display_name,
        role=member.role,
        active=member.is_active,
        is_creator=member.is_creator,
        hourly_rate=get_rate_on(rates, workplace.get_local_date(context.now)),
        joined_at=workplace.localize(member.joined_at),
        deactivated_at=member.deactivated_at and workplace.localize(member.deactivated_at),
    )


async def build_member_detail_response(
    context: Context, member: Membership
) -> MemberDetailResponse:
    user = await context.session.get(User, member.user_id) if member.user_id else None
    return MemberDetailResponse(
        **dict(build_member_response(context, member, await list_rates(context, member))),
        email=user.email if user else None,
    )


async def build_member_responses(
    context: Context, caller: Membership, members: Sequence[Membership]
) -> list[MemberResponse]:
    visible_ids = [member.id for member in members] if caller.is_active_admin else [caller.id]
    rates = await load_rates(context, visible_ids)
    return [build_member_response(context, member, rates[member.id]) for member in members]


async def build_membership_responses(
    context: Context, user: User, memberships: Sequence[Membership]
) -> list[MembershipResponse]:
    rates = await load_rates(context, [membership.id for membership in memberships])
    return [
        MembershipResponse(
            **dict(build_member_response(context, membership, rates[membership.id])),
            user_id=user.id,
            workplace=build_workplace_response(context, membership),
        )
        for membership in memberships
    ]


async def build_me_response(context: Context, user: User) -> MeResponse:
    memberships = await list_user_memberships(context, user)
    return MeResponse(
        user=UserResponse.model_validate(user),
        memberships=await build_membership_responses(context, user, memberships),
    )


def build_options_response(context: Context, language: Language) -> WorkplaceOptionsResponse:
    return WorkplaceOptionsResponse(
        time_zones=[
            TimeZoneOption(
                name=zone.key,
                label=get_time_zone_label(zone, language),
                utc_offset_minutes=get_utc_offset_minutes(context.now, zone),
            )
            for zone in list_selectable_time_zones()
        ],
        currencies=[
            CurrencyOption(code=code, name=get_currency_label(code, language))
            for code in sorted(get_currency_codes())
        ],
    )
