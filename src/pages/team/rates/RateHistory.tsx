import { useMutation } from "@tanstack/react-query";
import { Trash } from "iconsax-react-nativejs";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { getErrorMessage } from "../../../api/errors";
import { removeRateMutation } from "../../../api/generated/@tanstack/react-query.gen";
import type { RateResponse } from "../../../api/generated/types.gen";
import {
  ConfirmSheet,
  DividedRows,
  Divider,
  IconButton,
  ListRow,
  Pill,
  QueryState,
  showToast,
  Skeleton,
  SkeletonGroup,
} from "../../../components";
import { useMembership } from "../../../services/session/AccountProvider";
import { useToday } from "../../../services/taps/useClock";
import { spacing } from "../../../theme";
import { formatDate, formatMoney } from "../../../utils";
import { RATE_TAGS, useRatesQuery } from "../queries";
import { formatRate } from "./formatRate";

interface RateHistoryProps {
  membershipId: string;
  canEdit: boolean;
}

export function RateHistory({ membershipId, canEdit }: RateHistoryProps): ReactNode {
  const { t } = useTranslation();
  const { workplace } = useMembership();
  const query = useRatesQuery(membershipId);
  const today = useToday();
  const currentRate = query.data?.find((rate) => rate.effectiveDate <= today);

  function renderRate(rate: RateResponse): ReactNode {
    const isUpcoming = rate.effectiveDate > today;
    return (
      <ListRow
        key={rate.effectiveDate}
        title={formatRate(rate.hourlyRate, workplace)}
        subtitle={t(rate.source === "contract" ? "team.rates.fromContract" : "team.rates.from", {
          date: formatDate(rate.effectiveDate),
        })}
        status={
          (isUpcoming && <Pill tone="info" label={t("team.rates.upcoming")} />) ||
          (rate === currentRate && <Pill tone="success" label={t("team.rates.current")} />)
        }
        trailing={
          isUpcoming && canEdit && <RemoveRateButton membershipId={membershipId} rate={rate} />
        }
      />
    );
  }

  return (
    <QueryState
      query={query}
      skeleton={
        <SkeletonGroup>
          <Skeleton height={54} />
        </SkeletonGroup>
      }
    >
      {(rates) => (
        <View style={styles.rows}>
          <Divider />
          <DividedRows>{rates.map(renderRate)}</DividedRows>
        </View>
      )}
    </QueryState>
  );
}

interface RemoveRateButtonProps {
  membershipId: string;
  rate: RateResponse;
}

function RemoveRateButton({ membershipId, rate }: RemoveRateButtonProps): ReactNode {
  const { t } = useTranslation();
  const { workplace } = useMembership();
  const [isConfirming, setIsConfirming] = useState(false);
  const removal = useMutation({
    ...removeRateMutation(),
    meta: { invalidateTags: RATE_TAGS },
    onSuccess: () => {
      setIsConfirming(false);
      showToast({ title: t("team.rates.removed") });
    },
  });
  const { effectiveDate } = rate;
  const date = formatDate(effectiveDate);
  const amount = formatMoney(rate.hourlyRate, workplace);

  return (
    <>
      <IconButton
        variant="plain"
        color="danger"
        icon={Trash}
        label={t("team.rates.removeLabel", { date })}
        onPress={() => {
          removal.reset();
          setIsConfirming(true);
        }}
        style={styles.removeButton}
      />
      <ConfirmSheet
        destructive
        visible={isConfirming}
        title={t("team.rates.removeTitle")}
        message={t("team.rates.removeMessage", { amount, date })}
        confirmLabel={t("common.remove")}
        busy={removal.isPending}
        error={removal.isError ? getErrorMessage(removal.error) : null}
        onConfirm={() => removal.mutate({ path: { membershipId, effectiveDate } })}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  rows: { marginTop: spacing.xs, marginBottom: -spacing.md },
  removeButton: { marginHorizontal: -spacing.sm, marginVertical: -spacing.xs },
});
