import type { ReactElement, ReactNode, Ref } from "react";
import { ScrollView, StyleSheet, type ScrollViewProps } from "react-native";
import { SPACING } from "@/lib/theme";
import { usePullToRefresh } from "../lists/use-pull-to-refresh";

const SCROLL_EVENT_INTERVAL_MS = 50;

interface ScrollContentProps extends Pick<ScrollViewProps, "onScroll"> {
  children: ReactNode;
  /** Pulling down refetches the screen's queries. */
  isRefreshable?: boolean;
  ref?: Ref<ScrollView>;
}

/** A scrolling screen body with the gutter around, and the gap between, its children. */
export function ScrollContent({ isRefreshable, ...scrollProps }: ScrollContentProps): ReactElement {
  const refreshControl = usePullToRefresh();
  return (
    <ScrollView
      refreshControl={isRefreshable ? refreshControl : undefined}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
      contentContainerStyle={styles.content}
      {...scrollProps}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: SPACING.gap,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.lg,
  },
});
