import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import type { ReactElement } from "react";
import { Platform } from "react-native";
import { AppRoot } from "@/lib/AppRoot";
import { deviceBiometrics } from "@/lib/platform/device-biometrics";
import { nativeFileSharing } from "@/lib/platform/native-file-sharing";
import { NativeStyledTextInput } from "@/lib/platform/NativeStyledTextInput";
import type { PlatformServices } from "@/lib/platform/platform-services";
import { shareLink } from "@/lib/platform/share-link";
import { getApiBaseUrl } from "./api-base-url";
import { browserBiometrics } from "./browser-biometrics";
import { browserFileSharing } from "./browser-file-sharing";
import { BrowserStyledTextInput } from "./BrowserStyledTextInput";
import { copyLink } from "./copy-link";
import { fakeNotificationPermission, fakePushService } from "./fake-push-service";
import { suppressNativeDriverWarning } from "./native-driver-warning";
import { unencryptedTokenStorage } from "./unencrypted-token-storage";

const services: PlatformServices = {
  apiBaseUrl: getApiBaseUrl(),
  biometrics: Platform.OS === "web" ? browserBiometrics : deviceBiometrics,
  fileSharing: Platform.select({ web: browserFileSharing, default: nativeFileSharing }),
  tokenStorage: unencryptedTokenStorage,
  shareLink: Platform.select({ web: copyLink, default: shareLink }),
  pushService: fakePushService,
  notificationPermission: fakeNotificationPermission,
  StyledTextInput: Platform.select({ web: BrowserStyledTextInput, default: NativeStyledTextInput }),
};

function DevelopmentApp(): ReactElement {
  return <AppRoot services={services} />;
}

if (Platform.OS === "web") {
  suppressNativeDriverWarning();
}
registerRootComponent(DevelopmentApp);
