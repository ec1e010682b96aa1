from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta

from daymark.accounts.models import User
from daymark.accounts.passwords import PASSWORD_HASHER
from daymark.core.context import Context
from daymark.core.i18n import Language
from daymark.workplaces.invites import assign_invite_code
from daymark.workplaces.member_changes import deactivate_member
from daymark.workplaces.memberships import add_member, create_workplace
from daymark.workplaces.models import Membership, RateSource, Role, Workplace
from daymark.workplaces.rates import set_rate
from daymark.workplaces.schemas import WorkplaceCreation
from dev.logins import DEMO_PASSWORD

DEMO_TIME_ZONE = "America/New_York"
HOURLY_RATE_BY_NAME = {
    "Dana Ortiz": 2600,
    "Mina Kim": 1850,
    "Jun Lee": 1900,
    "Amara Sy": 1800,
    "Tom Novak": 1750,
    "Rosa Bell": 1750,
    "Priya Nair": 1800,
    "Leo Marsh": 1700,
}


@dataclass(frozen=True)
class Demo:
    """Users and café members by lower-case first name. A loader backdates with `context.now`."""

    now: datetime
    cafe: Workplace
    users: dict[str, User]
    members: dict[str, Membership]

    @property
    def today(self) -> date:
        return self.cafe.get_local_date(self.now)

    def get_instant(self, days_ago: int, local_time: str) -> datetime:
        day = self.today - timedelta(days=days_ago)
        return datetime.combine(day, time.fromisoformat(local_time), self.cafe.zone).astimezone(UTC)


async def create_users(context: Context) -> dict[str, User]:
    password_hash = PASSWORD_HASHER.hash(DEMO_PASSWORD)
    users = {}
    for display_name in HOURLY_RATE_BY_NAME:
        first_name = display_name.split()[0].lower()
        users[first_name] = User(
            email=f"{first_name}@example.com",
            display_name=display_name,
            language=Language.EN,
            password_hash=password_hash,
            created_at=context.now,
        )
    context.session.add_all(users.values())
    await context.session.flush()
    return users


async def create_demo_workplace(context: Context, creator: User, name: str) -> Membership:
    creation = WorkplaceCreation(name=name, time_zone=DEMO_TIME_ZONE, currency="USD")
    return await create_workplace(context, creator, creation)


async def load_workplaces(context: Context) -> Demo:
    now = context.now
    context.now = now - timedelta(days=120)
    users = await create_users(context)
    admin = await create_demo_workplace(context, users["dana"], "Juniper Café")
    cafe = admin.workplace
    members = {"dana": admin}
    for first_name, user in users.items():
        if first_name not in members:
            members[first_name] = await add_member(context, user, cafe, Role.WORKER)
        await set_rate(
            context,
            actor=admin,
            subject=members[first_name],
            hourly_rate=HOURLY_RATE_BY_NAME[user.display_name],
            effective_date=cafe.get_local_date(context.now),
            source=RateSource.ADMIN,
        )

    context.now = now - timedelta(days=25)
    await deactivate_member(context, admin, members["leo"])

    context.now = now - timedelta(days=1)
    await assign_invite_code(context, cafe)
    await create_demo_workplace(context, users["jun"], "Harbor Bikes")
    return Demo(now=now, cafe=cafe, users=users, members=members)
