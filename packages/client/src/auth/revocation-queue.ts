import type { Clock } from '@all-one/common';
import { Mutex } from 'async-mutex';
import type { ClientPlatform } from '../platform';
import { HttpClient } from '../transport/http-client';
import type { Credentials } from './credentials';

const REVOCATIONS_KEY = 'pendingRevocations';
// Keeps the stored value under the 2 KiB that every phone's secure storage accepts.
const MAX_PENDING_REVOCATIONS = 5;

type Revocation = Pick<Credentials, 'serverUrl' | 'refreshToken'>;

/** Revokes the refresh tokens of ended sessions, including those that ended offline. */
export class RevocationQueue {
  private readonly storageMutex = new Mutex();

  constructor(
    private readonly platform: ClientPlatform,
    private readonly clock: Clock,
  ) {}

  addRevocation({ serverUrl, refreshToken }: Revocation): Promise<void> {
    return this.updateRevocations((revocations) =>
      [...revocations, { serverUrl, refreshToken }].slice(-MAX_PENDING_REVOCATIONS),
    );
  }

  /** Sends the stored revocations. One that fails stays stored for the next call. */
  flushInBackground(): void {
    this.loadRevocations()
      .then((revocations) => Promise.all(revocations.map((entry) => this.sendRevocation(entry))))
      .catch(() => undefined);
  }

  private async sendRevocation({ serverUrl, refreshToken }: Revocation): Promise<void> {
    const http = new HttpClient(serverUrl, this.platform.network, this.clock);
    await http.sendRequest({
      method: 'POST',
      path: '/v1/auth/revocations',
      body: { refreshToken },
    });
    await this.updateRevocations((revocations) =>
      revocations.filter((revocation) => revocation.refreshToken !== refreshToken),
    );
  }

  private async loadRevocations(): Promise<Revocation[]> {
    const json = await this.platform.secureStorage.getItem(REVOCATIONS_KEY);
    return JSON.parse(json ?? '[]') as Revocation[];
  }

  private updateRevocations(update: (revocations: Revocation[]) => Revocation[]): Promise<void> {
    return this.storageMutex.runExclusive(async () => {
      const revocations = update(await this.loadRevocations());
      await this.platform.secureStorage.setItem(REVOCATIONS_KEY, JSON.stringify(revocations));
    });
  }
}
