import { reportRequestSchema } from '@all-one/protocol';
import type { App } from '../../infrastructure/http/create-app';
import type { ServerContext } from '../../infrastructure/server-context';
import { createReport } from './report-service';

export function registerReportRoutes(app: App, context: ServerContext): void {
  app.post(
    '/v1/reports',
    { schema: { body: reportRequestSchema } },
    async ({ caller, body }, reply) => {
      await createReport(context, caller.userId, body);
      return reply.code(204).send();
    },
  );
}
