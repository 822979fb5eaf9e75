import { DAY_MS } from "@innlatch/domain";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import type { PersistedClient, PersistQueryClientProviderProps } from "@tanstack/react-query-persist-client";
import Constants from "expo-constants";

export const CACHE_MAX_AGE_MS = 7 * DAY_MS;
/** Android cannot read back an AsyncStorage value above 2 MB. */
const MAX_SERIALIZED_LENGTH = 1_500_000;

/** Serializes the most recently updated queries that fit in MAX_SERIALIZED_LENGTH. */
function serializeClient(client: PersistedClient): string {
  let remainingLength = MAX_SERIALIZED_LENGTH;
  const queries = [...client.clientState.queries]
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .filter((query) => {
      const { length } = JSON.stringify(query);
      if (length > remainingLength) {
        return false;
      }
      remainingLength -= length;
      return true;
    });
  return JSON.stringify({ ...client, clientState: { ...client.clientState, queries } });
}

export const persistOptions: PersistQueryClientProviderProps["persistOptions"] = {
  persister: createAsyncStoragePersister({ storage: AsyncStorage, key: "innlatch.cache", serialize: serializeClient }),
  maxAge: CACHE_MAX_AGE_MS,
  // A new app version may expect other response shapes.
  buster: Constants.expoConfig?.version,
  dehydrateOptions: {
    shouldDehydrateMutation: () => false,
    // The default would drop a query whose latest refetch failed, which is when its data is needed.
    shouldDehydrateQuery: ({ state, meta }) =>
      state.data !== undefined && meta?.isPersisted === true && Date.now() - state.dataUpdatedAt < CACHE_MAX_AGE_MS,
  },
};
