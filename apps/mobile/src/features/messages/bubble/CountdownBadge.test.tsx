import { act, render, screen } from '@testing-library/react-native';
import { MessageContext } from '../message-context';
import { CountdownBadge } from './CountdownBadge';

const SERVER_OFFSET_MS = -2 * 3600_000;
const getServerTime = () => Date.now() + SERVER_OFFSET_MS;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it.each([
  [30_000, 0, '30 s'],
  [30_000, 1000, '29 s'],
  [61_500, 2500, '59 s'],
  [150_000, 31_000, '1 min'],
])(
  'with %i ms left by the server clock, after %i ms reads "%s"',
  (remainingMs, elapsedMs, expected) => {
    const expiresAt = new Date(getServerTime() + remainingMs).toISOString();
    render(
      <MessageContext value={{ getServerTime }}>
        <CountdownBadge ttlSeconds={300} expiresAt={expiresAt} color="text" />
      </MessageContext>,
    );

    act(() => jest.advanceTimersByTime(elapsedMs));

    expect(screen.getByRole('timer')).toHaveTextContent(expected);
  },
);
