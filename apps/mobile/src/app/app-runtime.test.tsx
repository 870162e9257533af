import { cleanup, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { mockRoute } from '../../test/fake-api';
import { createFakeServices } from '../../test/fake-services';
import { mockAccount } from '../../test/mock-account';
import {
  CONVERSATION,
  expectNotifications,
  MESSAGE,
  MESSAGE_DATA,
  receiveMessage,
} from '../../test/notification-support';
import { openSession } from '../../test/render-app';
import { setAppState } from '../../test/set-app-state';
import { FAMILY_CIRCLE } from '../features/circles/circle.fixtures';
import { formatTime } from '../ui/time-format';
import { App } from './App';
import { AppRuntime } from './app-runtime';

const FIX = { lat: 60.17, lng: 24.94, accuracyMeters: 15 };

let runtime: AppRuntime;
afterEach(async () => {
  cleanup();
  await runtime.close();
});

/** Starts the process of a signed-in device, without an activity. */
async function startHeadlessProcess(circles = []) {
  const services = createFakeServices();
  const account = mockAccount({ conversations: [CONVERSATION], circles });
  await (await openSession(services)).close();
  AppState.currentState = 'background';
  runtime = new AppRuntime(services);
  return { account, services };
}

it('notifies of a missed message when the service restarts without an activity', async () => {
  const { account, services } = await startHeadlessProcess();
  account.conversations = [{ ...CONVERSATION, revision: 1 }];
  account.messages = [MESSAGE];

  await services.notifications.emitEvent({ type: 'serviceStarted' });

  await expectNotifications(services, [{ body: MESSAGE.body }]);
});

it('keeps notifying after the activity is destroyed', async () => {
  const device = await startHeadlessProcess();
  render(<App runtime={runtime} />);
  await screen.findByText('No chats yet');
  screen.unmount();

  await receiveMessage(device);

  await expectNotifications(device.services, [{ body: MESSAGE.body }]);
});

it('opens the conversation of a notification that was pressed before the app mounted', async () => {
  const { services } = await startHeadlessProcess();
  await services.notifications.emitEvent({ type: 'open', data: MESSAGE_DATA });

  render(<App runtime={runtime} />);

  expect(await screen.findByRole('button', { name: 'Chat info' })).toBeOnTheScreen();
});

it('opens one session for concurrent callers', async () => {
  const { services } = await startHeadlessProcess();
  const openDatabase = jest.spyOn(services.sqlite, 'openDatabase');

  await Promise.all([runtime.restoreSession(), runtime.restoreSession()]);

  expect(openDatabase).toHaveBeenCalledTimes(1);
});

it('stops a service that starts without a session', async () => {
  const services = createFakeServices();
  runtime = new AppRuntime(services);

  await services.notifications.emitEvent({ type: 'serviceStarted' });

  expect(services.notifications.stopDelivery).toHaveBeenCalled();
});

it('uploads a fix that starts the process without a screen', async () => {
  const reportLocation = mockRoute('POST /v1/location/reports');
  const { services } = await startHeadlessProcess([FAMILY_CIRCLE]);

  await services.backgroundLocation.handleFix(FIX);

  expect(reportLocation.mock.calls.flatMap(([{ body }]) => body.pings)).toMatchObject([FIX]);
});

it('stops the location updates when a fix arrives without a session', async () => {
  const services = createFakeServices();
  runtime = new AppRuntime(services);
  services.backgroundLocation.isUpdating = true;

  await services.backgroundLocation.handleFix(FIX);

  expect(services.backgroundLocation.isUpdating).toBe(false);
});

it('formats times in a new time zone after it returns to the foreground', async () => {
  const timestamp = '2026-06-12T09:41:00Z';
  const options = { timeStyle: 'short', timeZone: 'Asia/Kathmandu' };
  const formatter = new Intl.DateTimeFormat('en-GB', options);
  await startHeadlessProcess();
  await runtime.restoreSession();
  formatTime(timestamp);
  jest.spyOn(Intl, 'DateTimeFormat').mockReturnValueOnce(formatter);

  setAppState('active');

  expect(formatTime(timestamp)).toBe('15:26');
});
