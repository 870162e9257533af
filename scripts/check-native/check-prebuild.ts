import assert from 'node:assert/strict';
import { access, cp, readFile } from 'node:fs/promises';
import path from 'node:path';
import { MOBILE_DIRECTORY, runExpo } from '../run-expo';

const PREBUILD_INPUTS = ['package.json', 'app.config.ts', 'assets'];
const STATUS_BAR_ICON_PATH = 'android/app/src/main/res/drawable-xxhdpi/status_bar_icon.png';
const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_BACKGROUND_LOCATION',
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'BLUETOOTH',
  'BLUETOOTH_CONNECT',
  'CAMERA',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_LOCATION',
  'FOREGROUND_SERVICE_MICROPHONE',
  'FOREGROUND_SERVICE_SPECIAL_USE',
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'RECORD_AUDIO',
  'REQUEST_IGNORE_BATTERY_OPTIMIZATIONS',
  'USE_FULL_SCREEN_INTENT',
  'VIBRATE',
  'WAKE_LOCK',
];
const EXPECTED_IOS_USAGE_DESCRIPTIONS = [
  'Camera',
  'LocalNetwork',
  'LocationAlwaysAndWhenInUse',
  'LocationWhenInUse',
  'Microphone',
  'Motion',
  'PhotoLibrary',
  'PhotoLibraryAdd',
];
// expo-task-manager's plugin always adds `fetch`.
const EXPECTED_IOS_BACKGROUND_MODES = ['audio', 'fetch', 'location', 'remote-notification'];

/** Generates both native projects from a copy of the configuration, and checks what they declare. */
export async function checkPrebuild(projectDirectory: string): Promise<void> {
  for (const name of PREBUILD_INPUTS) {
    await cp(path.join(MOBILE_DIRECTORY, name), path.join(projectDirectory, name), {
      recursive: true,
    });
  }
  await runExpo(projectDirectory, ['prebuild', '--no-install']);

  const readProjectFile = (filePath: string): Promise<string> =>
    readFile(path.join(projectDirectory, filePath), 'utf8');
  checkAndroidManifest(await readProjectFile('android/app/src/main/AndroidManifest.xml'));
  await access(path.join(projectDirectory, STATUS_BAR_ICON_PATH));
  checkInfoPlist(await readProjectFile('ios/AllOne/Info.plist'));
  assert.match(await readProjectFile('ios/AllOne/AppDelegate.swift'), /initializeReactHost/);
  console.log('Native projects: permissions, background modes and URL scheme are as expected');
}

function checkAndroidManifest(manifest: string): void {
  // A blocked permission has a tools:node attribute after its name, so it does not match.
  const permissions = listCaptures(
    manifest,
    /<uses-permission android:name="android\.permission\.(\w+)"\s*\/>/g,
  );
  assert.deepEqual(permissions, EXPECTED_ANDROID_PERMISSIONS);
  assert.match(manifest, /android:allowBackup="false"/);
  assert.match(manifest, /android:supportsRtl="false"/);
  assert.match(manifest, /android:foregroundServiceType="specialUse\|microphone"/);
  // The one activity holds the chats, so it must stay behind the lock screen.
  assert.doesNotMatch(manifest, /showWhenLocked/);
  assert.match(manifest, /android:scheme="allone"/);
}

function checkInfoPlist(plist: string): void {
  const usageDescriptions = listCaptures(plist, /<key>NS(\w+)UsageDescription<\/key>/g);
  assert.deepEqual(usageDescriptions, EXPECTED_IOS_USAGE_DESCRIPTIONS);
  // A plugin's default text starts with these words, and gives no reason.
  assert.doesNotMatch(plist, /Allow \$\(PRODUCT_NAME\)/);
  assert.deepEqual(readPlistArray(plist, 'UIBackgroundModes'), EXPECTED_IOS_BACKGROUND_MODES);
  assert.match(plist, /<key>UIApplicationSceneManifest<\/key>/);
  assert(
    readPlistArray(plist, 'CFBundleURLSchemes').includes('allone'),
    'CFBundleURLSchemes lacks allone',
  );
}

function readPlistArray(plist: string, key: string): string[] {
  const array = new RegExp(`<key>${key}</key>\\s*<array>.*?</array>`, 's').exec(plist);
  return listCaptures(array?.[0] ?? '', /<string>(.*?)<\/string>/g);
}

function listCaptures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].flatMap((match) => match.slice(1)).sort();
}
