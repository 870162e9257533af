import {
  circleMemberParamsSchema,
  circleParamsSchema,
  circlePreviewSchema,
  inviteCodeRequestSchema,
  userParamsSchema,
} from '@all-one/protocol';
import type { App } from '../../infrastructure/http/create-app';
import type { ServerContext } from '../../infrastructure/server-context';
import { renewInviteCode } from './invite-codes';
import {
  acceptCircleInvitation,
  inviteToCircle,
  joinCircleByCode,
  previewCircle,
} from './join-circle';
import { removeCircleMember } from './leave-circle';

export function registerMemberRoutes(app: App, context: ServerContext): void {
  app.post(
    '/v1/circles/:circleId/invitations',
    { schema: { params: circleParamsSchema, body: userParamsSchema } },
    async ({ caller, params, body }, reply) => {
      await inviteToCircle(context, { ...params, userId: caller.userId }, body.userId);
      return reply.code(204).send();
    },
  );

  app.post(
    '/v1/circles/:circleId/join',
    { schema: { params: circleParamsSchema } },
    async ({ caller, params }, reply) => {
      await acceptCircleInvitation(context, caller, params.circleId);
      return reply.code(204).send();
    },
  );

  app.delete(
    '/v1/circles/:circleId/members/:userId',
    { schema: { params: circleMemberParamsSchema } },
    async ({ caller, params }, reply) => {
      await removeCircleMember(context, caller.userId, params);
      return reply.code(204).send();
    },
  );

  app.post(
    '/v1/circles/:circleId/invite-code',
    { schema: { params: circleParamsSchema } },
    async ({ caller, params }, reply) => {
      await renewInviteCode(context, { ...params, userId: caller.userId });
      return reply.code(204).send();
    },
  );

  // The code is in the body because paths are logged.
  app.post(
    '/v1/invite-codes/preview',
    { schema: { body: inviteCodeRequestSchema, response: { 200: circlePreviewSchema } } },
    ({ caller, body }) => previewCircle(context, caller.userId, body.inviteCode),
  );

  app.post(
    '/v1/invite-codes/join',
    { schema: { body: inviteCodeRequestSchema } },
    async ({ caller, body }, reply) => {
      await joinCircleByCode(context, caller, body.inviteCode);
      return reply.code(204).send();
    },
  );
}
