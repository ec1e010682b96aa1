from enum import auto

from daymark.core.errors import ErrorCode


class ContractErrorCode(ErrorCode):
    CONTRACT_NOT_DRAFT = auto()
    CONTRACT_NOT_SENT = auto()
    CONTRACT_ALREADY_SIGNED = auto()
    CONTRACT_SUPERSEDED = auto()
    CONTRACT_WITHDRAWN = auto()
    CONTRACT_WORKER_REQUIRED = auto()
    CONTRACT_WORKER_INACTIVE = auto()
    END_DATE_BEFORE_START = auto()
    UNSUPPORTED_CHARACTERS = auto()
    TERMS_HASH_MISMATCH = auto()
    CONSENT_REQUIRED = auto()
    SIGNATURE_BLANK = auto()
    TOO_MANY_PROPOSALS = auto()
