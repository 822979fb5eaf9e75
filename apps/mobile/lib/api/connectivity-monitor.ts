import NetInfo from "@react-native-community/netinfo";
import { apiClient } from "./client";
import { getIsOnline, useConnectivityStore } from "./connectivity-store";

const PROBE_INTERVAL_MS = 3000;

/** Tracks NetInfo, and probes GET /health while the app is offline. Returns the function that stops both. */
export function startConnectivityMonitor(): () => void {
  // NetInfo's own reachability test would contact a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const unsubscribe = NetInfo.addEventListener(({ isConnected }) => {
    useConnectivityStore.setState({ hasNetwork: isConnected !== false });
  });

  const probeTimer = setInterval(() => {
    if (!getIsOnline()) {
      // The listener above and the client's interceptor record the outcomes. NetInfo is refreshed because iOS
      // does not report a network change that happened while the app was in the background.
      void Promise.allSettled([NetInfo.refresh(), apiClient.get("/health")]);
    }
  }, PROBE_INTERVAL_MS);

  return () => {
    unsubscribe();
    clearInterval(probeTimer);
  };
}
