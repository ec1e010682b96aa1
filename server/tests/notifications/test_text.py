from uuid import uuid4

import pytest

from daymark.notifications.contents import (
    CONTENT_CLASS_BY_TYPE,
    CONTENT_CLASSES,
    CorrectionRequested,
    DocumentContent,
    MonthClosed,
)
from daymark.notifications.models import NotificationType
from tests.helpers.notifications import list_notifications, send_notification

DOCUMENT_CLASSES = DocumentContent.__subclasses__()


def build_content(content_class, member_client):
    """Each class ignores the parameters that it does not declare."""
    return content_class(
        membership_id=member_client.membership_id,
        correction_id=uuid4(),
        contract_id=uuid4(),
        document_type_id=uuid4(),
        inquiry_id=uuid4(),
        document_name="Work visa",
        shift_date="2027-03-09",
        expiry_date="2027-03-24",
        month="2027-02",
    )


def test_every_inbox_type_has_a_content_class():
    assert set(NotificationType) - set(CONTENT_CLASS_BY_TYPE) == {NotificationType.CHAT_MESSAGE}


@pytest.mark.parametrize("content_class", CONTENT_CLASSES)
async def test_every_type_renders_in_the_inbox_and_the_push(
    runtime, push_sender, worker_client, content_class
):
    await send_notification(runtime, [worker_client], build_content(content_class, worker_client))

    [notification] = await list_notifications(worker_client)
    [push] = push_sender.pushes
    assert push.title == notification["title"]
    assert push.data["type"] == content_class.type


@pytest.mark.parametrize("content_class", DOCUMENT_CLASSES)
async def test_document_name_is_in_the_inbox_but_not_in_the_push(
    runtime, push_sender, worker_client, content_class
):
    await send_notification(runtime, [worker_client], build_content(content_class, worker_client))

    [notification] = await list_notifications(worker_client)
    assert "Work visa" in notification["body"]
    assert "Work visa" not in push_sender.pushes[0].model_dump_json()


async def test_text_has_the_current_name_of_the_member_and_the_date(
    runtime, admin_client, worker_client
):
    content = build_content(CorrectionRequested, worker_client)
    await send_notification(runtime, [admin_client], content)

    await worker_client.patch("/me", json={"displayName": "{Mina}"})

    [notification] = await list_notifications(admin_client)
    assert notification["body"].startswith("{Mina} has a correction for Tue, Mar 9 ")


async def test_month_is_written_out(runtime, push_sender, worker_client):
    await send_notification(runtime, [worker_client], MonthClosed(month="2027-02"))

    assert push_sender.pushes[0].title == "February 2027 is closed"
