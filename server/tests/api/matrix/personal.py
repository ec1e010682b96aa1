"""What belongs to a user rather than a workplace."""

from tests.api.matrix.rule import IDEMPOTENCY_KEY, OWNER_ONLY, SIGNED_IN, Rule

INQUIRY = {"idempotencyKey": IDEMPOTENCY_KEY, "category": "bug", "body": "The app closes."}

RULES = [
    Rule("GET /notifications", SIGNED_IN),
    Rule("GET /notifications?cursor={notificationId}", OWNER_ONLY),
    Rule("POST /notifications/read", SIGNED_IN),
    Rule("POST /notifications/{notificationId}/read", OWNER_ONLY),
    Rule("GET /notifications/preferences", SIGNED_IN),
    Rule(
        "PATCH /notifications/preferences", SIGNED_IN, {"category": "messages", "isEnabled": False}
    ),
    Rule("GET /food-options", SIGNED_IN),
    Rule("POST /food-options", SIGNED_IN, {"label": "Tacos"}),
    Rule("DELETE /food-options/{optionId}", OWNER_ONLY),
    Rule("GET /inquiries", SIGNED_IN),
    Rule("GET /inquiries?cursor={inquiryId}", OWNER_ONLY),
    Rule("POST /inquiries", SIGNED_IN, INQUIRY),
    Rule("GET /me/export", SIGNED_IN),
    Rule("GET /me/deletion", SIGNED_IN),
    Rule("POST /me/deletion", SIGNED_IN),
    Rule("DELETE /me/deletion", SIGNED_IN),
]
