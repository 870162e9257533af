import { cleanup, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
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
import { App } from './App';
import { AppRuntime } from './app-runtime';

let runtime: AppRuntime;
afterEach(async () => {
  cleanup();
  await runtime.close();
});

/** Starts the process of a signed-in device, without an activity. */
async function startHeadlessProcess() {
  const services = createFakeServices();
  const account = mockAccount({ conversations: [CONVERSATION] });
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

it('stops a service that starts while nobody is signed in', async () => {
  const services = createFakeServices();
  runtime = new AppRuntime(services);

  await services.notifications.emitEvent({ type: 'serviceStarted' });

  expect(services.notifications.stopDelivery).toHaveBeenCalled();
});
