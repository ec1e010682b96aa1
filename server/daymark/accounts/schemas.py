import unicodedata
from datetime import datetime
from functools import partial
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, EmailStr, Field

from daymark.accounts.models import DevicePlatform
from daymark.core.i18n import Language
from daymark.core.schemas import Schema, Text, TypedCode

Email = Annotated[EmailStr, Field(max_length=254), AfterValidator(str.lower)]
# Passwords are not trimmed. NFC lets two keyboards produce the same bytes.
Password = Annotated[
    str, Field(max_length=128), AfterValidator(partial(unicodedata.normalize, "NFC"))
]


class CodeRequest(Schema):
    email: Email


class CodeVerification(Schema):
    email: Email
    code: TypedCode


class PasswordSignIn(Schema):
    email: Email
    password: Password


class PasswordUpdate(Schema):
    password: Password = Field(min_length=8)
    current_password: Password | None = None


class UserUpdate(Schema):
    display_name: Text | None = Field(default=None, min_length=1, max_length=60)
    language: Language | None = None


class DeviceRegistration(Schema):
    token: Text = Field(min_length=1, max_length=512)
    platform: DevicePlatform


class UserResponse(Schema):
    id: UUID
    email: str
    display_name: str
    language: Language
    has_password: bool
    created_at: datetime
    deletion_requested_at: datetime | None


class SignInResponse(Schema):
    token: str
    user: UserResponse
