// What the config plugins would write into the native projects. It needs no browser or SDK.
import assert from "node:assert/strict";
import { execSync } from "node:child_process";
import fs from "node:fs";
import { test } from "node:test";
import { fileURLToPath } from "node:url";
import { PHONE_CALLBACK } from "@bedside/rules/signIn";

const expo = (command) =>
  JSON.parse(
    execSync(`npx ${command} --json`, {
      cwd: fileURLToPath(new URL("../app", import.meta.url)),
      env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
      maxBuffer: 2 ** 26,
    }),
  );

const config = expo("expo config --type introspect");
const { android, ios } = config._internal.modResults;
const { application, "uses-permission": listed } = android.manifest.manifest;

/** Gradle merges in each library's own manifest, which introspection does not show. */
const libraryPermissions = () =>
  Object.keys(
    JSON.parse(fs.readFileSync(new URL("../app/package.json", import.meta.url)))
      .dependencies,
  )
    .map(
      (name) =>
        new URL(
          `../node_modules/${name}/android/src/main/AndroidManifest.xml`,
          import.meta.url,
        ),
    )
    .filter((file) => fs.existsSync(file))
    .flatMap(
      (file) =>
        fs
          .readFileSync(file, "utf8")
          .match(/(?<=<uses-permission\s+android:name=")[^"]+/g) ?? [],
    );

test("Android asks only for permissions that the app uses", () => {
  const namesOf = (entries) => entries.map(({ $ }) => $["android:name"]);
  const removed = namesOf(
    listed.filter(({ $ }) => $["tools:node"] === "remove"),
  );
  const asked = new Set([...namesOf(listed), ...libraryPermissions()]);
  assert.deepEqual(
    [...asked]
      .filter((name) => !removed.includes(name))
      .map((name) => name.replace("android.permission.", ""))
      .sort(),
    [
      "ACCESS_NETWORK_STATE",
      "ACCESS_WIFI_STATE",
      "CAMERA",
      "DETECT_SCREEN_CAPTURE",
      "FOREGROUND_SERVICE",
      "FOREGROUND_SERVICE_SPECIAL_USE",
      "INTERNET",
      "MODIFY_AUDIO_SETTINGS",
      "POST_NOTIFICATIONS",
      "VIBRATE",
      "WAKE_LOCK",
    ],
  );
});

test("iOS asks only for the camera, and has no background mode", () => {
  assert.deepEqual(
    Object.keys(ios.infoPlist).filter((key) =>
      /UsageDescription|BackgroundModes/.test(key),
    ),
    ["NSCameraUsageDescription"],
  );
});

test("neither platform backs the app's data up, or allows plain HTTP at large", () => {
  assert.equal(application[0].$["android:allowBackup"], "false");
  assert.notEqual(application[0].$["android:usesCleartextTraffic"], "true");
  assert.equal(ios.infoPlist.RCTAsyncStorageExcludeFromBackup, true);
  assert.equal(
    ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads,
    false,
  );
});

test("the app owns the address that sign-in returns to", () => {
  assert.equal(`${config.scheme}:`, new URL(PHONE_CALLBACK).protocol);
});
