"""Deletes what a workplace kept of an erased account, at the end of the retention period."""

from uuid import UUID

from sqlalchemy import delete, exists, or_, select, update

from daymark.contracts.models import Contract, ContractStatus
from daymark.core.context import Context
from daymark.media.deletion import delete_matching_files
from daymark.media.models import MediaFile
from daymark.privacy.models import MemberExport
from daymark.workplaces.models import Membership, Workplace
from daymark.workplaces.rooms import MEMBER_LIST_TAGS, get_workplace_room


async def list_due_membership_ids(context: Context) -> list[UUID]:
    query = select(MemberExport.membership_id).where(MemberExport.purge_at <= context.now)
    return list(await context.session.scalars(query))


async def purge_member(context: Context, membership_id: UUID) -> None:
    """Delete the membership, and the workplace if it was the last. A repeat changes nothing."""
    # The workplace's lock lets the later of two purges see that no member is left.
    workplace_id = await context.session.scalar(
        select(Workplace.id)
        .join(Membership)
        .where(Membership.id == membership_id)
        .with_for_update(of=Workplace, key_share=True)
    )
    if workplace_id is None:
        return
    await delete_matching_files(
        context,
        or_(
            MediaFile.membership_id == membership_id,
            MediaFile.second_membership_id == membership_id,
        ),
    )
    # An open offer keeps its sender's name, which the PDF's certificate page needs.
    await context.session.execute(
        update(Contract)
        .where(Contract.sent_by == membership_id, Contract.status != ContractStatus.AWAITING_WORKER)
        .values(sent_by_name=None)
    )
    # Foreign keys delete the member's rows and clear the references from colleagues' rows.
    await context.session.execute(delete(Membership).where(Membership.id == membership_id))
    has_member = exists().where(Membership.workplace_id == workplace_id)
    await context.session.execute(
        delete(Workplace).where(Workplace.id == workplace_id, ~has_member)
    )
    context.publish_change([get_workplace_room(workplace_id)], "privacy", *MEMBER_LIST_TAGS)
