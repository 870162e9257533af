import { sendRequest } from '@all-one/test-support/send-request';
import { startTestServer } from '@all-one/test-support/test-server';
import { createTestUser } from '@all-one/test-support/test-user';
import { afterAll, expect, it } from 'vitest';
import { createPrivateResources, type PrivateResources } from './private-resources';
import { AUTHENTICATED_ROUTES, INTERNAL_ROUTES, PUBLIC_ROUTES, resolveRoute } from './route-table';

const ROUTES = Object.keys(AUTHENTICATED_ROUTES);

const registeredRoutes: string[] = [];
const server = await startTestServer({
  extendApp: (app) =>
    app.addHook('onRoute', ({ method, url }) => void registeredRoutes.push(`${method} ${url}`)),
});
afterAll(() => server.stop());

const sharedResources = await createPrivateResources(server);

async function requestRoute(route: string, resources: PrivateResources, accessToken?: string) {
  const { method, path } = resolveRoute(route, resources);
  const body = await AUTHENTICATED_ROUTES[route].createBody?.(resources);
  return sendRequest(server.url, method, path, { body, accessToken });
}

it('has a table entry for every route', () => {
  // Fastify adds a HEAD route, with the same hooks and handler, for each GET route.
  const actual = registeredRoutes.filter((route) => !route.startsWith('HEAD '));

  expect(actual.sort()).toEqual(
    [...Object.keys(PUBLIC_ROUTES), ...INTERNAL_ROUTES, ...ROUTES].sort(),
  );
});

it.each(ROUTES)('refuses %s to a signed-out caller', async (route) => {
  const response = await requestRoute(route, sharedResources);

  expect(response).toMatchObject({ status: 401, body: { code: 'unauthorized' } });
});

it.each(INTERNAL_ROUTES)("refuses %s to a user's access token", async (route) => {
  const [method, path] = route.split(' ');

  const response = await sharedResources.owner.sendRequest(method, path);

  expect(response).toMatchObject({ status: 401, body: { code: 'unauthorized' } });
});

it.each(ROUTES)('gives an outsider nothing private from %s', async (route) => {
  const outsider = await createTestUser(server);
  const { owner, conversationId, deviceId } = sharedResources;

  const { status, body } = await requestRoute(
    route,
    { ...sharedResources, outsider },
    outsider.accessToken,
  );

  expect(status).toBe(AUTHENTICATED_ROUTES[route].outsiderStatus);
  // An error's message repeats the ids of the request.
  expect(JSON.stringify({ ...body, message: null })).not.toMatch(
    new RegExp([owner.email, conversationId, deviceId].join('|')),
  );
});
