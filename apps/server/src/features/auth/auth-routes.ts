import {
  refreshTokenRequestSchema,
  signInCodeRequestSchema,
  signInRequestSchema,
  signInResponseSchema,
  tokensSchema,
} from '@all-one/protocol';
import type { App } from '../../infrastructure/http/create-app';
import type { ServerContext } from '../../infrastructure/server-context';
import { revokeDevice, rotateTokens } from './device-service';
import { sendSignInCode, signIn } from './sign-in-service';
import { verifyRefreshToken } from './tokens';

/** These routes take no access token. */
export function registerAuthRoutes(app: App, context: ServerContext): void {
  app.post(
    '/v1/auth/codes',
    { schema: { body: signInCodeRequestSchema } },
    async ({ body, ip }, reply) => {
      await sendSignInCode(context, body.email, ip);
      return reply.code(204).send();
    },
  );

  app.post(
    '/v1/auth/sessions',
    { schema: { body: signInRequestSchema, response: { 200: signInResponseSchema } } },
    ({ body }) => signIn(context, body),
  );

  app.post(
    '/v1/auth/tokens',
    { schema: { body: refreshTokenRequestSchema, response: { 200: tokensSchema } } },
    ({ body }) => rotateTokens(context, body.refreshToken),
  );

  app.post(
    '/v1/auth/revocations',
    { schema: { body: refreshTokenRequestSchema } },
    async ({ body }, reply) => {
      const { userId, deviceId } = await verifyRefreshToken(context, body.refreshToken);
      await revokeDevice(context.database, userId, deviceId);
      return reply.code(204).send();
    },
  );
}
