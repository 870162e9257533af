import { addEventListener } from 'expo-linking';
import { nativeLinks } from './links';

const CONTACT_URL = 'allone://contact/48210937';

let mockStoredUrl: string | null;

jest.mock('expo-linking', () => ({
  addEventListener: jest.fn(() => ({ remove: jest.fn() })),
  getLinkingURL: () => mockStoredUrl,
  clearInitialURL: () => (mockStoredUrl = null),
}));

beforeEach(() => {
  mockStoredUrl = CONTACT_URL;
});

it('returns the stored link while the app is mounted', async () => {
  nativeLinks.subscribe(jest.fn());

  expect(await nativeLinks.getInitialUrl()).toBe(CONTACT_URL);
});

it('does not return the link of an earlier mount', async () => {
  const unsubscribe = nativeLinks.subscribe(jest.fn());

  unsubscribe();

  expect(await nativeLinks.getInitialUrl()).toBeNull();
});

it('keeps a link that arrives while the app unmounts', async () => {
  const unsubscribe = nativeLinks.subscribe(jest.fn());
  mockStoredUrl = 'allone://contact/73015526';

  unsubscribe();

  expect(await nativeLinks.getInitialUrl()).toBe('allone://contact/73015526');
});

it('does not return a link that a subscriber has received', async () => {
  nativeLinks.subscribe(jest.fn());
  const [, emitUrl] = addEventListener.mock.lastCall;

  emitUrl({ url: CONTACT_URL });

  expect(await nativeLinks.getInitialUrl()).toBeNull();
});
