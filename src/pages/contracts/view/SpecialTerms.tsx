import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Pill, RowContainer, RowGroup, SectionTitle, Stack, Text } from "../../../components";
import { COMPACT_MAX_FONT_SCALE, createStyles, radii, spacing } from "../../../theme";
import type { TermsProps } from "./Terms";

export function SpecialTerms({ terms, baseline }: TermsProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { specialTerms } = terms;
  const previousTerms = baseline?.specialTerms ?? specialTerms;
  const removedTerms = previousTerms.filter((term) => !specialTerms.includes(term));

  return (
    <>
      <SectionTitle title={t("contracts.terms.specialTerms")} />
      <RowGroup>
        {specialTerms.length === 0 && (
          <RowContainer>
            <Text color="secondary">{t("contracts.terms.noSpecialTerms")}</Text>
          </RowContainer>
        )}
        {specialTerms.map((term, index) => (
          <SpecialTermRow key={index} marker={String(index + 1)}>
            <Text>{term}</Text>
            {!previousTerms.includes(term) && (
              <Pill tone="success" label={t("contracts.terms.added")} style={styles.pill} />
            )}
          </SpecialTermRow>
        ))}
        {removedTerms.map((term, index) => (
          <SpecialTermRow key={`removed-${index}`} marker="–">
            <Text color="secondary" style={styles.removedText}>
              {term}
            </Text>
            <Pill tone="danger" label={t("contracts.terms.removed")} style={styles.pill} />
          </SpecialTermRow>
        ))}
      </RowGroup>
    </>
  );
}

function SpecialTermRow({ marker, children }: { marker: string; children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <RowContainer style={styles.row}>
      <View style={styles.marker}>
        <Text
          variant="micro"
          weight="bold"
          color="accent"
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          {marker}
        </Text>
      </View>
      <Stack fill gap="xs" style={styles.content}>
        {children}
      </Stack>
    </RowContainer>
  );
}

const useStyles = createStyles(({ tones }) => ({
  row: { alignItems: "flex-start", paddingVertical: spacing.md },
  marker: {
    width: 25,
    height: 25,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.full,
    backgroundColor: tones.accent.tint,
  },
  content: { paddingTop: 2 },
  pill: { alignSelf: "flex-start" },
  removedText: { textDecorationLine: "line-through" },
}));
