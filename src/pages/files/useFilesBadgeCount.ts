import { useUnsignedContractCount } from "../contracts/useUnsignedContractCount";
import { useDocumentActionCount } from "../documents/useDocumentActionCount";

/** The documents that the user must upload, plus the contracts that they can sign. */
export function useFilesBadgeCount(): number {
  return (useDocumentActionCount() ?? 0) + useUnsignedContractCount();
}
