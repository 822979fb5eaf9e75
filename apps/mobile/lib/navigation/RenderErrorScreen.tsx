import type { ErrorBoundaryProps } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { useTheme } from "@/lib/theme";
import { EmptyState, ScrollContent } from "@/lib/ui";

export function RenderErrorScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { colors } = useTheme();
  return (
    <SafeAreaView role="main" style={[styles.screen, { backgroundColor: colors.background }]}>
      <ScrollContent>
        <EmptyState
          icon="construct-outline"
          title="Something went wrong"
          message="Innlatch couldn't show this screen. Your hotel's stays and keycodes aren't affected."
          action={{ label: "Try again", icon: "refresh", onPress: retry }}
        />
      </ScrollContent>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
