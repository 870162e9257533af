import {
  conversationParamsSchema,
  groupSipEndpointParamsSchema,
  groupSipSettingsSchema,
} from '@all-one/protocol';
import type { App } from '../../../infrastructure/http/create-app';
import type { ServerContext } from '../../../infrastructure/server-context';
import { assignGroupNumber, getGroupSipSettings, removeGroupNumber } from './group-numbers';
import { grantPermission, revokePermission } from './group-permissions';

const SETTINGS_PATH = '/v1/conversations/:conversationId/sip';
const NUMBER_PATH = `${SETTINGS_PATH}/number`;
const PERMISSION_PATH = `${SETTINGS_PATH}/endpoints/:endpointId`;

const GROUP_OPTIONS = {
  schema: { params: conversationParamsSchema, response: { 200: groupSipSettingsSchema } },
};
const PERMISSION_OPTIONS = {
  schema: { params: groupSipEndpointParamsSchema, response: { 200: groupSipSettingsSchema } },
};

export function registerGroupSipRoutes(app: App, context: ServerContext): void {
  const { database } = context;

  app.get(SETTINGS_PATH, GROUP_OPTIONS, ({ caller, params }) =>
    getGroupSipSettings(context, params.conversationId, caller.userId),
  );

  app.put(NUMBER_PATH, GROUP_OPTIONS, async ({ caller, params }) => {
    await assignGroupNumber(context, params.conversationId, caller.userId);
    return getGroupSipSettings(context, params.conversationId, caller.userId);
  });

  app.delete(NUMBER_PATH, GROUP_OPTIONS, async ({ caller, params }) => {
    await removeGroupNumber(database, params.conversationId, caller.userId);
    return getGroupSipSettings(context, params.conversationId, caller.userId);
  });

  app.put(PERMISSION_PATH, PERMISSION_OPTIONS, async ({ caller, params }) => {
    await grantPermission(database, caller.userId, params);
    return getGroupSipSettings(context, params.conversationId, caller.userId);
  });

  app.delete(PERMISSION_PATH, PERMISSION_OPTIONS, async ({ caller, params }) => {
    await revokePermission(database, caller.userId, params);
    return getGroupSipSettings(context, params.conversationId, caller.userId);
  });
}
