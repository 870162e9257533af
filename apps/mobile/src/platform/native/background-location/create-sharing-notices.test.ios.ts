import * as Notifications from 'expo-notifications';
import { createSharingNotices } from './create-sharing-notices';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-notifications');

Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });

it('postpones the notice by 15 minutes on each call of confirmRunning', async () => {
  const notices = createSharingNotices();
  const expected = {
    identifier: 'locationSharing',
    content: { title: 'Location sharing has stopped' },
    trigger: { seconds: 900 },
  };

  await notices.confirmRunning(true);
  await notices.confirmRunning(true);

  expect(Notifications.scheduleNotificationAsync.mock.calls).toMatchObject([
    [expected],
    [expected],
  ]);
});

it('cancels the notice when the user stops sharing', async () => {
  await createSharingNotices().cancelNotices();

  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('locationSharing');
});
