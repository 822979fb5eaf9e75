import type { Biometrics } from "@/lib/platform/platform-services";

/** Replaces the phone's prompt with a browser dialog. */
export const browserBiometrics: Biometrics = {
  getMethodName: () => Promise.resolve("Face ID"),
  authenticate: () => Promise.resolve(window.confirm("Simulated Face ID: OK succeeds and Cancel fails.")),
};
