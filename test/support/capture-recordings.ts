import type { App } from '@all-one/server/infrastructure/http/create-app';

/** Appends each recording that a media server uploads to `uploads`, instead of storing it. */
export function captureRecordings(app: App, uploads: string[]) {
  app.addHook('preHandler', async ({ url, body }, reply) => {
    if (url !== '/internal/recordings') return;
    uploads.push(body);
    return reply.code(204).send();
  });
}
