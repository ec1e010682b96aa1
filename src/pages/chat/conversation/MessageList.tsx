import { ArrowDown, ArrowUp } from "iconsax-react-nativejs";
import {
  type ReactElement,
  type ReactNode,
  type Ref,
  useCallback,
  useImperativeHandle,
  useRef,
  useState,
} from "react";
import { useTranslation } from "react-i18next";
import { FlatList, View, type ViewToken } from "react-native";

import { Button, IconButton, screenStyles } from "../../../components";
import { createStyles, radii, spacing, useReduceMotion } from "../../../theme";
import type { TimelineRow } from "./timeline";
import { TimelineItem } from "./TimelineItem";

export interface MessageListHandle {
  scrollToEnd: () => void;
}

interface MessageListProps {
  ref: Ref<MessageListHandle>;
  /** Oldest first. */
  rows: TimelineRow[];
  /** The messages that arrived while the end of the list was off screen. */
  unreadCount: number;
  isAtEnd: boolean;
  onAtEndChange: (isAtEnd: boolean) => void;
  listStart?: ReactElement;
  onStartReached?: () => void;
}

const END_THRESHOLD = 80;
const SCROLL_RETRY_DELAY_MS = 120;
const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 1 };

/** Returns whether the "New" divider is off screen and was never seen, and the list's callback. */
function useUnseenDivider(): [boolean, (info: { viewableItems: ViewToken[] }) => void] {
  const [status, setStatus] = useState<"unknown" | "unseen" | "seen">("unknown");
  const onViewableItemsChanged = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken[] }) => {
      const isViewable = viewableItems.some(({ key }) => key === "unread");
      setStatus((current) => (isViewable || current === "seen" ? "seen" : "unseen"));
    },
    [],
  );
  return [status === "unseen", onViewableItemsChanged];
}

/** The list is inverted: offset 0 is the latest message, so older pages do not move the view. */
export function MessageList({
  ref,
  rows,
  unreadCount,
  isAtEnd,
  onAtEndChange,
  listStart,
  onStartReached,
}: MessageListProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const listRef = useRef<FlatList<TimelineRow>>(null);
  const isAnimated = !useReduceMotion();
  const [isDividerUnseen, onViewableItemsChanged] = useUnseenDivider();
  const [listHeight, setListHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  // Viewability can be stale in a list that is too short to scroll, where every row is visible.
  const isScrollable = Math.round(contentHeight) > Math.round(listHeight);
  const newestFirst = [...rows].reverse();
  const dividerIndex = newestFirst.findIndex((row) => row.type === "unread");

  function scrollToEnd(): void {
    listRef.current?.scrollToOffset({ offset: 0, animated: isAnimated });
  }

  function scrollToRow(index: number): void {
    listRef.current?.scrollToIndex({ index, viewPosition: 0.9, animated: isAnimated });
  }

  useImperativeHandle(ref, () => ({ scrollToEnd }));

  return (
    <>
      <FlatList
        ref={listRef}
        inverted
        data={newestFirst}
        renderItem={({ item }) => <TimelineItem row={item} />}
        initialNumToRender={16}
        tabIndex={0}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{
          minIndexForVisible: 0,
          autoscrollToTopThreshold: END_THRESHOLD,
        }}
        contentContainerStyle={[screenStyles.column, styles.content]}
        ListFooterComponent={listStart}
        onEndReached={onStartReached}
        onScroll={({ nativeEvent }) => onAtEndChange(nativeEvent.contentOffset.y < END_THRESHOLD)}
        onLayout={({ nativeEvent }) => setListHeight(nativeEvent.layout.height)}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={onViewableItemsChanged}
        onScrollToIndexFailed={({ index, averageItemLength }) => {
          // The row is not measured yet. Scrolling near it renders it.
          listRef.current?.scrollToOffset({ offset: index * averageItemLength, animated: false });
          setTimeout(() => scrollToRow(index), SCROLL_RETRY_DELAY_MS);
        }}
      />
      {isScrollable && isDividerUnseen && dividerIndex >= 0 && unreadCount === 0 && (
        <View style={styles.jumpToUnread}>
          <Button
            compact
            icon={ArrowUp}
            label={t("chat.thread.jumpToUnread")}
            onPress={() => scrollToRow(dividerIndex)}
            style={[styles.floating, styles.round]}
          />
        </View>
      )}
      {!isAtEnd && (
        <IconButton
          icon={ArrowDown}
          label={t("chat.thread.jumpToLatest")}
          badgeCount={unreadCount}
          onPress={scrollToEnd}
          style={[styles.floating, styles.jumpToLatest]}
        />
      )}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  // In an inverted list, `flex-end` keeps a short conversation at the top.
  content: { flexGrow: 1, justifyContent: "flex-end", paddingTop: spacing.sm },
  floating: { boxShadow: `0 4px 14px ${colors.shadow}` },
  round: { borderRadius: radii.full },
  jumpToUnread: { position: "absolute", top: spacing.xs, alignSelf: "center" },
  jumpToLatest: { position: "absolute", right: spacing.gutter, bottom: spacing.sm },
}));
