import { FakeClock } from '@all-one/test-support/fake-clock';
import { expect, it } from 'vitest';
import { MAX_USES_PER_GENERATION, NONCE_GENERATION_MS, NonceStore } from './nonce-store';

const ADDRESS = '192.0.2.1';
const REQUEST_ID = 'request-1';

function createStoreWithNonce() {
  const clock = new FakeClock(0);
  const store = new NonceStore(clock);
  return { clock, store, nonce: store.issueNonce(ADDRESS, REQUEST_ID) };
}

it('accepts each nonce count once, in any order', () => {
  const { store, nonce } = createStoreWithNonce();

  const results = ['2', '1', '2', '01'].map((count) => store.consumeNonce(nonce, count, ADDRESS));

  expect(results).toEqual([true, true, false, false]);
});

it('refuses a nonce from another address', () => {
  const { store, nonce } = createStoreWithNonce();

  expect(store.consumeNonce(nonce, '1', '192.0.2.2')).toBe(false);
});

it('refuses the nonce of another store', () => {
  const { nonce } = createStoreWithNonce();

  expect(createStoreWithNonce().store.consumeNonce(nonce, '1', ADDRESS)).toBe(false);
});

it('accepts a nonce of the previous generation', () => {
  const { clock, store, nonce } = createStoreWithNonce();
  clock.advanceTime(NONCE_GENERATION_MS);
  store.issueNonce(ADDRESS, REQUEST_ID);

  expect(store.consumeNonce(nonce, '1', ADDRESS)).toBe(true);
});

it('refuses a replay after the next generation has started', () => {
  const { clock, store, nonce } = createStoreWithNonce();
  store.consumeNonce(nonce, '1', ADDRESS);
  clock.advanceTime(NONCE_GENERATION_MS);
  store.issueNonce(ADDRESS, REQUEST_ID);

  expect(store.consumeNonce(nonce, '1', ADDRESS)).toBe(false);
});

it('refuses an expired nonce', () => {
  const { clock, store, nonce } = createStoreWithNonce();

  clock.advanceTime(2 * NONCE_GENERATION_MS);

  expect(store.consumeNonce(nonce, '1', ADDRESS)).toBe(false);
});

it('replaces a full generation, instead of growing or allowing a replay', () => {
  const { store, nonce } = createStoreWithNonce();

  Array.from({ length: MAX_USES_PER_GENERATION }, (_, index) =>
    store.consumeNonce(nonce, index.toString(16), ADDRESS),
  );

  expect(store.consumeNonce(nonce, 'ffffff', ADDRESS)).toBe(false);
  expect(store.consumeNonce(store.issueNonce(ADDRESS, REQUEST_ID), '1', ADDRESS)).toBe(true);
});
