import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import {
  getDocumentOverviewOptions,
  getDocumentRequirementsOptions,
  listDocumentTypesOptions,
} from "../../api/generated/@tanstack/react-query.gen";
import type {
  DocumentOverviewResponse,
  DocumentTypeResponse,
  MemberRequirementsResponse,
} from "../../api/generated/types.gen";
import { useMembership } from "../../services/session/AccountProvider";

export const DOCUMENT_TAGS = ["documents"];

/** One member's documents, most urgent first. */
export function useRequirementsQuery(
  membershipId: string,
): UseQueryResult<MemberRequirementsResponse, unknown> {
  const { workplaceId } = useMembership();
  return useQuery(getDocumentRequirementsOptions({ query: { workplaceId, membershipId } }));
}

export function useOverviewQuery(): UseQueryResult<DocumentOverviewResponse, unknown> {
  const { workplaceId } = useMembership();
  return useQuery(getDocumentOverviewOptions({ query: { workplaceId } }));
}

/** The workplace's rules, archived ones included. */
export function useDocumentTypesQuery(): UseQueryResult<DocumentTypeResponse[], unknown> {
  const { workplaceId } = useMembership();
  return useQuery({
    ...listDocumentTypesOptions({ query: { workplaceId } }),
    select: (page) => page.items,
  });
}
