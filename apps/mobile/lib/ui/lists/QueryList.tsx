import type { FlashListProps, FlashListRef } from "@shopify/flash-list";
import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import type { ReactElement, ReactNode, Ref } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "@/lib/theme";
import { InlineNotice } from "../feedback/InlineNotice";
import { QueryContent, type QueryState } from "../feedback/QueryContent";
import { Spinner } from "../feedback/Spinner";
import { Column } from "../layout/Flex";
import { ScrollContent } from "../screens/ScrollContent";
import { usePullToRefresh } from "./use-pull-to-refresh";
import { VirtualList } from "./VirtualList";

type PagingState = Pick<UseInfiniteQueryResult, "hasNextPage" | "isFetchingNextPage" | "isFetchNextPageError"> & {
  fetchNextPage: () => unknown;
};

export interface QueryListProps<Item> {
  /** A result of useApiQuery or usePagedQuery. A paged one loads its next page near the end of the list. */
  query: QueryState<unknown> & Partial<PagingState>;
  items: readonly Item[] | undefined;
  getKey: (item: Item) => string;
  /** Rows are recycled, so they must not hold state of their own. */
  renderItem: (item: Item, index: number) => ReactElement;
  /** Scrolls with the list, and also shows above the loading, empty and error states. */
  header?: ReactNode;
  footer?: ReactNode;
  empty: ReactNode;
  skeleton?: ReactNode;
  listProps?: Pick<FlashListProps<Item>, "getItemType" | "onScroll" | "maintainVisibleContentPosition"> & {
    ref?: Ref<FlashListRef<Item>>;
  };
}

function PagingStatus({ query }: { query: Partial<PagingState> }): ReactElement | null {
  if (query.isFetchingNextPage) {
    return <Spinner label="Loading more" />;
  }
  if (query.isFetchNextPageError && query.fetchNextPage) {
    return (
      <InlineNotice
        tone="danger"
        message="Couldn't load more."
        action={{ label: "Retry", onPress: query.fetchNextPage }}
      />
    );
  }
  return null;
}

/** A virtualised screen body with a query's states, pull to refresh and endless scroll. Items are spaced as cards. */
export function QueryList<Item>(props: QueryListProps<Item> & { hasItemGap?: boolean }): ReactElement {
  const {
    query,
    items = [],
    getKey,
    renderItem,
    header,
    footer,
    empty,
    skeleton,
    listProps,
    hasItemGap = true,
  } = props;
  const refreshControl = usePullToRefresh();

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetchingNextPage && !query.isFetchNextPageError) {
      query.fetchNextPage?.();
    }
  }

  if (items.length === 0) {
    return (
      <ScrollContent isRefreshable>
        {header}
        <QueryContent query={query} skeleton={skeleton}>
          {() => empty}
        </QueryContent>
      </ScrollContent>
    );
  }
  return (
    <VirtualList
      data={items}
      keyExtractor={getKey}
      renderItem={({ item, index }) => <View style={hasItemGap && styles.spaced}>{renderItem(item, index)}</View>}
      ListHeaderComponent={header ? <Column style={styles.spaced}>{header}</Column> : null}
      ListFooterComponent={
        <Column>
          <PagingStatus query={query} />
          {footer}
        </Column>
      }
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      refreshControl={refreshControl}
      // By default FlashList would keep a new first item scrolled out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.gutter, paddingTop: SPACING.xs, paddingBottom: SPACING.gap },
  spaced: { paddingBottom: SPACING.gap },
});
