from daymark.notifications.contents import MonthClosed
from daymark.notifications.models import NotificationCategory
from tests.helpers.notifications import (
    list_notification_types,
    list_pushes,
    send_notification,
    set_category,
)

MONTH_CLOSED = MonthClosed(month="2027-02")


async def test_every_category_starts_enabled(worker_client):
    preferences = await worker_client.get_json("/notifications/preferences")

    assert preferences == dict.fromkeys(NotificationCategory, True)


async def test_disabling_a_category_twice_leaves_the_others_enabled(worker_client):
    await set_category(worker_client, "payroll", is_enabled=False)

    preferences = await set_category(worker_client, "payroll", is_enabled=False)

    assert [name for name, is_enabled in preferences.items() if not is_enabled] == ["payroll"]


async def test_disabled_category_reaches_the_inbox_without_a_push(
    runtime, push_sender, worker_client, colleague_client
):
    await set_category(worker_client, "payroll", is_enabled=False)

    await send_notification(runtime, [worker_client, colleague_client], MONTH_CLOSED)

    assert await list_notification_types(worker_client) == ["month_closed"]
    assert push_sender.pushes == list_pushes(push_sender, colleague_client) != []


async def test_enabling_a_category_again_restores_its_pushes(runtime, push_sender, worker_client):
    await set_category(worker_client, "payroll", is_enabled=False)
    await set_category(worker_client, "payroll", is_enabled=True)

    await send_notification(runtime, [worker_client], MONTH_CLOSED)

    assert len(push_sender.pushes) == 1


async def test_unknown_category_is_422(worker_client):
    body = {"category": "weather", "isEnabled": False}

    response = await worker_client.patch("/notifications/preferences", json=body)

    assert response.json()["fieldErrors"] == {"category": "invalid"}
