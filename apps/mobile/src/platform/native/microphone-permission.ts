import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';

/**
 * Checks before it asks. On Android a request pauses the activity even if the permission is
 * granted, and leaving the foreground ends a walkie-talkie hold.
 */
export async function requestMicrophonePermission(): Promise<boolean> {
  const { granted } = await getRecordingPermissionsAsync();
  return granted || (await requestRecordingPermissionsAsync()).granted;
}
