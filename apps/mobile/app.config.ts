import type { ExpoConfig } from "expo/config";
import { z } from "zod";

const APP_ID = "com.innlatch.staff";
const BRAND_COLOR = "#1e40af";
const FACE_ID_PERMISSION = "Innlatch uses Face ID so that only you can open doors and see guests' details.";

/** Apple does not reliably read the privacy manifests of static libraries, so the app repeats their reason codes. */
const REASONS_BY_API_CATEGORY = {
  DiskSpace: ["E174.1", "85F4.1"],
  FileTimestamp: ["C617.1", "3B52.1"],
  SystemBootTime: ["35F9.1"],
  UserDefaults: ["CA92.1"],
};

function readApiBaseUrl(): string {
  const value: unknown = process.env.INNLATCH_API_URL;
  const result = z.url({ protocol: /^https$/ }).safeParse(value);
  if (!result.success) {
    throw new Error(`INNLATCH_API_URL (${String(value)}) must be an https URL, such as https://innlatch.example.com`);
  }
  return result.data;
}

export default function createConfig(): ExpoConfig {
  return {
    name: "Innlatch",
    slug: "innlatch",
    scheme: "innlatch",
    version: "1.1.0",
    platforms: ["ios", "android"],
    orientation: "portrait",
    userInterfaceStyle: "automatic",
    icon: "./assets/icon.png",
    primaryColor: BRAND_COLOR,
    ios: {
      bundleIdentifier: APP_ID,
      buildNumber: "2",
      config: { usesNonExemptEncryption: false },
      privacyManifests: {
        NSPrivacyAccessedAPITypes: Object.entries(REASONS_BY_API_CATEGORY).map(([category, reasons]) => ({
          NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
          NSPrivacyAccessedAPITypeReasons: reasons,
        })),
      },
    },
    android: {
      package: APP_ID,
      versionCode: 2,
      // The offline cache holds guests' details, which must stay out of cloud backups.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: "./assets/adaptive-icon.png",
        monochromeImage: "./assets/adaptive-icon.png",
        backgroundImage: "./assets/adaptive-icon-background.png",
      },
      blockedPermissions: [
        "android.permission.READ_EXTERNAL_STORAGE",
        "android.permission.WRITE_EXTERNAL_STORAGE",
        "android.permission.SYSTEM_ALERT_WINDOW",
      ],
    },
    plugins: [
      ["expo-router", { sitemap: false }],
      [
        "expo-splash-screen",
        {
          image: "./assets/splash-icon.png",
          imageWidth: 120,
          backgroundColor: "#f8f6f3",
          dark: { backgroundColor: "#0b1220" },
        },
      ],
      ["expo-notifications", { icon: "./assets/notification-icon.png", color: BRAND_COLOR }],
      ["expo-secure-store", { faceIDPermission: FACE_ID_PERMISSION }],
      ["expo-local-authentication", { faceIDPermission: FACE_ID_PERMISSION }],
      "expo-background-task",
      "expo-font",
      // The app is in English, so a phone set to a right-to-left language must not mirror it.
      ["expo-localization", { supportsRTL: false }],
      // An app built with Xcode 27 does not launch without the scene life cycle.
      ["expo-build-properties", { ios: { enableSceneSupport: true } }],
    ],
    extra: { apiBaseUrl: readApiBaseUrl() },
  };
}
