import { useMutation } from "@tanstack/react-query";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { AppState, Keyboard, type AppStateStatus } from "react-native";
import type { Biometrics } from "@/lib/platform/platform-services";

/** A return within this time, such as from the dialer or a share sheet, needs no authentication. */
export const LOCK_GRACE_PERIOD_MS = 60_000;

interface AppLockState {
  isLocked: boolean;
  /** Also true while the app is inactive, which is when iOS shows it in the app switcher. */
  isContentHidden: boolean;
  requestUnlock: () => void;
}

/** Locks at launch and in the background. Enabling it while the app is open does not lock. */
export function useAppLock(isEnabled: boolean, biometrics: Biometrics): AppLockState {
  const [isLocked, setIsLocked] = useState(isEnabled);
  const [isActive, setIsActive] = useState(true);
  /** When the unlocked app went to the background. Wall-clock time, since the monotonic clock stops in sleep. */
  const backgroundTimeMs = useRef<number | null>(null);
  const { mutate: authenticate } = useMutation({
    mutationFn: biometrics.authenticate,
    onSuccess: (isAuthenticated) => isAuthenticated && setIsLocked(false),
  });
  if (isLocked && !isEnabled) {
    setIsLocked(false);
  }

  const handleLaunch = useEffectEvent(() => {
    if (isLocked && AppState.currentState === "background") {
      // iOS can launch the app in the background, where it shows no prompt. The next activation then asks.
      backgroundTimeMs.current = -Infinity;
    } else if (isLocked) {
      authenticate();
    }
  });

  const handleAppStateChange = useEffectEvent((appState: AppStateStatus) => {
    setIsActive(appState === "active");
    if (appState === "background" && isEnabled && !isLocked) {
      backgroundTimeMs.current = Date.now();
      Keyboard.dismiss();
      setIsLocked(true);
    } else if (appState === "active" && backgroundTimeMs.current !== null) {
      const elapsedMs = Date.now() - backgroundTimeMs.current;
      backgroundTimeMs.current = null;
      if (elapsedMs >= 0 && elapsedMs < LOCK_GRACE_PERIOD_MS) {
        setIsLocked(false);
      } else if (isEnabled) {
        authenticate();
      }
    }
  });

  useEffect(() => {
    handleLaunch();
    const subscription = AppState.addEventListener("change", (appState) => handleAppStateChange(appState));
    return () => subscription.remove();
  }, []);

  return { isLocked, isContentHidden: isLocked || (isEnabled && !isActive), requestUnlock: () => authenticate() };
}
