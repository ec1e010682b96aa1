from codecs import BOM_UTF8
from datetime import datetime
from urllib.parse import quote

import pytest

from tests.helpers.attendance import create_shift
from tests.helpers.corrections import approve_correction, file_correction
from tests.helpers.payroll import (
    close_month,
    download_export,
    list_sheet_rows,
    read_csv_rows,
    read_workbook,
)
from tests.helpers.workplaces import deactivate_member, set_rate


@pytest.fixture
def create_paid_worker(runtime, clients):
    """Return a function that adds a worker with 30 minutes in February, 15 of them at night."""

    async def create(admin_client, name="Mina Kim", hourly_rate=3225):
        client = await clients.create_worker(admin_client, name)
        await set_rate(admin_client, client, hourly_rate)
        await create_shift(runtime, client, "2027-02-10T21:45", "2027-02-10T22:15")
        return client

    return create


async def test_csv_has_a_header_and_one_row_per_member(admin_client, create_paid_worker):
    worker_client = await create_paid_worker(admin_client)

    response = await download_export(admin_client, "csv")

    assert response.content.decode("utf-8-sig").split("\r\n") == [
        '"Name","Minutes","Hours","Night minutes","Overtime minutes","Estimated pay",'
        '"Currency","Notes","Member ID"',
        f'"Mina Kim",30,0.50,15,0,16.13,"USD","","{worker_client.membership_id}"',
        "",
    ]


async def test_csv_is_utf8_with_a_bom(admin_client, create_paid_worker):
    for name in ("김민준", "José"):
        await create_paid_worker(admin_client, name)

    response = await download_export(admin_client, "csv")

    assert response.content.startswith(BOM_UTF8)
    assert {row["Name"] for row in await read_csv_rows(admin_client)} == {"김민준", "José"}


@pytest.mark.parametrize("name", ["=1+1", "+1", "-1", "@SUM(A1)"])
async def test_csv_escapes_a_formula(admin_client, create_paid_worker, name):
    await create_paid_worker(admin_client, name)

    (row,) = await read_csv_rows(admin_client)

    assert (row["Name"], row["Minutes"]) == (f"'{name}", "30")


async def test_csv_keeps_separators_and_quotes_in_a_name(admin_client, create_paid_worker):
    await create_paid_worker(admin_client, 'Kim, "Mina"; Jr')

    assert (await read_csv_rows(admin_client))[0]["Name"] == 'Kim, "Mina"; Jr'


@pytest.mark.parametrize(
    ("currency", "expected_pay"), [("KRW", "120000"), ("USD", "1200.00"), ("KWD", "120.000")]
)
async def test_pay_is_in_major_units(clients, create_paid_worker, currency, expected_pay):
    admin_client = await clients.create_admin(currency=currency)
    await create_paid_worker(admin_client, hourly_rate=240000)

    assert (await read_csv_rows(admin_client))[0]["Estimated pay"] == expected_pay
    assert (await read_workbook(admin_client))["Summary"]["F2"].value == float(expected_pay)


async def test_notes_name_what_limits_a_row(runtime, admin_client, worker_client):
    await create_shift(
        runtime, worker_client, "2027-02-08T09:00", "2027-02-09T09:00", is_flagged=True
    )
    await deactivate_member(admin_client, worker_client)

    (row,) = await read_csv_rows(admin_client)

    assert row["Estimated pay"] == ""
    assert row["Notes"] == "Former member. Rate not set. Includes a shift over 16 hours."


@pytest.mark.parametrize("export_format", ["csv", "xlsx"])
async def test_file_name_is_encoded(clients, export_format):
    admin_client = await clients.create_admin(workplace_name="행복카페")

    response = await download_export(admin_client, export_format)

    expected_name = quote(f"행복카페 payroll 2027-02.{export_format}")
    assert response.headers["Content-Disposition"].endswith(f"filename*=UTF-8''{expected_name}")


async def test_unknown_format_is_refused(admin_client):
    response = await admin_client.get("/payroll/export?month=2027-02&format=pdf")

    assert response.status_code == 422


@pytest.mark.parametrize(
    "name", ["=1+1", "{=1+1}", "mailto:a@example.com", "<r>a & b</r>", "김민준"]
)
async def test_xlsx_keeps_a_name_as_text(admin_client, create_paid_worker, name):
    await create_paid_worker(admin_client, name)

    workbook = await read_workbook(admin_client, data_only=False)

    for cell in (workbook["Summary"]["A2"], workbook["Shifts"]["A2"]):
        assert (cell.value.strip(), cell.data_type, cell.hyperlink) == (name, "s", None)


async def test_xlsx_total_row_stores_its_values(admin_client, create_paid_worker):
    for name in ("Mina Kim", "Jun Lee"):
        await create_paid_worker(admin_client, name)

    total = list_sheet_rows((await read_workbook(admin_client))["Summary"])[-1]

    assert (total["Name"], total["Minutes"], total["Estimated pay"]) == ("Total", 60, 32.26)


async def test_xlsx_shift_has_date_and_number_cells_in_workplace_time(clients, create_paid_worker):
    admin_client = await clients.create_admin(time_zone="Asia/Seoul")
    await create_paid_worker(admin_client)

    (row,) = list_sheet_rows((await read_workbook(admin_client))["Shifts"])

    expected_times = ["2027-02-11", "2027-02-11T06:45", "2027-02-11T07:15"]
    assert [row["Date"], row["Start"], row["End"]] == [*map(datetime.fromisoformat, expected_times)]
    assert (row["Minutes"], row["Hourly rate"]) == (30, 32.25)


async def test_xlsx_marks_corrected_and_offline_shifts(
    runtime, admin_client, worker_client, shift_id
):
    correction = await file_correction(
        worker_client, shiftId=shift_id, proposedEnd="2027-02-10T18:00"
    )
    await approve_correction(admin_client, correction)
    await create_shift(
        runtime, worker_client, "2027-02-11T09:00", "2027-02-11T17:00", is_recorded_offline=True
    )

    rows = list_sheet_rows((await read_workbook(admin_client))["Shifts"])

    marks = [(row["Corrected"], row["Recorded offline"]) for row in rows]
    assert marks == [("Yes", None), (None, "Yes")]


async def test_xlsx_details_state_that_the_month_is_closed(admin_client):
    await close_month(admin_client)

    rows = list_sheet_rows((await read_workbook(admin_client))["Details"])

    assert {"Item": "Status", "Value": "Closed on 2027-03-10."} in rows
