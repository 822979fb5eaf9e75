import * as SecureStore from "expo-secure-store";
import type { TokenStorage } from "./platform-services";

const STORAGE_KEY = "innlatch.tokens";
// Background tasks read the tokens while the phone is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureTokenStorage: TokenStorage = {
  read: () => SecureStore.getItemAsync(STORAGE_KEY, OPTIONS),
  write: (value) => SecureStore.setItemAsync(STORAGE_KEY, value, OPTIONS),
  clear: () => SecureStore.deleteItemAsync(STORAGE_KEY, OPTIONS),
};
