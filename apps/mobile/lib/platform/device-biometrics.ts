import {
  authenticateAsync,
  AuthenticationType,
  getEnrolledLevelAsync,
  SecurityLevel,
  supportedAuthenticationTypesAsync,
} from "expo-local-authentication";
import { Platform } from "react-native";
import type { Biometrics } from "./platform-services";

export const deviceBiometrics: Biometrics = {
  async getMethodName() {
    const securityLevel = await getEnrolledLevelAsync();
    if (securityLevel === SecurityLevel.NONE) {
      return null;
    }
    if (securityLevel === SecurityLevel.SECRET) {
      return "your screen lock";
    }
    if (Platform.OS === "android") {
      return "your fingerprint or face";
    }
    const types = await supportedAuthenticationTypesAsync();
    return types.includes(AuthenticationType.FACIAL_RECOGNITION) ? "Face ID" : "Touch ID";
  },

  async authenticate() {
    const result = await authenticateAsync({ promptMessage: "Confirm that it's you" });
    return result.success;
  },
};
