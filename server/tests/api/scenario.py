"""One workplace with one object of every kind, and a caller in each relation to its owner."""

from contextlib import asynccontextmanager
from dataclasses import dataclass

from sqlalchemy.ext.asyncio import AsyncConnection

from tests.helpers import attendance, chat, contracts, corrections, documents, workplaces
from tests.helpers.clients import Client, get_body
from tests.helpers.media import upload_image
from tests.helpers.notifications import list_notifications
from tests.helpers.support import send_inquiry

PASSWORD = "correct horse battery"
OWNER_RATE = 987_654_321
DRAFT_DUTIES = "Duties of an unsent draft"
DIRECT_TEXT = "Text of a direct message"
CORRECTION_REASON = "Reason of a correction"
INQUIRY_BODY = "Body of an inquiry"
FOOD_LABEL = "Label of a food option"


@dataclass(frozen=True)
class Scenario:
    """`values` fill the placeholders of the matrix. They belong to the owner unless named."""

    connection: AsyncConnection
    clients: dict[str, Client]
    values: dict[str, str]

    @asynccontextmanager
    async def roll_back(self):
        """Undo the block's writes, so that every request meets the same state."""
        savepoint = await self.connection.begin_nested()
        try:
            yield
        finally:
            await savepoint.rollback()


async def create_scenario(runtime, connection, factory):
    admin = await factory.create_admin(time_zone="America/New_York")
    owner, colleague, former_member, former_admin, second_admin = [
        await factory.create_worker(admin, name)
        for name in ("Mina Kim", "Jun Lee", "Tom Berg", "Ada Novak", "Eli Stone")
    ]
    values = {
        "workplaceId": admin.workplace_id,
        "inviteCode": admin.membership["workplace"]["inviteCode"],
        "ownerId": owner.membership_id,
        "ownerEmail": owner.user["email"],
        "formerMemberId": former_member.membership_id,
        **await create_credentials(factory),
        **await create_work_records(runtime, admin, owner),
        **await create_contracts(admin, owner, former_member),
        **await create_documents(admin, owner),
        **await create_messages(runtime, owner, colleague),
        **await create_personal_data(owner),
    }
    await workplaces.promote_member(admin, second_admin)
    await workplaces.promote_member(admin, former_admin)
    await workplaces.deactivate_member(admin, former_admin)
    await workplaces.deactivate_member(admin, former_member)
    clients = {
        "anonymous": factory.create_anonymous(),
        "other_admin": await factory.create_admin("Omar Hale", "Harbor Bikes"),
        "colleague": colleague,
        "former_member": former_member,
        "former_admin": former_admin,
        "owner": owner,
        "admin": admin,
    }
    return Scenario(connection, clients, values)


async def create_credentials(factory):
    client = await factory.sign_in("password@example.com")
    get_body(await client.put("/me/password", json={"password": PASSWORD}))
    await client.post_json("/auth/code/request", {"email": "code@example.com"})
    return {"oneTimeCode": factory.get_last_code()}


async def create_work_records(runtime, admin, owner):
    await workplaces.set_rate(admin, owner, OWNER_RATE, "2027-01-01")
    await workplaces.set_rate(admin, owner, OWNER_RATE + 1, "2027-06-01")
    shift_id = await attendance.create_shift(runtime, owner, "2027-02-10T14:00", "2027-02-10T22:00")
    return {
        "shiftId": shift_id,
        "conflictId": (await attendance.create_conflict(owner))["id"],
        "correctionId": (await corrections.file_missed_shift(owner, reason=CORRECTION_REASON))[
            "id"
        ],
        "futureRateDate": "2027-06-01",
    }


async def create_contracts(admin, owner, former_member):
    signed_contract = await contracts.create_signed_contract(admin, owner)
    sent_contract = await contracts.create_sent_contract(admin, owner)
    draft = await contracts.create_draft(admin, owner, fields={"duties": DRAFT_DUTIES})
    return {
        "pdfKey": signed_contract["pdfKey"],
        "contractId": sent_contract["id"],
        "draftId": draft["id"],
        "formerContractId": (await contracts.create_sent_contract(admin, former_member))["id"],
        **await contracts.build_signing_body(owner, sent_contract),
    }


async def create_documents(admin, owner):
    document_type = await documents.create_document_type(admin)
    document = await documents.submit_document(owner, document_type)
    return {
        "typeId": document_type["id"],
        "documentId": document["id"],
        "pageKey": document["pageKeys"][0],
        "uploadKey": await upload_image(owner),
    }


async def create_messages(runtime, owner, colleague):
    threads = {
        "channel": await chat.get_channel(owner),
        "direct": await chat.open_direct_thread(owner, colleague),
    }
    values = {}
    for name, thread in threads.items():
        photo_key = await upload_image(owner)
        await chat.post_message(runtime, owner, thread, photoKey=photo_key)
        text = DIRECT_TEXT if name == "direct" else "Hello"
        values[f"{name}ThreadId"] = thread["id"]
        values[f"{name}PhotoKey"] = photo_key
        values[f"{name}MessageId"] = (await chat.post_message(runtime, owner, thread, text))["id"]
    return values


async def create_personal_data(owner):
    return {
        "inquiryId": get_body(await send_inquiry(owner, INQUIRY_BODY))["id"],
        "optionId": (await owner.post_json("/food-options", {"label": FOOD_LABEL}))["id"],
        "notificationId": (await list_notifications(owner))[0]["id"],
    }
