"""Who may read an attached file. Roles and deactivation are checked at each read."""

from dataclasses import dataclass
from typing import Self
from uuid import UUID

from daymark.media.models import Audience, MediaFile
from daymark.workplaces.models import Membership


@dataclass(frozen=True)
class AccessScope:
    audience: Audience
    workplace_id: UUID
    membership_id: UUID | None = None
    second_membership_id: UUID | None = None

    @classmethod
    def for_workplace(cls, workplace_id: UUID) -> Self:
        """Every active member of the workplace."""
        return cls(Audience.WORKPLACE, workplace_id)

    @classmethod
    def for_member_pair(cls, workplace_id: UUID, first_id: UUID, second_id: UUID) -> Self:
        """Each of two memberships, while it is active."""
        return cls(Audience.MEMBER_PAIR, workplace_id, first_id, second_id)

    @classmethod
    def for_member_and_admins(cls, membership: Membership) -> Self:
        """One membership, also after its deactivation, and the workplace's active admins."""
        return cls(Audience.MEMBER_AND_ADMINS, membership.workplace_id, membership.id)


def apply_scope(media_file: MediaFile, scope: AccessScope) -> None:
    media_file.audience = scope.audience
    media_file.workplace_id = scope.workplace_id
    media_file.membership_id = scope.membership_id
    media_file.second_membership_id = scope.second_membership_id
    media_file.expires_at = None


def is_in_audience(media_file: MediaFile, reader: Membership) -> bool:
    """`reader` is a membership of the file's workplace."""
    is_named = reader.id in (media_file.membership_id, media_file.second_membership_id)
    match media_file.audience:
        case Audience.WORKPLACE:
            return reader.is_active
        case Audience.MEMBER_PAIR:
            return is_named and reader.is_active
        case Audience.MEMBER_AND_ADMINS:
            return is_named or reader.is_active_admin
        case None:
            return False
