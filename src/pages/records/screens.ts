import { DayDetailScreen } from "./day/DayDetailScreen";
import { MemberRecordsScreen } from "./RecordsScreen";

export const recordsScreens = { DayDetail: DayDetailScreen, MemberRecords: MemberRecordsScreen };
