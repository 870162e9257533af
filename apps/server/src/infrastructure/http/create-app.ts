import { convertToApiError } from '@all-one/node-service';
import {
  ApiError,
  assertProtocolVersion,
  HTTP_STATUS_BY_ERROR_CODE,
  MAX_JSON_BYTES,
  MINUTE_MS,
  PROTOCOL_VERSION_HEADER,
  SECOND_MS,
} from '@all-one/protocol';
import {
  fastify,
  type FastifyBaseLogger,
  type FastifyError,
  type FastifyInstance,
  type FastifyReply,
  type FastifyRequest,
  type RawReplyDefaultExpression,
  type RawRequestDefaultExpression,
  type RawServerDefault,
} from 'fastify';
import {
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import type { Caller } from '../caller';

/** Long enough for the largest image on a slow mobile connection. */
const REQUEST_TIMEOUT_MS = 15 * MINUTE_MS;
/** How long the requests in progress can delay a shutdown. */
const SHUTDOWN_TIMEOUT_MS = 5 * SECOND_MS;

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on every route that requires an access token. */
    caller: Caller;
  }
}

/** A Fastify instance whose routes are typed by their zod schemas. */
export type App = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

function convertRequestError(error: FastifyError, request: FastifyRequest): ApiError {
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    const { bodyLimit } = request.routeOptions;
    return new ApiError('payload_too_large', `The request body exceeds ${bodyLimit} bytes`);
  }
  const isClientError = error.statusCode !== undefined && error.statusCode < 500;
  return isClientError
    ? new ApiError('invalid_request', error.message)
    : convertToApiError(error, request.log);
}

function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const apiError = convertRequestError(error, request);
  if (apiError.retryAfterMs) {
    reply.header('retry-after', Math.ceil(apiError.retryAfterMs / SECOND_MS));
  }
  reply.code(HTTP_STATUS_BY_ERROR_CODE[apiError.code]).send(apiError.toBody());
}

/** `app.close()` ends only the connections that are idle at that moment, and waits for the rest. */
function closeConnectionsOnShutdown(app: App): void {
  app.addHook('preClose', (done) => {
    setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS).unref();
    done();
  });
  app.addHook('onResponse', (_request, _reply, done) => {
    if (!app.server.listening) app.server.closeIdleConnections();
    done();
  });
}

function refuseOutdatedApps(app: App): void {
  app.addHook('preParsing', (request, _reply, _payload, done) => {
    const header = request.headers[PROTOCOL_VERSION_HEADER];
    assertProtocolVersion(header === undefined ? undefined : Number(header));
    done();
  });
}

/** A query can hold a secret, such as the code in Amazon's callback, even if no route matches. */
function omitQueryStrings(logger: FastifyBaseLogger): FastifyBaseLogger {
  const removeQuery = (url: unknown): string => String(url).replace(/\?.*/, '');
  return logger.child({}, { redact: { paths: ['req.url'], censor: removeQuery } });
}

/** Creates an app without routes, which answers every failure with `{ code, message }`. */
export function createApp(logger: FastifyBaseLogger, trustedProxies: string | undefined): App {
  const app = fastify({
    loggerInstance: omitQueryStrings(logger),
    trustProxy: trustedProxies,
    bodyLimit: MAX_JSON_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: sendError,
  }).withTypeProvider<ZodTypeProvider>();

  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(({ method, url }) => {
    throw new ApiError('not_found', `No route matches ${method} ${url}`);
  });
  app.decorateRequest('caller');
  closeConnectionsOnShutdown(app);
  refuseOutdatedApps(app);
  // Keeps messages and images out of the phone's HTTP cache, where expiry could not reach them.
  app.addHook('onRequest', (_request, reply, done) => {
    reply.header('cache-control', 'no-store').header('x-content-type-options', 'nosniff');
    done();
  });
  return app;
}
