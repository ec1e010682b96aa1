import { useNavigation } from "@react-navigation/native";
import { usePrefetchQuery } from "@tanstack/react-query";
import { Reserve } from "iconsax-react-nativejs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { listFoodOptionsOptions } from "../../api/generated/@tanstack/react-query.gen";
import { Chip } from "../../components";

/** Opens the picker. It loads the options ahead, so that picking works offline. */
export function PickerChip(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  usePrefetchQuery(listFoodOptionsOptions());
  return (
    <Chip
      variant="surface"
      icon={Reserve}
      label={t("picker.title")}
      onPress={() => navigation.navigate("Picker")}
    />
  );
}
