import AsyncStorage from "@react-native-async-storage/async-storage";
import type { TokenStorage } from "@/lib/platform/platform-services";

const STORAGE_KEY = "innlatch.tokens";

/** A browser has no keychain. AsyncStorage is localStorage there, and also works in Expo Go. */
export const unencryptedTokenStorage: TokenStorage = {
  read: () => AsyncStorage.getItem(STORAGE_KEY),
  write: (value) => AsyncStorage.setItem(STORAGE_KEY, value),
  clear: () => AsyncStorage.removeItem(STORAGE_KEY),
};
