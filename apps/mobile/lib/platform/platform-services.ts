import { createContext, use } from "react";
import type { SharedLink } from "./share-link";
import type { NotificationPermission, PushService } from "./push-service";

/** Stores the serialized token pair. */
export interface TokenStorage {
  read: () => Promise<string | null>;
  write: (value: string) => Promise<void>;
  clear: () => Promise<void>;
}

/** The phone's biometric prompt, which falls back to its passcode. */
export interface Biometrics {
  /** User-facing text such as "Face ID", or null when the phone has no screen lock. */
  getMethodName: () => Promise<string | null>;
  /** Resolves to false when the user cancels or is not recognized. */
  authenticate: () => Promise<boolean>;
}

/** The dependencies that an entry point passes to the app. */
export interface PlatformServices {
  apiBaseUrl: string;
  biometrics: Biometrics;
  tokenStorage: TokenStorage;
  shareLink: (link: SharedLink) => Promise<void>;
  pushService: PushService;
  notificationPermission: NotificationPermission;
}

export const PlatformServicesContext = createContext<PlatformServices | null>(null);

export function usePlatformServices(): PlatformServices {
  const services = use(PlatformServicesContext);
  if (services === null) {
    throw new Error("usePlatformServices must be called inside PlatformServicesContext");
  }
  return services;
}
