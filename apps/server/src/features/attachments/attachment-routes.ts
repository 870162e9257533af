import {
  ApiError,
  attachmentParamsSchema,
  attachmentSchema,
  downloadQuerySchema,
  MAX_IMAGE_BYTES,
  uploadQuerySchema,
} from '@all-one/protocol';
import { z } from 'zod';
import type { App } from '../../infrastructure/http/create-app';
import type { ServerContext } from '../../infrastructure/server-context';
import { getStorageKey } from './attachment-files';
import {
  createImageAttachment,
  createVoiceAttachment,
  findContentType,
} from './attachment-service';
import { UploadBudget } from './upload-budget';

/** Later features decide who sees an attachment, so the check is passed in at start-up. */
export type CanReadAttachment = (attachmentId: string, userId: string) => Promise<boolean>;

function registerUploadRoute(app: App, context: ServerContext): void {
  // The format is detected from the bytes, because phones mislabel the content type.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));
  const budget = new UploadBudget();

  app.post(
    '/v1/attachments',
    {
      bodyLimit: MAX_IMAGE_BYTES,
      async onRequest({ caller, headers }, reply) {
        // The `close` event of a client that has already left would never release the reservation.
        if (!reply.raw.closed) {
          const sizeBytes = Math.min(
            Number(headers['content-length'] ?? Infinity),
            MAX_IMAGE_BYTES,
          );
          reply.raw.once('close', budget.reserveBytes(caller.userId, sizeBytes));
        }
        await context.rateLimiter.consumeLimit('uploads', caller.userId);
      },
      schema: {
        querystring: uploadQuerySchema,
        body: z.instanceof(Buffer),
        response: { 200: attachmentSchema },
      },
    },
    ({ caller, body, query: { purpose } }) =>
      purpose === 'voice' || purpose === 'speech'
        ? createVoiceAttachment(context, caller.userId, {
            format: 'wav',
            content: body,
            isAssistantRequest: purpose === 'speech',
          })
        : createImageAttachment(context, caller.userId, body, purpose),
  );
}

export function registerAttachmentRoutes(
  app: App,
  context: ServerContext,
  canReadAttachment: CanReadAttachment,
): void {
  app.register((uploadScope, _options, done) => {
    registerUploadRoute(uploadScope, context);
    done();
  });

  app.get(
    '/v1/attachments/:attachmentId',
    { schema: { params: attachmentParamsSchema, querystring: downloadQuerySchema } },
    async ({ caller, params: { attachmentId }, query }, reply) => {
      const contentType =
        (await canReadAttachment(attachmentId, caller.userId)) &&
        (await findContentType(context.database, attachmentId));
      const content =
        contentType && (await context.storage.readFile(getStorageKey(attachmentId, query.variant)));
      if (!contentType || !content) {
        throw new ApiError('not_found', `attachmentId=${attachmentId} was not found`);
      }
      return reply.type(contentType).send(content);
    },
  );
}
