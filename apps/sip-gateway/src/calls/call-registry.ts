import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND_MS } from '@all-one/protocol';
import type { CallAddresses } from '../access/call-addresses';
import type { ServerTransaction } from '../sip/server-transaction';

/** How long a gateway that is stopping waits for phones and the server to confirm. */
const SHUTDOWN_TIMEOUT_MS = 4 * SECOND_MS;

export interface RegisteredCall {
  readonly addresses: CallAddresses;
  /** Resolves when the phone and the server both know that the call has ended. */
  readonly completion: Promise<unknown>;
  handleRequest(transaction: ServerTransaction): void;
  stop(): void;
}

/** The gateway's current calls, by dialog. */
export class CallRegistry {
  isClosed = false;
  private readonly calls = new Map<string, RegisteredCall>();

  addCall(dialogKey: string, call: RegisteredCall): void {
    this.calls.set(dialogKey, call);
    void call.completion.then(() => this.calls.delete(dialogKey));
  }

  findCall(dialogKey: string, sourceAddress: string): RegisteredCall | null {
    const call = this.calls.get(dialogKey);
    return call?.addresses.allowed.hasAddress(sourceAddress) ? call : null;
  }

  async close(): Promise<void> {
    this.isClosed = true;
    const calls = [...this.calls.values()];
    for (const call of calls) call.stop();
    await Promise.race([
      Promise.all(calls.map((call) => call.completion)),
      sleep(SHUTDOWN_TIMEOUT_MS, undefined, { ref: false }),
    ]);
  }
}
