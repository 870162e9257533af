import { randomUUID } from 'node:crypto';
import { parseJson } from '@all-one/common';
import { MINUTE_MS } from '@all-one/protocol';
import { fastify, type FastifyInstance, type FastifyReply } from 'fastify';
import { z } from 'zod';
import { CONSENT_PAGE } from './consent-page';
import { FAKE_PRODUCT, type FakeTokenIssuer, type Grant } from './fake-token-issuer';

const CONSENT_PATH = '/ap/oa';
const TOKEN_PATH = '/auth/o2/token';
const CODE_TTL_MS = 5 * MINUTE_MS;

const scopeDataSchema = z.object({
  'alexa:all': z.object({
    productID: z.literal(FAKE_PRODUCT.productId),
    productInstanceAttributes: z.object({ deviceSerialNumber: z.string().min(1) }),
  }),
});

type Fields = Record<string, string | undefined>;
type FormRoute = { Querystring: Fields; Body: Fields | undefined };

function createFormApp(): FastifyInstance {
  const app = fastify({ forceCloseConnections: true });
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    (_request, body, done) => done(null, Object.fromEntries(new URLSearchParams(body))),
  );
  return app;
}

/** Login with Amazon: the consent page, which a phone must reach, and the token endpoint. */
export class FakeLoginServer {
  private readonly consentApp = createFormApp();
  private readonly tokenApp = createFormApp();
  private readonly grantsByCode = new Map<string, Grant>();

  constructor(
    private readonly tokens: FakeTokenIssuer,
    private readonly allowedReturnUrl: string,
  ) {
    this.consentApp.route<FormRoute>({
      method: ['GET', 'POST'],
      url: CONSENT_PATH,
      handler: ({ query, body }, reply) => this.answerConsentRequest(query, body?.decision, reply),
    });
    this.tokenApp.post<FormRoute>(TOKEN_PATH, ({ body = {} }, reply) =>
      this.answerTokenRequest(body, reply),
    );
  }

  async start(consentHost: string): Promise<{ authorizationUrl: string; tokenUrl: string }> {
    return {
      authorizationUrl:
        (await this.consentApp.listen({ host: consentHost, port: 0 })) + CONSENT_PATH,
      tokenUrl: (await this.tokenApp.listen({ host: '127.0.0.1', port: 0 })) + TOKEN_PATH,
    };
  }

  async stop(): Promise<void> {
    await Promise.all([this.consentApp.close(), this.tokenApp.close()]);
  }

  /** Returns undefined unless the whole authorization request is valid. */
  private findSerialNumber(query: Fields): string | undefined {
    const isValid =
      query.client_id === FAKE_PRODUCT.clientId &&
      query.scope === 'alexa:all' &&
      query.response_type === 'code' &&
      query.redirect_uri === this.allowedReturnUrl;
    const scopeData = isValid ? parseJson(scopeDataSchema, query.scope_data ?? '') : null;
    return scopeData?.['alexa:all'].productInstanceAttributes.deviceSerialNumber;
  }

  private answerConsentRequest(
    query: Fields,
    decision: string | undefined,
    reply: FastifyReply,
  ): FastifyReply {
    const serialNumber = this.findSerialNumber(query);
    if (!serialNumber) return reply.code(400).send('Invalid authorization request');
    if (!decision) return reply.type('text/html; charset=utf-8').send(CONSENT_PAGE);

    const url = new URL(this.allowedReturnUrl);
    if (decision === 'allow') url.searchParams.set('code', this.issueCode(serialNumber));
    else url.searchParams.set('error', 'access_denied');
    if (query.state) url.searchParams.set('state', query.state);
    return reply.redirect(url.href);
  }

  private issueCode(serialNumber: string): string {
    const code = randomUUID();
    this.grantsByCode.set(code, { serialNumber, grantedAtMs: Date.now() });
    return code;
  }

  private redeemCode({ code = '', redirect_uri: returnUrl }: Fields): Grant | null {
    const grant = this.grantsByCode.get(code);
    this.grantsByCode.delete(code);
    if (!grant || returnUrl !== this.allowedReturnUrl) return null;
    return Date.now() - grant.grantedAtMs < CODE_TTL_MS ? grant : null;
  }

  private async answerTokenRequest(fields: Fields, reply: FastifyReply): Promise<FastifyReply> {
    const sendError = (status: number, error: string): FastifyReply =>
      reply.code(status).send({ error, error_description: `Refused ${JSON.stringify(fields)}` });
    const { client_id: clientId, client_secret: clientSecret, grant_type: grantType } = fields;
    if (clientId !== FAKE_PRODUCT.clientId || clientSecret !== FAKE_PRODUCT.clientSecret) {
      return sendError(401, 'invalid_client');
    }
    if (grantType !== 'authorization_code' && grantType !== 'refresh_token') {
      return sendError(400, 'unsupported_grant_type');
    }

    const grant =
      grantType === 'authorization_code'
        ? this.redeemCode(fields)
        : await this.tokens.findGrant('refresh', fields.refresh_token ?? '');
    if (!grant) return sendError(400, 'invalid_grant');
    return reply.send(await this.tokens.issueTokens(grant));
  }
}
