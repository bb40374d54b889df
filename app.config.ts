import type { ExpoConfig } from "expo/config";
import { version } from "./package.json";

const isDevelopment = process.env.APP_VARIANT === "development";
const identifier = `app.wargamecalculator${isDevelopment ? ".dev" : ""}`;

// What Expo's template and the libraries ask for. The app needs none of them.
const ANDROID_PERMISSIONS = [
  "READ_EXTERNAL_STORAGE",
  "WRITE_EXTERNAL_STORAGE",
  "SYSTEM_ALERT_WINDOW",
  "VIBRATE",
  // A development build loads its code from the computer.
  ...(isDevelopment ? [] : ["INTERNET"]),
];

// The reasons that React Native and the Expo modules give in their own privacy manifests.
const APPLE_API_REASONS = {
  FileTimestamp: ["C617.1", "0A2A.1", "3B52.1"],
  DiskSpace: ["E174.1", "85F4.1"],
  SystemBootTime: ["35F9.1"],
  UserDefaults: ["CA92.1"],
};

const splash = { image: "./assets/splash.png", imageWidth: 160 };

const config: ExpoConfig = {
  name: "Wargame Calc",
  slug: "wargame-simulation-calculator",
  version,
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  updates: { enabled: false },
  experiments: { reactCompiler: true },
  plugins: [
    [
      "expo-splash-screen",
      { ...splash, backgroundColor: "#fafafa", dark: { ...splash, backgroundColor: "#18181b" } },
    ],
  ],
  ios: {
    bundleIdentifier: identifier,
    config: { usesNonExemptEncryption: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(APPLE_API_REASONS).map(([category, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  android: {
    package: identifier,
    allowBackup: false,
    blockedPermissions: ANDROID_PERMISSIONS.map((name) => `android.permission.${name}`),
    adaptiveIcon: { foregroundImage: "./assets/adaptive-icon.png", backgroundColor: "#4559d0" },
  },
  web: { output: "single", favicon: "./assets/icon.png" },
};

export default config;
