import { startTestServer } from '@all-one/test-support/test-server';
import fc from 'fast-check';
import { afterAll, expect, it, vi } from 'vitest';
import type { Fault } from './faulty-network';
import { Simulation, type Step } from './simulation';

const SEED = 20_270_109;
const RUN_COUNT = 10;
const TIMEOUT_MS = 120_000;

const server = await startTestServer();
afterAll(() => server.stop());

function createWeightedArbitrary<Value extends string>(weights: Record<Value, number>) {
  return fc.oneof(
    ...Object.entries<number>(weights).map(([value, weight]) => ({
      arbitrary: fc.constant(value as Value),
      weight,
    })),
  );
}

const faultArbitrary = createWeightedArbitrary<Fault>({
  none: 12,
  drop: 2,
  duplicate: 3,
  reorder: 2,
});
const stepArbitrary = fc.record<Step>({
  action: createWeightedArbitrary({
    send: 8,
    edit: 3,
    delete: 2,
    react: 3,
    read: 2,
    goOffline: 1,
    goOnline: 2,
    restart: 1,
    fireTimers: 3,
  }),
  deviceIndex: fc.nat(3),
  conversationIndex: fc.nat(1),
  messageIndex: fc.nat(20),
});

it(
  'ends with every client equal to the server, and each queued message stored once',
  { timeout: TIMEOUT_MS },
  async () => {
    const property = fc.asyncProperty(
      fc.array(faultArbitrary, { minLength: 20, maxLength: 40 }),
      fc.array(stepArbitrary, { minLength: 40, maxLength: 60 }),
      async (faults, steps) => {
        const simulation = await Simulation.start(server, faults);

        await simulation.runSteps(steps);
        await simulation.restoreNetwork();

        await vi.waitFor(
          async () => {
            const { cachedStates, serverStates } = await simulation.readStates();
            expect(cachedStates).toEqual(serverStates);
          },
          { timeout: 10_000 },
        );
        expect((await simulation.listStoredBodies()).sort()).toEqual(
          [...simulation.expectedBodies].sort(),
        );
        await simulation.stop();
      },
    );

    // Shrinking is off, because each failing run waits for the whole convergence timeout.
    await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT, endOnFailure: true });
  },
);
