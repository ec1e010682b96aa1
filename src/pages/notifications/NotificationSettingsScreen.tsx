import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { NotificationCategory } from "../../api/generated/types.gen";
import {
  Banner,
  Footnote,
  Header,
  QueryState,
  RowGroup,
  Screen,
  SkeletonRows,
  SwitchRow,
} from "../../components";
import { useDevice } from "../../device";
import { CATEGORY_APPEARANCES } from "../../services/notifications/appearance";
import { useNotificationPermission } from "../../services/notifications/permission";
import { usePreferenceEditor, usePreferencesQuery } from "../../services/notifications/preferences";
import { PermissionCard } from "./PermissionCard";

const CATEGORIES = Object.keys(CATEGORY_APPEARANCES) as NotificationCategory[];

export function NotificationSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { systemSettings } = useDevice();
  const { permission } = useNotificationPermission();
  const query = usePreferencesQuery();
  const { pendingValues, updatePreference } = usePreferenceEditor();

  return (
    <Screen
      header={
        <Header title={t("notifications.title")} status={t("notifications.settings.status")} />
      }
    >
      <PermissionCard />
      {permission === "denied" && (
        <Banner
          title={t("notifications.permission.deniedTitle")}
          message={t("notifications.permission.deniedMessage")}
          action={{ label: t("common.openSettings"), onPress: () => void systemSettings.open() }}
        />
      )}
      <QueryState query={query} skeleton={<SkeletonRows grouped count={CATEGORIES.length} />}>
        {(preferences) => (
          <>
            <RowGroup>
              {CATEGORIES.map((category) => (
                <SwitchRow
                  key={category}
                  icon={CATEGORY_APPEARANCES[category].icon}
                  label={t(`notifications.categories.${category}.label`)}
                  description={t(`notifications.categories.${category}.description`)}
                  value={pendingValues[category] ?? preferences[category]}
                  onChange={(isEnabled) => updatePreference({ category, isEnabled })}
                />
              ))}
            </RowGroup>
            <Footnote text={t("notifications.settings.note")} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
