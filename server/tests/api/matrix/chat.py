from tests.api.matrix.rule import (
    ACTIVE_MEMBERS,
    CHANNEL_MEMBERS,
    DIRECT_MEMBERS,
    IDEMPOTENCY_KEY,
    OWNER_ONLY,
    SIGNED_IN,
    Rule,
)

MESSAGE = {"idempotencyKey": IDEMPOTENCY_KEY, "text": "Hello"}
CHANNEL = {"threadId": "{channelThreadId}"}
DIRECT = {"threadId": "{directThreadId}"}

RULES = [
    Rule("GET /threads?workplaceId={workplaceId}", ACTIVE_MEMBERS),
    Rule("GET /threads/unread-counts", SIGNED_IN),
    Rule("POST /threads", CHANNEL_MEMBERS._replace(owner=422), {"membershipId": "{ownerId}"}),
    Rule("PATCH /threads/{channelThreadId}", CHANNEL_MEMBERS, {"isMuted": True}),
    Rule("PATCH /threads/{directThreadId}", DIRECT_MEMBERS, {"isMuted": True}),
    Rule("GET /threads/{channelThreadId}/messages?after=0&limit=50", CHANNEL_MEMBERS),
    Rule("GET /threads/{directThreadId}/messages?before=100", DIRECT_MEMBERS),
    Rule("GET /messages/{channelMessageId}/comments?after=0", CHANNEL_MEMBERS),
    Rule("GET /messages/{directMessageId}/comments", DIRECT_MEMBERS),
    Rule("DELETE /messages/{channelMessageId}", CHANNEL_MEMBERS._replace(colleague=403)),
    Rule("DELETE /messages/{directMessageId}", DIRECT_MEMBERS._replace(colleague=403)),
    Rule("POST /messages/{channelMessageId}/report", CHANNEL_MEMBERS, {"note": "Spam."}),
    Rule("POST /messages/{directMessageId}/report", DIRECT_MEMBERS, {"note": "Spam."}),
    Rule("GET /media/{channelPhotoKey}", CHANNEL_MEMBERS),
    Rule("GET /media/{directPhotoKey}", DIRECT_MEMBERS),
]

# The event, its payload, and the HTTP status that corresponds to each caller's ack.
SOCKET_RULES = [
    ("join", CHANNEL, CHANNEL_MEMBERS),
    ("join", DIRECT, DIRECT_MEMBERS),
    ("message:send", CHANNEL | MESSAGE, CHANNEL_MEMBERS),
    ("message:send", DIRECT | MESSAGE, DIRECT_MEMBERS),
    ("message:send", CHANNEL | MESSAGE | {"photoKey": "{uploadKey}"}, OWNER_ONLY),
    ("message:read", CHANNEL | {"upTo": 1}, CHANNEL_MEMBERS),
    ("message:read", DIRECT | {"upTo": 1}, DIRECT_MEMBERS),
]
