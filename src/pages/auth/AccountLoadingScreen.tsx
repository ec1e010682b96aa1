import type { UseQueryResult } from "@tanstack/react-query";
import { CloudCross } from "iconsax-react-nativejs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { getErrorMessage } from "../../api/errors";
import { BrandMark, EmptyState, Screen, Stack } from "../../components";
import { useTheme } from "../../theme";
import { SignOutLink } from "./SignOutLink";

/** Shown between sign-in and the first response of `GET /me`. */
export function AccountLoadingScreen({
  query,
}: {
  query: UseQueryResult<unknown, unknown>;
}): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <Screen offlineBanner={false}>
      {query.isError ? (
        <EmptyState
          icon={CloudCross}
          tone="warning"
          title={t("auth.accountLoadFailed")}
          message={getErrorMessage(query.error)}
          action={{ label: t("common.retry"), onPress: () => void query.refetch() }}
        >
          <SignOutLink />
        </EmptyState>
      ) : (
        <Stack fill gap="xl" align="center" justify="center">
          <BrandMark size={88} />
          <ActivityIndicator aria-label={t("common.loading")} color={colors.primary} />
        </Stack>
      )}
    </Screen>
  );
}
