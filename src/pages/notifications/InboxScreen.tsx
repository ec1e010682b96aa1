import { useNavigation } from "@react-navigation/native";
import { Notification, Setting4 } from "iconsax-react-nativejs";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState, Header, IconButton, ListScreen, SectionTitle, Stack } from "../../components";
import { useInboxQuery, useMarkAllRead } from "../../services/notifications/inbox";
import { useOpenNotification } from "../../services/notifications/useOpenNotification";
import { useAccount } from "../../services/session/AccountProvider";
import { buildInboxEntries, type InboxEntry } from "./inboxEntries";
import { NotificationCard } from "./NotificationCard";
import { usePermissionPrompt } from "./PermissionCard";

export function InboxScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const permissionPrompt = usePermissionPrompt();
  const { memberships } = useAccount();
  const query = useInboxQuery();
  const unreadCount = query.data?.unreadCount;
  const markAllRead = useMarkAllRead();
  const openNotification = useOpenNotification();
  const entries = buildInboxEntries(query.data?.items ?? []);
  const markAllAction = { label: t("notifications.markAllRead"), onPress: markAllRead };
  const openSettings = (): void => navigation.navigate("NotificationSettings");

  function renderEntry({ dayLabel, ...entry }: InboxEntry, index: number): ReactElement {
    return (
      <Stack>
        {dayLabel && (
          <SectionTitle
            title={dayLabel}
            action={index === 0 && unreadCount ? markAllAction : undefined}
          />
        )}
        <NotificationCard
          {...entry}
          showsWorkplace={memberships.length > 1}
          onPress={() => openNotification(entry.notification.target)}
        />
      </Stack>
    );
  }

  return (
    <ListScreen
      header={
        <Header
          title={t("notifications.title")}
          status={
            unreadCount !== undefined && t("notifications.unreadCount", { count: unreadCount })
          }
          trailing={
            <IconButton
              icon={Setting4}
              label={t("notifications.settings.open")}
              onPress={openSettings}
            />
          }
        />
      }
      query={query}
      items={entries}
      getKey={({ notification }) => notification.id}
      renderItem={renderEntry}
      listHeader={permissionPrompt}
      empty={
        <EmptyState
          icon={Notification}
          title={t("notifications.empty.title")}
          message={t("notifications.empty.message")}
          action={{
            variant: "tinted",
            label: t("notifications.empty.action"),
            onPress: openSettings,
          }}
        />
      }
    />
  );
}
