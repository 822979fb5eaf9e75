import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import type { ReactElement } from "react";
import { z } from "zod";
import { AppRoot } from "@/lib/AppRoot";
import type { PlatformServices } from "@/lib/platform/platform-services";
import { secureTokenStorage } from "@/lib/platform/secure-token-storage";

const { apiBaseUrl } = z.object({ apiBaseUrl: z.string() }).parse(Constants.expoConfig?.extra);

const services: PlatformServices = {
  apiBaseUrl,
  tokenStorage: secureTokenStorage,
};

function App(): ReactElement {
  return <AppRoot services={services} />;
}

registerRootComponent(App);
