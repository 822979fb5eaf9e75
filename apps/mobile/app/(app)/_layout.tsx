import { Stack } from "expo-router";
import type { ReactElement } from "react";
import { RoomsSetupRedirect } from "@/lib/features/properties/RoomsSetupRedirect";
import { AlertProvider } from "@/lib/features/alerts/AlertProvider";
import { MODAL_OPTIONS, STACK_OPTIONS } from "@/lib/navigation/screen-options";
import { useIsAdmin } from "@/lib/session";
import { PropertyProvider } from "@/lib/session/PropertyProvider";

// A deep link opens on top of the tabs, so that Back has a destination.
export const unstable_settings = { anchor: "(tabs)" };

export default function AppLayout(): ReactElement {
  const isAdmin = useIsAdmin();
  return (
    <PropertyProvider>
      <AlertProvider>
        <Stack screenOptions={STACK_OPTIONS}>
          <Stack.Screen name="(tabs)" />
          {/* Modal forms. A pushed screen that every role may open needs no entry. */}
          <Stack.Screen name="keycodes/new" options={MODAL_OPTIONS} />
          <Stack.Screen name="keycodes/[id]" options={MODAL_OPTIONS} />
          <Stack.Screen name="stays/new" options={MODAL_OPTIONS} />
          <Stack.Screen name="stays/[id]/change" options={MODAL_OPTIONS} />
          <Stack.Screen name="settings/password" options={MODAL_OPTIONS} />
          <Stack.Screen name="settings/profile" options={MODAL_OPTIONS} />
          <Stack.Protected guard={isAdmin}>
            {/* Admin-only routes. For staff they do not exist, so that a deep link to one opens the Dashboard. */}
            <Stack.Screen name="devices/new" options={MODAL_OPTIONS} />
            <Stack.Screen name="devices/[id]/edit" options={MODAL_OPTIONS} />
            <Stack.Screen name="property" />
            <Stack.Screen name="spaces/new" options={MODAL_OPTIONS} />
            <Stack.Screen name="spaces/[id]/edit" options={MODAL_OPTIONS} />
            <Stack.Screen name="staff/index" />
            <Stack.Screen name="staff/[id]" />
            <Stack.Screen name="staff/new" options={MODAL_OPTIONS} />
            <Stack.Screen name="templates/index" />
            <Stack.Screen name="templates/[id]" />
          </Stack.Protected>
        </Stack>
      </AlertProvider>
      <RoomsSetupRedirect />
    </PropertyProvider>
  );
}
