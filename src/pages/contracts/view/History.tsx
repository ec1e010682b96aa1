import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { ContractResponse } from "../../../api/generated/types.gen";
import {
  Chevron,
  Pill,
  Row,
  RowContainer,
  RowGroup,
  SectionTitle,
  Stack,
  Text,
} from "../../../components";
import { useMembership } from "../../../services/session/AccountProvider";
import { spacing } from "../../../theme";
import { useContractsQuery } from "../queries";
import { describeEvents, describeStatus, sortByVersion } from "../status";

/** The member's sent versions, newest first, each with its timestamps. */
export function History({ contract }: { contract: ContractResponse }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const viewer = useMembership();
  const { data = [] } = useContractsQuery({ membershipId: contract.membershipId });
  // `contract` is newer than its copy in the list right after an action.
  const versions = sortByVersion([contract, ...data.filter(({ id }) => id !== contract.id)]).filter(
    ({ status }) => status !== "draft",
  );

  function openVersion(contractId: string): void {
    navigation.dispatch(StackActions.push("Contract", { contractId }));
  }

  if (versions.length === 0) return null;
  return (
    <>
      <SectionTitle title={t("contracts.view.history")} />
      <RowGroup>
        {versions.map((entry) => (
          <RowContainer
            key={entry.id}
            style={styles.row}
            onPress={entry === contract ? undefined : () => openVersion(entry.id)}
          >
            <Stack fill gap="xs">
              <Row wrap gap="sm">
                <Text variant="rowTitle">
                  {t("contracts.view.version", { version: entry.version })}
                </Text>
                <Pill {...describeStatus(entry, viewer)} />
              </Row>
              <Text variant="meta">{describeEvents(entry).join("\n")}</Text>
            </Stack>
            {entry !== contract && <Chevron />}
          </RowContainer>
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.md } });
