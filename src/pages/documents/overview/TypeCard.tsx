import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type {
  DocumentOverviewResponse,
  DocumentTypeResponse,
} from "../../../api/generated/types.gen";
import { Card, DividedRows, ListRow, MenuRow, ProgressBar } from "../../../components";
import { spacing } from "../../../theme";
import { DOCUMENT_ICONS } from "../icons";
import { getProgress, needsAction } from "../status";
import { TypeMemberRow } from "./TypeMemberRow";
import { listTypeMembers } from "./typeMembers";

const MAX_VISIBLE_MEMBER_COUNT = 3;

interface TypeCardProps {
  type: DocumentTypeResponse;
  overview: DocumentOverviewResponse;
}

/** A type with its most urgent members. */
export function TypeCard({ type, overview }: TypeCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const members = listTypeMembers(overview, type.id);
  const urgentMembers = members.filter(needsAction);
  const hiddenCount = urgentMembers.length - MAX_VISIBLE_MEMBER_COUNT;
  const openMembers = (): void => navigation.navigate("DocumentTypeMembers", { typeId: type.id });
  const progress = getProgress(members);
  const progressText = t("documents.progress", progress);

  return (
    <Card gap="xs" style={[styles.card, urgentMembers.length > 0 && styles.cardWithRows]}>
      <DividedRows>
        <ListRow
          icon={DOCUMENT_ICONS[type.icon]}
          tone={urgentMembers.length > 0 ? "accent" : "success"}
          title={type.name}
          subtitle={progressText}
          onPress={openMembers}
        />
      </DividedRows>
      <ProgressBar
        value={progress.requiredCount > 0 ? progress.onFileCount / progress.requiredCount : 1}
        label={progressText}
      />
      <DividedRows>
        {urgentMembers.slice(0, MAX_VISIBLE_MEMBER_COUNT).map((member) => (
          <TypeMemberRow key={member.membershipId} member={member} today={overview.today} />
        ))}
        {hiddenCount > 0 && (
          <MenuRow
            label={t("documents.overview.more", { count: hiddenCount })}
            onPress={openMembers}
          />
        )}
      </DividedRows>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs },
  cardWithRows: { paddingBottom: spacing.xs },
});
