import { Add, ArrowDown, ArrowUp, Trash } from "iconsax-react-nativejs";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet } from "react-native";

import {
  Button,
  Card,
  FormTextField,
  IconButton,
  Row,
  SectionTitle,
  Text,
} from "../../../components";
import { spacing } from "../../../theme";
import { MAX_SPECIAL_TERM_COUNT, MAX_SPECIAL_TERM_LENGTH } from "../limits";
import type { EditorSectionProps } from "./TermFields";

export function SpecialTermsEditor({ form }: EditorSectionProps): ReactNode {
  const { t } = useTranslation();
  const terms = form.values.specialTerms;
  const maxCount = MAX_SPECIAL_TERM_COUNT;
  const [addedIndex, setAddedIndex] = useState<number | null>(null);

  function rearrangeTerms(nextTerms: string[]): void {
    // The inputs are keyed by position, so a focused one would go on to edit another term.
    Keyboard.dismiss();
    setAddedIndex(null);
    void form.setFieldValue("specialTerms", nextTerms);
  }

  function moveTerm(index: number, targetIndex: number): void {
    const nextTerms = [...terms];
    nextTerms.splice(targetIndex, 0, ...nextTerms.splice(index, 1));
    rearrangeTerms(nextTerms);
  }

  function removeTerm(index: number): void {
    rearrangeTerms(terms.filter((_, termIndex) => termIndex !== index));
  }

  function addTerm(): void {
    setAddedIndex(terms.length);
    void form.setFieldValue("specialTerms", [...terms, ""], false);
  }

  return (
    <>
      <SectionTitle
        title={t("contracts.editor.specialTermsTitle", { termCount: terms.length, maxCount })}
      />
      {terms.map((_, index) => {
        const number = index + 1;
        const label = t("contracts.editor.specialTerm", { number });
        return (
          <Card key={index} gap="xs">
            <Row gap="none" style={styles.toolbar}>
              <Text variant="meta" weight="semibold" style={styles.label}>
                {label}
              </Text>
              <IconButton
                variant="plain"
                icon={ArrowUp}
                label={t("contracts.editor.moveUp", { number })}
                disabled={index === 0}
                onPress={() => moveTerm(index, index - 1)}
              />
              <IconButton
                variant="plain"
                icon={ArrowDown}
                label={t("contracts.editor.moveDown", { number })}
                disabled={number === terms.length}
                onPress={() => moveTerm(index, index + 1)}
              />
              <IconButton
                variant="plain"
                color="danger"
                icon={Trash}
                label={t("contracts.editor.removeTerm", { number })}
                onPress={() => removeTerm(index)}
              />
            </Row>
            <FormTextField
              form={form}
              name={`specialTerms.${index}`}
              multiline
              hideLabel
              label={label}
              autoFocus={index === addedIndex}
              characterLimit={MAX_SPECIAL_TERM_LENGTH}
            />
          </Card>
        );
      })}
      {terms.length < maxCount ? (
        <Button
          variant="tinted"
          icon={Add}
          label={t("contracts.editor.addTerm")}
          onPress={addTerm}
        />
      ) : (
        <Text variant="meta" align="center">
          {t("contracts.editor.termLimit", { maxCount })}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The buttons' touch targets overlap the card's padding.
  toolbar: { marginTop: -spacing.md, marginRight: -spacing.md },
  label: { flex: 1 },
});
