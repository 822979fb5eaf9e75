import { onlineManager } from "@tanstack/react-query";
import { create } from "zustand";

interface ConnectivityState {
  /** False while NetInfo reports no connection. */
  hasNetwork: boolean;
  /** False from a request that failed on the network or timed out until the next response. */
  isServerReachable: boolean;
}

export const useConnectivityStore = create<ConnectivityState>(() => ({ hasNetwork: true, isServerReachable: true }));

function selectIsOnline(state: ConnectivityState): boolean {
  return state.hasNetwork && state.isServerReachable;
}

// Queries pause while the app is offline and refetch when it recovers.
useConnectivityStore.subscribe((state) => onlineManager.setOnline(selectIsOnline(state)));

export function getIsOnline(): boolean {
  return selectIsOnline(useConnectivityStore.getState());
}

export function useIsOnline(): boolean {
  return useConnectivityStore(selectIsOnline);
}
