from uuid import UUID

from daymark.core.schemas import Schema


class UploadResponse(Schema):
    """`width` and `height` are in pixels, after the EXIF rotation."""

    key: UUID
    width: int
    height: int
