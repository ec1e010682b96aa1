"""Payroll through the API. February 2027 is the last month that the fake clock has ended."""

import csv
from io import BytesIO, StringIO

from openpyxl import load_workbook

from tests.helpers.attendance import create_shift
from tests.helpers.clients import get_body


async def get_payroll(admin_client, month="2027-02"):
    return await admin_client.get_json("/payroll", month=month)


async def get_member_row(admin_client, member_client, month="2027-02"):
    members = (await get_payroll(admin_client, month))["members"]
    return next(row for row in members if row["membershipId"] == member_client.membership_id)


async def get_statement(client, month="2027-02", **params):
    return await client.get_json("/payroll/statement", month=month, **params)


async def post_close(client, month="2027-02"):
    return await client.post("/payroll/close", json={"month": month})


async def close_month(admin_client, month="2027-02"):
    get_body(await post_close(admin_client, month))


async def reopen_month(admin_client, month="2027-02"):
    await admin_client.post_json("/payroll/reopen", {"month": month})


async def update_settings(admin_client, **settings):
    get_body(await admin_client.patch("/workplaces/settings", json=settings))


async def create_day_shifts(runtime, client, days, start="08:00", end="18:00"):
    for day in days:
        await create_shift(runtime, client, f"{day}T{start}", f"{day}T{end}")


async def download_export(admin_client, export_format, month="2027-02"):
    params = {"month": month, "format": export_format}
    response = await admin_client.get("/payroll/export", params=params)
    assert response.status_code == 200, response.text
    return response


async def read_csv_rows(admin_client, month="2027-02"):
    response = await download_export(admin_client, "csv", month)
    return list(csv.DictReader(StringIO(response.content.decode("utf-8-sig"))))


async def read_workbook(admin_client, month="2027-02", *, data_only=True):
    response = await download_export(admin_client, "xlsx", month)
    return load_workbook(BytesIO(response.content), data_only=data_only)


def list_sheet_rows(sheet):
    titles, *rows = sheet.iter_rows(values_only=True)
    return [dict(zip(titles, row, strict=True)) for row in rows if any(row)]
