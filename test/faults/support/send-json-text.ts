import { sendRequest } from '@all-one/test-support/send-request';
import type { TestUser } from '@all-one/test-support/test-user';

/** Sends `text` unchanged, for bodies that `JSON.stringify` cannot produce. */
export function sendJsonText(user: TestUser, method: string, path: string, text: string) {
  return sendRequest(user.server.url, method, path, {
    accessToken: user.accessToken,
    body: Buffer.from(text),
    headers: { 'content-type': 'application/json' },
  });
}
