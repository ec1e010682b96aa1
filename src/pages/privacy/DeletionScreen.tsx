import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { Import, Lock1 } from "iconsax-react-nativejs";
import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { getErrorMessage } from "../../api/errors";
import { getDeletionOptions } from "../../api/generated/@tanstack/react-query.gen";
import type { DeletionResponse } from "../../api/generated/types.gen";
import {
  Banner,
  Button,
  ConfirmSheet,
  Header,
  ListRow,
  MenuRow,
  QueryState,
  RowGroup,
  Screen,
  SectionTitle,
  SkeletonRows,
  Text,
} from "../../components";
import { openScreen } from "../../routes/navigation";
import { formatDate } from "../../utils";
import { DeletionConsequences } from "./DeletionConsequences";
import { DeletionCard } from "./DeletionNotice";
import { useIsAccountLocked, useRequestDeletion } from "./queries";
import { type Blocker, useBlockers } from "./useBlockers";

export function DeletionScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLocked = useIsAccountLocked();
  const isFocused = useIsFocused();
  const query = useQuery(getDeletionOptions());
  const { data, refetch } = query;
  const blockers = useBlockers(data?.workplaces ?? []);

  // A shift can end on another screen, or when a queued tap is sent.
  useEffect(() => {
    if (isFocused) void refetch();
  }, [isFocused, blockers.length, refetch]);

  return (
    <Screen
      header={
        <Header
          title={t(`privacy.deletion.${isLocked ? "requestedTitle" : "title"}`)}
          status={t(`privacy.deletion.${isLocked ? "requestedStatus" : "status"}`)}
        />
      }
      onRefresh={refetch}
    >
      <DeletionCard hasDetailsLink={false} />
      <QueryState query={query} skeleton={<SkeletonRows count={5} />}>
        {(deletion) => (
          <>
            <BlockerList blockers={blockers} />
            {!isLocked && (
              <Banner
                tone="info"
                icon={Lock1}
                title={t("privacy.deletion.lock.title")}
                message={t("privacy.deletion.lock.message")}
              />
            )}
            <DeletionConsequences deletion={deletion} />
            <RowGroup>
              <MenuRow
                icon={Import}
                label={t("privacy.deletion.downloadFirst")}
                onPress={() => navigation.navigate("DataDownload")}
              />
            </RowGroup>
            <RequestAction deletion={deletion} isBlocked={blockers.length > 0} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}

function BlockerList({ blockers }: { blockers: Blocker[] }): ReactNode {
  const { t } = useTranslation();
  if (blockers.length === 0) return null;
  return (
    <>
      <SectionTitle title={t("privacy.blockers.title")} />
      <RowGroup>
        {blockers.map(({ key, destination, workplaceId, ...content }) => (
          <ListRow
            key={key}
            {...content}
            tone="warning"
            onPress={() => openScreen(destination, workplaceId)}
          />
        ))}
      </RowGroup>
    </>
  );
}

interface RequestActionProps {
  deletion: DeletionResponse;
  isBlocked: boolean;
}

/** The button follows the explanation, so that the user has scrolled past it. */
function RequestAction({ deletion, isBlocked }: RequestActionProps): ReactNode {
  const { t } = useTranslation();
  const isLocked = useIsAccountLocked();
  const request = useRequestDeletion();
  const [isConfirming, setIsConfirming] = useState(false);

  function askConfirmation(): void {
    request.reset();
    setIsConfirming(true);
  }

  return (
    <>
      {!isLocked && (
        <Button
          variant="danger"
          label={t("privacy.deletion.action")}
          disabled={isBlocked}
          onPress={askConfirmation}
        />
      )}
      {!isLocked && isBlocked && (
        <Text variant="meta" align="center">
          {t("privacy.blockers.hint")}
        </Text>
      )}
      <ConfirmSheet
        visible={isConfirming}
        destructive
        title={t("privacy.deletion.confirmTitle")}
        message={t("privacy.deletion.confirmMessage", {
          date: formatDate(deletion.erasureDate, "long"),
        })}
        confirmLabel={t("privacy.deletion.confirm")}
        cancelLabel={t("privacy.deletion.keep")}
        busy={request.isPending}
        error={request.error && getErrorMessage(request.error)}
        onConfirm={() => request.mutate(undefined, { onSuccess: () => setIsConfirming(false) })}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
