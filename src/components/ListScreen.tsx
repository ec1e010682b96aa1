import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, FlatList, StyleSheet, View } from "react-native";

import { getErrorMessage } from "../api/errors";
import { spacing, useTheme } from "../theme";
import { Banner } from "./Banner";
import { QueryState, type QueryLike } from "./QueryState";
import { Reveal } from "./Reveal";
import { RowGroupSegment } from "./RowGroup";
import { ScreenFrame, type ScreenFrameProps } from "./ScreenFrame";
import { SkeletonRows } from "./Skeleton";
import { Stack } from "./Stack";
import { useScreenScrollProps, type RefreshHandler } from "./useScreenScrollProps";
import { useScrollEdges } from "./useScrollEdges";

/** A plain query, or an infinite one, whose next page loads near the end of the list. */
interface ListQuery extends QueryLike<unknown> {
  hasNextPage?: boolean;
  isFetchingNextPage?: boolean;
  isFetchNextPageError?: boolean;
  fetchNextPage?: () => Promise<unknown>;
}

export interface ListScreenProps<Item> extends Omit<ScreenFrameProps, "children"> {
  /** Drives the loading and error states, pull to refresh and paging. */
  query: ListQuery;
  items: readonly Item[] | undefined;
  getKey: (item: Item) => string;
  renderItem: (item: Item, index: number) => ReactElement;
  /** Shown when the query has data and `items` is empty: an `EmptyState`. */
  empty: ReactNode;
  skeleton?: ReactNode;
  /** Draws the rows as one card with dividers. */
  grouped?: boolean;
  /** Scrolls with the list, above its first row. */
  listHeader?: ReactNode;
  /** Scrolls with the list, under its last row. */
  listFooter?: ReactNode;
  /** Defaults to refetching `query`. */
  onRefresh?: RefreshHandler;
}

/** A screen with a virtualized list and all of its states. */
export function ListScreen<Item>({
  query,
  items = [],
  getKey,
  renderItem,
  empty,
  grouped = false,
  skeleton = <SkeletonRows grouped={grouped} />,
  listHeader,
  listFooter,
  onRefresh = () => query.refetch(),
  ...frameProps
}: ListScreenProps<Item>): ReactNode {
  const scrollProps = useScreenScrollProps(Boolean(frameProps.footer), onRefresh);
  const [edges, edgeProps] = useScrollEdges();

  function renderRow({ item, index }: { item: Item; index: number }): ReactElement {
    if (!grouped)
      return <View style={index > 0 && styles.gapAbove}>{renderItem(item, index)}</View>;
    return (
      <RowGroupSegment isFirst={index === 0} isLast={index === items.length - 1}>
        {renderItem(item, index)}
      </RowGroupSegment>
    );
  }

  function loadNextPage(): void {
    const canLoad = query.hasNextPage && query.fetchStatus === "idle";
    if (canLoad && !query.isFetchNextPageError) void query.fetchNextPage?.();
  }

  return (
    <ScreenFrame {...frameProps} edges={edges}>
      <Reveal style={styles.fill}>
        <FlatList
          {...scrollProps}
          {...edgeProps}
          data={items}
          keyExtractor={getKey}
          renderItem={renderRow}
          initialNumToRender={12}
          onEndReached={loadNextPage}
          ListHeaderComponent={
            listHeader ? <Stack style={styles.gapBelow}>{listHeader}</Stack> : null
          }
          ListEmptyComponent={
            <Stack style={styles.grow}>
              <QueryState query={query} skeleton={skeleton}>
                {() => empty}
              </QueryState>
            </Stack>
          }
          ListFooterComponent={
            <>
              <NextPageState query={query} />
              {listFooter ? <Stack style={styles.gapAbove}>{listFooter}</Stack> : null}
            </>
          }
        />
      </Reveal>
    </ScreenFrame>
  );
}

function NextPageState({ query }: { query: ListQuery }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (query.isFetchingNextPage) {
    return (
      <ActivityIndicator
        aria-label={t("common.loading")}
        color={colors.primary}
        style={styles.gapAbove}
      />
    );
  }
  if (!query.isFetchNextPageError) return null;
  return (
    <View style={styles.gapAbove}>
      <Banner
        tone="danger"
        message={getErrorMessage(query.error)}
        action={{ label: t("common.retry"), onPress: () => void query.fetchNextPage?.() }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  gapAbove: { marginTop: spacing.md },
  gapBelow: { marginBottom: spacing.md },
});
