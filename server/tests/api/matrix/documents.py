"""Documents and uploads."""

from tests.api.matrix.rule import (
    ACTIVE_MEMBERS,
    ADMINS,
    ADMINS_ACT_OWNER_SEES,
    ALL_MEMBERS,
    IDEMPOTENCY_KEY,
    OWNER_AND_ADMINS,
    OWNER_ONLY,
    SIGNED_IN,
    Rule,
)
from tests.helpers.media import create_jpeg

TYPE = {"name": "Health card", "renewalDays": 365, "reminderLeadDays": 30}
SUBMISSION = {
    "idempotencyKey": IDEMPOTENCY_KEY,
    "typeId": "{typeId}",
    "pageKeys": ["{uploadKey}"],
    "expiresAt": "2028-01-01",
}

RULES = [
    Rule("POST /media", SIGNED_IN, files={"file": ("photo.jpg", create_jpeg(), "image/jpeg")}),
    Rule("GET /media/{uploadKey}", OWNER_ONLY),
    Rule("GET /media/{pageKey}", OWNER_AND_ADMINS),
    Rule("GET /media/{pageKey}?variant=thumbnail", OWNER_AND_ADMINS),
    Rule("GET /document-types?workplaceId={workplaceId}", ACTIVE_MEMBERS),
    Rule("POST /document-types?workplaceId={workplaceId}", ADMINS, TYPE),
    Rule("PUT /document-types/{typeId}", ADMINS, TYPE),
    Rule("POST /document-types/{typeId}/archive", ADMINS),
    Rule("POST /document-types/{typeId}/restore", ADMINS),
    Rule("PUT /document-types/{typeId}/exemptions/{ownerId}", ADMINS_ACT_OWNER_SEES),
    Rule("DELETE /document-types/{typeId}/exemptions/{ownerId}", ADMINS_ACT_OWNER_SEES),
    Rule("GET /document-overview?workplaceId={workplaceId}", ADMINS),
    Rule("GET /document-requirements?workplaceId={workplaceId}", ALL_MEMBERS),
    Rule("GET /document-requirements?membershipId={ownerId}", OWNER_AND_ADMINS),
    Rule("GET /documents?typeId={typeId}&workplaceId={workplaceId}", ALL_MEMBERS),
    Rule("GET /documents?membershipId={ownerId}&cursor=999999", OWNER_AND_ADMINS),
    # Only the uploader can attach `uploadKey`.
    Rule("POST /documents", OWNER_ONLY._replace(former_member=403, former_admin=403), SUBMISSION),
    Rule("PATCH /documents/{documentId}", OWNER_AND_ADMINS, {"expiresAt": "2028-01-01"}),
    Rule("PUT /documents/{documentId}/resubmission", ADMINS_ACT_OWNER_SEES, {"note": "Blurry."}),
    Rule("DELETE /documents/{documentId}/resubmission", ADMINS_ACT_OWNER_SEES),
]
