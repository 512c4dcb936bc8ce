// What can be checked of the phone builds without their SDKs: both bundles, and the projects that prebuild generates.
import assert from "node:assert/strict";
import { execSync } from "node:child_process";
import { cpSync, existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import { join, resolve } from "node:path";
import { after, before, test } from "node:test";

const scratch = mkdtempSync(join(tmpdir(), "native-check-"));
const env = { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };
const run = (command, cwd) => execSync(command, { cwd, env, encoding: "utf8", stdio: ["ignore", "pipe", "inherit"] });
const read = (...path) => readFileSync(join(scratch, ...path), "utf8");
const find = (folder, name) =>
  join(
    folder,
    readdirSync(join(scratch, folder), { recursive: true }).find((path) => name.test(path)),
  );
const matches = (text, pattern) => [...text.matchAll(pattern)].map((match) => match[1]);

before(() => {
  // Prebuild rewrites package.json, so it runs on a copy.
  for (const path of ["app.json", "package.json", "assets", "plugins"])
    cpSync(path, join(scratch, path), { recursive: true });
  symlinkSync(resolve("node_modules"), join(scratch, "node_modules"), "junction");
  run("npx expo prebuild --no-install", scratch);
  run(`npx expo export --platform ios --platform android --no-bytecode --output-dir "${join(scratch, "bundles")}"`);
});
after(() => rmSync(scratch, { recursive: true }));

test("Android asks for the permissions that the app uses, and no others", () => {
  const { dependencies } = JSON.parse(read("package.json"));
  const libraries = Object.keys(dependencies).map(
    (name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`,
  );
  const manifests = ["android/app/src/main/AndroidManifest.xml", ...libraries.filter(existsSync)].map((path) =>
    read(path),
  );
  const tags = manifests.flatMap((manifest) => matches(manifest, /(<uses-permission[^>]*>)/g));
  const names = (list) => new Set(list.flatMap((tag) => matches(tag, /android\.permission\.(\w+)/g)));
  const removed = names(tags.filter((tag) => tag.includes('tools:node="remove"')));
  assert.deepEqual([...names(tags)].filter((name) => !removed.has(name)).sort(), [
    "ACCESS_NETWORK_STATE", // Sync
    "ACCESS_WIFI_STATE", // Sync: this phone's address
    "CAMERA",
    "HIGH_SAMPLING_RATE_SENSORS", // Mapping frame times to the clock
    "INTERNET", // Sync: any socket needs it
    "MODIFY_AUDIO_SETTINGS", // The gun's volume
    "RECORD_AUDIO", // Mark start
    "VIBRATE",
    "WRITE_EXTERNAL_STORAGE", // Saving to the library, on older versions only
  ]);
  assert.match(
    tags.find((tag) => tag.includes("WRITE_EXTERNAL_STORAGE")),
    /maxSdkVersion="32"/,
  );
});

test("Android stays out of cloud backup, runs no service, and has room to store a season", () => {
  const manifest = read("android/app/src/main/AndroidManifest.xml");
  assert.match(manifest, /android:allowBackup="false"/);
  assert.match(manifest, /android:screenOrientation="portrait"/);
  assert.doesNotMatch(manifest, /<service/);
  assert.match(read("android/gradle.properties"), /^AsyncStorage_db_size_in_MB=200$/m);
});

test("Android's MainActivity hands keys to the app", () => {
  const activity = read(find("android/app/src/main", /MainActivity\.kt$/));
  assert.match(activity, /override fun dispatchKeyEvent\(/);
  assert.match(activity, /KeyEventModule\.getInstance\(\)/);
  assert.match(read("android/build.gradle"), /hardware-keys-sdk/);
});

test("iOS explains each permission in the app's own words, and asks for no others", () => {
  const plist = read(find("ios", /^[^/]+\/Info\.plist$/));
  const texts = Object.fromEntries(
    [...plist.matchAll(/<key>NS(\w+)UsageDescription<\/key>\s*<string>(.*?)</g)].map((match) => match.slice(1)),
  );
  assert.deepEqual(Object.keys(texts).sort(), ["Camera", "LocalNetwork", "Microphone", "Motion", "PhotoLibraryAdd"]);
  for (const text of Object.values(texts)) assert.doesNotMatch(text, /PRODUCT_NAME/);
  assert.doesNotMatch(plist, /UIBackgroundModes/);
});

// Addresses that libraries hold and the app never calls. A new one must be looked at before it joins them.
const UNCALLED_HOSTS = [
  "classic-assets.eascdn.net", // expo-asset, inside Expo Go only
  "docs.swmansion.com", // Error messages
  "react.dev", // Error messages
  "github.com", // Package metadata
  "nitro.margelo.com", // Package metadata
  "json-schema.org", // A schema's name
];

for (const platform of ["ios", "android"]) {
  test(`the ${platform} bundle has the phone's camera code, and holds no address that it could call`, () => {
    const bundle = read(find("bundles", new RegExp(`${platform}/index-.*\\.js$`))).replace(/publishConfig:{.*?}/g, "");
    assert.ok(bundle.includes("getPixelBuffer") && !bundle.includes("navigator.mediaDevices.getUserMedia"));
    const hosts = new Set(matches(bundle, /["'`](?:https?|wss?):\/\/([a-z0-9-]+\.[a-z0-9.-]+)/g));
    assert.deepEqual(
      [...hosts].filter((host) => !UNCALLED_HOSTS.includes(host)),
      [],
    );
  });
}
