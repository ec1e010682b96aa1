import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactNode } from "react";

import { useMembership } from "../../services/session/AccountProvider";
import { getMonth } from "../../utils";
import { MonthRecords } from "./MonthRecords";

/** The user's own records, as a tab. A former member starts at their last month. */
export function RecordsScreen(): ReactNode {
  const { id, deactivatedAt } = useMembership();
  return (
    <MonthRecords
      membershipId={id}
      initialMonth={deactivatedAt ? getMonth(deactivatedAt) : undefined}
    />
  );
}

type MemberRecordsProps = StaticScreenProps<{ membershipId: string; month?: string }>;

export function MemberRecordsScreen({ route: { params } }: MemberRecordsProps): ReactNode {
  const { membershipId, month } = params;
  return (
    <MonthRecords
      key={`${membershipId}:${month}`}
      membershipId={membershipId}
      initialMonth={month}
    />
  );
}
