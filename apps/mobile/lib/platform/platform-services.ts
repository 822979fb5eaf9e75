import { createContext, use, type ComponentType, type ReactNode, type Ref } from "react";
import type { TextInput, TextInputProps } from "react-native";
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

export interface FileDownload {
  url: string;
  headers: Record<string, string>;
  fileName: string;
  signal: AbortSignal;
  onProgress: (byteCount: number) => void;
}

export interface SharedFile {
  uri: string;
  fileName: string;
  mimeType: string;
  /** The uniform type identifier, which iOS uses instead of `mimeType`. */
  uti: string;
}

export interface FileSharing {
  /** Replaces any earlier download and resolves to the file's URI. Rejects for an error status. */
  downloadFile: (download: FileDownload) => Promise<string>;
  shareFile: (file: SharedFile) => Promise<void>;
  deleteDownloads: () => void;
}

export interface StyledTextInputProps extends TextInputProps {
  value: string;
  /** The text of `value`, as strings and styled Text elements. */
  children: ReactNode;
  ref: Ref<TextInput>;
}

/** The dependencies that an entry point passes to the app. */
export interface PlatformServices {
  apiBaseUrl: string;
  biometrics: Biometrics;
  fileSharing: FileSharing;
  tokenStorage: TokenStorage;
  shareLink: (link: SharedLink) => Promise<void>;
  pushService: PushService;
  notificationPermission: NotificationPermission;
  /** A multiline input that grows with its text. */
  StyledTextInput: ComponentType<StyledTextInputProps>;
}

export const PlatformServicesContext = createContext<PlatformServices | null>(null);

export function usePlatformServices(): PlatformServices {
  const services = use(PlatformServicesContext);
  if (services === null) {
    throw new Error("usePlatformServices must be called inside PlatformServicesContext");
  }
  return services;
}
