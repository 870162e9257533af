import { ApiError, deviceListSchema, deviceParamsSchema } from '@all-one/protocol';
import type { App } from '../../infrastructure/http/create-app';
import type { ServerContext } from '../../infrastructure/server-context';
import { listDevices, revokeDevice } from './device-service';

export function registerDeviceRoutes(app: App, { database }: ServerContext): void {
  app.get(
    '/v1/devices',
    { schema: { response: { 200: deviceListSchema } } },
    async ({ caller }) => ({
      devices: await listDevices(database, caller),
    }),
  );

  app.delete(
    '/v1/devices/:deviceId',
    { schema: { params: deviceParamsSchema } },
    async ({ caller, params: { deviceId } }, reply) => {
      const isRevoked = await revokeDevice(database, caller.userId, deviceId);
      if (!isRevoked) throw new ApiError('not_found', `deviceId=${deviceId} was not found`);
      return reply.code(204).send();
    },
  );
}
