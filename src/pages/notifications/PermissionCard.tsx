import { NotificationBing } from "iconsax-react-nativejs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { Button, ButtonRow, Card, RowContent } from "../../components";
import { useNotificationPermission } from "../../services/notifications/permission";
import type { UserStoreDefinition } from "../../services/storage/userStore";
import { useUserStore } from "../../services/storage/UserStoreProvider";

const PROMPT_STORE: UserStoreDefinition<{ isDismissed: boolean }> = {
  name: "notificationPrompt",
  version: 1,
  initialData: { isDismissed: false },
};

/** Explains the system's permission prompt before it shows, since the system may ask only once. */
export function PermissionCard({ onDismiss }: { onDismiss?: () => void }): ReactNode {
  const { t } = useTranslation();
  const { permission, requestPermission } = useNotificationPermission();
  if (permission !== "undetermined") return null;

  return (
    <Card>
      <RowContent
        icon={NotificationBing}
        title={t("notifications.permission.title")}
        subtitle={t("notifications.permission.message")}
      />
      <ButtonRow>
        {onDismiss && (
          <Button
            compact
            variant="neutral"
            label={t("notifications.permission.dismiss")}
            onPress={onDismiss}
          />
        )}
        <Button
          compact
          label={t("notifications.permission.allow")}
          onPress={() => void requestPermission()}
        />
      </ButtonRow>
    </Card>
  );
}

/** Returns the card as a `listHeader`. Null once answered or dismissed, so that it leaves no gap. */
export function usePermissionPrompt(): ReactNode {
  const { permission } = useNotificationPermission();
  const store = useUserStore(PROMPT_STORE);
  const isVisible = useStore(store, ({ status, data }) => status === "ready" && !data.isDismissed);
  if (!isVisible || permission !== "undetermined") return null;
  return <PermissionCard onDismiss={() => void store.update(() => ({ isDismissed: true }))} />;
}
