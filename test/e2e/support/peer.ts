import type { TestServer } from '../../support/test-server';
import { createTestUser } from '../../support/test-user';

/** Creates a user with a profile and no phone, who acts through the API. */
export async function createPeer(server: TestServer, displayName: string) {
  const peer = await createTestUser(server);
  await peer.callApi('PATCH', '/v1/me', { displayName });
  return peer;
}
