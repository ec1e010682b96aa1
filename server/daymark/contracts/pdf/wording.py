"""Puts a contract into the words of locales/<language>/contracts.toml."""

from dataclasses import dataclass
from datetime import date, datetime
from decimal import Decimal

from babel.dates import format_date, format_time, get_timezone_gmt
from babel.numbers import format_currency, format_decimal

from daymark.contracts.models import Contract
from daymark.contracts.pdf.content import Party, PdfContent, Row
from daymark.contracts.pdf.typefaces import list_unsupported_characters
from daymark.contracts.terms import format_code_point
from daymark.core.i18n import Language, load_catalog, translate
from daymark.workplaces.models import Workplace


@dataclass(frozen=True)
class Wording:
    language: Language
    workplace: Workplace

    def format_value(self, name: str, /, **parameters: object) -> str:
        return translate(self.language, f"contracts.value.{name}", **parameters)

    def format_date(self, day: date) -> str:
        return format_date(day, self.format_value("date_pattern"), locale=self.language)

    def format_timestamp(self, instant: datetime) -> str:
        local_time = self.workplace.localize(instant)
        return self.format_value(
            "timestamp",
            date=self.format_date(local_time.date()),
            time=format_time(local_time.time(), "HH:mm:ss", locale=self.language),
            offset=get_timezone_gmt(local_time, locale=self.language),
        )

    def build_rows(self, **value_by_label: str) -> list[Row]:
        return [
            Row(translate(self.language, f"contracts.row.{label}"), value)
            for label, value in value_by_label.items()
        ]


def escape_unsupported_characters(text: str) -> str:
    """Spell out what the fonts cannot draw, in text that sending did not check."""
    for character in list_unsupported_characters(text):
        text = text.replace(character, f"[{format_code_point(character)}]")
    return text


def build_term_rows(wording: Wording, contract: Contract) -> list[Row]:
    wage = Decimal(contract.hourly_rate).scaleb(-contract.currency_digits)
    return wording.build_rows(
        start_date=wording.format_date(contract.start_date),
        end_date=wording.format_date(contract.end_date)
        if contract.end_date
        else wording.format_value("no_end_date"),
        hourly_rate=wording.format_value(
            "hourly_rate",
            amount=format_currency(wage, contract.currency, locale=wording.language),
            currency=contract.currency,
        ),
        weekly_hours=wording.format_value(
            "weekly_hours", hours=format_decimal(contract.weekly_hours, locale=wording.language)
        ),
        duties=contract.duties,
    )


def build_content(
    wording: Wording, contract: Contract, worker_email: str, signed_at: datetime
) -> PdfContent:
    """`contract` has been sent, and is about to be signed at `signed_at`."""
    assert contract.sent_at
    assert contract.sent_by_name
    sent_timestamp = wording.format_timestamp(contract.sent_at)
    signed_timestamp = wording.format_timestamp(signed_at)
    sender = contract.sent_by_name
    if contract.sent_by == contract.membership_id:
        sender = wording.format_value("sent_by_sole_admin", name=sender)
    signed_date = wording.format_date(wording.workplace.get_local_date(signed_at))
    parties = wording.build_rows(employer=contract.employer_name, worker=contract.worker_name)
    return PdfContent(
        language=wording.language,
        labels={
            name: label.format(
                version=contract.version,
                contract_id=contract.id,
                signed_date=signed_date,
                terms_hash=contract.terms_hash,
            )
            for name, label in load_catalog(wording.language, "contracts")["pdf"].items()
        },
        parties=parties,
        terms=build_term_rows(wording, contract),
        special_terms=contract.special_terms,
        employer=Party(
            role=wording.format_value("for_employer"),
            name=contract.sent_by_name,
            note=wording.format_value("sent_note", timestamp=sent_timestamp),
        ),
        worker=Party(
            role=translate(wording.language, "contracts.row.worker"),
            name=contract.worker_name,
            note=wording.format_value("signed_note", timestamp=signed_timestamp),
        ),
        certificate=parties
        + wording.build_rows(
            worker_email=escape_unsupported_characters(worker_email),
            sent_by=sender,
            sent_at=sent_timestamp,
            first_viewed_at=wording.format_timestamp(contract.first_viewed_at or signed_at),
            signed_at=signed_timestamp,
            time_zone=wording.workplace.time_zone,
            consent=wording.format_value("consent"),
            contract_id=str(contract.id),
        ),
        signed_at=signed_at,
    )
