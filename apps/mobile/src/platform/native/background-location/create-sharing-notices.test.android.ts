import { NativeModules } from 'react-native';
import { createSharingNotices } from './create-sharing-notices';

// Only the native module is replaced, so the library's own validation checks every call.
const nativeModule = (NativeModules.NotifeeApiModule = {
  getConstants: () => ({ ANDROID_API_LEVEL: 36 }),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  cancelAllNotificationsWithIds: jest.fn(),
  createChannel: jest.fn().mockResolvedValue(),
  displayNotification: jest.fn().mockResolvedValue(),
});

it('shows a persistent notification while updates run without their service', async () => {
  await createSharingNotices().confirmRunning(false);

  expect(nativeModule.displayNotification.mock.calls).toMatchObject([
    [{ title: 'Sharing your location', android: { ongoing: true } }],
  ]);
});

it('removes that notification once the service shows its own', async () => {
  await createSharingNotices().confirmRunning(true);

  expect(nativeModule.displayNotification).not.toHaveBeenCalled();
  expect(nativeModule.cancelAllNotificationsWithIds.mock.lastCall[0]).toEqual(['locationSharing']);
});

it('asks the user to open the app when sharing cannot resume', async () => {
  await createSharingNotices().showStoppedNotice();

  expect(nativeModule.displayNotification.mock.calls).toMatchObject([
    [{ title: 'Location sharing has stopped', android: { pressAction: { id: 'default' } } }],
  ]);
});
