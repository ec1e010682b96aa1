from collections.abc import Mapping
from datetime import date
from decimal import Decimal
from io import BytesIO

from xlsxwriter import Workbook
from xlsxwriter.format import Format
from xlsxwriter.utility import xl_range
from xlsxwriter.worksheet import Worksheet

from daymark.payroll.exports.tables import Cell, ColumnType, ExportTables, Table

HEADER_STYLE = {"bold": True, "bg_color": "#FDEBDC", "bottom": 1}
LEFT_ALIGNED = {"align": "left", "indent": 1}
# The indent keeps a title clear of its filter button.
RIGHT_ALIGNED = {"align": "right", "indent": 2}
TOTAL_STYLE = {"bold": True, "top": 1}
# Room for the filter button beside a column's title, in characters.
TITLE_PADDING = 5
MIN_WIDTH_BY_COLUMN = {
    "name": 28,
    "date": 14,
    "start": 22,
    "end": 22,
    "notes": 40,
    "member_id": 39,
    "item": 16,
    "value": 100,
}
NUMERIC_TYPES = (ColumnType.MINUTES, ColumnType.HOURS, ColumnType.MONEY)

Styles = Mapping[ColumnType, Mapping[str, object]]


def build_styles(currency_digits: int) -> Styles:
    money_format = f"#,##0.{'0' * currency_digits}".rstrip(".")
    return {
        ColumnType.TEXT: {"num_format": "@", **LEFT_ALIGNED},
        ColumnType.MINUTES: {"num_format": "#,##0", **RIGHT_ALIGNED},
        ColumnType.HOURS: {"num_format": "#,##0.00", **RIGHT_ALIGNED},
        ColumnType.MONEY: {"num_format": money_format, **RIGHT_ALIGNED},
        ColumnType.DATE: {"num_format": "yyyy-mm-dd", **LEFT_ALIGNED},
        ColumnType.DATETIME: {"num_format": "yyyy-mm-dd hh:mm:ss", **LEFT_ALIGNED},
    }


def render_xlsx(tables: ExportTables) -> bytes:
    output = BytesIO()
    styles = build_styles(tables.currency_digits)
    # In constant_memory mode each row is flushed when the next one starts.
    with Workbook(output, {"constant_memory": True}) as workbook:
        summary = tables.build_summary()
        summary_sheet = write_sheet(workbook, summary, styles)
        write_totals(workbook, summary_sheet, summary, styles, tables.translate("text.total"))
        write_sheet(workbook, tables.build_shifts(), styles)
        write_sheet(workbook, tables.build_details(), styles)
    return output.getvalue()


def write_sheet(workbook: Workbook, table: Table, styles: Styles) -> Worksheet:
    sheet = workbook.add_worksheet(table.title)
    for index, (key, title) in enumerate(zip(table.column_types, table.column_titles, strict=True)):
        width = max(len(title) + TITLE_PADDING, MIN_WIDTH_BY_COLUMN.get(key, 0))
        sheet.set_column(index, index, width)
        header_format = workbook.add_format({**styles[table.column_types[key]], **HEADER_STYLE})
        sheet.write_string(0, index, title, header_format)

    formats = [workbook.add_format(styles[value]) for value in table.column_types.values()]
    row_index = 0
    for row_index, row in enumerate(table.rows, start=1):
        for column_index, (cell, cell_format) in enumerate(zip(row, formats, strict=True)):
            write_cell(sheet, row_index, column_index, cell, cell_format)

    sheet.autofilter(0, 0, row_index, len(formats) - 1)
    sheet.freeze_panes(1, 1)
    sheet.set_landscape()
    sheet.fit_to_pages(1, 0)
    sheet.repeat_rows(0)
    return sheet


def write_cell(
    sheet: Worksheet, row_index: int, column_index: int, cell: Cell, cell_format: Format
) -> None:
    """Write by type: `Worksheet.write` would turn user text into formulas and links."""
    if isinstance(cell, str):
        # XlsxWriter takes a string of the form <r>...</r> for rich text and skips its escaping.
        text = f"{cell} " if cell.endswith("</r>") else cell
        sheet.write_string(row_index, column_index, text, cell_format)
    elif isinstance(cell, date):
        sheet.write_datetime(row_index, column_index, cell, cell_format)
    elif cell is not None:
        sheet.write_number(row_index, column_index, cell, cell_format)


def write_totals(
    workbook: Workbook, sheet: Worksheet, table: Table, styles: Styles, label: str
) -> None:
    """Each sum is stored with its value, for previews that do not calculate formulas."""
    columns = list(zip(*table.rows, strict=True))
    if not columns:
        return
    row_count = len(columns[0])
    # An empty row keeps the totals out of the range that a filter sorts.
    row_index = row_count + 2
    sheet.write_string(row_index, 0, label, workbook.add_format({**TOTAL_STYLE, **LEFT_ALIGNED}))
    for index, column_type in enumerate(table.column_types.values()):
        if column_type in NUMERIC_TYPES:
            total = sum(cell for cell in columns[index] if isinstance(cell, int | Decimal))
            cell_format = workbook.add_format({**styles[column_type], **TOTAL_STYLE})
            formula = f"=SUM({xl_range(1, index, row_count, index)})"
            sheet.write_formula(row_index, index, formula, cell_format, total)
