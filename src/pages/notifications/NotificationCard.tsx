import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { NotificationResponse } from "../../api/generated/types.gen";
import { IconTile, Row, RowContainer, Stack, Text } from "../../components";
import { getAppearance } from "../../services/notifications/appearance";
import { createStyles, radii, useCompactLayout } from "../../theme";
import { formatTime } from "../../utils";

interface NotificationCardProps {
  notification: NotificationResponse;
  /** The wall-clock time at which it arrived. */
  timestamp: string;
  showsWorkplace: boolean;
  onPress: () => void;
}

export function NotificationCard({
  notification: { category, target, title, body, workplaceName, isRead },
  timestamp,
  showsWorkplace,
  onPress,
}: NotificationCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isCompact = useCompactLayout();
  const time = formatTime(timestamp);
  const workplace = showsWorkplace ? workplaceName : null;
  const unreadLabel = isRead ? null : t("notifications.unread");
  const caption = [isCompact && time, workplace].filter(Boolean).join(" · ");

  return (
    <RowContainer
      aria-label={[unreadLabel, title, body, workplace, time].filter(Boolean).join(", ")}
      onPress={onPress}
      style={styles.card}
    >
      <IconTile {...getAppearance(category, target.type)} />
      <Stack fill style={styles.labels}>
        <Row gap="sm">
          <Text variant="rowTitle" weight={isRead ? "medium" : "bold"} style={styles.title}>
            {title}
          </Text>
          {!isCompact && (
            <Text variant="caption" tabular>
              {time}
            </Text>
          )}
          {!isRead && <View style={styles.unreadDot} />}
        </Row>
        <Text variant="meta" color={isRead ? "secondary" : "default"}>
          {body}
        </Text>
        {caption ? (
          <Text variant="caption" style={styles.caption}>
            {caption}
          </Text>
        ) : null}
      </Stack>
    </RowContainer>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { alignItems: "flex-start" },
  labels: { gap: 2 },
  title: { flex: 1 },
  caption: { marginTop: 2 },
  unreadDot: { width: 8, height: 8, borderRadius: radii.full, backgroundColor: colors.primary },
}));
