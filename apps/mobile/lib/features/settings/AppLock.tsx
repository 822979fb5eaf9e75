import type { ReactElement, ReactNode } from "react";
import { BackHandler, Modal, Platform, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { FullWindowOverlay } from "react-native-screens";
import { usePlatformServices } from "@/lib/platform/platform-services";
import { signOut, useSessionStore } from "@/lib/session";
import { SPACING, useTheme } from "@/lib/theme";
import { AppLogo, Button, LogoHeader, useSheetQueueEntry } from "@/lib/ui";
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

function UnlockPrompt({ onUnlock }: { onUnlock: () => void }): ReactElement {
  const insets = useSafeAreaInsets();
  const userName = useSessionStore((state) => state.account?.user.name ?? "");
  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={[styles.prompt, { paddingTop: insets.top, paddingBottom: insets.bottom + SPACING.card }]}
    >
      <LogoHeader title="Innlatch is locked" subtitle={`Signed in as ${userName}`} style={styles.message} />
      <Button label="Unlock" icon="finger-print" onPress={onUnlock} />
      <Button variant="text" label="Sign out and use a password" onPress={signOut} />
    </ScrollView>
  );
}

/** Hides the app in the app switcher and until the user authenticates. The screens stay mounted and keep their input. */
export function AppLock(): ReactElement | null {
  const { colors } = useTheme();
  const isEnabled = useSessionStore((state) => state.isAppLockEnabled);
  const { isLocked, isContentHidden, requestUnlock } = useAppLock(isEnabled, usePlatformServices().biometrics);
  // A sheet that opened later would be presented above the cover.
  useSheetQueueEntry(isContentHidden);
  if (!isContentHidden) {
    return null;
  }

  return (
    <TopmostOverlay>
      <View role="group" aria-label="Content hidden" style={[styles.cover, { backgroundColor: colors.background }]}>
        {isLocked ? <UnlockPrompt onUnlock={requestUnlock} /> : <AppLogo />}
      </View>
    </TopmostOverlay>
  );
}

const styles = StyleSheet.create({
  cover: { position: "absolute", inset: 0, justifyContent: "center" },
  prompt: { flexGrow: 1, gap: SPACING.gap, paddingHorizontal: SPACING.gutter },
  message: { flexGrow: 1 },
});
