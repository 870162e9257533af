import { getBearerToken } from '../../infrastructure/http/bearer-token';
import type { App } from '../../infrastructure/http/create-app';
import type { ServerContext } from '../../infrastructure/server-context';
import type { DeviceChecker } from './device-checker';
import { verifyAccessToken } from './tokens';

/** Sets `request.caller` on every route of `app`, or answers 401 before the body is read. */
export function requireAccessToken(
  app: App,
  context: ServerContext,
  deviceChecker: DeviceChecker,
): void {
  app.addHook('onRequest', async (request) => {
    const caller = await verifyAccessToken(context, getBearerToken(request));
    await deviceChecker.assertDeviceExists(caller);
    if (request.method !== 'GET') {
      await context.rateLimiter.consumeLimit('writeRequests', caller.userId);
    }
    request.caller = caller;
  });
}
