"""The ZIP that a workplace's admins get of an erased member's work records."""

import asyncio
from uuid import UUID

from sqlalchemy import func, select

from daymark.accounts.models import User
from daymark.core.context import Context
from daymark.core.i18n import Language, translate
from daymark.media.deletion import delete_files
from daymark.media.scopes import AccessScope
from daymark.media.service import store_file
from daymark.notifications.contents import MemberExportReady
from daymark.notifications.service import notify
from daymark.privacy.archives.archive import ZIP_CONTENT_TYPE, Archive, write_zip
from daymark.privacy.archives.work_records import add_work_records
from daymark.privacy.models import MemberExport
from daymark.privacy.schemas import MemberExportResponse
from daymark.workplaces.access import list_active_admins
from daymark.workplaces.models import AuditEntry, Membership, Workplace
from daymark.workplaces.rooms import get_admin_room

LAST_AUDIT_ENTRY_ID = (
    select(func.max(AuditEntry.id))
    .where(AuditEntry.subject_id == MemberExport.membership_id)
    .scalar_subquery()
)
# Every change to a member's shifts, rates or contracts writes an audit entry.
IS_STALE = MemberExport.last_audit_entry_id.is_distinct_from(LAST_AUDIT_ENTRY_ID)


async def list_member_exports(context: Context, workplace: Workplace) -> list[MemberExportResponse]:
    exports = await context.session.scalars(
        select(MemberExport)
        .where(MemberExport.member.has(workplace_id=workplace.id))
        .order_by(MemberExport.erased_at.desc(), MemberExport.membership_id)
    )
    return [
        MemberExportResponse(
            membership_id=export.membership_id,
            display_name=export.member.display_name,
            erased_at=workplace.localize(export.erased_at),
            purge_at=workplace.localize(export.purge_at),
            media_key=export.media_key,
        )
        for export in exports
    ]


async def list_stale_export_ids(context: Context) -> list[UUID]:
    """Return the memberships whose ZIP is missing, or older than a change to their records."""
    return list(await context.session.scalars(select(MemberExport.membership_id).where(IS_STALE)))


async def get_admin_language(context: Context, member: Membership) -> Language:
    """Return the language of the workplace's earliest account among its active admins."""
    admins = await list_active_admins(context, member.workplace_id)
    language = await context.session.scalar(
        select(User.language)
        .where(User.id.in_([admin.user_id for admin in admins]))
        .order_by(User.created_at)
    )
    return language or Language.EN


async def store_zip(context: Context, export: MemberExport) -> UUID:
    """Return the media key. Commits the transaction."""
    member, workplace = export.member, export.member.workplace
    language = await get_admin_language(context, member)
    archive = Archive()
    introduction = translate(
        language,
        "privacy.archive.member_introduction",
        name=member.display_name,
        workplace=workplace.name,
        date=workplace.get_local_date(export.purge_at),
    )
    archive.add_readme(introduction, translate(language, "privacy.archive.work_records"))
    await add_work_records(context, archive, member)
    with await write_zip(context, archive) as zip_file:
        content = await asyncio.to_thread(zip_file.read)
    media_file = await store_file(
        context,
        content,
        content_type=ZIP_CONTENT_TYPE,
        file_name=translate(language, "privacy.archive.member_file_name", name=member.display_name),
        scope=AccessScope.for_member_and_admins(member),
    )
    return media_file.key


async def write_member_export(context: Context, membership_id: UUID) -> None:
    """Store or replace the ZIP. Of two processes that do so at once, one deletes its file."""
    is_this_export = MemberExport.membership_id == membership_id
    result = await context.session.execute(
        select(MemberExport, LAST_AUDIT_ENTRY_ID).where(is_this_export, IS_STALE)
    )
    if (row := result.one_or_none()) is None:
        return
    export, last_audit_entry_id = row
    previous_key = export.media_key
    media_key = await store_zip(context, export)
    await context.session.refresh(export, with_for_update={"of": MemberExport})
    if export.media_key != previous_key:
        await delete_files(context, [media_key])
        return
    export.media_key = media_key
    export.last_audit_entry_id = last_audit_entry_id
    workplace_id = export.member.workplace_id
    if previous_key:
        await delete_files(context, [previous_key])
    else:
        admins = await list_active_admins(context, workplace_id)
        await notify(context, admins, MemberExportReady(membership_id=membership_id))
    context.publish_change([get_admin_room(workplace_id)], "privacy")
