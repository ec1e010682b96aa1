import asyncio
import re

import pytest

from tests.helpers.clients import get_error
from tests.helpers.workplaces import deactivate_member

# No invite code contains a zero.
UNKNOWN_CODE = "000000"


@pytest.fixture
def invite_code(admin_client):
    return admin_client.membership["workplace"]["inviteCode"]


@pytest.fixture
async def user_client(clients):
    return await clients.create_user()


async def post_join(client, invite_code):
    return await client.post("/workplaces/join", json={"inviteCode": invite_code})


async def test_codes_have_six_unambiguous_characters(admin_client):
    for _ in range(20):
        workplace = await admin_client.post_json("/workplaces/invite-code")

        assert re.fullmatch("[2-9A-HJ-NP-Z]{6}", workplace["inviteCode"])


async def test_joining_creates_a_worker_membership(admin_client, user_client, invite_code):
    membership = (await post_join(user_client, invite_code)).json()

    assert (membership["role"], membership["workplaceId"]) == ("worker", admin_client.workplace_id)


async def test_code_ignores_case_spaces_and_hyphens(user_client, invite_code):
    typed_code = f" {invite_code[:3]} - {invite_code[3:]} ".lower()

    assert (await post_join(user_client, typed_code)).status_code == 200


async def test_unknown_code_is_a_field_error(user_client):
    response = await post_join(user_client, UNKNOWN_CODE)

    assert response.json()["fieldErrors"] == {"inviteCode": "invite_code_unknown"}


async def test_code_is_valid_until_seven_days_have_passed(user_client, invite_code, fake_clock):
    fake_clock.advance(days=7, seconds=-1)

    assert (await post_join(user_client, invite_code)).status_code == 200


async def test_expired_code_creates_no_membership(user_client, invite_code, fake_clock):
    fake_clock.advance(days=7)

    assert get_error(await post_join(user_client, invite_code)) == (422, "invite_code_expired")
    assert (await user_client.get_json("/me"))["memberships"] == []


async def test_joining_again_keeps_the_membership_and_role(admin_client, invite_code):
    assert (await post_join(admin_client, invite_code)).json() == admin_client.membership


@pytest.mark.real_commits
async def test_simultaneous_joins_create_one_membership(user_client, invite_code):
    first, second = await asyncio.gather(*(post_join(user_client, invite_code) for _ in range(2)))

    assert first.json()["id"] == second.json()["id"]


async def test_former_member_cannot_rejoin_by_code(admin_client, worker_client, invite_code):
    await deactivate_member(admin_client, worker_client)

    assert get_error(await post_join(worker_client, invite_code)) == (403, "membership_inactive")


async def test_eleventh_attempt_is_throttled_for_15_minutes(user_client, invite_code, fake_clock):
    for _ in range(10):
        await post_join(user_client, UNKNOWN_CODE)

    response = await post_join(user_client, invite_code)

    assert (response.status_code, response.headers["Retry-After"]) == (429, "900")
    fake_clock.advance(minutes=15)
    assert (await post_join(user_client, invite_code)).status_code == 200


async def test_throttle_does_not_affect_other_users(clients, user_client, invite_code):
    for _ in range(11):
        await post_join(user_client, UNKNOWN_CODE)

    assert (await post_join(await clients.create_user(), invite_code)).status_code == 200


async def test_regenerating_invalidates_the_previous_code(admin_client, user_client, invite_code):
    workplace = await admin_client.post_json("/workplaces/invite-code")

    assert get_error(await post_join(user_client, invite_code)) == (422, "invite_code_unknown")
    assert (await post_join(user_client, workplace["inviteCode"])).status_code == 200


async def test_regenerated_code_lasts_seven_days(admin_client, fake_clock):
    fake_clock.advance(days=10)

    workplace = await admin_client.post_json("/workplaces/invite-code")

    assert workplace["inviteExpiresAt"] == "2027-03-27T09:00:00Z"


async def test_worker_cannot_regenerate_the_code(worker_client):
    assert get_error(await worker_client.post("/workplaces/invite-code")) == (403, "admin_required")
