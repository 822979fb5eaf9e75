import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import type { ReactElement } from "react";
import { z } from "zod";
import { AppRoot } from "@/lib/AppRoot";
import { createLocalPushService } from "@/lib/platform/local-push-service";
import { deviceBiometrics } from "@/lib/platform/device-biometrics";
import { nativeFileSharing } from "@/lib/platform/native-file-sharing";
import { NativeStyledTextInput } from "@/lib/platform/NativeStyledTextInput";
import type { PlatformServices } from "@/lib/platform/platform-services";
import { secureTokenStorage } from "@/lib/platform/secure-token-storage";
import { shareLink } from "@/lib/platform/share-link";
import { systemNotificationPermission } from "@/lib/platform/system-notification-permission";

const { apiBaseUrl } = z.object({ apiBaseUrl: z.string() }).parse(Constants.expoConfig?.extra);

const services: PlatformServices = {
  apiBaseUrl,
  biometrics: deviceBiometrics,
  fileSharing: nativeFileSharing,
  tokenStorage: secureTokenStorage,
  shareLink,
  pushService: createLocalPushService({ apiBaseUrl, tokenStorage: secureTokenStorage }),
  notificationPermission: systemNotificationPermission,
  StyledTextInput: NativeStyledTextInput,
};

function App(): ReactElement {
  return <AppRoot services={services} />;
}

registerRootComponent(App);
