from uuid import UUID

from pydantic import Field

from daymark.core.schemas import Schema, Text


class FoodOptionCreation(Schema):
    label: Text = Field(min_length=1, max_length=30)


class FoodOptionResponse(Schema):
    id: UUID
    label: str
