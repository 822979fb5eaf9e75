import { Platform } from "react-native";

const DEFAULT_API_URL = "http://localhost:4000";

export function getApiBaseUrl(): string {
  // Browser tests share one exported bundle and point it at their own server through this key.
  const storedUrl = Platform.OS === "web" ? localStorage.getItem("innlatch.apiUrl") : null;
  const environmentUrl: unknown = process.env.EXPO_PUBLIC_API_URL;
  return storedUrl ?? (typeof environmentUrl === "string" ? environmentUrl : DEFAULT_API_URL);
}
