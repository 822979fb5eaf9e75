import { useMutation, useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { usePlatformServices } from "@/lib/platform/platform-services";
import { setAppLockEnabled, useSessionStore } from "@/lib/session";
import { ListRow, showToast, Switch } from "@/lib/ui";

export function AppLockRow(): ReactElement {
  const { biometrics } = usePlatformServices();
  const isEnabled = useSessionStore((state) => state.isAppLockEnabled);
  const { data: methodName = "your screen lock" } = useQuery({
    queryKey: ["unlockMethod"],
    queryFn: biometrics.getMethodName,
    networkMode: "always",
    // The user may have set up a screen lock while the app was in the background.
    staleTime: 0,
  });
  // Switching the lock off needs authentication too, or anyone holding the unlocked phone could remove it.
  const mutation = useMutation({
    mutationFn: biometrics.authenticate,
    onSuccess: (isAuthenticated) => isAuthenticated && setAppLockEnabled(!isEnabled),
    onError: () => showToast("Your phone couldn't confirm that it's you. Try again.", "danger"),
  });

  return (
    <ListRow
      icon="finger-print"
      title="App lock"
      subtitle={methodName === null ? "Set up a screen lock on this phone first" : `Open with ${methodName}`}
      control={
        <Switch
          label="App lock"
          value={isEnabled}
          isDisabled={methodName === null}
          isLoading={mutation.isPending}
          onChange={() => mutation.mutate()}
        />
      }
    />
  );
}
