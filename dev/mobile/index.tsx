import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import type { ReactElement } from "react";
import { AppRoot } from "@/lib/AppRoot";
import type { PlatformServices } from "@/lib/platform/platform-services";
import { getApiBaseUrl } from "./api-base-url";
import { unencryptedTokenStorage } from "./unencrypted-token-storage";

const services: PlatformServices = {
  apiBaseUrl: getApiBaseUrl(),
  tokenStorage: unencryptedTokenStorage,
};

function DevelopmentApp(): ReactElement {
  return <AppRoot services={services} />;
}

registerRootComponent(DevelopmentApp);
