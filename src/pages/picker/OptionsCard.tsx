import { Add } from "iconsax-react-nativejs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { object } from "yup";

import type { FoodOptionResponse } from "../../api/generated/types.gen";
import {
  Card,
  Chip,
  ChipGroup,
  FormError,
  FormTextField,
  IconButton,
  useForm,
} from "../../components";
import { createTextSchema } from "../../utils";
import { useFoodOptionActions } from "./useFoodOptionActions";

const MAX_LABEL_LENGTH = 30;

interface OptionsCardProps {
  options: readonly FoodOptionResponse[];
  highlightedId: string | undefined;
}

export function OptionsCard({ options, highlightedId }: OptionsCardProps): ReactNode {
  const { t } = useTranslation();
  const { addOption, removeOption } = useFoodOptionActions();
  const form = useForm({
    initialValues: { label: "" },
    validationSchema: object({
      label: createTextSchema({
        maxLength: MAX_LABEL_LENGTH,
        requiredMessage: t("picker.optionRequired"),
      }),
    }),
    onSubmit: async ({ label }, { resetForm }) => {
      await addOption(label);
      resetForm();
    },
  });

  return (
    <Card>
      {options.length > 0 && (
        <ChipGroup>
          {options.map(({ id, label }) => (
            <Chip
              key={id}
              label={label}
              selected={id === highlightedId}
              onRemove={() => removeOption(id)}
            />
          ))}
        </ChipGroup>
      )}
      <FormTextField
        form={form}
        name="label"
        hideLabel
        label={t("picker.addOption")}
        placeholder={t("picker.addOption")}
        returnKeyType="done"
        submitBehavior="submit"
        onSubmitEditing={form.submit}
        trailing={
          <IconButton
            variant="plain"
            color="accent"
            icon={Add}
            label={t("common.add")}
            busy={form.isSubmitting}
            onPress={form.submit}
          />
        }
      />
      <FormError form={form} />
    </Card>
  );
}
