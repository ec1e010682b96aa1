"""Everything that is stored about one user, for "Download my data"."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import and_, select

from daymark.accounts.models import User
from daymark.accounts.schemas import UserResponse
from daymark.chat.models import Thread
from daymark.chat.personal_data import list_user_messages
from daymark.chat.schemas import MessageResponse
from daymark.core.context import Context
from daymark.core.i18n import translate
from daymark.documents.personal_data import list_member_documents
from daymark.food.service import list_food_options
from daymark.privacy.archives.archive import Archive, Row
from daymark.privacy.archives.work_records import add_work_records
from daymark.support.schemas import InquiryResponse
from daymark.support.service import list_user_inquiries
from daymark.workplaces.memberships import list_user_memberships
from daymark.workplaces.models import Membership


async def add_documents(context: Context, archive: Archive, member: Membership) -> None:
    rows: list[Row] = []
    documents = await list_member_documents(context, member.id)
    for number, document in enumerate(reversed(documents), start=1):
        rows.append(
            {
                "number": number,
                "name": document.type.name,
                "uploadedAt": member.workplace.localize(document.uploaded_at),
                "expiresAt": document.expires_at,
            }
        )
        directory = archive.get_directory("documents")
        for page_number, key in enumerate(document.page_keys, start=1):
            directory.add_media(f"{number} {document.type.name} page-{page_number}", key)
    archive.add_table("documents", ("number", "name", "uploadedAt", "expiresAt"), rows)


async def load_recipient_names(context: Context, member: Membership) -> dict[UUID, str]:
    """Return the other member's name for each of the member's direct threads."""
    pair_ids = [Thread.first_member_id, Thread.second_member_id]
    result = await context.session.execute(
        select(Thread.id, Membership.display_name)
        .join(Membership, and_(Membership.id.in_(pair_ids), Membership.id != member.id))
        .where((Thread.first_member_id == member.id) | (Thread.second_member_id == member.id))
    )
    return dict(result.all())


async def add_messages(
    context: Context, archive: Archive, member: Membership, messages: Sequence[MessageResponse]
) -> None:
    recipient_names = await load_recipient_names(context, member)
    rows: list[Row] = []
    for number, message in enumerate(messages, start=1):
        rows.append(
            {
                "number": number,
                "sentAt": message.sent_at,
                "to": recipient_names.get(message.thread_id, member.workplace.name),
                "text": message.text,
                "hasPhoto": message.photo_key is not None,
            }
        )
        if message.photo_key:
            archive.get_directory("messages").add_media(str(number), message.photo_key)
    archive.add_table("messages", ("number", "sentAt", "to", "text", "hasPhoto"), rows)


async def collect_personal_data(context: Context, user: User) -> Archive:
    archive = Archive()
    archive.add_readme(
        translate(user.language, "privacy.archive.personal_introduction", date=context.now.date()),
        translate(user.language, "privacy.archive.work_records"),
    )
    inquiries = await list_user_inquiries(context, user)
    account = {
        **UserResponse.model_validate(user).model_dump(),
        "foodOptions": [option.label for option in await list_food_options(context, user)],
        "inquiries": [InquiryResponse.model_validate(inquiry) for inquiry in inquiries],
    }
    archive.add_json("account", account)
    messages = await list_user_messages(context, user)
    # The number keeps two workplaces of the same name apart.
    for number, member in enumerate(await list_user_memberships(context, user), start=1):
        directory = archive.get_directory(f"{number} {member.workplace.name}")
        await add_work_records(context, directory, member)
        await add_documents(context, directory, member)
        member_messages = [message for message in messages if message.sender_id == member.id]
        await add_messages(context, directory, member, member_messages)
    return archive
