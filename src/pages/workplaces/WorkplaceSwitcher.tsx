import { ArrowDown2 } from "iconsax-react-nativejs";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Divider, Pressable, Sheet, Stack, Text } from "../../components";
import { useMembership } from "../../services/session/AccountProvider";
import { sizes, spacing, useTheme } from "../../theme";
import { AddWorkplaceRows, MembershipRows } from "./WorkplaceRows";

/** The selected workplace's name, for a `Header`'s status line. It opens the switcher sheet. */
export function WorkplaceSwitcher(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { name } = useMembership().workplace;
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const closeSheet = (): void => setIsSheetVisible(false);

  return (
    <>
      <Pressable
        aria-label={t("workplaces.switcher.open", { name })}
        feedback="opacity"
        onPress={() => setIsSheetVisible(true)}
        style={styles.button}
      >
        <Text variant="meta" numberOfLines={1} style={styles.name}>
          {name}
        </Text>
        <ArrowDown2 size={14} color={colors.textSecondary} />
      </Pressable>
      <Sheet visible={isSheetVisible} onClose={closeSheet} title={t("workplaces.switcher.title")}>
        <Stack gap="none">
          <MembershipRows onCloseSheet={closeSheet} />
          <Divider />
          <AddWorkplaceRows onCloseSheet={closeSheet} />
        </Stack>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    alignSelf: "flex-start",
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    // The touch target overlaps the title and adds no height to the header.
    minHeight: sizes.touchTarget,
    paddingTop: 22,
    paddingBottom: 4,
    marginTop: -22,
    marginBottom: -4,
  },
  name: { flexShrink: 1 },
});
