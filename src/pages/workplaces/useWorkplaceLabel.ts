import { useAccount } from "../../services/session/AccountProvider";

/** The selected workplace's name for a status line, or undefined if the user has no other. */
export function useWorkplaceLabel(): string | undefined {
  const { membership, memberships } = useAccount();
  return memberships.length > 1 ? membership?.workplace.name : undefined;
}
