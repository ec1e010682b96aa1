from tests.api.matrix.rule import (
    ADMINS,
    ADMINS_ACT_OWNER_SEES,
    ALL_MEMBERS,
    FORMER_AND_ADMINS,
    HIDDEN_FROM_WORKERS,
    IDEMPOTENCY_KEY,
    OWNER_ACTS_ADMINS_SEE,
    OWNER_AND_ADMINS,
    Rule,
)
from tests.helpers.contracts import DEFAULT_FIELDS

TERMS = {"employerName": "Juniper LLC", "fields": DEFAULT_FIELDS, "specialTerms": ["No Sundays."]}
CREATION = {**TERMS, "idempotencyKey": IDEMPOTENCY_KEY, "membershipId": "{ownerId}"}
PROPOSAL = {"idempotencyKey": IDEMPOTENCY_KEY, "type": "change", "text": "Start in May."}
SIGNING = {"signatureKey": "{signatureKey}", "termsHash": "{termsHash}", "hasConsented": True}

RULES = [
    Rule("GET /contracts?workplaceId={workplaceId}", ALL_MEMBERS),
    Rule("GET /contracts?membershipId={ownerId}&status=draft", OWNER_AND_ADMINS),
    Rule("GET /contracts/summary?workplaceId={workplaceId}", ADMINS),
    Rule("POST /contracts", ADMINS_ACT_OWNER_SEES, CREATION),
    Rule("GET /contracts/{draftId}", HIDDEN_FROM_WORKERS),
    Rule("PUT /contracts/{draftId}", HIDDEN_FROM_WORKERS, TERMS),
    Rule("DELETE /contracts/{draftId}", HIDDEN_FROM_WORKERS),
    Rule("POST /contracts/{draftId}/send", HIDDEN_FROM_WORKERS),
    Rule("GET /contracts/{contractId}", OWNER_AND_ADMINS),
    Rule("GET /contracts/{formerContractId}", FORMER_AND_ADMINS),
    Rule("POST /contracts/{contractId}/withdraw", ADMINS_ACT_OWNER_SEES),
    Rule("POST /contracts/{contractId}/view", OWNER_ACTS_ADMINS_SEE),
    Rule("POST /contracts/{contractId}/proposals", OWNER_ACTS_ADMINS_SEE, PROPOSAL),
    Rule("POST /contracts/{contractId}/sign", OWNER_ACTS_ADMINS_SEE, SIGNING),
    Rule("GET /media/{pdfKey}", OWNER_AND_ADMINS),
]
