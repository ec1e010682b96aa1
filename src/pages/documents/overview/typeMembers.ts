import type {
  DocumentOverviewResponse,
  RequirementSummary,
} from "../../../api/generated/types.gen";
import { compareUrgency } from "../status";

export interface TypeMember extends RequirementSummary {
  membershipId: string;
  displayName: string;
}

/** Each member's status for one type: most urgent first, then by expiry date, then by name. */
export function listTypeMembers(overview: DocumentOverviewResponse, typeId: string): TypeMember[] {
  return overview.members
    .flatMap(({ membershipId, displayName, requirements }) =>
      requirements
        .filter((requirement) => requirement.typeId === typeId)
        .map((requirement) => ({ ...requirement, membershipId, displayName })),
    )
    .sort(
      (left, right) =>
        compareUrgency(left, right) || (left.expiresAt ?? "").localeCompare(right.expiresAt ?? ""),
    );
}
