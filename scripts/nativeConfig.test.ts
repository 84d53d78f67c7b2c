import { execFileSync } from "node:child_process";

function introspectConfig(environment = {}) {
  const output = execFileSync("npx", ["expo", "config", "--type", "introspect", "--json"], {
    cwd: "apps/mobile",
    env: { ...process.env, EXPO_OFFLINE: "1", ...environment },
  });
  return JSON.parse(output);
}

function getPermissionEntries(config) {
  return config._internal.modResults.android.manifest.manifest["uses-permission"].map(({ $ }) => $);
}

const config = introspectConfig();
const { infoPlist, entitlements } = config._internal.modResults.ios;

test.each(["RECORD_AUDIO", "SYSTEM_ALERT_WINDOW", "INTERNET"])(
  "an Android release removes %s",
  (permission) => {
    const entries = getPermissionEntries(config).filter(
      (entry) => entry["android:name"] === `android.permission.${permission}`,
    );
    expect(entries.map((entry) => entry["tools:node"])).toEqual(["remove"]);
  },
);

test("an Android debug build keeps INTERNET", () => {
  expect(getPermissionEntries(introspectConfig({ HALFMOON_DEBUG_BUILD: "1" }))).toContainEqual({
    "android:name": "android.permission.INTERNET",
  });
});

test("Android asks for no exact alarms", () => {
  expect(JSON.stringify(getPermissionEntries(config))).not.toContain("EXACT_ALARM");
});

test("iOS asks only for the camera and photos", () => {
  const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith("UsageDescription"));
  expect(usageKeys.sort()).toEqual(["NSCameraUsageDescription", "NSPhotoLibraryUsageDescription"]);
});

test("iOS has no push entitlement", () => {
  expect(entitlements).not.toHaveProperty("aps-environment");
});

test("iOS follows the system theme", () => {
  expect(infoPlist.UIUserInterfaceStyle).toBe("Automatic");
});

test("Android stays in portrait", () => {
  const [activity] = config._internal.modResults.android.manifest.manifest.application[0].activity;
  expect(activity.$["android:screenOrientation"]).toBe("portrait");
});
