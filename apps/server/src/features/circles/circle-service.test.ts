import {
  createCircle,
  createCircleWithMember,
  findCircle,
} from '@all-one/test-support/test-circles';
import { startTestServer } from '@all-one/test-support/test-server';
import { createTestUser } from '@all-one/test-support/test-user';
import { afterAll, expect, it } from 'vitest';

const server = await startTestServer();
afterAll(() => server.stop());

it('makes the creator its owner and only member', async () => {
  const owner = await createTestUser(server);

  const circleId = await createCircle(owner, '  Our \n family ');

  expect(await findCircle(owner, circleId)).toMatchObject({
    name: 'Our family',
    ownerId: owner.id,
    members: [{ id: owner.id, status: 'active' }],
  });
});

it.each([' ', 'a'.repeat(61)])('refuses the name %j', async (name) => {
  const owner = await createTestUser(server);

  const response = await owner.sendRequest('POST', '/v1/circles', { name });

  expect(response.body.code).toBe('invalid_request');
});

it('shows a new name to the members', async () => {
  const { owner, member, circleId, circlePath } = await createCircleWithMember(server);

  await owner.callApi('PATCH', circlePath, { name: 'Cousins' });

  expect((await findCircle(member, circleId)).name).toBe('Cousins');
});

it('deletes a circle for every member', async () => {
  const { owner, member, circleId, circlePath } = await createCircleWithMember(server);

  await owner.callApi('DELETE', circlePath);

  expect(await findCircle(member, circleId)).toBeUndefined();
});

it('tells the members of a deleted circle', async () => {
  const { owner, member, circlePath } = await createCircleWithMember(server);
  const previousCount = (await member.listEvents('circles.changed')).length;

  await owner.callApi('DELETE', circlePath);

  expect(await member.listEvents('circles.changed')).toHaveLength(previousCount + 1);
});

it.each([
  ['PATCH', { name: 'Mine' }],
  ['DELETE', undefined],
])('refuses %s to a member who is not the owner', async (method, body) => {
  const { member, circlePath } = await createCircleWithMember(server);

  const response = await member.sendRequest(method, circlePath, body);

  expect(response.body.code).toBe('forbidden');
});
