import { sendRequest } from '@all-one/test-support/send-request';
import { createDirectConversation } from '@all-one/test-support/test-conversations';
import { startTestServer } from '@all-one/test-support/test-server';
import { createSendCommand, createTestUser, generateEmail } from '@all-one/test-support/test-user';
import { afterAll, expect, it, vi } from 'vitest';

const server = await startTestServer();
afterAll(() => server.stop());

const readLog = () => server.logLines.join('');

it('logs no email address, code or token of a sign-in', async () => {
  const email = generateEmail();
  await sendRequest(server.url, 'POST', '/v1/auth/codes', { body: { email } });
  const code = server.smtp.getLatestCode(email);

  const {
    body: { accessToken, refreshToken },
  } = await sendRequest(server.url, 'POST', '/v1/auth/sessions', { body: { email, code } });
  await sendRequest(server.url, 'GET', '/v1/me', { accessToken });

  expect(readLog()).toContain('/v1/auth/sessions');
  expect(readLog()).not.toMatch(
    new RegExp([email, `\\b${code}\\b`, accessToken, refreshToken].join('|')),
  );
});

it('omits the address that an SMTP refusal quotes', async () => {
  const email = generateEmail();
  vi.spyOn(server.context.mailer, 'sendEmail').mockRejectedValueOnce(
    new Error(`550 <${email}>: Recipient address rejected`),
  );

  await sendRequest(server.url, 'POST', '/v1/auth/codes', { body: { email } });

  expect(readLog()).toContain('Recipient address rejected');
  expect(readLog()).not.toContain(email);
});

it('omits the message text that a PostgreSQL error quotes', async () => {
  const { sender, conversationId } = await createDirectConversation(server);
  await server.queryRows(
    'ALTER TABLE messages ADD CONSTRAINT refuse_messages CHECK (false) NOT VALID',
  );

  const frame = await sender.socket.executeCommand(
    createSendCommand(conversationId, { body: 'Confidential' }),
  );

  expect(frame.code).toBe('internal_error');
  expect(readLog()).toContain('refuse_messages');
  expect(readLog()).not.toContain('Confidential');
});

it('omits the row that a PostgreSQL error quotes in an HTTP request', async () => {
  const user = await createTestUser(server);
  await server.queryRows(`ALTER TABLE users ADD CONSTRAINT refuse_bios CHECK (bio = '')`);

  await user.sendRequest('PATCH', '/v1/me', { bio: 'Keeps bees' });

  expect(readLog()).toContain('refuse_bios');
  expect(readLog()).not.toContain(user.email);
});
