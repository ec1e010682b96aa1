import { CorrectionsScreen } from "./CorrectionsScreen";
import { CorrectionFormScreen } from "./form/CorrectionFormScreen";
import { ReminderScreen } from "./reminder/ReminderScreen";

export const correctionsScreens = {
  Corrections: CorrectionsScreen,
  CorrectionForm: CorrectionFormScreen,
  StillWorkingReminder: ReminderScreen,
};
