import type { ReactElement, ReactNode } from "react";
import { BackHandler, Modal, Platform, ScrollView, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { FullWindowOverlay } from "react-native-screens";
import { usePlatformServices } from "@/lib/platform/platform-services";
import { signOut, useSessionStore } from "@/lib/session";
import { SPACING, useTheme } from "@/lib/theme";
import { Button, LogoHeader } from "@/lib/ui";
import { useSheetQueueEntry } from "@/lib/ui/sheets/sheet-queue";
import { useAppLock } from "./use-app-lock";

/** Covers open sheets too. iOS does not present a Modal while another one is open. */
function TopmostOverlay({ children }: { children: ReactNode }): ReactElement {
  if (Platform.OS === "ios") {
    return <FullWindowOverlay>{children}</FullWindowOverlay>;
  }
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label="App lock"
      onRequestClose={() => BackHandler.exitApp()}
    >
      {children}
    </Modal>
  );
}

/** Hides the app until the user authenticates. The screens stay mounted, so that no input is lost. */
export function AppLock(): ReactElement | null {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isEnabled = useSessionStore((state) => state.isAppLockEnabled);
  const userName = useSessionStore((state) => state.account?.user.name ?? "");
  const { isLocked, requestUnlock } = useAppLock(isEnabled, usePlatformServices().biometrics);
  // A sheet that opened later would be presented above the lock.
  useSheetQueueEntry(isLocked);
  if (!isLocked) {
    return null;
  }

  return (
    <TopmostOverlay>
      <ScrollView
        alwaysBounceVertical={false}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]}
        contentContainerStyle={[
          styles.content,
          { paddingTop: insets.top, paddingBottom: insets.bottom + SPACING.card },
        ]}
      >
        <LogoHeader title="Innlatch is locked" subtitle={`Signed in as ${userName}`} style={styles.message} />
        <Button label="Unlock" icon="finger-print" onPress={requestUnlock} />
        <Button variant="text" label="Sign out and use a password" onPress={signOut} />
      </ScrollView>
    </TopmostOverlay>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.gap, paddingHorizontal: SPACING.gutter },
  message: { flexGrow: 1 },
});
