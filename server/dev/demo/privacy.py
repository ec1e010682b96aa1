from datetime import timedelta

from daymark.accounts.models import User
from daymark.core.context import Context
from daymark.core.i18n import Language
from daymark.privacy.deletion import GRACE_PERIOD
from daymark.privacy.erasure import erase_user
from daymark.privacy.member_exports import write_member_export
from daymark.workplaces.member_changes import leave_workplace
from daymark.workplaces.memberships import add_member
from daymark.workplaces.models import RateSource, Role
from daymark.workplaces.rates import set_rate
from dev.demo.shifts import build_tapped_shift
from dev.demo.workplaces import Demo


async def load_privacy(context: Context, demo: Demo) -> None:
    """A seasonal worker who deleted her account, before the other members' history starts."""
    context.now = demo.now - timedelta(days=118)
    user = User(
        email="noor@example.com",
        display_name="Noor Haddad",
        language=Language.EN,
        created_at=context.now,
    )
    context.session.add(user)
    await context.session.flush()
    member = await add_member(context, user, demo.cafe, Role.WORKER)
    await set_rate(
        context,
        actor=demo.members["dana"],
        subject=member,
        hourly_rate=1700,
        effective_date=demo.cafe.get_local_date(context.now),
        source=RateSource.ADMIN,
    )
    for days_ago in range(117, 112, -1):
        start, end = demo.get_instant(days_ago, "09:00"), demo.get_instant(days_ago, "15:00")
        context.session.add(build_tapped_shift(member.id, start, end))

    context.now = demo.now - timedelta(days=110)
    await leave_workplace(context, member)
    user.deletion_requested_at = context.now

    context.now += GRACE_PERIOD
    await erase_user(context, user.id)
    await write_member_export(context, member.id)
