import { registerAccountDeletionRoutes } from './features/account-deletion/account-deletion-routes';
import {
  registerAssistantCallbackRoute,
  registerAssistantRoutes,
} from './features/assistant/assistant-routes';
import { isUnusedUpload } from './features/attachments/attachment-references';
import { registerAttachmentRoutes } from './features/attachments/attachment-routes';
import { registerAuthRoutes } from './features/auth/auth-routes';
import { registerDeviceRoutes } from './features/auth/device-routes';
import { requireAccessToken } from './features/auth/require-access-token';
import { handleCallRoomReport } from './features/calls/call-room-reports';
import { registerCallRoutes } from './features/calls/call-routes';
import { registerCircleRoutes } from './features/circles/circle-routes';
import { registerContactRoutes } from './features/contacts/contact-routes';
import { isGroupPhotoOfMember } from './features/conversations/conversation-repository';
import { registerConversationRoutes } from './features/conversations/conversation-routes';
import { registerMembershipRoutes } from './features/memberships/membership-routes';
import { isInVisibleMessage } from './features/messages/message-access';
import { registerMessageRoutes } from './features/messages/message-routes';
import { registerNearbyRoutes } from './features/nearby/nearby-routes';
import { registerPushRoutes } from './features/push/push-routes';
import { handlePushToTalkRoomReport } from './features/push-to-talk/active-speakers';
import {
  registerPushToTalkRoutes,
  registerRecordingRoute,
} from './features/push-to-talk/push-to-talk-routes';
import { registerReportRoutes } from './features/reports/report-routes';
import {
  registerMediaServerRoutes,
  requireMediaServerToken,
} from './features/rooms/media-server-routes';
import { registerSipEndpointRoutes } from './features/sip-endpoints/endpoint-routes';
import { registerSipGatewayRoutes } from './features/sip-endpoints/gateway-routes';
import { registerGroupSipRoutes } from './features/sip-endpoints/groups/group-sip-routes';
import { admitSipSessions } from './features/sip-endpoints/sessions/session-room-reports';
import { isAvatar } from './features/users/user-repository';
import { registerUserRoutes } from './features/users/user-routes';
import type { App } from './infrastructure/http/create-app';
import { documentAccessToken } from './infrastructure/http/open-api';
import type { ServerContext } from './infrastructure/server-context';
import type { Services } from './services';

/** The access check for downloads: a user can read an attachment of anything that they can see. */
async function canReadAttachment(
  { clock, database }: ServerContext,
  attachmentId: string,
  userId: string,
): Promise<boolean> {
  return (
    (await isInVisibleMessage(database, attachmentId, userId, clock.now())) ||
    (await isAvatar(database, attachmentId)) ||
    (await isGroupPhotoOfMember(database, attachmentId, userId)) ||
    isUnusedUpload(database, attachmentId, userId)
  );
}

function registerAuthenticatedRoutes(app: App, context: ServerContext, services: Services): void {
  requireAccessToken(app, context, services.deviceChecker);
  documentAccessToken(app);
  registerAttachmentRoutes(app, context, (attachmentId, userId) =>
    canReadAttachment(context, attachmentId, userId),
  );
  registerUserRoutes(app, context);
  registerDeviceRoutes(app, context);
  registerContactRoutes(app, context);
  registerMembershipRoutes(app, context);
  registerPushRoutes(app, context);
  registerMessageRoutes(app, context);
  registerConversationRoutes(app, context);
  registerCallRoutes(app, context);
  registerPushToTalkRoutes(app, context);
  registerNearbyRoutes(app, context);
  registerSipEndpointRoutes(app, context);
  registerGroupSipRoutes(app, context);
  registerCircleRoutes(app, context);
  registerReportRoutes(app, context);
  registerAssistantRoutes(app, context);
  registerAccountDeletionRoutes(app, context);
}

function registerInternalRoutes(app: App, context: ServerContext, services: Services): void {
  requireMediaServerToken(app, context);
  registerMediaServerRoutes(app, context, services.controlSockets, {
    call: admitSipSessions(handleCallRoomReport),
    'push-to-talk': admitSipSessions(handlePushToTalkRoomReport),
  });
  registerRecordingRoute(app, context, services.messageWriter);
}

export function registerHttpRoutes(
  app: App,
  context: ServerContext,
  services: Services,
  assertReady: () => void,
): void {
  app.get('/health', { logLevel: 'warn' }, () => {
    assertReady();
    return { status: 'ready' };
  });
  registerAuthRoutes(app, context);
  registerAssistantCallbackRoute(app, context);
  app.register((internalScope, _options, done) => {
    // A control socket that opened while events are being lost would miss removals.
    internalScope.addHook('preHandler', (_request, _reply, next) => {
      assertReady();
      next();
    });
    registerInternalRoutes(internalScope, context, services);
    done();
  });
  app.register((sipGatewayScope, _options, done) => {
    registerSipGatewayRoutes(sipGatewayScope, context, services.sipStatusPolls);
    done();
  });
  app.register((authenticatedScope, _options, done) => {
    registerAuthenticatedRoutes(authenticatedScope, context, services);
    done();
  });
}
