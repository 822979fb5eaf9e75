import { Stack, ThemeProvider } from "expo-router";
import type { ReactElement } from "react";
import { AppLock } from "@/lib/features/settings/AppLock";
import { STACK_OPTIONS } from "@/lib/navigation/screen-options";
import { useSessionStore } from "@/lib/session";
import { useTheme } from "@/lib/theme";
import { createNavigationTheme } from "@/lib/theme/library-themes";

export { RenderErrorScreen as ErrorBoundary } from "@/lib/navigation/RenderErrorScreen";

export default function RootLayout(): ReactElement {
  const theme = useTheme();
  const isSignedIn = useSessionStore((state) => state.account !== null);
  const hasProperty = useSessionStore((state) => state.propertyId !== null);
  return (
    <ThemeProvider value={createNavigationTheme(theme)}>
      <Stack screenOptions={{ ...STACK_OPTIONS, animation: "fade" }}>
        <Stack.Protected guard={isSignedIn && hasProperty}>
          <Stack.Screen name="(app)" />
        </Stack.Protected>
        <Stack.Protected guard={isSignedIn && !hasProperty}>
          <Stack.Screen name="(no-property)" />
        </Stack.Protected>
        <Stack.Protected guard={!isSignedIn}>
          <Stack.Screen name="(auth)" />
        </Stack.Protected>
      </Stack>
      <AppLock />
    </ThemeProvider>
  );
}
