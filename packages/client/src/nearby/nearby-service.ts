import type { SessionContext } from '../session-context';
import { type Locator, NearbyPoller } from './nearby-poller';

export class NearbyService {
  constructor(private readonly context: SessionContext) {}

  createPoller(locator: Locator): NearbyPoller {
    return new NearbyPoller(this.context, locator);
  }
}
