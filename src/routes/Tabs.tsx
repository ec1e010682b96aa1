import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from "@react-navigation/bottom-tabs";
import {
  Calendar,
  Folder2,
  Home2,
  Messages2,
  People,
  User,
  WalletMoney,
} from "iconsax-react-nativejs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { MessagesScreen } from "../pages/chat/MessagesScreen";
import { useUnreadMessageCount } from "../pages/chat/useUnreadMessageCount";
import { FilesScreen } from "../pages/files/FilesScreen";
import { useFilesBadgeCount } from "../pages/files/useFilesBadgeCount";
import { AdminHomeScreen } from "../pages/home/AdminHomeScreen";
import { HomeScreen } from "../pages/home/HomeScreen";
import { PayrollScreen } from "../pages/payroll/PayrollScreen";
import { RecordsScreen } from "../pages/records/RecordsScreen";
import { SettingsScreen } from "../pages/settings/SettingsScreen";
import { WorkersScreen } from "../pages/team/WorkersScreen";
import { useIsActiveAdmin, useIsActiveMember, useIsWorkerOrInactive } from "./conditions";
import { createTabIcon, TabBar } from "./tabBar";
import { usePhotoRecovery } from "./usePhotoRecovery";

function HomeTab(): ReactNode {
  return useIsActiveAdmin() ? <AdminHomeScreen /> : <HomeScreen />;
}

const TabNavigator = createBottomTabNavigator({
  screenOptions: { headerShown: false },
  tabBar: (props) => <TabBar {...props} />,
  screens: {
    Home: { screen: HomeTab, if: useIsActiveMember, options: { tabBarIcon: createTabIcon(Home2) } },
    Records: {
      screen: RecordsScreen,
      if: useIsWorkerOrInactive,
      options: { tabBarIcon: createTabIcon(Calendar) },
    },
    Workers: {
      screen: WorkersScreen,
      if: useIsActiveAdmin,
      options: { tabBarIcon: createTabIcon(People) },
    },
    Messages: {
      screen: MessagesScreen,
      if: useIsActiveMember,
      options: { tabBarIcon: createTabIcon(Messages2) },
    },
    Files: {
      screen: FilesScreen,
      if: useIsWorkerOrInactive,
      options: { tabBarIcon: createTabIcon(Folder2) },
    },
    Payroll: {
      screen: PayrollScreen,
      if: useIsActiveAdmin,
      options: { tabBarIcon: createTabIcon(WalletMoney) },
    },
    Settings: { screen: SettingsScreen, options: { tabBarIcon: createTabIcon(User) } },
  },
});

export const Tabs = TabNavigator.with(function TabsWithLabels({ Navigator }) {
  const { t } = useTranslation();
  usePhotoRecovery();
  const badgeCounts: Partial<Record<string, number>> = {
    Messages: useUnreadMessageCount(),
    Files: useFilesBadgeCount(),
  };

  return (
    <Navigator
      screenOptions={({ route }): BottomTabNavigationOptions => ({
        title: t(`navigation.${route.name as TabName}`),
        tabBarBadge: badgeCounts[route.name] || undefined,
      })}
    />
  );
});

type TabName = keyof typeof TabNavigator.config.screens;
