import type { Icon } from "iconsax-react-nativejs";
import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";

import { createStyles, radii, spacing, type Tone } from "../theme";
import { Button, type ButtonProps } from "./Button";
import { IconTile } from "./IconTile";
import { Stack } from "./Stack";
import { Text } from "./Text";

export interface EmptyStateProps extends PropsWithChildren {
  icon: Icon;
  tone?: Tone;
  title: string;
  message: string;
  action?: ButtonProps;
}

/** Says why there is no content and what to do next. Wrap it in a `Card` within other content. */
export function EmptyState({
  icon,
  tone,
  title,
  message,
  action,
  children,
}: EmptyStateProps): ReactNode {
  const styles = useStyles();
  return (
    <Stack gap="lg" align="center" justify="center" style={styles.container}>
      <View style={styles.ring}>
        <IconTile icon={icon} tone={tone} size={64} />
      </View>
      <Stack gap="xs" style={styles.labels}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        <Text color="secondary" align="center">
          {message}
        </Text>
      </Stack>
      {action && <Button compact style={styles.action} {...action} />}
      {children}
    </Stack>
  );
}

const useStyles = createStyles(({ colors }) => ({
  // Sets the tint off from the page's glow. Inside a card it is invisible.
  ring: {
    margin: -spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  container: { flexGrow: 1, paddingVertical: spacing.xl },
  labels: { width: "100%", maxWidth: 300 },
  action: { minWidth: 132, maxWidth: "100%" },
}));
