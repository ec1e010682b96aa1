import { useMutation } from "@tanstack/react-query";
import { Devices, Logout } from "iconsax-react-nativejs";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { getErrorMessage } from "../../api/errors";
import { signOutEverywhere } from "../../api/generated/sdk.gen";
import { ConfirmSheet, MenuRow, RowGroup } from "../../components";
import { useSessionState } from "../../services/session/SessionProvider";
import { spacing } from "../../theme";
import { UnsentWarnings } from "./UnsentWarnings";

type SignOutAction = "signOut" | "signOutEverywhere";

export function SignOutRows(): ReactNode {
  const { t } = useTranslation();
  const { signOut } = useSessionState();
  const [action, setAction] = useState<SignOutAction>("signOut");
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const mutation = useMutation({
    async mutationFn() {
      if (action === "signOutEverywhere") await signOutEverywhere();
      await signOut();
    },
  });

  function askConfirmation(nextAction: SignOutAction): void {
    mutation.reset();
    setAction(nextAction);
    setIsSheetVisible(true);
  }

  return (
    <View style={{ marginTop: spacing.sm }}>
      <RowGroup>
        <MenuRow
          icon={Devices}
          label={t("settings.signOutEverywhere.label")}
          trailing={null}
          onPress={() => askConfirmation("signOutEverywhere")}
        />
        <MenuRow
          destructive
          icon={Logout}
          label={t("settings.signOut.label")}
          onPress={() => askConfirmation("signOut")}
        />
      </RowGroup>
      <ConfirmSheet
        visible={isSheetVisible}
        destructive
        title={t(`settings.${action}.title`)}
        message={t(`settings.${action}.message`)}
        confirmLabel={t(`settings.${action}.label`)}
        busy={mutation.isPending}
        error={mutation.error && getErrorMessage(mutation.error)}
        onConfirm={() => mutation.mutate()}
        onClose={() => setIsSheetVisible(false)}
      >
        <UnsentWarnings />
      </ConfirmSheet>
    </View>
  );
}
