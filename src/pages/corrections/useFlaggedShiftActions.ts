import { useNavigation } from "@react-navigation/native";

import type { ShiftResponse } from "../../api/generated/types.gen";
import { useCorrectionsQuery } from "./queries";

interface FlaggedShiftActions {
  hasPendingCorrection: (shift: ShiftResponse) => boolean;
  /** Opens the shift's pending request on its day, or else a prefilled form. */
  openCorrection: (shift: ShiftResponse) => void;
}

export function useFlaggedShiftActions(): FlaggedShiftActions {
  const navigation = useNavigation();
  const pendingCorrections = useCorrectionsQuery("pending").data?.items ?? [];

  function hasPendingCorrection(shift: ShiftResponse): boolean {
    return pendingCorrections.some(({ shiftId }) => shiftId === shift.id);
  }

  function openCorrection(shift: ShiftResponse): void {
    const { id: shiftId, membershipId, date } = shift;
    if (hasPendingCorrection(shift)) navigation.navigate("DayDetail", { membershipId, date });
    else navigation.navigate("CorrectionForm", { membershipId, date, shiftId });
  }

  return { hasPendingCorrection, openCorrection };
}
