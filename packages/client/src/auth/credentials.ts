import type { Tokens } from '@all-one/protocol';
import type { SecureStorage } from '../platform';

const CREDENTIALS_KEY = 'credentials';

export interface Credentials extends Tokens {
  serverUrl: string;
  userId: string;
  /** The device's wall-clock time when it received the tokens. */
  receivedAt: number;
}

export async function loadCredentials(storage: SecureStorage): Promise<Credentials | null> {
  const json = await storage.getItem(CREDENTIALS_KEY);
  return json === null ? null : (JSON.parse(json) as Credentials);
}

export function saveCredentials(storage: SecureStorage, credentials: Credentials): Promise<void> {
  return storage.setItem(CREDENTIALS_KEY, JSON.stringify(credentials));
}

export function deleteCredentials(storage: SecureStorage): Promise<void> {
  return storage.deleteItem(CREDENTIALS_KEY);
}
