import { useState, type ReactElement } from "react";
import { RefreshControl, type RefreshControlProps } from "react-native";
import { queryClient, useIsOnline } from "@/lib/api";
import { useTheme } from "@/lib/theme";

/** Returns a RefreshControl that refetches the active queries, which are those of the visible screen. */
export function usePullToRefresh(): ReactElement<RefreshControlProps> {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function refreshQueries(): void {
    setIsRefreshing(true);
    void queryClient.refetchQueries({ type: "active" }).finally(() => setIsRefreshing(false));
  }

  return (
    <RefreshControl
      refreshing={isRefreshing && isOnline}
      onRefresh={refreshQueries}
      tintColor={colors.muted}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
