import { type Clock, NetworkError } from '@all-one/common';
import type { Cache } from './cache/cache';
import { SessionClosedError } from './errors';
import type { SessionEvents } from './events';
import type { ClientPlatform } from './platform';
import type { ApiClient } from './transport/api-client';
import type { Connection } from './transport/connection';
import type { ServerClock } from './transport/server-clock';

/** The dependencies that every part of a signed-in session shares. */
export interface SessionContext {
  userId: string;
  platform: ClientPlatform;
  clock: Clock;
  serverClock: ServerClock;
  cache: Cache;
  api: ApiClient;
  connection: Connection;
  events: SessionEvents;
}

/** Reports the failure of work that no caller awaits. The next connection repeats lost requests. */
export function runInBackground(context: SessionContext, work: Promise<unknown>): void {
  work.catch((error: unknown) => {
    if (error instanceof NetworkError || error instanceof SessionClosedError) return;
    context.events.emit('backgroundError', error);
  });
}
