import { type Call, callListSchema, callSchema } from '@all-one/protocol';
import { Mutex } from 'async-mutex';
import { saveValue } from '../cache/value-store';
import type { SessionContext } from '../session-context';
import { listEndedCalls } from './ended-call-store';

/**
 * Keeps the user's calls equal to the server's. Ended calls are cached. Active calls stay in
 * memory, so that a restart without a network never rings for an old one.
 */
export class CallSync {
  private activeCalls: Call[] = [];
  /** Held from each request to its write, so that an older response never replaces a newer one. */
  private readonly mutex = new Mutex();

  /** `onChange` receives the fetched calls, both active and ended. */
  constructor(
    private readonly context: SessionContext,
    private readonly onChange: (calls: Call[]) => void,
  ) {}

  getActiveCalls(): Call[] {
    return this.activeCalls;
  }

  listEndedCalls(): Promise<Call[]> {
    return listEndedCalls(this.context.cache.sql);
  }

  refreshAllCalls(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const { calls } = await this.context.api.getResource(callListSchema, '/v1/calls');
      await this.storeCalls(calls, calls);
    });
  }

  refreshCall(callId: string): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const call = await this.context.api.findResource(callSchema, `/v1/calls/${callId}`);
      const fetchedCalls = call ? [call] : [];
      const otherCalls = [...this.activeCalls, ...(await this.listEndedCalls())].filter(
        ({ id }) => id !== callId,
      );
      const calls = [...fetchedCalls, ...otherCalls].sort(
        (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
      );
      await this.storeCalls(calls, fetchedCalls);
    });
  }

  private async storeCalls(calls: Call[], fetchedCalls: Call[]): Promise<void> {
    await saveValue(
      this.context.cache.sql,
      'endedCalls',
      calls.filter(({ state }) => state === 'ended'),
    );
    this.activeCalls = calls.filter(({ state }) => state !== 'ended');
    this.onChange(fetchedCalls);
  }
}
