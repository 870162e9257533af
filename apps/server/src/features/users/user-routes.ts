import {
  currentUserSchema,
  profileSchema,
  updateUserRequestSchema,
  userParamsSchema,
} from '@all-one/protocol';
import type { App } from '../../infrastructure/http/create-app';
import type { ServerContext } from '../../infrastructure/server-context';
import { getCurrentUser, getProfile } from './user-repository';
import { updateUser } from './user-service';

export function registerUserRoutes(app: App, { database }: ServerContext): void {
  app.get('/v1/me', { schema: { response: { 200: currentUserSchema } } }, ({ caller }) =>
    getCurrentUser(database, caller.userId),
  );

  app.patch(
    '/v1/me',
    { schema: { body: updateUserRequestSchema, response: { 200: currentUserSchema } } },
    ({ caller, body }) => updateUser(database, caller.userId, body),
  );

  app.get(
    '/v1/users/:userId',
    { schema: { params: userParamsSchema, response: { 200: profileSchema } } },
    ({ params }) => getProfile(database, params.userId),
  );
}
