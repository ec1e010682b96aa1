import { Add } from "iconsax-react-nativejs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { FoodOptionResponse } from "../../api/generated/types.gen";
import { Chip, ChipGroup, SectionTitle, showErrorToast } from "../../components";
import { useFoodOptionActions } from "./useFoodOptionActions";

const SUGGESTION_KEYS = ["sandwich", "pizza", "salad", "tacos", "noodles", "curry"] as const;
const MAX_OPTIONS_WITH_SUGGESTIONS = 3;

/** Offers common dishes while the user's list is short. */
export function Suggestions({ options }: { options: readonly FoodOptionResponse[] }): ReactNode {
  const { t } = useTranslation();
  const { addOption } = useFoodOptionActions();
  if (options.length > MAX_OPTIONS_WITH_SUGGESTIONS) return null;

  const existingLabels = new Set(options.map(({ label }) => label.toLowerCase()));
  const labels = SUGGESTION_KEYS.map((key) => t(`picker.suggestions.${key}`)).filter(
    (label) => !existingLabels.has(label.toLowerCase()),
  );

  function addSuggestion(label: string): void {
    addOption(label).catch(showErrorToast);
  }

  return (
    <>
      <SectionTitle title={t("picker.suggestionsTitle")} />
      <ChipGroup>
        {labels.map((label) => (
          <Chip
            key={label}
            variant="surface"
            icon={Add}
            label={label}
            onPress={() => addSuggestion(label)}
          />
        ))}
      </ChipGroup>
    </>
  );
}
