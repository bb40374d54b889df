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

// Android knows no type for .ros and .rosz, and calls them octet-stream.
const OPENED_MIME_TYPES = [
  "application/json",
  "application/zip",
  "application/x-zip-compressed",
  "application/xml",
  "text/xml",
  "application/octet-stream",
];

// Nor does iOS, which needs them declared.
const ROSTER_TYPES = Object.entries({ ros: "Roster", rosz: "Zipped roster" }).map(
  ([extension, description]) => ({
    UTTypeIdentifier: `app.wargamecalculator.${extension}`,
    UTTypeDescription: description,
    UTTypeConformsTo: ["public.data", "public.content"],
    UTTypeTagSpecification: { "public.filename-extension": [extension] },
  }),
);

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
    // iOS 27 ends an app at launch unless it has the scene life cycle.
    ["expo-build-properties", { ios: { enableSceneSupport: true } }],
    ["expo-sharing", { android: { enabled: true, singleShareMimeTypes: OPENED_MIME_TYPES } }],
  ],
  ios: {
    bundleIdentifier: identifier,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // The system hands over a copy, which the app deletes once it is read.
      LSSupportsOpeningDocumentsInPlace: false,
      UTImportedTypeDeclarations: ROSTER_TYPES,
      CFBundleDocumentTypes: [
        {
          CFBundleTypeName: "Rosters and profiles",
          CFBundleTypeRole: "Viewer",
          LSHandlerRank: "Alternate",
          LSItemContentTypes: [
            ...ROSTER_TYPES.map((type) => type.UTTypeIdentifier),
            "public.json",
            "public.xml",
            "public.zip-archive",
          ],
        },
      ],
    },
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
    intentFilters: [
      {
        action: "VIEW",
        category: ["DEFAULT"],
        // A content address brings the right to read it; a file address would need a permission.
        data: [{ scheme: "content" }, ...OPENED_MIME_TYPES.map((mimeType) => ({ mimeType }))],
      },
    ],
    adaptiveIcon: { foregroundImage: "./assets/adaptive-icon.png", backgroundColor: "#4559d0" },
  },
  web: { output: "single", favicon: "./assets/icon.png" },
};

export default config;
