import { useNavigation } from "@react-navigation/native";
import { Add, Personalcard } from "iconsax-react-nativejs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { DocumentTypeResponse } from "../../../api/generated/types.gen";
import {
  Button,
  Card,
  Header,
  ListRow,
  QueryState,
  RowContent,
  RowGroup,
  Screen,
  SectionTitle,
  SkeletonRows,
} from "../../../components";
import type { Tone } from "../../../theme";
import { DOCUMENT_ICONS } from "../icons";
import { useDocumentTypesQuery } from "../queries";
import { listSuggestedRules, type Rule } from "./ruleValues";

/** With this many rules, the suggestions are hidden. */
const ESTABLISHED_RULE_COUNT = 3;

interface RuleSectionProps {
  title?: string;
  tone: Tone;
  /** A rule without an `id` is a suggestion. */
  rules: (Rule & { id?: string })[];
}

function RuleSection({ title, tone, rules }: RuleSectionProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (rules.length === 0) return null;

  function describeRule({ renewalDays, reminderLeadDays }: Rule): string {
    const renewal = renewalDays
      ? t("documents.rules.renewal", { count: renewalDays })
      : t("documents.rules.noRenewal");
    return `${renewal}\n${t("documents.rules.reminder", { count: reminderLeadDays })}`;
  }

  return (
    <>
      {title ? <SectionTitle title={title} /> : null}
      <RowGroup>
        {rules.map((rule) => (
          <ListRow
            key={rule.name}
            icon={DOCUMENT_ICONS[rule.icon]}
            tone={tone}
            title={rule.name}
            subtitle={describeRule(rule)}
            onPress={() =>
              navigation.navigate(
                "DocumentRule",
                rule.id ? { typeId: rule.id } : { suggestion: rule },
              )
            }
          />
        ))}
      </RowGroup>
    </>
  );
}

function RuleSections({ types }: { types: DocumentTypeResponse[] }): ReactNode {
  const { t } = useTranslation();
  const activeTypes = types.filter((type) => !type.isArchived);
  const usedNames = types.map(({ name }) => name.toLowerCase());
  const suggestions = listSuggestedRules().filter(
    ({ name }) => !usedNames.includes(name.toLowerCase()),
  );
  return (
    <>
      {activeTypes.length === 0 && (
        <Card>
          <RowContent
            icon={Personalcard}
            title={t("documents.rules.intro.title")}
            subtitle={t("documents.rules.intro.message")}
          />
        </Card>
      )}
      <RuleSection tone="accent" rules={activeTypes} />
      {activeTypes.length < ESTABLISHED_RULE_COUNT && (
        <RuleSection
          title={t("documents.rules.suggestionsTitle")}
          tone="info"
          rules={suggestions}
        />
      )}
      <RuleSection
        title={t("documents.rules.archived")}
        tone="neutral"
        rules={types.filter((type) => type.isArchived)}
      />
    </>
  );
}

export function DocumentRulesScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useDocumentTypesQuery();
  const count = query.data?.filter((type) => !type.isArchived).length;
  return (
    <Screen
      header={
        <Header
          title={t("documents.rules.title")}
          status={count ? t("documents.rules.status", { count }) : undefined}
        />
      }
      footer={
        <Button
          icon={Add}
          label={t("documents.rules.add")}
          onPress={() => navigation.navigate("DocumentRule", {})}
        />
      }
      onRefresh={query.refetch}
    >
      <QueryState query={query} skeleton={<SkeletonRows grouped />}>
        {(types) => <RuleSections types={types} />}
      </QueryState>
    </Screen>
  );
}
