import { useNavigation } from "@react-navigation/native";
import { usePrefetchQuery } from "@tanstack/react-query";
import Constants from "expo-constants";
import { Import, Lock, MessageQuestion, Moon, Shop, Trash, User } from "iconsax-react-nativejs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { getDeletionOptions } from "../../api/generated/@tanstack/react-query.gen";
import { Header, MenuRow, RowGroup, Screen, SectionTitle, Text } from "../../components";
import { useAccount } from "../../services/session/AccountProvider";
import { useAppearance } from "../../theme";
import { ReminderSettingsRow } from "../corrections/reminder/ReminderSettingsRow";
import { NotificationSettingsRow } from "../notifications/NotificationSettingsRow";
import { DeletionBanner } from "../privacy/DeletionNotice";
import { useIsAccountLocked } from "../privacy/queries";
import { WorkplaceMenu } from "../team/WorkplaceMenu";
import { LanguageSettingsRow } from "./LanguageScreen";
import { ProfileSummary } from "./ProfileSummary";
import { SignOutRows } from "./SignOutRows";

export function SettingsScreen(): ReactNode {
  return (
    <Screen>
      <SettingsMenu />
    </Screen>
  );
}

/** Settings as a stack screen, for a user who has no workplace and therefore no tabs. */
export function AccountSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={t("navigation.Settings")} />}>
      <SettingsMenu />
    </Screen>
  );
}

function SettingsMenu(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user, membership } = useAccount();
  const { preference } = useAppearance();
  const isLocked = useIsAccountLocked();
  usePrefetchQuery(getDeletionOptions());

  return (
    <>
      <ProfileSummary />
      <DeletionBanner />

      <SectionTitle title={t("settings.sections.account")} />
      <RowGroup>
        <MenuRow
          icon={User}
          label={t("settings.profile.title")}
          onPress={() => navigation.navigate("Profile")}
        />
        <MenuRow
          icon={Lock}
          label={t("settings.password.title")}
          value={user.hasPassword ? undefined : t("settings.password.notSet")}
          onPress={() => navigation.navigate("Password")}
        />
        <MenuRow
          icon={Shop}
          label={t("workplaces.list.title")}
          value={membership?.workplace.name}
          onPress={() => navigation.navigate("Workplaces")}
        />
      </RowGroup>

      <SectionTitle title={t("settings.sections.preferences")} />
      <RowGroup>
        <NotificationSettingsRow />
        {membership?.active && <ReminderSettingsRow />}
        <MenuRow
          icon={Moon}
          label={t("settings.appearance.title")}
          value={t(`settings.appearance.${preference}`)}
          onPress={() => navigation.navigate("Appearance")}
        />
        <LanguageSettingsRow />
      </RowGroup>

      {membership && <WorkplaceMenu />}

      <SectionTitle title={t("settings.sections.help")} />
      <RowGroup>
        <MenuRow
          icon={MessageQuestion}
          label={t("support.title")}
          onPress={() => navigation.navigate("Support")}
        />
        <MenuRow
          icon={Import}
          label={t("privacy.download.title")}
          onPress={() => navigation.navigate("DataDownload")}
        />
        <MenuRow
          icon={Trash}
          label={t(`privacy.deletion.${isLocked ? "requestedTitle" : "title"}`)}
          value={isLocked ? t("privacy.deletion.requestedStatus") : undefined}
          onPress={() => navigation.navigate("Deletion")}
        />
      </RowGroup>

      <SignOutRows />
      <Text variant="caption" align="center">
        {t("settings.version", { version: Constants.expoConfig?.version ?? "" })}
      </Text>
    </>
  );
}
