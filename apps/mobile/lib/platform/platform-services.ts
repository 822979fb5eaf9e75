import { createContext, use } from "react";

/** Stores the serialized token pair. */
export interface TokenStorage {
  read: () => Promise<string | null>;
  write: (value: string) => Promise<void>;
  clear: () => Promise<void>;
}

/** The dependencies that an entry point passes to the app. */
export interface PlatformServices {
  apiBaseUrl: string;
  tokenStorage: TokenStorage;
}

export const PlatformServicesContext = createContext<PlatformServices | null>(null);

export function usePlatformServices(): PlatformServices {
  const services = use(PlatformServicesContext);
  if (services === null) {
    throw new Error("usePlatformServices must be called inside PlatformServicesContext");
  }
  return services;
}
