import { CloseCircle, SearchNormal1 } from "iconsax-react-nativejs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "./IconButton";
import { TextField, type TextFieldProps } from "./TextField";

interface SearchFieldProps extends Pick<TextFieldProps, "variant" | "autoFocus"> {
  value: string;
  onChangeText: (value: string) => void;
  /** The placeholder and the accessible name. Defaults to "Search". */
  label?: string;
}

export function SearchField({ label, variant = "surface", ...props }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const searchLabel = label ?? t("common.search");
  return (
    <TextField
      {...props}
      role="searchbox"
      label={searchLabel}
      hideLabel
      placeholder={searchLabel}
      icon={SearchNormal1}
      variant={variant}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        props.value !== "" && (
          <IconButton
            variant="plain"
            color="secondary"
            icon={CloseCircle}
            label={t("common.clearSearch")}
            onPress={() => props.onChangeText("")}
          />
        )
      }
    />
  );
}
