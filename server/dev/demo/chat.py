from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID, uuid4

from daymark.chat.access import get_thread_access
from daymark.chat.read_markers import mark_read
from daymark.chat.schemas import SendRequest
from daymark.chat.sending import send_message
from daymark.chat.threads import open_direct_thread, subscribe_to_channel
from daymark.core.context import Context
from daymark.media.service import store_upload
from dev.demo.chat_photo import draw_pastry_display
from dev.demo.workplaces import Demo

STAFF = ("dana", "mina", "jun", "amara", "tom", "rosa", "priya")

# Days ago, local time, sender, text.
CHANNEL_HISTORY = [
    (6, "09:02", "dana", "Morning all. Next week's schedule is on the board by the lockers."),
    (6, "09:10", "amara", "Thanks! Could I swap Tuesday for Wednesday?"),
    (6, "09:14", "tom", "I can take your Tuesday."),
    (6, "09:20", "dana", "Swapped. Thank you both."),
    (2, "15:40", "rosa", "We're down to two cartons of oat milk."),
    (2, "15:52", "dana", "Ordered. It arrives tomorrow before 8."),
    (1, "16:05", "dana", "The new allergen sheet is here: https://example.com/juniper/allergens"),
    (1, "16:06", "dana", "Please read it before your next shift."),
    (1, "17:31", "mina", "Read it. The almond croissant is marked now, good."),
]


@dataclass(frozen=True)
class Conversation:
    context: Context
    demo: Demo
    thread_id: UUID

    async def post(self, sent_at: datetime, name: str, text: str, **fields: UUID) -> UUID:
        """Post as a member who has read the thread so far."""
        self.context.now = sent_at
        await self.mark_read_by(name)
        request = SendRequest(
            thread_id=self.thread_id, idempotency_key=uuid4(), text=text, **fields
        )
        return (await send_message(self.context, self.demo.users[name], request)).id

    async def post_recently(self, minutes_ago: int, name: str, text: str, **fields: UUID) -> UUID:
        return await self.post(self.demo.now - timedelta(minutes=minutes_ago), name, text, **fields)

    async def mark_read_by(self, *names: str) -> None:
        for name in names:
            access = await get_thread_access(self.context, self.demo.users[name], self.thread_id)
            await mark_read(self.context, access, access.thread.last_sequence_number)


async def load_channel(context: Context, demo: Demo, photo_key: UUID) -> None:
    thread = await subscribe_to_channel(context, demo.members["dana"])
    channel = Conversation(context, demo, thread.id)
    for days_ago, local_time, name, text in CHANNEL_HISTORY:
        await channel.post(demo.get_instant(days_ago, local_time), name, text)
    photo_id = await channel.post_recently(
        256, "dana", "New pastry layout from today.", photo_key=photo_key
    )
    await channel.post_recently(254, "amara", "Do the scones go on top too?", parent_id=photo_id)
    await channel.post_recently(252, "dana", "Bottom shelf, by the muffins.", parent_id=photo_id)
    await channel.post_recently(250, "mina", "Looks great. I'll set it up before we open.")
    await channel.mark_read_by(*STAFF[:-1])
    await channel.post_recently(12, "jun", "Can anyone cover Saturday morning?")
    await channel.post_recently(11, "jun", "It's 8 to 12. I can take a Sunday in return.")


async def start_conversation(context: Context, demo: Demo, name: str, peer: str) -> Conversation:
    access = await open_direct_thread(context, demo.users[name], demo.members[peer].id)
    return Conversation(context, demo, access.thread.id)


async def load_direct_threads(context: Context, demo: Demo) -> None:
    chat = await start_conversation(context, demo, "mina", "dana")
    await chat.post(demo.get_instant(1, "13:12"), "mina", "Could I leave at 3 on Friday?")
    await chat.post(demo.get_instant(1, "13:25"), "dana", "Let me check who's closing.")
    await chat.post_recently(95, "dana", "Friday at 3 is fine. Rosa will close.")

    chat = await start_conversation(context, demo, "mina", "amara")
    await chat.post(demo.get_instant(3, "18:02"), "amara", "Did I leave my apron by the sink?")
    await chat.post(demo.get_instant(3, "18:09"), "mina", "Yes, I put it in your locker.")
    await chat.mark_read_by("amara")

    chat = await start_conversation(context, demo, "tom", "dana")
    await chat.post_recently(40, "tom", "I forgot to clock out yesterday. I left at 9.")


async def load_chat(context: Context, demo: Demo) -> None:
    photo = await store_upload(context, demo.users["dana"], draw_pastry_display())
    await load_channel(context, demo, photo.key)
    await load_direct_threads(context, demo)
