import * as ExpoLocation from 'expo-location';
import { AppState } from 'react-native';
import { nativeLinks } from '../links';

/**
 * iOS shows its prompt once per installation, but expo-location reports `canAskAgain` again after
 * each launch. Only a change of the app's state shows that a prompt has appeared.
 */
async function showPrompt(): Promise<{ isAnswered: boolean }> {
  let hasStateChanged = false;
  const subscription = AppState.addEventListener('change', () => (hasStateChanged = true));
  try {
    const { granted } = await ExpoLocation.requestBackgroundPermissionsAsync();
    return { isAnswered: granted || hasStateChanged };
  } finally {
    subscription.remove();
  }
}

/** Opens the system settings if the system shows no prompt. */
export async function requestAlwaysAccess(): Promise<void> {
  const { canAskAgain } = await ExpoLocation.getBackgroundPermissionsAsync();
  if (canAskAgain && (await showPrompt()).isAnswered) return;
  await nativeLinks.openSystemSettings();
}
