import { AndroidConfig } from 'expo/config-plugins';
import assert from 'node:assert/strict';
import { cpSync, existsSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { expo as config } from '@/app.json';
import { runExpo } from '@/scripts/check-release/expo';

const INPUTS = ['app.json', 'package.json', 'assets/identity', 'modules', 'plugins'];

const REQUIRED_IMAGES = [
  'android/app/src/main/res/drawable-xxxhdpi/notification_icon.png',
  'android/app/src/main/res/drawable-xxxhdpi/splashscreen_logo.png',
  'android/app/src/main/res/mipmap-xxxhdpi/ic_launcher_monochrome.webp',
  'ios/Carbfolio/Images.xcassets/AppIcon.appiconset/App-Icon-1024x1024@1x.png',
];

const REQUIRED_TEXT = {
  'android/build.gradle': ['@notifee/react-native/android/libs'],
  'android/app/build.gradle': [`applicationId '${config.android.package}'`],
  'ios/Carbfolio.xcodeproj/project.pbxproj': [
    `PRODUCT_BUNDLE_IDENTIFIER = "${config.ios.bundleIdentifier}"`,
    'PrivacyInfo.xcprivacy in Resources',
  ],
  'ios/Carbfolio/Info.plist': [
    `<string>${config.scheme}</string>`,
    '<key>UIUserInterfaceStyle</key> <string>Automatic</string>',
  ],
  'ios/Carbfolio/PrivacyInfo.xcprivacy': [
    '<key>NSPrivacyTracking</key> <false/>',
    ...['DiskSpace', 'FileTimestamp', 'SystemBootTime', 'UserDefaults'].map(
      (name) => `NSPrivacyAccessedAPICategory${name}`,
    ),
  ],
};

const FORBIDDEN_TEXT = {
  'ios/Carbfolio/Info.plist': ['UsageDescription', 'UIBackgroundModes', 'UIFileSharingEnabled'],
  'ios/Carbfolio/Carbfolio.entitlements': ['<key>'],
};

function checkText(folder: string, byFile: Record<string, string[]>, isWanted: boolean): void {
  for (const [file, texts] of Object.entries(byFile)) {
    const contents = readFileSync(path.join(folder, file), 'utf8').replace(/\s+/g, ' ');
    for (const text of texts) {
      assert.equal(
        contents.includes(text),
        isWanted,
        `${file} ${isWanted ? 'lacks' : 'has'} ${text}`,
      );
    }
  }
}

async function checkManifest(folder: string): Promise<void> {
  const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(
    path.join(folder, 'android/app/src/main/AndroidManifest.xml'),
  );
  const asked = (manifest['uses-permission'] ?? [])
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name']);
  assert.deepEqual(new Set(asked), new Set(config.android.permissions));
  assert.equal(manifest.application?.[0].$['android:allowBackup'], 'false', 'Cloud backup is on');
}

/** Prebuild rewrites package.json, so it runs on a copy. */
export async function checkNativeProjects(folder: string): Promise<void> {
  for (const input of INPUTS) cpSync(input, path.join(folder, input), { recursive: true });
  symlinkSync(path.resolve('node_modules'), path.join(folder, 'node_modules'), 'junction');
  runExpo('cli', ['prebuild', '--no-install'], folder);

  await checkManifest(folder);
  checkText(folder, REQUIRED_TEXT, true);
  checkText(folder, FORBIDDEN_TEXT, false);
  for (const image of REQUIRED_IMAGES)
    assert.ok(existsSync(path.join(folder, image)), `No ${image}`);
  for (const platform of ['apple', 'android']) {
    const linked = runExpo('autolinking', ['resolve', '--platform', platform, '--json']);
    assert.ok(
      linked.includes('StoreBillingModule'),
      `${platform} does not link the billing module`,
    );
  }
  console.log('prebuild: identifiers, permissions, privacy manifest, icons and linking are right');
}
