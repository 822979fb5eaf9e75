import AsyncStorage from "@react-native-async-storage/async-storage";
import type * as PersisterModule from "@tanstack/query-async-storage-persister";
import { cleanupAsync, configure } from "@testing-library/react-native";
import { queryClient } from "@/lib/api";
import { useConnectivityStore } from "@/lib/api/connectivity-store";
import { endSession } from "@/lib/session/session-store";
import { hideToast } from "@/lib/ui/feedback/toast-store";
import { runAfterSheetsClose } from "@/lib/ui/sheets/sheet-queue";
import { stopStubServers } from "./stub-server";

// The persister's write throttle is replaced, because its timer would outlive a test, by a minute if the test moved
// Date.now. That keeps the Jest worker alive and restores one test's cache into the next.
jest.mock("@tanstack/query-async-storage-persister", (): typeof PersisterModule => {
  const actual = jest.requireActual<typeof PersisterModule>("@tanstack/query-async-storage-persister");
  return {
    createAsyncStoragePersister: (options) => {
      const { storage, key = "cache", serialize = JSON.stringify } = options;
      return {
        ...actual.createAsyncStoragePersister({ ...options, key }),
        async persistClient(client) {
          await storage?.setItem(key, await serialize(client));
        },
      };
    },
  };
});

configure({ asyncUtilTimeout: 15_000 });

// A pending garbage collection timer would keep the Jest process alive.
const defaultOptions = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({ ...defaultOptions, queries: { ...defaultOptions.queries, gcTime: Infinity } });

// Responses of the stub server arrive in real time, so React cannot expect every update to happen inside act.
beforeEach(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

afterEach(async () => {
  jest.useRealTimers();
  await cleanupAsync();
  await new Promise<void>(runAfterSheetsClose);
  await endSession();
  await stopStubServers();
  await AsyncStorage.clear();
  useConnectivityStore.setState(useConnectivityStore.getInitialState());
  hideToast();
});
