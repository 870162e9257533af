import { getIosPushNotificationServiceEnvironmentAsync } from 'expo-application';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { createNotifications } from './create-notifications';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-application');
jest.mock('expo-notifications');
jest.mock('expo-task-manager');

const DATA = { type: 'message', id: '0a1e0000-0000-4000-8000-000000000001', sequence: 3 };
const NOTIFICATION = { request: { identifier: 'collapse-id', content: { data: DATA } } };

function setEventHandler() {
  const handleEvent = jest.fn();
  createNotifications().setEventHandler(handleEvent);
  return handleEvent;
}

it.each([
  ['development', true],
  ['production', false],
  [null, false],
])('marks a token of environment=%s with isSandbox=%s', async (environment, isSandbox) => {
  Notifications.getDevicePushTokenAsync.mockResolvedValue({ type: 'ios', data: 'a1b2' });
  getIosPushNotificationServiceEnvironmentAsync.mockResolvedValue(environment);

  expect(await createNotifications().registerWithApns()).toEqual({ pushToken: 'a1b2', isSandbox });
});

it('reports the press that launched the app', () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce({ notification: NOTIFICATION });

  expect(setEventHandler()).toHaveBeenCalledWith({ type: 'open', data: DATA });
});

it('reports a press while the app is running', () => {
  const handleEvent = setEventHandler();
  const [listener] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;

  listener({ notification: NOTIFICATION });

  expect(handleEvent.mock.calls).toEqual([[{ type: 'open', data: DATA }]]);
});

it('reports a background push', async () => {
  const handleEvent = setEventHandler();
  const [, runTask] = defineTask.mock.lastCall;

  await runTask();

  expect(handleEvent).toHaveBeenCalledWith({ type: 'backgroundPushReceived' });
});

it('lists delivered notifications with their data', async () => {
  Notifications.getPresentedNotificationsAsync.mockResolvedValue([NOTIFICATION]);

  expect(await createNotifications().listNotifications()).toEqual([
    { id: 'collapse-id', data: DATA },
  ]);
});

it('unregisters from APNs at sign-out', async () => {
  await createNotifications().stopDelivery();

  expect(Notifications.unregisterForNotificationsAsync).toHaveBeenCalled();
});

it.each([
  ['sosStarted', true],
  ['arrived', false],
])('gives a %s push in the foreground shouldPlaySound=%s', async (eventType, shouldPlaySound) => {
  setEventHandler();
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
  const data = { type: 'circle', id: DATA.id, eventId: DATA.id, eventType, userId: DATA.id };

  const behavior = await handleNotification({ request: { content: { data } } });

  expect(behavior).toMatchObject({ shouldPlaySound, shouldShowBanner: false });
});
