"""The content of the exports, in the admin's language and independent of the file format."""

from collections.abc import Iterable, Iterator, Mapping
from dataclasses import dataclass
from datetime import date, datetime
from decimal import Decimal
from enum import Enum, auto

from babel.dates import format_date, get_day_names
from babel.numbers import get_currency_precision

from daymark.attendance.pay import MINUTES_PER_HOUR
from daymark.core.i18n import Language, translate
from daymark.payroll.report import MemberReport, MonthReport

Cell = str | int | Decimal | date | datetime | None


class ColumnType(Enum):
    TEXT = auto()
    MINUTES = auto()
    HOURS = auto()
    MONEY = auto()
    DATE = auto()
    DATETIME = auto()


SUMMARY_COLUMNS = {
    "name": ColumnType.TEXT,
    "minutes": ColumnType.MINUTES,
    "hours": ColumnType.HOURS,
    "night_minutes": ColumnType.MINUTES,
    "overtime_minutes": ColumnType.MINUTES,
    "estimated_pay": ColumnType.MONEY,
    "currency": ColumnType.TEXT,
    "notes": ColumnType.TEXT,
    "member_id": ColumnType.TEXT,
}

SHIFT_COLUMNS = {
    "name": ColumnType.TEXT,
    "date": ColumnType.DATE,
    "start": ColumnType.DATETIME,
    "end": ColumnType.DATETIME,
    "minutes": ColumnType.MINUTES,
    "night_minutes": ColumnType.MINUTES,
    "overtime_minutes": ColumnType.MINUTES,
    "hourly_rate": ColumnType.MONEY,
    "corrected": ColumnType.TEXT,
    "recorded_offline": ColumnType.TEXT,
    "needs_correction": ColumnType.TEXT,
    "member_id": ColumnType.TEXT,
}

DETAIL_COLUMNS = {"item": ColumnType.TEXT, "value": ColumnType.TEXT}


@dataclass(frozen=True)
class Table:
    """Each row has one cell per column, in the order of `column_types` and `column_titles`."""

    title: str
    column_types: Mapping[str, ColumnType]
    column_titles: list[str]
    rows: Iterable[list[Cell]]


class ExportTables:
    def __init__(self, report: MonthReport, language: Language) -> None:
        self._report = report
        self._language = language
        self._workplace = report.period.workplace
        self.currency_digits = get_currency_precision(self._workplace.currency)

    def translate(self, key: str, **parameters: object) -> str:
        return translate(self._language, f"payroll.{key}", **parameters)

    def build_summary(self) -> Table:
        rows = [self._build_summary_row(entry) for entry in self._report.members]
        return self._build_table("summary", SUMMARY_COLUMNS, rows)

    def build_shifts(self) -> Table:
        return self._build_table("shifts", SHIFT_COLUMNS, self._generate_shift_rows())

    def build_details(self) -> Table:
        period, settings = self._report.period, self._report.period.settings
        closed_day = self._workplace.get_local_date(period.closed_at) if period.closed_at else None
        values_by_key = {
            "workplace": self._workplace.name,
            "month": format_date(period.first_day, "LLLL y", self._language),
            "status": self.translate("text.closed" if closed_day else "text.open", date=closed_day),
            "time_zone": self._workplace.time_zone,
            "currency": self._workplace.currency,
            "night_hours": f"{settings.night_start:%H:%M} - {settings.night_end:%H:%M}",
            "overtime": self.translate(
                "text.overtime", minutes=settings.overtime_threshold_minutes
            ),
            "week_start": get_day_names("wide", locale=self._language)[settings.week_start_day],
            "estimated_pay": self.translate("text.estimated_pay"),
        }
        rows: list[list[Cell]] = [
            [self.translate(f"details.{key}"), value] for key, value in values_by_key.items()
        ]
        return self._build_table("details", DETAIL_COLUMNS, rows)

    def _build_table(
        self, name: str, column_types: Mapping[str, ColumnType], rows: Iterable[list[Cell]]
    ) -> Table:
        column_titles = [self.translate(f"columns.{key}") for key in column_types]
        return Table(self.translate(f"sheets.{name}"), column_types, column_titles, rows)

    def _convert_to_major_units(self, amount: int | None) -> Decimal | None:
        return None if amount is None else Decimal(amount).scaleb(-self.currency_digits)

    def _convert_to_wall_clock(self, instant: datetime | None) -> datetime | None:
        """A spreadsheet has no time zones."""
        return self._workplace.localize(instant).replace(tzinfo=None) if instant else None

    def _build_summary_row(self, entry: MemberReport) -> list[Cell]:
        conditions_by_note = {
            "former_member": not entry.member.is_active,
            "missing_rate": entry.is_rate_missing,
            "open_shift": any(shift.row.ended_at is None for shift in entry.shifts),
            "flagged_shift": entry.includes_flagged_shifts,
        }
        notes = [
            self.translate(f"notes.{note}") for note, is_met in conditions_by_note.items() if is_met
        ]
        return [
            entry.member.display_name,
            entry.total_minutes,
            round(Decimal(entry.total_minutes) / MINUTES_PER_HOUR, 2),
            entry.night_minutes,
            entry.overtime_minutes,
            self._convert_to_major_units(entry.estimated_pay),
            self._workplace.currency,
            " ".join(notes),
            str(entry.member.id),
        ]

    def _generate_shift_rows(self) -> Iterator[list[Cell]]:
        mark = self.translate("text.yes")
        for entry in self._report.members:
            member_id = str(entry.member.id)
            for shift in entry.shifts:
                yield [
                    entry.member.display_name,
                    shift.day,
                    self._convert_to_wall_clock(shift.row.started_at),
                    self._convert_to_wall_clock(shift.row.ended_at),
                    shift.row.minutes,
                    shift.night_minutes,
                    shift.overtime_minutes,
                    self._convert_to_major_units(shift.hourly_rate),
                    mark if shift.row.is_corrected else None,
                    mark if shift.row.is_recorded_offline else None,
                    mark if shift.row.is_flagged else None,
                    member_id,
                ]
