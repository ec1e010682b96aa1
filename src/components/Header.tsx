import { NavigationContext, NavigationRouteContext } from "@react-navigation/native";
import { ArrowLeft2 } from "iconsax-react-nativejs";
import { useContext, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing, useCompactLayout } from "../theme";
import { IconButton } from "./IconButton";
import { Row } from "./Stack";
import { Text } from "./Text";

export interface HeaderProps {
  title: string;
  /** The live status line, such as "2 waiting for you", or a control in its position. */
  status?: ReactNode;
  /** Defaults to going back when a stack has a screen under this one. Pass null for no button. */
  onBack?: (() => void) | null;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** Longer titles use a smaller size, so that most stay on one line. */
const MAX_FULL_SIZE_TITLE_LENGTH = 19;

function useStackBackHandler(): (() => void) | null {
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const state = navigation?.getState();
  const hasPreviousScreen = state?.type === "stack" && state.routes[0]?.key !== route?.key;
  return hasPreviousScreen ? () => navigation?.goBack() : null;
}

export function Header({ title, status, onBack, leading, trailing }: HeaderProps): ReactNode {
  const { t } = useTranslation();
  const stackBackHandler = useStackBackHandler();
  const handleBack = onBack === undefined ? stackBackHandler : onBack;
  const isTitleReduced = useCompactLayout() || title.length > MAX_FULL_SIZE_TITLE_LENGTH;
  return (
    <Row style={styles.header}>
      {handleBack && <IconButton icon={ArrowLeft2} label={t("common.back")} onPress={handleBack} />}
      {leading}
      <View style={styles.labels}>
        <Text
          role="heading"
          variant="title"
          numberOfLines={2}
          style={isTitleReduced && styles.reducedTitle}
        >
          {title}
        </Text>
        {typeof status === "string" && status ? (
          <Text variant="meta" numberOfLines={2}>
            {status}
          </Text>
        ) : (
          status || null
        )}
      </View>
      {trailing ? <Row gap="sm">{trailing}</Row> : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 52 },
  labels: { flex: 1, gap: spacing.xs / 2 },
  reducedTitle: { fontSize: 22, lineHeight: 27, letterSpacing: -0.4 },
});
