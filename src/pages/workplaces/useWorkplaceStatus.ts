import { useAccount } from "../../services/session/AccountProvider";

/** Returns a function that puts the workplace's name before a status line, if there are several. */
export function useWorkplaceStatus(): (status: string) => string {
  const { membership, memberships } = useAccount();
  return (status) =>
    membership && memberships.length > 1 ? `${membership.workplace.name} · ${status}` : status;
}
