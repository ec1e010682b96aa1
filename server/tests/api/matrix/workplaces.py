from tests.api.matrix.rule import (
    ACTIVE_MEMBERS,
    ADMINS,
    ADMINS_ACT_OWNER_SEES,
    ALL_BUT_FORMER,
    ALL_MEMBERS,
    FORMER_AND_ADMINS,
    OWNER_AND_ADMINS,
    SIGNED_IN,
    Rule,
)

WORKPLACE = {"name": "Corner Deli", "timeZone": "Asia/Seoul", "currency": "KRW"}
SETTINGS = {"name": "Juniper", "nightStart": "23:00", "retentionDays": 800}
RATE = {"hourlyRate": 2000, "effectiveDate": "2027-03-01"}

RULES = [
    Rule("GET /workplaces/options", SIGNED_IN),
    Rule("POST /workplaces", SIGNED_IN, WORKPLACE),
    Rule("POST /workplaces/join", ALL_BUT_FORMER, {"inviteCode": "{inviteCode}"}),
    Rule("POST /workplaces/leave?workplaceId={workplaceId}", ALL_MEMBERS),
    Rule("POST /workplaces/invite-code?workplaceId={workplaceId}", ADMINS),
    Rule("GET /workplaces/settings?workplaceId={workplaceId}", ADMINS),
    Rule("PATCH /workplaces/settings?workplaceId={workplaceId}", ADMINS, SETTINGS),
    Rule("GET /memberships?workplaceId={workplaceId}", ACTIVE_MEMBERS),
    Rule("GET /memberships/{ownerId}", OWNER_AND_ADMINS),
    Rule("PATCH /memberships/{ownerId}", ADMINS_ACT_OWNER_SEES, {"role": "admin"}),
    Rule(
        "PATCH /memberships/{formerMemberId}",
        FORMER_AND_ADMINS._replace(former_member=403),
        {"active": True},
    ),
    Rule("GET /memberships/{ownerId}/rates", OWNER_AND_ADMINS),
    Rule("POST /memberships/{ownerId}/rates", ADMINS_ACT_OWNER_SEES, RATE),
    Rule("DELETE /memberships/{ownerId}/rates/{futureRateDate}", ADMINS_ACT_OWNER_SEES),
    Rule("GET /member-exports?workplaceId={workplaceId}", ADMINS),
    Rule("GET /audit-entries?workplaceId={workplaceId}", ADMINS),
    Rule("GET /audit-entries?membershipId={ownerId}&cursor=999999&limit=100", OWNER_AND_ADMINS),
]
