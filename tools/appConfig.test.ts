import { execSync } from "node:child_process";
import { existsSync, readFileSync, readdirSync } from "node:fs";

function expo(command, variant = "") {
  const env = { ...process.env, APP_VARIANT: variant, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };
  return JSON.parse(execSync(`npx ${command} --json`, { env, encoding: "utf8" }));
}

const permissionsOf = (config) =>
  config._internal.modResults.android.manifest.manifest["uses-permission"].map(({ $ }) => $);
const namesOf = (permissions) => permissions.map((permission) => permission["android:name"]);
const isRemoved = (permission) => permission["tools:node"] === "remove";

function filesOfPackages(path) {
  const packages = readdirSync("node_modules").flatMap((name) =>
    name.startsWith("@")
      ? readdirSync(`node_modules/${name}`).map((inner) => `${name}/${inner}`)
      : name,
  );
  const files = packages.map((name) => `node_modules/${name}/${path}`).filter(existsSync);
  return files.map((file) => readFileSync(file, "utf8")).join("\n");
}

const release = expo("expo config --type introspect");

test("a release build blocks every Android permission of the template and the libraries", () => {
  const manifests = filesOfPackages("android/src/main/AndroidManifest.xml");
  const requested = [...manifests.matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g)].map(
    (match) => match[1],
  );
  const permissions = permissionsOf(release);
  expect(requested).toContain("android.permission.INTERNET");
  expect(namesOf(permissions.filter(isRemoved))).toEqual(expect.arrayContaining(requested));
  expect(permissions.filter((permission) => !isRemoved(permission))).toEqual([]);
});

test("a release build has no Android cloud backup", () => {
  const [application] = release._internal.modResults.android.manifest.manifest.application;
  expect(application.$["android:allowBackup"]).toBe("false");
});

test("a development build keeps INTERNET and nothing else", () => {
  const permissions = permissionsOf(expo("expo config --type introspect", "development"));
  expect(namesOf(permissions.filter((each) => !isRemoved(each)))).toEqual([
    "android.permission.INTERNET",
  ]);
});

test("the iOS privacy manifest declares no tracking, no data, and the libraries' reasons", () => {
  const manifest = release.ios.privacyManifests;
  const reasons = filesOfPackages("ios/PrivacyInfo.xcprivacy").match(/\b[0-9A-F]{4}\.\d\b/g);
  const declared = manifest.NSPrivacyAccessedAPITypes.flatMap(
    (type) => type.NSPrivacyAccessedAPITypeReasons,
  );
  expect(manifest).toMatchObject({ NSPrivacyTracking: false, NSPrivacyCollectedDataTypes: [] });
  expect(declared).toEqual(expect.arrayContaining(reasons));
});

const { infoPlist, entitlements } = release._internal.modResults.ios;

test("an iOS build has the scene life cycle, without which iOS 27 ends it at launch", () => {
  const scenes = infoPlist.UIApplicationSceneManifest.UISceneConfigurations;
  const [{ UISceneDelegateClassName: delegate }] = scenes.UIWindowSceneSessionRoleApplication;
  expect(filesOfPackages("ios/AppDelegates/ExpoAppSceneDelegate.swift")).toContain(
    `@objc(${delegate})`,
  );
});

test("iOS opens copies of rosters, JSON and ZIPs, with no extension or permission", () => {
  const [{ LSItemContentTypes: opened }] = infoPlist.CFBundleDocumentTypes;
  const extensions = infoPlist.UTImportedTypeDeclarations.filter((type) =>
    opened.includes(type.UTTypeIdentifier),
  ).flatMap((type) => type.UTTypeTagSpecification["public.filename-extension"]);
  expect(extensions).toEqual(["ros", "rosz"]);
  expect(opened).toEqual(expect.arrayContaining(["public.json", "public.zip-archive"]));
  expect(infoPlist.LSSupportsOpeningDocumentsInPlace).toBe(false);
  expect(Object.keys(infoPlist).filter((key) => /UsageDescription|AppGroup/.test(key))).toEqual([]);
  expect(entitlements).toEqual({});
});

test("Android's one activity takes files that are opened or shared", () => {
  const { manifest, strings } = release._internal.modResults.android;
  const [activity] = manifest.manifest.application[0].activity;
  const valuesOf = (action, key) =>
    activity["intent-filter"]
      .filter((filter) => namesOf(filter.action.map(({ $ }) => $))[0].endsWith(`.${action}`))
      .flatMap(({ data }) => data.flatMap(({ $ }) => $[`android:${key}`] ?? []));
  const types = ["application/json", "application/zip", "application/octet-stream"];
  expect(valuesOf("VIEW", "mimeType")).toEqual(expect.arrayContaining(types));
  expect(valuesOf("VIEW", "scheme")).toEqual(["content"]);
  expect(valuesOf("SEND", "mimeType")).toEqual(valuesOf("VIEW", "mimeType"));
  expect(activity.$["android:launchMode"]).toBe("singleTask");
  // Without it, expo-sharing announces no share.
  expect(strings.resources.string.map(({ $ }) => $.name)).toContain("share_into_scheme");
});
