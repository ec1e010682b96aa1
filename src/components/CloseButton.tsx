import { Add } from "iconsax-react-nativejs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { IconButton, type IconButtonProps } from "./IconButton";

export function CloseButton(props: Pick<IconButtonProps, "onPress" | "variant">): ReactNode {
  const { t } = useTranslation();
  return <IconButton icon={Add} label={t("common.close")} style={styles.cross} {...props} />;
}

// Iconsax has no plain cross, so the plus icon is rotated.
const styles = StyleSheet.create({ cross: { transform: [{ rotate: "45deg" }] } });
