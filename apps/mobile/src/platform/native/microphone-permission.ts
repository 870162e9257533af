import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';

/**
 * Reads the status first, because on Android a request pauses the activity even if the permission
 * is granted, and leaving the foreground ends a walkie-talkie hold.
 */
export async function requestMicrophonePermission(): Promise<boolean> {
  const { granted } = await getRecordingPermissionsAsync();
  return granted || (await requestRecordingPermissionsAsync()).granted;
}
