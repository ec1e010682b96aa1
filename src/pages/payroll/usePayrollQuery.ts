import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { getPayrollOptions } from "../../api/generated/@tanstack/react-query.gen";
import type { PayrollResponse } from "../../api/generated/types.gen";
import { useMembership } from "../../services/session/AccountProvider";

export function usePayrollQuery(month: string): UseQueryResult<PayrollResponse, unknown> {
  const { workplaceId } = useMembership();
  return useQuery(getPayrollOptions({ query: { workplaceId, month } }));
}
