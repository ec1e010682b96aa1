from datetime import date, datetime
from uuid import UUID

from pydantic import Field

from daymark.core.schemas import Schema


class DeletionWorkplace(Schema):
    workplace_id: UUID
    name: str
    purge_date: date = Field(description="When the workplace's work records are deleted.")
    open_shift_date: date | None = Field(description="An open shift blocks the request.")
    needs_handover: bool = Field(description="Being the last admin blocks the request.")


class DeletionResponse(Schema):
    """Without a request, the dates are those of a request that is made now."""

    requested_at: datetime | None
    erasure_date: date = Field(description="In the zone of the first workplace, or else in UTC.")
    workplaces: list[DeletionWorkplace]

    @property
    def is_blocked(self) -> bool:
        return any(item.open_shift_date or item.needs_handover for item in self.workplaces)


class MemberExportResponse(Schema):
    membership_id: UUID
    display_name: str
    erased_at: datetime
    purge_at: datetime
    media_key: UUID | None = Field(description="The ZIP; null until the daily job has stored it.")
