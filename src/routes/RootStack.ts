import { createNativeStackNavigator } from "@react-navigation/native-stack";

import { NameScreen } from "../pages/auth/NameScreen";
import { authScreens } from "../pages/auth/screens";
import { chatScreens } from "../pages/chat/screens";
import { contractsScreens } from "../pages/contracts/screens";
import { correctionsScreens } from "../pages/corrections/screens";
import { documentsScreens } from "../pages/documents/screens";
import { filesScreens } from "../pages/files/screens";
import { homeScreens } from "../pages/home/screens";
import { notificationsScreens } from "../pages/notifications/screens";
import { payrollScreens } from "../pages/payroll/screens";
import { pickerScreens } from "../pages/picker/screens";
import { privacyScreens } from "../pages/privacy/screens";
import { recordsScreens } from "../pages/records/screens";
import { settingsScreens } from "../pages/settings/screens";
import { supportScreens } from "../pages/support/screens";
import { teamScreens } from "../pages/team/screens";
import { workplacesScreens } from "../pages/workplaces/screens";
import { WorkplacePickerScreen } from "../pages/workplaces/WorkplacePickerScreen";
import {
  useHasMembership,
  useHasProfile,
  useIsNameNeeded,
  useIsSignedOut,
  useIsWorkplaceNeeded,
} from "./conditions";
import { Tabs } from "./Tabs";

/** The first screen of the first group whose condition holds is the initial route. */
export const RootStack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  groups: {
    SignedOut: { if: useIsSignedOut, screens: authScreens },
    NameNeeded: { if: useIsNameNeeded, screens: { Name: NameScreen } },
    WorkplaceNeeded: {
      if: useIsWorkplaceNeeded,
      screens: { WorkplacePicker: WorkplacePickerScreen },
    },
    Workplace: {
      if: useHasMembership,
      screens: {
        Tabs,
        ...chatScreens,
        ...contractsScreens,
        ...correctionsScreens,
        ...documentsScreens,
        ...filesScreens,
        ...homeScreens,
        ...payrollScreens,
        ...pickerScreens,
        ...recordsScreens,
        ...teamScreens,
      },
    },
    // These also open without a workplace, so they must not call `useMembership`.
    Account: {
      if: useHasProfile,
      screens: {
        ...notificationsScreens,
        ...privacyScreens,
        ...settingsScreens,
        ...supportScreens,
        ...workplacesScreens,
      },
    },
  },
});

type RootStackType = typeof RootStack;

declare module "@react-navigation/core" {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types `useNavigation`
  interface RootNavigator extends RootStackType {}
}
