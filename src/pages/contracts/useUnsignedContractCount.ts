import { useMembership } from "../../services/session/AccountProvider";
import { useContractsQuery } from "./queries";
import { canSign } from "./status";

/** The number of contracts that the user can sign at the selected workplace. */
export function useUnsignedContractCount(): number {
  const membership = useMembership();
  const { data = [] } = useContractsQuery({ membershipId: membership.id });
  return data.filter((contract) => canSign(contract, membership)).length;
}
