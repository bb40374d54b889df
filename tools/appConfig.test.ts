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
