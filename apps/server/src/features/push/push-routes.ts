import { deviceTokenSchema, pushStatusSchema } from '@all-one/protocol';
import type { App } from '../../infrastructure/http/create-app';
import type { ServerContext } from '../../infrastructure/server-context';
import { saveDeviceToken } from './device-token-repository';

export function registerPushRoutes(
  app: App,
  { clock, database, pushProvider }: ServerContext,
): void {
  app.get('/v1/push/status', { schema: { response: { 200: pushStatusSchema } } }, () => ({
    isApnsConfigured: pushProvider !== null,
  }));

  app.put(
    '/v1/push/token',
    { schema: { body: deviceTokenSchema } },
    async ({ caller, body }, reply) => {
      await saveDeviceToken(database, caller, body, clock.now());
      return reply.code(204).send();
    },
  );
}
