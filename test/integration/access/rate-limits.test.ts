import { RATE_LIMITS, type RateLimitName } from '@all-one/server/infrastructure/rate-limiter';
import { attachFakeAmazon, createTestThread } from '@all-one/test-support/test-assistant';
import { startTestServer } from '@all-one/test-support/test-server';
import { createSendCommand } from '@all-one/test-support/test-user';
import { afterAll, expect, it } from 'vitest';
import { createPrivateResources } from './private-resources';
import { AUTHENTICATED_ROUTES, resolveRoute } from './route-table';

const server = await startTestServer({ config: { RATE_LIMIT_MULTIPLIER: 1 } });
const amazon = await attachFakeAmazon(server);
afterAll(() => Promise.all([server.stop(), amazon.stop()]));

const resources = await createPrivateResources(server);

async function exhaustLimit(name: RateLimitName, userId: string) {
  const { rateLimiter } = server.context;
  await Promise.allSettled(
    Array.from({ length: RATE_LIMITS[name].maxCount }, () =>
      rateLimiter.consumeLimit(name, userId),
    ),
  );
}

function createRefusal(name: RateLimitName) {
  return { code: 'rate_limited', message: expect.stringContaining(name) };
}

it.each<[RateLimitName, string]>([
  ['conversationRequests', 'POST /v1/conversations/:conversationId/members'],
  ['callInvitations', 'POST /v1/conversations/:conversationId/calls'],
  ['callInvitations', 'POST /v1/calls/:callId/invitations'],
  ['newCircles', 'POST /v1/circles'],
  ['circleInvitations', 'POST /v1/circles/:circleId/invitations'],
  ['sipEndpointCreations', 'POST /v1/sip-endpoints'],
  ['groupNumbers', 'PUT /v1/conversations/:conversationId/sip/number'],
])('applies the limit %s to %s', async (name, route) => {
  const { method, path } = resolveRoute(route, resources);
  const body = AUTHENTICATED_ROUTES[route].createBody?.(resources);
  await exhaustLimit(name, resources.owner.id);

  const response = await resources.owner.sendRequest(method, path, body);

  expect(response.body).toMatchObject(createRefusal(name));
});

it('applies the limit assistantRequests to a message to the assistant', async () => {
  const { user, conversationId } = await createTestThread(server, amazon);
  await exhaustLimit('assistantRequests', user.id);

  const frame = await user.socket.executeCommand(createSendCommand(conversationId));

  expect(frame).toMatchObject(createRefusal('assistantRequests'));
});
