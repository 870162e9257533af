import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../../test/fake-services';
import { pressButton } from '../../../../test/press-button';
import { renderView } from '../../../../test/render-view';
import { ServicesContext } from '../../../platform/services';
import { ALEX } from '../../conversations/conversation.fixtures';
import { createTimelineMessages } from '../../messages/message.fixtures';
import { ASSISTANT_CONVERSATION } from '../assistant.fixtures';
import { ExampleThread } from './ExampleThread.fixtures';

const UNANSWERED_REQUEST = createTimelineMessages(ASSISTANT_CONVERSATION, [
  [ALEX, 'hello', { status: 'sent' }],
]);

function renderThread(props: object) {
  renderView(
    <ServicesContext value={createFakeServices()}>
      <ExampleThread messages={[]} {...props} />
    </ServicesContext>,
  );
}

it('asks a suggested question', async () => {
  const onAsk = jest.fn();
  renderThread({ onAsk });

  await pressButton('Tell me a joke');

  expect(onAsk).toHaveBeenCalledWith('Tell me a joke');
});

it('shows that it is waiting for a reply', async () => {
  renderThread({ messages: UNANSWERED_REQUEST });

  expect(await screen.findByLabelText('Waiting for Alexa')).toBeOnTheScreen();
});

it('stops waiting while the server is unreachable', async () => {
  renderThread({ messages: UNANSWERED_REQUEST, connectionLabel: 'Connecting…' });
  await screen.findByRole('article');

  expect(screen.queryByLabelText('Waiting for Alexa')).toBeNull();
});

it('names the limit for text that is too long, and disables Send', () => {
  renderThread({ text: 'a'.repeat(103) });

  expect(screen.getByRole('alert')).toHaveTextContent('The limit is 100 characters. Remove 3.');
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

it('counts a hold down from its start', () => {
  renderThread({ hold: { isAssistantRequest: true, phase: 'local', durationMs: 100, levels: [] } });

  expect(screen.getByRole('timer')).toHaveTextContent('8 s left');
});

it('replaces the composer with Reconnect once the link has expired', () => {
  renderThread({ linkState: 'expired' });

  expect(screen.getByRole('button', { name: 'Reconnect' })).toBeOnTheScreen();
  expect(screen.queryByLabelText('Ask Alexa')).toBeNull();
});
