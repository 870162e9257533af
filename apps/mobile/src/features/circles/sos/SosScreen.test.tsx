import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { mockRoute } from '../../../../test/fake-api';
import { pressButton } from '../../../../test/press-button';
import { renderCircleMap } from '../../../../test/render-circles';
import { setAppState } from '../../../../test/set-app-state';
import { ALEX, getPastTimestamp } from '../../conversations/conversation.fixtures';
import { changeCircleMember, FAMILY_CIRCLE } from '../circle.fixtures';

afterEach(() => {
  AppState.currentState = 'active';
});

async function startCountdown() {
  const app = await renderCircleMap();
  const startSos = mockRoute('PUT /v1/circles/:id/sos', () => {
    app.account.circles = [
      changeCircleMember(FAMILY_CIRCLE, ALEX, { sosStartedAt: getPastTimestamp(0) }),
    ];
  });
  await pressButton('Send an SOS');
  await screen.findByText('About to send an SOS');
  return { ...app, startSos };
}

it('sends nothing once the countdown is cancelled', async () => {
  const { startSos } = await startCountdown();

  await pressButton('Cancel');
  setAppState('background');

  await screen.findByRole('button', { name: 'Send an SOS' });
  expect(startSos).not.toHaveBeenCalled();
});

it('sends at once if the phone is locked during the countdown', async () => {
  await startCountdown();

  setAppState('background');

  expect(screen.getByText('Sending SOS…')).toBeOnTheScreen();
  expect(await screen.findByText('Your SOS is on')).toBeOnTheScreen();
});

it('says that the SOS was not sent, and sends it on a retry', async () => {
  const { services } = await startCountdown();
  act(() => services.network.setOnline(false));
  await pressButton('Send now');
  await screen.findByText('SOS not sent');

  act(() => services.network.setOnline(true));
  await pressButton('Try again');

  expect(await screen.findByText('Your SOS is on')).toBeOnTheScreen();
});
