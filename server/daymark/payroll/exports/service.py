import asyncio
from dataclasses import dataclass
from datetime import date

from daymark.core.context import Context
from daymark.core.dates import format_month
from daymark.core.i18n import Language
from daymark.payroll.exports.csv_file import render_csv
from daymark.payroll.exports.tables import ExportTables
from daymark.payroll.exports.xlsx_file import render_xlsx
from daymark.payroll.report import load_month_report
from daymark.payroll.schemas import ExportFormat
from daymark.workplaces.models import Workplace

RENDERER_BY_FORMAT = {ExportFormat.CSV: render_csv, ExportFormat.XLSX: render_xlsx}
CONTENT_TYPE_BY_FORMAT = {
    ExportFormat.CSV: "text/csv",
    ExportFormat.XLSX: "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
}


@dataclass(frozen=True)
class ExportFile:
    name: str
    content_type: str
    content: bytes


async def export_month(
    context: Context,
    workplace: Workplace,
    first_day: date,
    export_format: ExportFormat,
    language: Language,
) -> ExportFile:
    tables = ExportTables(await load_month_report(context, workplace, first_day), language)
    # Releases the database connection while the file is rendered.
    await context.commit()
    stem = tables.translate(
        "text.file_name", workplace=workplace.name, month=format_month(first_day)
    )
    return ExportFile(
        name=f"{stem}.{export_format}",
        content_type=CONTENT_TYPE_BY_FORMAT[export_format],
        content=await asyncio.to_thread(RENDERER_BY_FORMAT[export_format], tables),
    )
