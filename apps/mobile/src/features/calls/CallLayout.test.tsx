import { screen } from '@testing-library/react-native';
import { mockRoute } from '../../../test/fake-api';
import { pressButton } from '../../../test/press-button';
import { renderCalls, renderLiveCall } from '../../../test/render-calls';
import { SIZES } from '../../ui/theme';
import { MAYA } from '../conversations/conversation.fixtures';
import { CALL_BAR_HEIGHT } from './bar/CallBarView';

async function renderBlockDialog() {
  const app = await renderCalls();
  mockRoute('GET /v1/users/:userId', () => MAYA);
  await pressButton('Chat info');
  await pressButton(/^Block/);
  await screen.findByText('Block Maya Lind?');
  return app;
}

it('hides an open dialog while a call rings', async () => {
  const { ringDevice } = await renderBlockDialog();

  await ringDevice();

  expect(screen.queryByText('Block Maya Lind?', { includeHiddenElements: true })).toBeNull();
});

it('shows the dialog again after the call is declined', async () => {
  const { ringDevice } = await renderBlockDialog();
  await ringDevice();

  await pressButton('Decline');

  expect(await screen.findByText('Block Maya Lind?')).toBeOnTheScreen();
});

it('shows toasts below the call bar and the header', async () => {
  await renderLiveCall();

  await pressButton('Minimize');
  await screen.findByRole('button', { name: 'Return to call' });

  expect(screen.getByTestId('toast-host')).toHaveStyle({ top: CALL_BAR_HEIGHT + SIZES.header + 4 });
});
