import { NativeModules } from 'react-native';
import notifee, {
  AndroidForegroundServiceType as ServiceType,
  EventType,
} from 'react-native-notify-kit';
import { createNotifications } from './create-notifications';

jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));

// Only the native module is replaced, so the library's own validation checks every call.
const nativeModule = (NativeModules.NotifeeApiModule = {
  getConstants: () => ({ ANDROID_API_LEVEL: 36 }),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  createChannel: jest.fn().mockResolvedValue(),
  displayNotification: jest.fn().mockResolvedValue(),
  createTriggerNotification: jest.fn().mockResolvedValue(),
  cancelAllNotificationsWithIds: jest.fn(),
  cancelDisplayedNotifications: jest.fn(),
  getDisplayedNotifications: jest.fn(),
  getNotificationSettings: jest.fn(),
  stopForegroundService: jest.fn(),
});

const ID = '0a1e0000-0000-4000-8000-000000000001';
const MESSAGE_DATA = { type: 'message', id: ID, sequence: 3 };
const CALL_DATA = { type: 'call', id: ID, conversationId: ID };
const INCOMING_CALL = {
  kind: 'incomingCall',
  id: 'call',
  title: 'Maya',
  body: '',
  data: CALL_DATA,
};

function getLastContent() {
  return nativeModule.displayNotification.mock.lastCall[0].android;
}

it('shows markup in a message as text', async () => {
  const lines = [{ senderName: 'Maya', text: '1 <b>& 2\n3', timeMs: 1 }];

  await createNotifications().showNotification(
    {
      kind: 'messages',
      id: 'a',
      title: 'Crew',
      body: '',
      data: MESSAGE_DATA,
      isGroup: true,
      lines,
    },
    true,
  );

  expect(getLastContent().style.messages).toMatchObject([{ text: '1 &lt;b>&amp; 2<br>3' }]);
});

it('rings for a call with a looping sound and a full-screen intent', async () => {
  await createNotifications().showNotification(INCOMING_CALL, true);

  expect(getLastContent()).toMatchObject({
    loopSound: true,
    fullScreenAction: { launchActivity: 'default' },
    actions: [{ title: 'Decline' }, { title: 'Accept' }],
  });
});

it('launches the activity only once per call', async () => {
  const notifications = createNotifications();
  await notifications.showNotification(INCOMING_CALL, true);

  await notifications.showNotification(INCOMING_CALL, true);

  expect(getLastContent().fullScreenAction).toBeUndefined();
});

it('dates a missed call by its start', async () => {
  const missedCall = { ...INCOMING_CALL, kind: 'missedCall', timeMs: 1_780_000_000_000 };

  await createNotifications().showNotification(missedCall, true);

  expect(getLastContent()).toMatchObject({ channelId: 'missedCall', timestamp: missedCall.timeMs });
});

it("omits the service's notification from the list", async () => {
  nativeModule.getDisplayedNotifications.mockResolvedValue([
    { notification: { id: 'service', data: {} } },
    { notification: { id: 'a', data: MESSAGE_DATA } },
  ]);

  expect(await createNotifications().listNotifications()).toEqual([
    { id: 'a', data: MESSAGE_DATA },
  ]);
});

it.each([
  [-1, 'undetermined'],
  [0, 'denied'],
  [1, 'granted'],
])('reads authorizationStatus=%i as %s', async (authorizationStatus, expectedStatus) => {
  nativeModule.getNotificationSettings.mockResolvedValue({ authorizationStatus, android: {} });

  expect(await createNotifications().getPermission()).toBe(expectedStatus);
});

it.each([
  [{ type: 'open', data: MESSAGE_DATA }, EventType.PRESS, 'default'],
  [{ type: 'dismiss', data: MESSAGE_DATA }, EventType.DISMISSED, undefined],
  [{ type: 'markRead', data: MESSAGE_DATA }, EventType.ACTION_PRESS, 'markRead'],
  [{ type: 'reply', data: MESSAGE_DATA, text: 'Yes' }, EventType.ACTION_PRESS, 'reply'],
  [{ type: 'accept', data: CALL_DATA }, EventType.ACTION_PRESS, 'accept'],
  [{ type: 'hangUp' }, EventType.ACTION_PRESS, 'hangUp'],
])('reports the background event %j', async (expectedEvent, type, id) => {
  const onBackgroundEvent = jest.spyOn(notifee, 'onBackgroundEvent');
  const handleEvent = jest.fn();
  createNotifications().setEventHandler(handleEvent);
  const detail = { notification: { data: expectedEvent.data }, pressAction: { id }, input: 'Yes' };

  await onBackgroundEvent.mock.lastCall[0]({ type, detail });

  expect(handleEvent).toHaveBeenCalledWith(expectedEvent);
});

describe('the foreground service', () => {
  const SPECIAL_USE = ServiceType.FOREGROUND_SERVICE_TYPE_SPECIAL_USE;

  it.each([
    ['connection', [SPECIAL_USE]],
    ['call', [SPECIAL_USE, ServiceType.FOREGROUND_SERVICE_TYPE_MICROPHONE]],
  ])('has, in mode=%s, the types %j', async (mode, foregroundServiceTypes) => {
    await createNotifications().setServiceMode(mode);

    expect(getLastContent()).toMatchObject({ asForegroundService: true, foregroundServiceTypes });
  });

  it('schedules its own restart', async () => {
    await createNotifications().setServiceMode('connection');

    expect(nativeModule.createTriggerNotification.mock.lastCall).toMatchObject([
      { android: { asForegroundService: true } },
      { interval: 15, timeUnit: 'MINUTES' },
    ]);
  });

  it('cancels its restart during a call', async () => {
    const cancelTrigger = jest.spyOn(notifee, 'cancelTriggerNotification');

    await createNotifications().setServiceMode('call');

    expect(cancelTrigger).toHaveBeenCalledWith('service');
  });

  it('stops at sign-out', async () => {
    const notifications = createNotifications();
    await notifications.setServiceMode('connection');

    await notifications.stopDelivery();

    expect(nativeModule.stopForegroundService).toHaveBeenCalled();
  });

  it('is not stopped if it never started', async () => {
    await createNotifications().stopDelivery();

    expect(nativeModule.stopForegroundService).not.toHaveBeenCalled();
  });
});

it('shows an SOS as an ongoing alarm, on a channel of its own', async () => {
  const data = { type: 'circle', id: ID, eventId: ID, eventType: 'sosStarted', userId: ID };

  await createNotifications().showNotification(
    { kind: 'sos', id: 'sos', title: 'Family', body: 'Maya sent an SOS', data, timeMs: 1 },
    true,
  );

  expect(getLastContent()).toMatchObject({ channelId: 'sos', category: 'alarm', ongoing: true });
});
