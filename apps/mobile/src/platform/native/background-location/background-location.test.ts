import { HOUR_MS } from '@all-one/protocol';
import * as ExpoLocation from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { AppState, Platform } from 'react-native';
import { mockLocationAccess } from '../../../../test/mock-expo-location';
import { setAppState } from '../../../../test/set-app-state';
import { nativeLinks } from '../links';
import { createNativeBackgroundLocation } from './background-location';

jest.mock('expo-location');
jest.mock('expo-task-manager');
jest.mock('../links');
jest.mock('./create-sharing-notices', () => ({ createSharingNotices: () => mockNotices }));

const mockNotices = {
  confirmRunning: jest.fn(),
  showStoppedNotice: jest.fn(),
  cancelNotices: jest.fn(),
};

function createLocationObject(latitude: number, ageMs = 0) {
  return { coords: { latitude, longitude: 25, accuracy: 15 }, timestamp: Date.now() - ageMs };
}

async function runTask(data: object | null) {
  const handleFix = jest.fn();
  createNativeBackgroundLocation().setFixHandler(handleFix);
  await defineTask.mock.lastCall[1]({ data });
  return handleFix;
}

function listStartOptions() {
  return ExpoLocation.startLocationUpdatesAsync.mock.calls.map(([, options]) => options);
}

it.each(['undetermined', 'denied', 'servicesOff', 'whileInUse', 'always'])(
  'reads the access %s',
  async (access) => {
    mockLocationAccess(access);

    expect(await createNativeBackgroundLocation().getAccess()).toBe(access);
  },
);

it('opens the settings once the system no longer asks for access all the time', async () => {
  ExpoLocation.getBackgroundPermissionsAsync.mockResolvedValue({ canAskAgain: false });

  await createNativeBackgroundLocation().requestAlwaysAccess();

  expect(nativeLinks.openSystemSettings).toHaveBeenCalled();
});

it('opens the settings if the request for access all the time shows no prompt', async () => {
  mockLocationAccess('whileInUse');
  ExpoLocation.requestBackgroundPermissionsAsync.mockResolvedValue({ granted: false });

  await createNativeBackgroundLocation().requestAlwaysAccess();

  expect(nativeLinks.openSystemSettings).toHaveBeenCalled();
});

it('does not open the settings after the user refuses the prompt', async () => {
  mockLocationAccess('whileInUse');
  ExpoLocation.requestBackgroundPermissionsAsync.mockImplementation(async () => {
    setAppState('inactive');
    return { granted: false };
  });

  await createNativeBackgroundLocation().requestAlwaysAccess();

  expect(nativeLinks.openSystemSettings).not.toHaveBeenCalled();
});

it('raises the accuracy of running updates for an SOS', async () => {
  AppState.currentState = 'active';
  const backgroundLocation = createNativeBackgroundLocation();
  await backgroundLocation.startUpdates('normal');

  await backgroundLocation.startUpdates('sos');

  expect(listStartOptions()).toMatchObject([
    { accuracy: ExpoLocation.Accuracy.Balanced },
    { accuracy: ExpoLocation.Accuracy.High },
  ]);
});

it("starts once in the foreground, with the system's indicator and no distance filter", async () => {
  AppState.currentState = 'active';
  const backgroundLocation = createNativeBackgroundLocation();

  await backgroundLocation.startUpdates('normal');
  await backgroundLocation.startUpdates('normal');

  expect(listStartOptions()).toMatchObject([
    {
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: { notificationTitle: 'Sharing your location' },
    },
  ]);
});

it('stops the updates that an earlier process started', async () => {
  ExpoLocation.hasStartedLocationUpdatesAsync.mockResolvedValueOnce(true);

  await createNativeBackgroundLocation().stopUpdates();

  expect(ExpoLocation.stopLocationUpdatesAsync).toHaveBeenCalled();
  expect(mockNotices.cancelNotices).toHaveBeenCalled();
});

describe('after a reboot', () => {
  beforeEach(() => {
    AppState.currentState = 'background';
  });

  it('resumes without the service, which Android would refuse', async () => {
    mockLocationAccess('always');

    await createNativeBackgroundLocation().startUpdates('normal');

    expect(listStartOptions()).toEqual([
      expect.not.objectContaining({ foregroundService: expect.anything() }),
    ]);
    expect(mockNotices.confirmRunning).toHaveBeenCalledWith(false);
  });

  it('starts the service when the app opens', async () => {
    mockLocationAccess('always');
    const backgroundLocation = createNativeBackgroundLocation();
    await backgroundLocation.startUpdates('normal');

    AppState.currentState = 'active';
    await backgroundLocation.startUpdates('normal');

    expect(listStartOptions()[1]).toHaveProperty('foregroundService');
  });

  it('prompts the user once if the system forbids resuming', async () => {
    mockLocationAccess('whileInUse');
    const backgroundLocation = createNativeBackgroundLocation();

    await backgroundLocation.startUpdates('normal');
    await backgroundLocation.startUpdates('normal');

    expect(mockNotices.showStoppedNotice).toHaveBeenCalledTimes(1);
    expect(mockNotices.confirmRunning).not.toHaveBeenCalled();
  });
});

describe('the task', () => {
  it('passes on the newest fix of a batch', async () => {
    const handleFix = await runTask({
      locations: [createLocationObject(60), createLocationObject(61)],
    });

    expect(handleFix.mock.calls).toEqual([[{ lat: 61, lng: 25, accuracyMeters: 15 }]]);
  });

  it('drops a fix that iOS marks as invalid', async () => {
    const location = createLocationObject(60);
    location.coords.accuracy = -1;

    expect(await runTask({ locations: [location] })).not.toHaveBeenCalled();
  });

  it('ignores an error report', async () => {
    expect(await runTask(null)).not.toHaveBeenCalled();
  });

  it("drops an old fix on iOS, and does not trust the phone's clock on Android", async () => {
    const handleFix = await runTask({ locations: [createLocationObject(60, HOUR_MS)] });

    expect(handleFix).toHaveBeenCalledTimes(Platform.select({ ios: 0, android: 1 }));
  });
});
