import { createCircleNotification } from '@all-one/protocol';
import { screen, userEvent } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { expectNotifications, receiveFrame } from '../../../test/notification-support';
import { pressButton } from '../../../test/press-button';
import { renderAppWithCircles, renderCircleList } from '../../../test/render-circles';
import { ALEX, JONAS, PRIYA } from '../conversations/conversation.fixtures';
import {
  CIRCLE_INVITATION,
  createCircleEvent,
  FAMILY_CIRCLE,
  SCHOOL,
  SOS_CIRCLE,
} from './circle.fixtures';

const ARRIVAL = createCircleEvent('arrived', JONAS, 0, SCHOOL);
const ARRIVAL_CIRCLE = { ...FAMILY_CIRCLE, events: [ARRIVAL] };
const ARRIVAL_NOTIFICATION = createCircleNotification(FAMILY_CIRCLE, ARRIVAL);

afterEach(() => {
  AppState.currentState = 'active';
});

it('notifies of an arrival in the background, and opens the map at that member', async () => {
  AppState.currentState = 'background';
  const { services } = await renderAppWithCircles({ circles: [ARRIVAL_CIRCLE] });
  await expectNotifications(services, [ARRIVAL_NOTIFICATION]);

  await services.notifications.emitEvent({ type: 'open', data: ARRIVAL_NOTIFICATION.data });

  expect(await screen.findByRole('button', { name: 'Directions' })).toBeOnTheScreen();
  expect(screen.getByText('Jonas Okafor')).toBeOnTheScreen();
});

it("opens a notification's circle after an unsaved form is discarded", async () => {
  const { services } = await renderCircleList({ circles: [ARRIVAL_CIRCLE] });
  await pressButton('Create circle');
  await userEvent.paste(screen.getByLabelText('Circle name'), 'Cousins');
  await services.notifications.emitEvent({ type: 'open', data: ARRIVAL_NOTIFICATION.data });

  await pressButton('Discard');

  expect(await screen.findByRole('button', { name: 'Directions' })).toBeOnTheScreen();
});

it('opens the consent screen from an invitation', async () => {
  const { services } = await renderAppWithCircles({ circles: [CIRCLE_INVITATION] });
  const { data } = createCircleNotification(
    CIRCLE_INVITATION,
    createCircleEvent('invited', PRIYA, 0),
  );

  await services.notifications.emitEvent({ type: 'open', data });

  expect(await screen.findByText('Who will see your location')).toBeOnTheScreen();
});

it('shows an arrival in the foreground as a banner', async () => {
  const { services } = await renderAppWithCircles();

  await receiveFrame(services, { type: 'push', payload: { to: ALEX.id, ...ARRIVAL_NOTIFICATION } });

  expect(await screen.findByText('Jonas Okafor arrived at School')).toBeOnTheScreen();
});

it('sounds an SOS that began while the app was closed, and shows its banner', async () => {
  const { services } = await renderAppWithCircles({ circles: [SOS_CIRCLE] });

  expect(await screen.findByText('Maya Lind sent an SOS')).toBeOnTheScreen();
  await expectNotifications(services, [{ kind: 'sos' }]);
  expect(services.notifications.showNotification).toHaveBeenCalledWith(expect.anything(), true);
});
