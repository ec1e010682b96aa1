import pytest

from tests.helpers.attendance import create_shift, get_month_records
from tests.helpers.clients import get_error
from tests.helpers.corrections import approve_correction, file_correction, post_missed_shift


@pytest.fixture
async def admin_client(clients):
    """Clocks go from 03:00 to 04:00 on 2022-03-27, and from 04:00 to 03:00 on 2022-10-30."""
    return await clients.create_admin(time_zone="Europe/Helsinki")


async def post_preview(client, start, end):
    body = {"type": "add", "proposedStart": start, "proposedEnd": end}
    return await client.post("/corrections/preview", json=body)


@pytest.mark.parametrize("start", [None, "2022-10-30T03:05"])
async def test_unchanged_start_in_the_repeated_hour_keeps_its_offset(
    runtime, admin_client, worker_client, start
):
    shift_id = await create_shift(
        runtime, worker_client, "2022-10-30T03:05+03:00", "2022-10-30T05:00+02:00"
    )
    correction = await file_correction(
        worker_client, shiftId=shift_id, proposedStart=start, proposedEnd="2022-10-30T06:00+02:00"
    )

    await approve_correction(admin_client, correction)

    assert (await get_month_records(worker_client, "2022-10"))["totalMinutes"] == 235


async def test_ambiguous_time_is_refused_with_both_candidates(worker_client):
    response = await post_missed_shift(worker_client, "2022-10-29T22:00", "2022-10-30T03:30")

    assert response.json()["fieldErrors"] == {"proposedEnd": "time_ambiguous"}
    assert response.json()["details"] == {
        "earlier": "2022-10-30T03:30:00+03:00",
        "later": "2022-10-30T03:30:00+02:00",
    }


async def test_nonexistent_time_is_refused_with_both_candidates(worker_client):
    response = await post_missed_shift(worker_client, "2022-03-27T03:30", "2022-03-27T08:00")

    assert response.json()["fieldErrors"] == {"proposedStart": "time_nonexistent"}
    assert response.json()["details"] == {
        "earlier": "2022-03-27T02:30:00+02:00",
        "later": "2022-03-27T04:30:00+03:00",
    }


@pytest.mark.parametrize(
    ("start", "end", "expected_minutes"),
    [
        ("2022-10-29T22:00", "2022-10-30T06:00", 540),
        ("2022-03-26T22:00", "2022-03-27T06:00", 420),
        ("2022-10-30T03:50+03:00", "2022-10-30T03:10+02:00", 20),
    ],
)
async def test_preview_counts_elapsed_minutes(worker_client, start, end, expected_minutes):
    response = await post_preview(worker_client, start, end)

    assert response.json()["proposedMinutes"] == expected_minutes


async def test_limit_of_24_hours_counts_elapsed_time(worker_client):
    response = await post_preview(worker_client, "2022-10-29T12:00", "2022-10-30T12:00")

    assert get_error(response) == (422, "shift_too_long")


async def test_preview_stores_nothing(worker_client):
    await post_preview(worker_client, "2027-03-08T09:00", "2027-03-08T13:00")

    assert (await worker_client.get_json("/corrections"))["items"] == []
