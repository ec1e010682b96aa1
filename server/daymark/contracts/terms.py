"""The terms that sending freezes, and their hash."""

import hashlib
import json

from daymark.contracts.errors import ContractErrorCode
from daymark.contracts.models import Contract
from daymark.contracts.pdf.typefaces import list_unsupported_characters
from daymark.contracts.schemas import ContractFieldsResponse, ContractTerms
from daymark.core.errors import RuleViolationError

MAX_REPORTED_CHARACTER_COUNT = 10


def build_terms(contract: Contract) -> ContractTerms:
    return ContractTerms(
        id=contract.id,
        version=contract.version,
        employer_name=contract.employer_name,
        worker_name=contract.worker_name,
        currency=contract.currency,
        currency_digits=contract.currency_digits,
        fields=ContractFieldsResponse.model_validate(contract),
        special_terms=contract.special_terms,
    )


def compute_terms_hash(contract: Contract) -> str:
    """Return the SHA-256 of the terms as UTF-8 JSON with sorted keys and no whitespace."""
    terms = build_terms(contract).model_dump(mode="json")
    canonical_json = json.dumps(terms, ensure_ascii=False, sort_keys=True, separators=(",", ":"))
    return hashlib.sha256(canonical_json.encode()).hexdigest()


def format_code_point(character: str) -> str:
    return f"U+{ord(character):04X}"


def require_printable_terms(contract: Contract, sender_name: str) -> None:
    """Refuse text that the PDF's fonts cannot draw, which would otherwise be left out of it."""
    text_by_field = {
        "employerName": contract.employer_name,
        "workerName": contract.worker_name,
        "fields.duties": contract.duties,
        **{f"specialTerms.{index}": term for index, term in enumerate(contract.special_terms)},
        "sentByName": sender_name,
    }
    for field, text in text_by_field.items():
        if characters := list_unsupported_characters(text)[:MAX_REPORTED_CHARACTER_COUNT]:
            names = ", ".join(
                f"{character} ({format_code_point(character)})" for character in characters
            )
            raise RuleViolationError(
                ContractErrorCode.UNSUPPORTED_CHARACTERS,
                f"{field} has characters that the PDF fonts cannot draw: {names}",
                field=field,
                details={"field": field, "characters": names},
            )
