import { errorBodySchema, PROTOCOL_VERSION } from '@all-one/protocol';
import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { App } from './create-app';

const NO_CONTENT_RESPONSE = { 204: z.undefined().describe('Success') };
const ERROR_RESPONSE = { default: errorBodySchema.describe('Failure') };

/** Serves an OpenAPI document of the `/v1` routes that are registered after this. */
export async function registerOpenApi(app: App): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'All One Messenger', version: String(PROTOCOL_VERSION) },
      components: { securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } } },
    },
    transform({ schema = {}, ...route }) {
      const response = { ...(schema.response ?? NO_CONTENT_RESPONSE), ...ERROR_RESPONSE };
      const hide = schema.hide ?? !route.url.startsWith('/v1/');
      return jsonSchemaTransform({ ...route, schema: { ...schema, response, hide } });
    },
  });
  app.get('/v1/openapi.json', { schema: { hide: true } }, () => app.swagger());
}

/** Marks the routes of `scope` as requiring an access token. */
export function documentAccessToken(scope: App): void {
  scope.addHook('onRoute', (route) => {
    route.schema = { ...route.schema, security: [{ accessToken: [] }] };
  });
}
