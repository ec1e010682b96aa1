"""Who may call each route. A new route needs a rule in the module of its feature."""

from tests.api.matrix import accounts, attendance, chat, contracts, documents, personal, workplaces

RULES = [
    *accounts.RULES,
    *workplaces.RULES,
    *attendance.RULES,
    *contracts.RULES,
    *documents.RULES,
    *chat.RULES,
    *personal.RULES,
]
