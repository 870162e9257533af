import { addMilliseconds } from '@all-one/node-service';
import { MAX_SIP_ATTEMPTS, SIP_ATTEMPT_TTL_MS } from '@all-one/protocol';
import { startTestServer } from '@all-one/test-support/test-server';
import { createUserWithSipEndpoint, sendGatewayRequest } from '@all-one/test-support/test-sip';
import { afterAll, expect, it } from 'vitest';
import { deleteExpiredSipAttempts } from './attempt-repository';

const server = await startTestServer();
afterAll(() => server.stop());

it('counts a repeated attempt, and lists it first', async () => {
  const endpoint = await createUserWithSipEndpoint(server);

  await endpoint.authenticate();
  await endpoint.authenticate({ password: 'wrong' });
  await endpoint.authenticate();

  expect((await endpoint.getDetail()).attempts).toMatchObject([
    { outcome: 'registered', requestCount: 2 },
    { outcome: 'wrong_password', requestCount: 1 },
  ]);
});

it('bounds the list by dropping attempts with outcome=unknown_source first', async () => {
  const endpoint = await createUserWithSipEndpoint(server);
  await endpoint.authenticate();

  await Promise.all(
    Array.from({ length: MAX_SIP_ATTEMPTS + 5 }, (_, index) =>
      endpoint.authenticate({ password: 'wrong', sourceAddress: `127.0.1.${index}` }),
    ),
  );

  const unknownSourceOutcomes = Array(MAX_SIP_ATTEMPTS - 1).fill('unknown_source');
  expect(await endpoint.listOutcomes()).toEqual([...unknownSourceOutcomes, 'registered']);
});

it('marks a refused address once the owner has allowed it', async () => {
  const endpoint = await createUserWithSipEndpoint(server);
  await endpoint.authenticate({ sourceAddress: '127.0.1.7' });

  const { attempts } = await endpoint.update({ allowedIps: ['127.0.1.0/24'] });

  expect(attempts).toMatchObject([{ outcome: 'address_not_allowed', isAddressAllowed: true }]);
});

it('lists a rejection that the gateway reports', async () => {
  const endpoint = await createUserWithSipEndpoint(server);

  await sendGatewayRequest(server, 'POST', '/rejections', {
    endpointId: endpoint.id,
    sourceAddress: '127.0.0.1',
    dialledNumber: '4821-0937',
    reason: 'no_common_codec',
  });

  expect((await endpoint.getDetail()).attempts).toMatchObject([
    { outcome: 'no_common_codec', dialledNumber: '48210937', sourceAddress: '127.0.0.1' },
  ]);
});

it.each([
  [SIP_ATTEMPT_TTL_MS - 1, ['registered']],
  [SIP_ATTEMPT_TTL_MS, []],
])('after %i ms, keeps the outcomes %j', async (ageMs, expected) => {
  const endpoint = await createUserWithSipEndpoint(server);
  await endpoint.authenticate();

  await deleteExpiredSipAttempts(server.context.database, addMilliseconds(server.getTime(), ageMs));

  expect(await endpoint.listOutcomes()).toEqual(expected);
});
