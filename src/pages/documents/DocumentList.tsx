import { useNavigation } from "@react-navigation/native";
import { Folder2 } from "iconsax-react-nativejs";
import { Fragment, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { MemberRequirementsResponse } from "../../api/generated/types.gen";
import {
  Card,
  EmptyState,
  ProgressBar,
  QueryState,
  RowContent,
  Screen,
  SectionTitle,
  SkeletonRows,
} from "../../components";
import { useIsActiveAdmin } from "../../routes/conditions";
import { useMembership } from "../../services/session/AccountProvider";
import { useRequirementsQuery } from "./queries";
import { RequirementRow } from "./RequirementRow";
import { getProgress, needsAction } from "./status";

interface MemberProps {
  member: MemberRequirementsResponse;
}

function NoDocuments({ member }: MemberProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const viewer = useIsActiveAdmin() ? "member" : "own";
  const variant = member.isActive ? viewer : "former";
  const rulesAction = {
    label: t("documents.overview.empty.action"),
    onPress: () => navigation.navigate("DocumentRules"),
  };
  return (
    <EmptyState
      icon={Folder2}
      title={t(`documents.list.empty.${variant}.title`)}
      message={t(`documents.list.empty.${variant}.message`)}
      action={variant === "member" ? rulesAction : undefined}
    />
  );
}

function Sections({ member }: MemberProps): ReactNode {
  const { t } = useTranslation();
  const isOwn = useMembership().id === member.membershipId;
  const { items } = member;
  if (!member.isActive) {
    return items.map((item) => (
      <RequirementRow key={item.type.id} member={member} requirement={item} />
    ));
  }

  const progress = getProgress(items);
  const progressText = t("documents.progress", progress);
  const sections = [
    { name: isOwn ? "needsYou" : "needsAttention", rows: items.filter(needsAction) },
    { name: "onFile", rows: items.filter(({ status }) => status === "submitted") },
    { name: "notRequired", rows: items.filter(({ status }) => status === "not_required") },
  ] as const;

  return (
    <>
      {progress.requiredCount > 0 && (
        <Card>
          <RowContent
            icon={Folder2}
            title={progressText}
            subtitle={t(isOwn ? "documents.list.privacyOwn" : "documents.list.privacyMember")}
          />
          <ProgressBar value={progress.onFileCount / progress.requiredCount} label={progressText} />
        </Card>
      )}
      {sections
        .filter(({ rows }) => rows.length > 0)
        .map(({ name, rows }) => (
          <Fragment key={name}>
            <SectionTitle title={t(`documents.list.${name}`)} />
            {rows.map((item) => (
              <RequirementRow key={item.type.id} member={member} requirement={item} />
            ))}
          </Fragment>
        ))}
    </>
  );
}

interface DocumentListProps {
  header: ReactNode;
  membershipId: string;
}

/** A whole screen with one member's documents, most urgent first. */
export function DocumentList({ header, membershipId }: DocumentListProps): ReactNode {
  const query = useRequirementsQuery(membershipId);
  return (
    <Screen header={header} onRefresh={query.refetch}>
      <QueryState query={query} skeleton={<SkeletonRows count={5} />}>
        {(member) =>
          member.items.length > 0 ? <Sections member={member} /> : <NoDocuments member={member} />
        }
      </QueryState>
    </Screen>
  );
}
