"""Taps, corrections and payroll."""

from tests.api.matrix.rule import (
    ACTIVE_MEMBERS,
    ADMINS,
    ADMINS_ACT_OWNER_SEES,
    ALL_MEMBERS,
    FORMER_AND_ADMINS,
    IDEMPOTENCY_KEY,
    OWNER_ACTS_ADMINS_SEE,
    OWNER_AND_ADMINS,
    OWNER_ONLY,
    Rule,
)
from tests.helpers.attendance import build_tap

MISSED_SHIFT = {
    "type": "add",
    "proposedStart": "2027-03-01T09:00",
    "proposedEnd": "2027-03-01T13:00",
}
EDIT = {"shiftId": "{shiftId}", "proposedStart": "2027-02-10T08:30"}
FILING = {"idempotencyKey": IDEMPOTENCY_KEY, "reason": "I forgot to tap."}
REJECTION = {"status": "rejected", "reviewNote": "The shop was closed."}

RULES = [
    Rule("POST /attendance/tap?workplaceId={workplaceId}", ACTIVE_MEMBERS, build_tap("in")),
    Rule("GET /attendance/status?workplaceId={workplaceId}", ALL_MEMBERS),
    Rule("GET /attendance/roster?workplaceId={workplaceId}", ADMINS),
    Rule("POST /attendance/conflicts/{conflictId}/dismiss", OWNER_AND_ADMINS),
    Rule("GET /shifts?month=2027-02&workplaceId={workplaceId}", ALL_MEMBERS),
    Rule("GET /shifts?month=2027-02&membershipId={ownerId}", OWNER_AND_ADMINS),
    Rule("GET /shifts?month=2027-02&membershipId={formerMemberId}", FORMER_AND_ADMINS),
    # Corrections
    Rule("POST /corrections?workplaceId={workplaceId}", ALL_MEMBERS, MISSED_SHIFT | FILING),
    Rule("POST /corrections", OWNER_AND_ADMINS, EDIT | FILING),
    Rule(
        "POST /corrections", OWNER_AND_ADMINS, MISSED_SHIFT | FILING | {"membershipId": "{ownerId}"}
    ),
    Rule(
        "POST /corrections?workplaceId={workplaceId}",
        OWNER_ONLY,
        MISSED_SHIFT | FILING | {"conflictIds": ["{conflictId}"]},
    ),
    Rule("POST /corrections/preview", OWNER_AND_ADMINS, EDIT),
    Rule("GET /corrections?workplaceId={workplaceId}", ALL_MEMBERS),
    Rule("GET /corrections/by-month?month=2027-03&membershipId={ownerId}", OWNER_AND_ADMINS),
    Rule("GET /corrections/{correctionId}", OWNER_AND_ADMINS),
    Rule("POST /corrections/{correctionId}/decide", ADMINS_ACT_OWNER_SEES, {"status": "approved"}),
    Rule("POST /corrections/{correctionId}/decide", ADMINS_ACT_OWNER_SEES, REJECTION),
    Rule("POST /corrections/{correctionId}/withdraw", OWNER_ACTS_ADMINS_SEE),
    # Payroll
    Rule("GET /payroll?month=2027-02&workplaceId={workplaceId}", ADMINS),
    Rule("GET /payroll/export?month=2027-02&format=csv&workplaceId={workplaceId}", ADMINS),
    Rule("GET /payroll/statement?month=2027-02&workplaceId={workplaceId}", ALL_MEMBERS),
    Rule("GET /payroll/statement?month=2027-02&membershipId={ownerId}", OWNER_AND_ADMINS),
    Rule("POST /payroll/close?workplaceId={workplaceId}", ADMINS, {"month": "2027-02"}),
    Rule("POST /payroll/reopen?workplaceId={workplaceId}", ADMINS, {"month": "2027-02"}),
]
