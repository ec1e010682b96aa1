import { useMutation } from "@tanstack/react-query";
import { setStringAsync } from "expo-clipboard";
import { Copy, ExportCurve, Refresh2 } from "iconsax-react-nativejs";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { getErrorMessage } from "../../api/errors";
import { regenerateInviteCodeMutation } from "../../api/generated/@tanstack/react-query.gen";
import {
  Button,
  ButtonRow,
  Card,
  ConfirmSheet,
  FieldError,
  IconButton,
  Row,
  showToast,
  Stack,
  Text,
} from "../../components";
import { useDevice } from "../../device";
import { useMembership } from "../../services/session/AccountProvider";
import { useLiveValue } from "../../services/taps/useLiveValue";
import { formatDateTime } from "../../utils";

export function InviteCard(): ReactNode {
  const { t } = useTranslation();
  const { workplace } = useMembership();
  const { sharing } = useDevice();
  const { inviteCode: code, inviteExpiresAt } = workplace;
  const isExpired = useLiveValue(() => Date.parse(inviteExpiresAt ?? "") <= Date.now());
  const [isConfirming, setIsConfirming] = useState(false);
  const regeneration = useMutation({
    ...regenerateInviteCodeMutation(),
    meta: { invalidateTags: ["me"] },
    onSuccess: () => {
      setIsConfirming(false);
      showToast({ title: t("team.invite.regenerated") });
    },
  });

  if (code === null || inviteExpiresAt === null) return null;
  const time = formatDateTime(inviteExpiresAt, "weekdayShort");
  const regenerationError = regeneration.isError ? getErrorMessage(regeneration.error) : null;

  const regenerateCode = (): void => regeneration.mutate({ query: { workplaceId: workplace.id } });
  const showFailure = (): void => showToast({ type: "error", title: t("team.invite.shareFailed") });
  const copyCode = (): void =>
    void setStringAsync(code).then(
      () => showToast({ title: t("team.invite.copied") }),
      showFailure,
    );
  const shareCode = (): void =>
    void sharing
      .shareText(t("team.invite.shareText", { workplace: workplace.name, code, time }))
      .catch(showFailure);

  if (isExpired) {
    return (
      <Card gap="sm">
        <Row wrap justify="space-between">
          <Stack gap="none">
            <Text variant="meta">{t("team.invite.title")}</Text>
            <Text variant="heading">{t("team.invite.expired")}</Text>
          </Stack>
          <Button
            compact
            variant="tinted"
            icon={Refresh2}
            label={t("team.invite.regenerate")}
            busy={regeneration.isPending}
            onPress={regenerateCode}
          />
        </Row>
        {regenerationError && <FieldError message={regenerationError} />}
      </Card>
    );
  }

  return (
    <Card>
      <Row align="flex-start">
        <Stack fill gap="none">
          <Text variant="meta">{t("team.invite.title")}</Text>
          <Text selectable variant="figure" style={styles.code}>
            {code}
          </Text>
          <Text variant="caption">{t("team.invite.expires", { time })}</Text>
        </Stack>
        <IconButton
          variant="neutral"
          icon={Refresh2}
          label={t("team.invite.regenerate")}
          onPress={() => {
            regeneration.reset();
            setIsConfirming(true);
          }}
        />
      </Row>
      <ButtonRow>
        <Button
          compact
          variant="tinted"
          icon={Copy}
          label={t("team.invite.copy")}
          aria-label={t("team.invite.copyLabel")}
          onPress={copyCode}
        />
        <Button
          compact
          icon={ExportCurve}
          label={t("common.share")}
          aria-label={t("team.invite.shareLabel")}
          onPress={shareCode}
        />
      </ButtonRow>
      <ConfirmSheet
        visible={isConfirming}
        title={t("team.invite.regenerateTitle")}
        message={t("team.invite.regenerateMessage", { code })}
        confirmLabel={t("team.invite.regenerateConfirm")}
        busy={regeneration.isPending}
        error={regenerationError}
        onConfirm={regenerateCode}
        onClose={() => setIsConfirming(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ code: { letterSpacing: 4 } });
