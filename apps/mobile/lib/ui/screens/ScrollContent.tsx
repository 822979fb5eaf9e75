import type { ReactElement, ReactNode } from "react";
import { StyleSheet, type ScrollViewProps } from "react-native";
import { SPACING } from "@/lib/theme";
import { KeyboardAwareScrollView } from "../layout/KeyboardAwareScrollView";
import { usePullToRefresh } from "../lists/use-pull-to-refresh";

interface ScrollContentProps extends Pick<ScrollViewProps, "onScroll"> {
  children: ReactNode;
  /** Pulling down refetches the screen's queries. */
  isRefreshable?: boolean;
}

/** A scrolling screen body with the gutter around, and the gap between, its children. */
export function ScrollContent({ isRefreshable, ...scrollProps }: ScrollContentProps): ReactElement {
  const refreshControl = usePullToRefresh();
  return (
    <KeyboardAwareScrollView
      refreshControl={isRefreshable ? refreshControl : undefined}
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
