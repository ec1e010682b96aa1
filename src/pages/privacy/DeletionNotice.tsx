// The locked state of an account. Both notices render nothing for an unlocked one.
import { useNavigation } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { Lock1 } from "iconsax-react-nativejs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { getDeletionOptions } from "../../api/generated/@tanstack/react-query.gen";
import { Banner, Button, Card, IconTile, Stack, Text } from "../../components";
import { spacing } from "../../theme";
import { formatDate } from "../../utils";
import { useCancelDeletion, useIsAccountLocked } from "./queries";

function useLockMessage(): string | null {
  const { t } = useTranslation();
  const isLocked = useIsAccountLocked();
  const { data } = useQuery({ ...getDeletionOptions(), enabled: isLocked });
  if (!isLocked) return null;
  // A response from before the request holds the date of a hypothetical one.
  return data?.requestedAt
    ? t("privacy.locked.messageWithDate", { date: formatDate(data.erasureDate, "long") })
    : t("privacy.locked.message");
}

export function DeletionBanner(): ReactNode {
  const { t } = useTranslation();
  const message = useLockMessage();
  const cancellation = useCancelDeletion();
  if (!message) return null;
  return (
    <Banner
      icon={Lock1}
      title={t("privacy.locked.title")}
      message={message}
      action={{ label: t("privacy.locked.cancel"), onPress: () => cancellation.mutate() }}
    />
  );
}

export function DeletionCard({ hasDetailsLink = true }: { hasDetailsLink?: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const message = useLockMessage();
  const cancellation = useCancelDeletion();
  if (!message) return null;
  return (
    <Card>
      <Stack gap="sm" align="center" style={styles.summary}>
        <IconTile icon={Lock1} tone="warning" size={56} />
        <Text role="heading" variant="heading" align="center">
          {t("privacy.locked.title")}
        </Text>
        <Text color="secondary" align="center">
          {message}
        </Text>
      </Stack>
      <Button
        label={t("privacy.locked.cancel")}
        busy={cancellation.isPending}
        onPress={() => cancellation.mutate()}
      />
      {hasDetailsLink && (
        <Button
          variant="neutral"
          label={t("privacy.locked.details")}
          onPress={() => navigation.navigate("Deletion")}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ summary: { paddingVertical: spacing.sm } });
