import { SECOND_MS } from '@all-one/protocol';
import { FakeClock } from '@all-one/test-support/fake-clock';
import { expect, it } from 'vitest';
import { AddressList } from './address-list';
import { ANONYMOUS_RATE_FACTOR, SourceLimits } from './source-limits';

const PHONE_ADDRESS = '192.0.2.1';
const PROXY_ADDRESS = '198.51.100.1';

/** Allows one message a second per address. */
function createLimits(clock = new FakeClock(0)) {
  return new SourceLimits(clock, new AddressList([PROXY_ADDRESS]), 1);
}

function exhaustAnonymousRate(limits: SourceLimits) {
  for (let index = 0; index < ANONYMOUS_RATE_FACTOR; index++) {
    limits.admitMessage(`203.0.113.${index}`);
  }
}

it('refuses the messages past the rate of one address, and no others', () => {
  const limits = createLimits();

  const results = [PHONE_ADDRESS, PHONE_ADDRESS, '192.0.2.2'].map((address) =>
    limits.admitMessage(address),
  );

  expect(results).toEqual([true, false, true]);
});

it('admits an address again in the next second', () => {
  const clock = new FakeClock(0);
  const limits = createLimits(clock);
  limits.admitMessage(PHONE_ADDRESS);

  clock.advanceTime(SECOND_MS);

  expect(limits.admitMessage(PHONE_ADDRESS)).toBe(true);
});

it('admits only authenticated addresses during a flood from many addresses', () => {
  const limits = createLimits();
  limits.markAuthenticated(PHONE_ADDRESS);

  exhaustAnonymousRate(limits);

  expect(limits.admitMessage('192.0.2.2')).toBe(false);
  expect(limits.admitMessage(PHONE_ADDRESS)).toBe(true);
});

it('does not limit the messages of a trusted proxy', () => {
  const limits = createLimits();
  limits.admitMessage(PROXY_ADDRESS);

  expect(limits.admitMessage(PROXY_ADDRESS)).toBe(true);
});
