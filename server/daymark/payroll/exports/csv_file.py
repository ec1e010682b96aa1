import csv
from io import StringIO

from daymark.payroll.exports.tables import Cell, ExportTables

# The last four are the full-width forms, which East Asian versions of Excel also evaluate.
FORMULA_PREFIXES = tuple("=+-@\t\r\uff1d\uff0b\uff0d\uff20")


def escape_formula(cell: Cell) -> Cell:
    return f"'{cell}" if isinstance(cell, str) and cell.startswith(FORMULA_PREFIXES) else cell


def render_csv(tables: ExportTables) -> bytes:
    """Return the summary as UTF-8 with a BOM, without which Excel assumes a legacy encoding."""
    summary = tables.build_summary()
    output = StringIO()
    writer = csv.writer(output, quoting=csv.QUOTE_NONNUMERIC)
    writer.writerow(summary.column_titles)
    writer.writerows(map(escape_formula, row) for row in summary.rows)
    return output.getvalue().encode("utf-8-sig")
