import type { Logger } from '@all-one/node-service';
import { DAY_MS, isSosPush, SECOND_MS } from '@all-one/protocol';
import apn from '@parse/node-apn';
import type { AlertPush, PushProvider } from './push-provider';

export interface ApnsSettings {
  token: apn.ProviderToken;
  bundleId: string;
  /** Replaces Apple's hosts. */
  endpoint?: Pick<apn.ProviderOptions, 'address' | 'port' | 'ca'>;
}

const DEFAULT_STORAGE_MS = 7 * DAY_MS;
const INVALID_TOKEN_REASONS = ['BadDeviceToken', 'ExpiredToken', 'Unregistered'];
// APNs requires priority 5 for a background push.
const BACKGROUND_FIELDS = { pushType: 'background', priority: 5, contentAvailable: true };

function getAlertFields(push: AlertPush): object {
  const { title, body, data } = push.payload;
  const expiryMs = push.expiresAt?.getTime() ?? Date.now() + DEFAULT_STORAGE_MS;
  const activeLevel = data.type === 'call' || isSosPush(data) ? 'time-sensitive' : 'active';
  return {
    pushType: 'alert',
    alert: { title, body },
    badge: push.badgeCount,
    sound: push.isPassive ? undefined : 'default',
    interruptionLevel: push.isPassive ? 'passive' : activeLevel,
    threadId: data.id,
    collapseId: push.collapseId,
    expiry: Math.floor(expiryMs / SECOND_MS),
    // expo-notifications reads a remote notification's data from the key `body`.
    payload: { body: data },
  };
}

/** A failure has no `response` if APNs was not reached. */
function isTemporaryFailure({ status = 0, response }: apn.ResponseFailure): boolean {
  return !response || status === 429 || status >= 500;
}

export function createApnsProvider(
  { token, bundleId, endpoint }: ApnsSettings,
  logger: Logger,
): PushProvider {
  const clientsByIsSandbox = new Map<boolean, apn.Provider>();

  function getClient(isSandbox: boolean): apn.Provider {
    const client =
      clientsByIsSandbox.get(isSandbox) ??
      new apn.Provider({ token, production: !isSandbox, ...endpoint });
    clientsByIsSandbox.set(isSandbox, client);
    return client;
  }

  /** node-apn keeps using a connection that has stalled, so every later push would time out too. */
  function discardClient(isSandbox: boolean, client: apn.Provider): void {
    if (clientsByIsSandbox.get(isSandbox) === client) clientsByIsSandbox.delete(isSandbox);
    void client.shutdown();
  }

  return {
    async sendPush({ pushToken, isSandbox }, push) {
      const fields = push.type === 'alert' ? getAlertFields(push) : BACKGROUND_FIELDS;
      const notification = new apn.Notification({ ...fields, topic: bundleId });
      const client = getClient(isSandbox);
      const [failure] = (await client.send(notification, pushToken)).failed;
      if (!failure) return 'sent';
      if (!failure.response) discardClient(isSandbox, client);

      const reason = failure.response?.reason ?? failure.error?.message ?? '';
      if (INVALID_TOKEN_REASONS.includes(reason)) return 'invalid_token';
      if (isTemporaryFailure(failure)) throw new Error(`APNs failed with reason=${reason}`);
      logger.error({ reason }, 'APNs refused a push. Check the APNS_ settings');
      return 'refused';
    },
    async close() {
      await Promise.all([...clientsByIsSandbox.values()].map((client) => client.shutdown()));
    },
  };
}
