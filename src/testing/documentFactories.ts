import type {
  DocumentResponse,
  DocumentTypeResponse,
  MemberRequirementsResponse,
  RequirementResponse,
  RequirementStatus,
} from "../api/generated/types.gen";
import { mockApi } from "./mockServer";

export const DOCUMENTS_TODAY = "2027-03-24";

export function createDocumentType(
  overrides: Partial<DocumentTypeResponse> = {},
): DocumentTypeResponse {
  return {
    id: "type-1",
    workplaceId: "workplace-1",
    name: "Work permit",
    icon: "permit",
    renewalDays: null,
    reminderLeadDays: 14,
    isArchived: false,
    ...overrides,
  };
}

export function createDocument(overrides: Partial<DocumentResponse> = {}): DocumentResponse {
  return {
    id: "document-1",
    membershipId: "membership-1",
    typeId: "type-1",
    pageKeys: ["page-1", "page-2"],
    uploadedAt: "2027-01-05T10:30:00-05:00",
    expiresAt: null,
    isExpiryDerived: false,
    isCurrent: true,
    status: "submitted",
    resubmissionNote: null,
    ...overrides,
  };
}

/** A work permit, with a document unless `status` is "missing". */
export function createRequirement(
  status: RequirementStatus,
  type: Partial<DocumentTypeResponse> = {},
  document: Partial<DocumentResponse> = {},
): RequirementResponse {
  return {
    status,
    type: createDocumentType(type),
    document: status === "missing" ? null : createDocument(document),
  };
}

/** Answers with `items` for the default worker, or for the member in `overrides`. */
export function mockRequirements(
  items: RequirementResponse[],
  overrides: Partial<MemberRequirementsResponse> = {},
): void {
  mockApi("GET /document-requirements", {
    membershipId: "membership-1",
    displayName: "Mina Kim",
    isActive: true,
    today: DOCUMENTS_TODAY,
    items,
    ...overrides,
  });
}
