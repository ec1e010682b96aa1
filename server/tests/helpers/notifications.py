from uuid import UUID

from daymark.notifications.service import notify
from daymark.workplaces.models import Membership
from tests.helpers.clients import get_body


async def send_notification(runtime, recipient_clients, content):
    async with runtime.open_context() as context:
        recipients = [
            await context.session.get_one(Membership, UUID(client.membership_id))
            for client in recipient_clients
        ]
        await notify(context, recipients, content)


async def list_notifications(client):
    return (await client.get_json("/notifications"))["items"]


async def list_notification_types(client):
    """Return the types in the client's inbox, newest first."""
    return [notification["target"]["type"] for notification in await list_notifications(client)]


def list_pushes(push_sender, client):
    return [push for push in push_sender.pushes if str(push.user_id) == client.user["id"]]


async def set_category(client, category, *, is_enabled):
    """Turn a category's pushes on or off, and return the preferences."""
    body = {"category": category, "isEnabled": is_enabled}
    return get_body(await client.patch("/notifications/preferences", json=body))
