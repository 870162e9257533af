import { screen, waitFor } from '@testing-library/react-native';
import { createErrorResponse } from '../../../../test/fake-api';
import { pressButton } from '../../../../test/press-button';
import { renderCalls } from '../../../../test/render-calls';

async function renderRingingCall() {
  const app = await renderCalls();
  await pressButton('Call');
  await screen.findByText('Ringing…');
  return app;
}

it.each([
  ['declined', 'Call declined'],
  ['busy', 'Busy'],
  ['missed', 'No answer'],
  ['failed', "Call couldn't connect"],
])('shows endReason=%s as "%s"', async (endReason, expectedText) => {
  const { endCall } = await renderRingingCall();

  endCall(endReason);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it.each([
  ['call_full', 'Call is full'],
  ['already_in_call', "You're already in a call"],
  ['media_not_configured', "Calls aren't set up"],
])('shows the refusal %s as "%s"', async (code, expectedText) => {
  const { startRoute } = await renderCalls();
  startRoute.mockImplementation(() => createErrorResponse(code));

  await pressButton('Call');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('calls again after no answer', async () => {
  const { endCall, startRoute } = await renderRingingCall();
  endCall('missed');

  await pressButton('Call again');

  await waitFor(() => expect(startRoute).toHaveBeenCalledTimes(2));
  expect(await screen.findByText('Ringing…')).toBeOnTheScreen();
});

it('returns to the conversation on Close', async () => {
  const { endCall } = await renderRingingCall();
  endCall('busy');

  await pressButton('Close');

  expect(await screen.findByRole('button', { name: 'Chat info' })).toBeOnTheScreen();
});
