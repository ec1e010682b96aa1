"""Row locks that last until commit. Take the workplace's lock before a membership's."""

from sqlalchemy import select

from daymark.core.context import Context
from daymark.workplaces.models import Membership, Workplace


async def lock_workplace(context: Context, workplace: Workplace) -> None:
    """Serialize changes to the workplace's settings and admins, and reload `workplace`."""
    result = await context.session.scalars(
        select(Workplace)
        .where(Workplace.id == workplace.id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    result.one()


async def lock_membership(context: Context, membership: Membership) -> None:
    """Serialize changes to the member's shifts, rates and contracts, and reload `membership`."""
    result = await context.session.scalars(
        select(Membership)
        .where(Membership.id == membership.id)
        .with_for_update(of=Membership, key_share=True)
        .execution_options(populate_existing=True)
    )
    result.one()
