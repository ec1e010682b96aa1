import { HistoryScreen } from "./history/HistoryScreen";
import { MemberScreen } from "./member/MemberScreen";
import { RateFormScreen } from "./rates/RateFormScreen";
import { WorkplaceSettingsScreen } from "./settings/WorkplaceSettingsScreen";

export const teamScreens = {
  History: HistoryScreen,
  Member: MemberScreen,
  RateForm: RateFormScreen,
  WorkplaceSettings: WorkplaceSettingsScreen,
};
