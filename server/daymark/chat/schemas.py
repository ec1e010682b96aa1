from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from daymark.chat.models import DeletedBy, Message, ThreadType
from daymark.core.schemas import Page, Schema, SocketPayload, Text
from daymark.workplaces.models import Workplace

MAX_TEXT_LENGTH = 4000
MAX_REPORT_NOTE_LENGTH = 500
MAX_SEQUENCE_NUMBER = 2**31 - 1

SequenceNumber = Annotated[int, Field(ge=0, le=MAX_SEQUENCE_NUMBER)]


class MessageResponse(SocketPayload):
    """Also the payload of `message:new` and `message:deleted`. A tombstone has `deletedBy`."""

    id: UUID
    thread_id: UUID
    sequence_number: int
    idempotency_key: UUID
    sender_id: UUID | None = Field(description="A membership id; null once it is purged.")
    sender_name: str | None
    parent_id: UUID | None
    text: str
    photo_key: UUID | None
    photo_aspect_ratio: float | None = Field(description="Width divided by height.")
    sent_at: datetime
    deleted_by: DeletedBy | None


def build_message_response(message: Message, workplace: Workplace) -> MessageResponse:
    response = MessageResponse.model_validate(message)
    response.sent_at = workplace.localize(message.sent_at)
    return response


class CommentPage(Page[MessageResponse]):
    parent: MessageResponse


class ThreadResponse(Schema):
    id: UUID
    workplace_id: UUID
    type: ThreadType
    title: str = Field(description="The name of the workplace, or of the other member.")
    peer_id: UUID | None = Field(description="The other membership of a direct thread.")
    is_read_only: bool = Field(description="True while the other member is deactivated.")
    is_muted: bool
    unread_count: int
    read_sequence_number: int = Field(description="Later messages of others are unread.")
    last_message: MessageResponse | None


class ThreadCreation(Schema):
    membership_id: UUID


class ThreadUpdate(Schema):
    is_muted: bool


class UnreadCountsResponse(Schema):
    total: int
    by_workplace_id: dict[UUID, int]


class ReportCreation(Schema):
    note: Annotated[Text, Field(max_length=MAX_REPORT_NOTE_LENGTH)] = ""


class SequenceRange(Schema):
    first: SequenceNumber
    last: SequenceNumber


class JoinRequest(SocketPayload):
    """`join`: the ack lists the tombstones in `cachedRange`."""

    thread_id: UUID
    cached_range: SequenceRange | None = None


class ThreadMemberResponse(Schema):
    membership_id: UUID
    display_name: str
    read_sequence_number: int


class JoinResponse(SocketPayload):
    """The ack of `join`. `members` are the active ones."""

    last_sequence_number: int
    members: list[ThreadMemberResponse]
    tombstones: list[MessageResponse]


class SendRequest(SocketPayload):
    """`message:send`: it needs `text`, `photoKey` or both."""

    thread_id: UUID
    idempotency_key: UUID
    text: Annotated[Text, Field(max_length=MAX_TEXT_LENGTH)] = ""
    photo_key: UUID | None = None
    parent_id: UUID | None = None


class ReadRequest(SocketPayload):
    """`message:read` from the app."""

    thread_id: UUID
    up_to: SequenceNumber


class ReadEvent(SocketPayload):
    """`message:read` from the server, and the ack of the app's `message:read`."""

    thread_id: UUID
    membership_id: UUID
    up_to: int
