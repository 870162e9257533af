import assert from 'node:assert/strict';
import { execa } from 'execa';
import { MOBILE_DIRECTORY } from '../run-expo';

const NOTIFICATION_LIBRARIES = ['expo-notifications', 'react-native-notify-kit'];

async function listLinkedLibraries(platform: string): Promise<string[]> {
  const runCommand = execa({ cwd: MOBILE_DIRECTORY, preferLocal: true });
  const results = [
    await runCommand`expo-modules-autolinking resolve --platform ${platform} --json`,
    await runCommand`expo-modules-autolinking react-native-config --platform ${platform} --json`,
  ];
  return NOTIFICATION_LIBRARIES.filter((name) =>
    results.some(({ stdout }) => stdout.includes(`"${name}"`)),
  );
}

/** On Android, expo-notifications would add Firebase. On iOS, two libraries would share a delegate. */
export async function checkAutolinking(): Promise<void> {
  assert.deepEqual(await listLinkedLibraries('android'), ['react-native-notify-kit']);
  assert.deepEqual(await listLinkedLibraries('ios'), ['expo-notifications']);
  console.log('Autolinking: each platform links only its own notification library');
}
