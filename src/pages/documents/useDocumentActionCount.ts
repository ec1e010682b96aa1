import { useMembership } from "../../services/session/AccountProvider";
import { useRequirementsQuery } from "./queries";
import { needsAction } from "./status";

/** The number of documents that the user must upload. Undefined until they have loaded. */
export function useDocumentActionCount(): number | undefined {
  const membership = useMembership();
  const { data } = useRequirementsQuery(membership.id);
  return membership.active ? data?.items.filter(needsAction).length : 0;
}
