import { useEffect, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Snackbar } from "react-native-paper";
import { RADIUS, SPACING } from "@/lib/theme";
import { Icon } from "../content/Icon";
import { Text } from "../content/Text";
import { Row } from "../layout/Flex";
import { useIsCoveredBySheet } from "../sheets/sheet-queue";
import { ICON_BY_TONE } from "./InlineNotice";
import { hideToast, useToastStore } from "./toast-store";

/**
 * Shows the current toast at the bottom of its parent. A native modal covers the root view, so the visible screen or
 * sheet renders this itself.
 */
export function Toast({ topInset = 0 }: { topInset?: number }): ReactElement | null {
  const toast = useToastStore((state) => state.toast);
  const isCovered = useIsCoveredBySheet();

  useEffect(() => {
    if (toast === null) {
      return undefined;
    }
    const timer = setTimeout(hideToast, toast.expiresAtMs - Date.now());
    return () => clearTimeout(timer);
  }, [toast]);

  if (toast === null || isCovered) {
    return null;
  }
  return (
    <View style={[styles.overlay, { paddingTop: topInset }]}>
      <Snackbar visible duration={Infinity} onDismiss={hideToast} wrapperStyle={styles.wrapper} style={styles.toast}>
        <Row>
          <Icon name={ICON_BY_TONE[toast.tone]} color="background" />
          <Text variant="label" color="background" style={styles.message}>
            {toast.message}
          </Text>
        </Row>
      </Snackbar>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: "absolute", inset: 0, pointerEvents: "none" },
  // A toast that is taller than its parent overflows downwards, away from the status bar.
  wrapper: {
    position: "relative",
    flexGrow: 1,
    justifyContent: "flex-end",
    paddingBottom: SPACING.xs,
    paddingHorizontal: SPACING.gap,
  },
  toast: { borderRadius: RADIUS.input },
  message: { flex: 1 },
});
