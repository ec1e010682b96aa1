import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SectionList, StyleSheet } from "react-native";

import { Avatar, RowContent, Sheet, Text } from "../../../components";
import { splitByReadState } from "../../../services/chat/history";
import { useThreadHistory } from "../../../services/chat/hooks";
import { spacing } from "../../../theme";
import type { MessageSheetProps } from "./ConversationContext";

const AVATAR_SIZE = 34;
/** A longer list takes the full height, where it scrolls itself and is virtualized. */
const MAX_INLINE_MEMBER_COUNT = 15;

export function ReadersSheet({ message, ...sheetProps }: MessageSheetProps): ReactNode {
  const { t } = useTranslation();
  const { members } = useThreadHistory(message.threadId);
  const { readers, nonReaders } = splitByReadState(members, message);
  const isLong = members.length > MAX_INLINE_MEMBER_COUNT;
  const emptyMessage = members.length > 0 ? t("chat.readers.empty") : t("chat.readers.unknown");
  const sections = [
    { key: "read", title: t("chat.message.readBy", { count: readers.length }), data: readers },
    { key: "unread", title: t("chat.readers.notRead"), data: nonReaders },
  ].filter(({ data }) => data.length > 0);

  return (
    <Sheet
      {...sheetProps}
      title={t("chat.readers.title")}
      message={sections.length === 0 ? emptyMessage : undefined}
      fullHeight={isLong}
    >
      <SectionList
        sections={sections}
        keyExtractor={({ membershipId }) => membershipId}
        renderSectionHeader={({ section }) => (
          <Text role="heading" variant="meta" weight="semibold">
            {section.title}
          </Text>
        )}
        renderItem={({ item: { displayName } }) => (
          <RowContent
            leading={<Avatar name={displayName} size={AVATAR_SIZE} />}
            title={displayName}
          />
        )}
        // Each section's header and footer count as items.
        initialNumToRender={MAX_INLINE_MEMBER_COUNT + 2 * sections.length}
        scrollEnabled={isLong}
        stickySectionHeadersEnabled={false}
        tabIndex={isLong ? 0 : undefined}
        contentContainerStyle={styles.content}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.md } });
