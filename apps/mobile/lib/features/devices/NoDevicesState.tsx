import type { ReactElement } from "react";
import { useIsAdmin } from "@/lib/session";
import { EmptyState } from "@/lib/ui";
import { openNewDevice } from "./device-navigation";

/** For the whole property, or as a section when `spaceId` is set. */
export function NoDevicesState({ spaceId }: { spaceId?: string }): ReactElement {
  const isAdmin = useIsAdmin();
  return (
    <EmptyState
      icon="hardware-chip-outline"
      title="No devices yet"
      message={
        isAdmin
          ? "Add a door lock first, so that keycodes have something to open."
          : "An admin can add locks, lights and thermostats."
      }
      action={
        isAdmin ? { label: "Add device", icon: "add", isWrite: true, onPress: () => openNewDevice(spaceId) } : undefined
      }
      isCompact={spaceId !== undefined}
    />
  );
}
