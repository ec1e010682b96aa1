import { useMutation } from "@tanstack/react-query";
import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { Banner } from "../../../components";
import { useChat } from "../../../services/chat/ChatContext";
import { hasOlderMessages, listRecentMessages } from "../../../services/chat/history";
import { useThreadHistory } from "../../../services/chat/hooks";
import { spacing, useTheme } from "../../../theme";

interface OlderMessages {
  hasMore: boolean;
  isError: boolean;
  load: () => void;
}

export function useOlderMessages(threadId: string): OlderMessages {
  const { loader } = useChat();
  const history = useThreadHistory(threadId);
  const hasMore = hasOlderMessages(history);
  const { mutate, isPending, isError } = useMutation({
    mutationFn: () => loader.loadOlder(threadId),
  });

  // A page of comments alone gives the list nothing to scroll.
  const hasOnlyComments = hasMore && listRecentMessages(history).every(({ parentId }) => parentId);
  useEffect(() => {
    if (hasOnlyComments) mutate();
  }, [hasOnlyComments, mutate]);

  return { hasMore, isError, load: () => (hasMore && !isPending ? mutate() : undefined) };
}

export function OlderMessagesState({ hasMore, isError, load }: OlderMessages): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (!hasMore) return null;
  return (
    <View style={styles.container}>
      {isError ? (
        <Banner
          message={t("chat.thread.olderFailed")}
          action={{ label: t("common.retry"), onPress: load }}
        />
      ) : (
        <ActivityIndicator aria-label={t("common.loading")} color={colors.primary} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { paddingVertical: spacing.md } });
