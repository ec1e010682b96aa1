import { Mobile, Moon, Sun1 } from "iconsax-react-nativejs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card, Header, OptionRow, RowGroup, Screen, Stack } from "../../components";
import { createStyles, radii, spacing, useAppearance } from "../../theme";

const PREFERENCES = [
  { value: "system", icon: Mobile },
  { value: "light", icon: Sun1 },
  { value: "dark", icon: Moon },
] as const;

export function AppearanceScreen(): ReactNode {
  const { t } = useTranslation();
  const { preference, setPreference } = useAppearance();

  return (
    <Screen header={<Header title={t("settings.appearance.title")} />}>
      <Card align="center">
        <HomePreview />
      </Card>
      <View role="radiogroup" aria-label={t("settings.appearance.title")}>
        <RowGroup>
          {PREFERENCES.map(({ value, icon }) => (
            <OptionRow
              key={value}
              icon={icon}
              label={t(`settings.appearance.${value}`)}
              description={value === "system" ? t("settings.appearance.hint") : undefined}
              selected={value === preference}
              onPress={() => setPreference(value)}
            />
          ))}
        </RowGroup>
      </View>
    </Screen>
  );
}

/** A miniature of Home in the current theme. */
function HomePreview(): ReactNode {
  const styles = useStyles();
  return (
    <Stack aria-hidden gap="sm" style={styles.phone}>
      <View style={styles.title} />
      <View style={styles.clockCard}>
        <View style={styles.clockButton} />
      </View>
      <View style={styles.row} />
      <View style={styles.tabBar} />
    </Stack>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  phone: {
    width: 124,
    padding: spacing.sm,
    borderWidth: 3,
    borderColor: colors.divider,
    borderRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  title: {
    width: 48,
    height: 8,
    marginTop: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.text,
  },
  clockCard: {
    alignItems: "center",
    padding: spacing.lg,
    borderRadius: radii.tile,
    backgroundColor: colors.surface,
  },
  clockButton: {
    width: 66,
    height: 66,
    borderWidth: 6,
    borderColor: tones.accent.tint,
    borderRadius: radii.full,
    backgroundColor: colors.clockOffStart,
  },
  row: { height: 34, borderRadius: spacing.sm, backgroundColor: colors.surface },
  tabBar: { height: 18, borderRadius: radii.full, backgroundColor: colors.tabBar },
}));
