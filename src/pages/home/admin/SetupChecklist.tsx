import { CloseCircle, TickCircle } from "iconsax-react-nativejs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";

import {
  Card,
  DividedRows,
  IconButton,
  ListRow,
  ProgressBar,
  Row,
  showToast,
  Stack,
  Text,
} from "../../../components";
import { useMembership } from "../../../services/session/AccountProvider";
import type { UserStoreDefinition } from "../../../services/storage/userStore";
import { useUserStore } from "../../../services/storage/UserStoreProvider";
import { spacing } from "../../../theme";
import { useSetupSteps } from "./setupSteps";

/** The ids of the workplaces whose checklist the user has hidden. */
const DISMISSED_CHECKLISTS: UserStoreDefinition<string[]> = {
  name: "dismissedChecklists",
  version: 1,
  initialData: [],
};

/** A new admin's first steps. It is hidden once they are all done, or when it is dismissed. */
export function SetupChecklist(): ReactNode {
  const { t } = useTranslation();
  const { workplaceId } = useMembership();
  const store = useUserStore(DISMISSED_CHECKLISTS);
  const isHidden = useStore(
    store,
    ({ status, data }) => status === "loading" || data.includes(workplaceId),
  );
  const steps = useSetupSteps();
  const doneCount = steps.filter((step) => step.isDone).length;
  const isLoading = steps.some((step) => step.isDone === undefined);
  if (isHidden || isLoading || doneCount === steps.length) return null;

  function dismissChecklist(): void {
    store
      .update((workplaceIds) => [...workplaceIds, workplaceId])
      .catch(() => showToast({ type: "error", title: t("team.checklist.dismissFailed") }));
  }

  const progress = t("team.checklist.progress", { doneCount, total: steps.length });
  return (
    <Card gap="sm" style={styles.card}>
      <Row align="flex-start">
        <Stack fill gap="none">
          <Text role="heading" variant="heading">
            {t("team.checklist.title")}
          </Text>
          <Text variant="meta">{progress}</Text>
        </Stack>
        <IconButton
          variant="plain"
          color="secondary"
          icon={CloseCircle}
          label={t("team.checklist.dismiss")}
          onPress={dismissChecklist}
          style={styles.dismissButton}
        />
      </Row>
      <ProgressBar value={doneCount / steps.length} label={progress} />
      <DividedRows>
        {steps.map(({ title, description, icon, isDone, onPress }) =>
          isDone ? (
            <ListRow
              key={title}
              icon={TickCircle}
              tone="success"
              title={title}
              subtitle={t("team.checklist.done")}
            />
          ) : (
            <ListRow
              key={title}
              icon={icon}
              title={title}
              subtitle={description}
              onPress={onPress}
            />
          ),
        )}
      </DividedRows>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.xs },
  dismissButton: { marginTop: -spacing.sm, marginRight: -spacing.md },
});
