import { router } from "expo-router";
import { useEffect } from "react";
import { create } from "zustand";
import { selectProperty } from "@/lib/session";

const useRedirectStore = create(() => ({ isPending: false }));

/** Opens a new property at Rooms & areas. That route exists only after the property has loaded. */
export function startRoomsSetup(propertyId: string): void {
  useRedirectStore.setState({ isPending: true });
  selectProperty(propertyId);
}

/** Completes startRoomsSetup. Rendered beside the property's route stack. */
export function RoomsSetupRedirect(): null {
  const isPending = useRedirectStore((state) => state.isPending);
  useEffect(() => {
    if (isPending) {
      useRedirectStore.setState({ isPending: false });
      router.push("/spaces");
    }
  }, [isPending]);
  return null;
}
