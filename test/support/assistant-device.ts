import type { FakeAmazon } from '../../dev/fakes/amazon/fake-amazon';
import { createPushToTalkDevice } from './push-to-talk-device';
import { createTestThread } from './test-assistant';
import type { TestServer } from './test-server';

/** Creates the real client of a linked user. `thread` is another device of that user. */
export async function createAssistantDevice(server: TestServer, amazon: FakeAmazon) {
  const thread = await createTestThread(server, amazon);
  await thread.user.waitForPendingEvents();
  const device = await createPushToTalkDevice(thread.user);
  return { thread, device, conversationId: thread.conversationId };
}
