"""Every write that could change a closed month. Each test ends by comparing its figures."""

import pytest

from tests.helpers.attendance import create_shift, parse_instant, send_tap
from tests.helpers.clients import get_body, get_error
from tests.helpers.contracts import create_signed_contract
from tests.helpers.corrections import file_correction, post_decision
from tests.helpers.payroll import close_month, get_member_row, get_payroll, update_settings
from tests.helpers.workplaces import deactivate_member, post_rate, set_rate

# Total, night and overtime minutes, and pay.
CLOSED_FIGURES = (480, 60, 0, 12000)


async def get_figures(admin_client):
    payroll = await get_payroll(admin_client)
    names = ("totalMinutes", "nightMinutes", "overtimeMinutes", "estimatedPay")
    return tuple(payroll[name] for name in names)


@pytest.fixture
async def closed_shift_id(runtime, admin_client, worker_client):
    """A February shift that is priced by a first rate of 20 March, which is still ahead."""
    await set_rate(admin_client, worker_client, 1500, "2027-03-20")
    shift_id = await create_shift(runtime, worker_client, "2027-02-10T15:00", "2027-02-10T23:00")
    await close_month(admin_client)
    return shift_id


@pytest.mark.parametrize(
    "proposal",
    [
        pytest.param({"proposedStart": "2027-02-10T14:00"}, id="edit"),
        pytest.param({"type": "void"}, id="void"),
        pytest.param(
            {"proposedStart": "2027-03-02T09:00", "proposedEnd": "2027-03-02T17:00"}, id="move out"
        ),
        pytest.param(
            {
                "type": "add",
                "shiftId": None,
                "proposedStart": "2027-02-12T09:00",
                "proposedEnd": "2027-02-12T17:00",
            },
            id="add",
        ),
    ],
)
async def test_approval_is_refused(admin_client, worker_client, closed_shift_id, proposal):
    correction = await file_correction(worker_client, **{"shiftId": closed_shift_id, **proposal})

    response = await post_decision(admin_client, correction)

    assert get_error(response) == (409, "month_closed")
    assert await get_figures(admin_client) == CLOSED_FIGURES


async def test_move_into_the_month_is_refused(
    runtime, admin_client, worker_client, closed_shift_id
):
    shift_id = await create_shift(runtime, worker_client, "2027-03-01T00:10", "2027-03-01T06:00")
    correction = await file_correction(
        worker_client, shiftId=shift_id, proposedStart="2027-02-28T23:50"
    )

    response = await post_decision(admin_client, correction)

    assert get_error(response) == (409, "month_closed")
    assert await get_figures(admin_client) == CLOSED_FIGURES


async def test_late_offline_tap_becomes_a_conflict(
    fake_clock, admin_client, worker_client, closed_shift_id
):
    fake_clock.set(parse_instant("2027-03-02T09:00"))

    result = await send_tap(worker_client, "in", days=2)

    assert (result["outcome"], result["conflictReason"]) == ("conflict", "month_closed")
    assert await get_figures(admin_client) == CLOSED_FIGURES


@pytest.mark.parametrize("effective_date", ["2027-01-15", "2027-02-01", "2027-02-28"])
async def test_backdated_rate_is_refused(
    admin_client, worker_client, closed_shift_id, effective_date
):
    response = await post_rate(admin_client, worker_client, 2000, effective_date)

    assert get_error(response) == (409, "month_closed")
    assert await get_figures(admin_client) == CLOSED_FIGURES


@pytest.mark.parametrize("effective_date", ["2027-03-01", "2027-03-20"], ids=["before", "same day"])
async def test_new_first_rate_does_not_reprice(
    admin_client, worker_client, closed_shift_id, effective_date
):
    await set_rate(admin_client, worker_client, 2000, effective_date)

    assert await get_figures(admin_client) == CLOSED_FIGURES


async def test_removing_the_first_rate_does_not_reprice(
    admin_client, worker_client, closed_shift_id
):
    path = f"/memberships/{worker_client.membership_id}/rates/2027-03-20"

    get_body(await admin_client.delete(path))

    assert await get_figures(admin_client) == CLOSED_FIGURES


async def test_signed_contract_does_not_reprice(admin_client, worker_client, closed_shift_id):
    await create_signed_contract(admin_client, worker_client, fields={"startDate": "2027-02-01"})

    assert (await get_member_row(admin_client, worker_client))["hourlyRates"] == [1500]
    assert await get_figures(admin_client) == CLOSED_FIGURES


async def test_new_settings_do_not_apply(admin_client, closed_shift_id):
    await update_settings(admin_client, nightStart="20:00", overtimeThresholdMinutes=60)

    assert await get_figures(admin_client) == CLOSED_FIGURES


async def test_deactivation_does_not_remove_the_member(
    admin_client, worker_client, closed_shift_id
):
    await deactivate_member(admin_client, worker_client)

    assert await get_figures(admin_client) == CLOSED_FIGURES
