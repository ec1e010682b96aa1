from daymark.notifications.contents import MonthClosed, MonthReopened
from daymark.notifications.inbox import PAGE_SIZE, delete_expired_notifications
from tests.helpers.database import record_queries
from tests.helpers.notifications import (
    list_notification_types,
    list_notifications,
    send_notification,
)
from tests.helpers.workplaces import deactivate_member

MONTH_CLOSED = MonthClosed(month="2027-02")


async def get_unread_count(client):
    return (await client.get_json("/notifications"))["unreadCount"]


async def test_newest_notification_is_first(runtime, worker_client):
    await send_notification(runtime, [worker_client], MONTH_CLOSED)
    await send_notification(runtime, [worker_client], MonthReopened(month="2027-02"))

    assert await list_notification_types(worker_client) == ["month_reopened", "month_closed"]


async def test_inbox_spans_the_workplaces_of_the_user(runtime, admin_client, other_admin_client):
    await send_notification(runtime, [other_admin_client], MONTH_CLOSED)
    other_admin_client.membership = await other_admin_client.post_json(
        "/workplaces/join", {"inviteCode": admin_client.membership["workplace"]["inviteCode"]}
    )
    await send_notification(runtime, [other_admin_client], MONTH_CLOSED)

    notifications = await list_notifications(other_admin_client)

    assert [item["workplaceName"] for item in notifications] == ["Juniper Café", "Harbor Bikes"]


async def test_pages_hold_each_notification_once(runtime, worker_client):
    await send_notification(runtime, [worker_client] * (PAGE_SIZE + 1), MONTH_CLOSED)

    first_page = await worker_client.get_json("/notifications")
    last_page = await worker_client.get_json("/notifications", cursor=first_page["nextCursor"])

    ids = [item["id"] for item in first_page["items"] + last_page["items"]]
    assert len(set(ids)) == len(ids) == first_page["unreadCount"] == PAGE_SIZE + 1
    assert last_page["nextCursor"] is None


async def test_page_takes_three_queries(runtime, worker_client):
    await send_notification(runtime, [worker_client] * 5, MONTH_CLOSED)

    with record_queries(runtime) as statements:
        await list_notifications(worker_client)

    assert len(statements) == 3


async def test_marking_one_read_leaves_the_others_unread(runtime, worker_client):
    await send_notification(runtime, [worker_client] * 2, MONTH_CLOSED)
    newest, _ = await list_notifications(worker_client)

    await worker_client.post_json(f"/notifications/{newest['id']}/read")

    assert [item["isRead"] for item in await list_notifications(worker_client)] == [True, False]
    assert await get_unread_count(worker_client) == 1


async def test_marking_all_read_affects_the_caller_only(runtime, worker_client, colleague_client):
    await send_notification(runtime, [worker_client, worker_client, colleague_client], MONTH_CLOSED)

    await worker_client.post_json("/notifications/read")

    assert await get_unread_count(worker_client) == 0
    assert await get_unread_count(colleague_client) == 1


async def test_marking_read_refreshes_the_other_phones(connect_socket, worker_client):
    socket = await connect_socket(worker_client)

    await worker_client.post_json("/notifications/read")

    assert await socket.wait_for_event("data:changed") == {"tags": ["notifications"]}


async def test_notification_of_another_user_is_404(runtime, worker_client, admin_client):
    await send_notification(runtime, [worker_client], MONTH_CLOSED)
    [notification] = await list_notifications(worker_client)

    response = await admin_client.post(f"/notifications/{notification['id']}/read")

    assert response.status_code == 404


async def test_deactivation_hides_the_notifications_of_that_workplace(
    runtime, admin_client, worker_client
):
    await send_notification(runtime, [worker_client], MONTH_CLOSED)

    await deactivate_member(admin_client, worker_client)

    assert await list_notifications(worker_client) == []
    assert await get_unread_count(worker_client) == 0


async def test_notifications_are_deleted_after_180_days(runtime, fake_clock, worker_client):
    now = fake_clock.now()
    fake_clock.advance(days=-180)
    await send_notification(runtime, [worker_client], MONTH_CLOSED)
    fake_clock.advance(days=1)
    await send_notification(runtime, [worker_client], MonthReopened(month="2027-02"))
    fake_clock.set(now)

    async with runtime.open_context() as context:
        await delete_expired_notifications(context)

    assert await list_notification_types(worker_client) == ["month_reopened"]
