"""The finished text of a signed contract. It is pickled to reach the rendering process."""

from dataclasses import dataclass
from datetime import datetime


@dataclass(frozen=True)
class Row:
    label: str
    value: str


@dataclass(frozen=True)
class Party:
    role: str
    name: str
    note: str


@dataclass(frozen=True)
class PdfContent:
    """`labels` is the `pdf` table of the contracts catalog, with its parameters filled in."""

    language: str
    labels: dict[str, str]
    parties: list[Row]
    terms: list[Row]
    special_terms: list[str]
    employer: Party
    worker: Party
    certificate: list[Row]
    signed_at: datetime

    def join_text(self) -> str:
        rows = [*self.parties, *self.terms, *self.certificate]
        signatories = [self.employer, self.worker]
        return "".join(
            [
                *self.labels.values(),
                *self.special_terms,
                *(row.label + row.value for row in rows),
                *(party.role + party.name + party.note for party in signatories),
            ]
        )
