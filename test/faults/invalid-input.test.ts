import { findCircle, saveGeofence } from '@all-one/test-support/test-circles';
import { uploadImage } from '@all-one/test-support/test-images';
import { createTestUser } from '@all-one/test-support/test-user';
import { expect, it } from 'vitest';
import { createCommands } from '../integration/access/command-table';
import { createPrivateResources } from '../integration/access/private-resources';
import {
  AUTHENTICATED_ROUTES,
  PUBLIC_ROUTES,
  resolveRoute,
} from '../integration/access/route-table';
import { listJsonVariants, URL_VALUES } from './support/invalid-values';
import { startProductionServerForFile } from './support/production-server';
import { sendJsonText } from './support/send-json-text';

const BATCH_SIZE = 12;

const ROUTES = Object.entries({ ...PUBLIC_ROUTES, ...AUTHENTICATED_ROUTES });
const JSON_ROUTES = ROUTES.filter(
  ([route, { createBody }]) => createBody && route !== 'POST /v1/attachments',
);
const PARAMETER_ROUTES = ROUTES.filter(
  ([route, { queryParameterNames }]) => queryParameterNames || route.includes(':'),
);

const server = await startProductionServerForFile();
const sharedResources = await createOwnedResources();

/** Creates the resources, such that `owner` passes every access check. */
async function createOwnedResources() {
  const resources = await createPrivateResources(server);
  const { owner, circleId } = resources;
  await owner.callApi('PATCH', '/v1/me', { discoverable: true });
  return {
    ...resources,
    geofenceId: await saveGeofence(owner, circleId),
    inviteCode: (await findCircle(owner, circleId)).invite.code,
  };
}

function listPathVariants(route: string, queryParameterNames: string[] = []) {
  const getPath = (changes = {}) => resolveRoute(route, { ...sharedResources, ...changes }).path;
  const pathParameterNames = route.match(/(?<=:)\w+/g) ?? [];
  return URL_VALUES.flatMap((value) => [
    ...pathParameterNames.map((name) => getPath({ [name]: value })),
    ...queryParameterNames.map((name) => `${getPath()}?${name}=${value}`),
  ]);
}

/** Returns the start of each of `inputs` that gets a status of 500 or above. */
async function listFailingInputs(inputs: string[], sendInput) {
  const responses = [];
  for (let index = 0; index < inputs.length; index += BATCH_SIZE) {
    responses.push(...(await Promise.all(inputs.slice(index, index + BATCH_SIZE).map(sendInput))));
  }
  return inputs
    .filter((_, index) => responses[index].status >= 500)
    .map((input) => input.slice(0, 300));
}

it.each(JSON_ROUTES)('handles invalid values in the body of %s', async (route, { createBody }) => {
  // A call ends by itself, and a revocation ends the owner's session.
  const resources = /calls|revocations/.test(route)
    ? await createOwnedResources()
    : sharedResources;
  const { method, path } = resolveRoute(route, resources);
  const sendBody = (text: string) => sendJsonText(resources.owner, method, path, text);
  const { id: attachmentId } = await uploadImage(resources.owner);
  const validBody = await createBody({ ...resources, attachmentId });
  await resources.owner.callApi(method, path, validBody);

  expect(await listFailingInputs(listJsonVariants(validBody), sendBody)).toEqual([]);
});

it.each(PARAMETER_ROUTES)('handles invalid values in the URL of %s', async (route, entry) => {
  const { method } = resolveRoute(route, sharedResources);
  const body = await entry.createBody?.(sharedResources);
  const sendPath = (path: string) => sharedResources.owner.sendRequest(method, path, body);

  const paths = listPathVariants(route, entry.queryParameterNames);

  expect(await listFailingInputs(paths, sendPath)).toEqual([]);
});

it.each(createCommands(sharedResources, sharedResources.conversationId).map(({ type }) => type))(
  'handles invalid values in the command %s',
  async (type) => {
    const { conversationId } = sharedResources;
    const owner = await createTestUser(server, sharedResources.owner.email);
    const { id: messageId } = await owner.sendMessage(conversationId, { ttlSeconds: null });
    const commands = createCommands({ conversationId, messageId }, conversationId);
    const command = commands.find((item) => item.type === type);

    for (const text of listJsonVariants({ ...command, requestId: 1 })) {
      owner.socket.webSocket.send(text);
    }
    // A socket's commands run in order, so this returns after all variants.
    await owner.executeCommand(command);

    const errorCodes = owner.socket.listFrames('error').map(({ code }) => code);
    expect(errorCodes).toContain('invalid_request');
    expect(errorCodes).not.toContain('internal_error');
  },
);
