"""The status of each document type, for one member or for the whole workplace."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import load_only, raiseload
from sqlalchemy.orm.interfaces import ORMOption

from daymark.core.context import Context
from daymark.documents.document_types import list_types
from daymark.documents.history import build_document_response
from daymark.documents.models import DocumentExemption, DocumentType, SubmittedDocument
from daymark.documents.schemas import (
    DocumentOverviewResponse,
    DocumentTypeResponse,
    MemberRequirementsResponse,
    MemberSummary,
    RequirementResponse,
    RequirementSummary,
)
from daymark.documents.status import RequirementStatus, get_requirement_status
from daymark.workplaces.memberships import list_members
from daymark.workplaces.models import Membership, Workplace

URGENCY_RANK_BY_STATUS = {status: rank for rank, status in enumerate(RequirementStatus)}
# Loads what a status needs and joins nothing. A document's type must be in the session already.
STATUS_LOAD_OPTIONS = [
    load_only(
        SubmittedDocument.membership_id,
        SubmittedDocument.type_id,
        SubmittedDocument.expires_at,
        SubmittedDocument.resubmission_note,
    ),
    raiseload("*", sql_only=True),
]


@dataclass(frozen=True)
class Requirement:
    type: DocumentType
    status: RequirementStatus
    document: SubmittedDocument | None

    @property
    def expires_at(self) -> date | None:
        return self.document.expires_at if self.document else None


def get_urgency_key(requirement: Requirement) -> tuple[int, date]:
    return URGENCY_RANK_BY_STATUS[requirement.status], requirement.expires_at or date.max


async def load_requirements(
    context: Context,
    members: Sequence[Membership],
    types: Sequence[DocumentType],
    today: date,
    load_options: Sequence[ORMOption] = (),
) -> dict[UUID, list[Requirement]]:
    """Return the requirements of each member, most urgent first, in two queries."""
    member_ids = [member.id for member in members]
    documents = await context.session.scalars(
        select(SubmittedDocument)
        .where(
            SubmittedDocument.membership_id.in_(member_ids),
            SubmittedDocument.type_id.in_([document_type.id for document_type in types]),
            SubmittedDocument.is_current,
        )
        .options(*load_options)
    )
    document_by_key = {(row.membership_id, row.type_id): row for row in documents.unique()}
    exemptions = await context.session.scalars(
        select(DocumentExemption).where(DocumentExemption.membership_id.in_(member_ids))
    )
    exempt_keys = {(row.membership_id, row.type_id) for row in exemptions}

    def build_requirement(member_id: UUID, document_type: DocumentType) -> Requirement:
        key = (member_id, document_type.id)
        document = document_by_key.get(key)
        is_exempt = key in exempt_keys
        status = get_requirement_status(document_type, document, today, is_exempt=is_exempt)
        return Requirement(document_type, status, document)

    return {
        member_id: sorted(
            (build_requirement(member_id, document_type) for document_type in types),
            key=get_urgency_key,
        )
        for member_id in member_ids
    }


async def get_member_requirements(
    context: Context, member: Membership
) -> MemberRequirementsResponse:
    """An archived type, or any type of a former member, is listed only if it has an upload."""
    today = member.workplace.get_local_date(context.now)
    types = await list_types(context, member.workplace_id)
    requirements = (await load_requirements(context, [member], types, today))[member.id]
    return MemberRequirementsResponse(
        membership_id=member.id,
        display_name=member.display_name,
        is_active=member.is_active,
        today=today,
        items=[
            RequirementResponse(
                type=DocumentTypeResponse.model_validate(item.type),
                status=item.status,
                document=build_document_response(context, item.document) if item.document else None,
            )
            for item in requirements
            if item.document or (member.is_active and not item.type.is_archived)
        ],
    )


async def get_overview(context: Context, workplace: Workplace) -> DocumentOverviewResponse:
    today = workplace.get_local_date(context.now)
    types = [row for row in await list_types(context, workplace.id) if not row.is_archived]
    members = await list_members(context, workplace.id)
    requirements_by_member_id = await load_requirements(
        context, members, types, today, STATUS_LOAD_OPTIONS
    )
    return DocumentOverviewResponse(
        today=today,
        types=[DocumentTypeResponse.model_validate(document_type) for document_type in types],
        members=[
            MemberSummary(
                membership_id=member.id,
                display_name=member.display_name,
                requirements=[
                    RequirementSummary(
                        type_id=item.type.id, status=item.status, expires_at=item.expires_at
                    )
                    for item in requirements_by_member_id[member.id]
                ],
            )
            for member in members
        ],
    )
