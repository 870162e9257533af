import type { z } from 'zod';
import type { TokenManager } from '../auth/token-manager';
import { ignoreNotFound } from '../errors';
import type { HttpResponse } from '../platform';
import { type HttpClient, type HttpRequest, parseResponse } from './http-client';

/** Sends requests as the signed-in user. */
export class ApiClient {
  constructor(
    readonly http: HttpClient,
    private readonly tokens: TokenManager,
  ) {}

  /** Calls `send` with the authorization header, and once more if the token needed a refresh. */
  runAuthorized<Result>(
    send: (headers: Record<string, string>) => Promise<Result>,
  ): Promise<Result> {
    return this.tokens.runWithAccessToken((accessToken) =>
      send({ authorization: `Bearer ${accessToken}` }),
    );
  }

  sendRequest(request: HttpRequest): Promise<HttpResponse> {
    return this.runAuthorized((headers) => this.http.sendRequest({ ...request, headers }));
  }

  async fetchJson<Output>(schema: z.ZodType<Output>, request: HttpRequest): Promise<Output> {
    return parseResponse(schema, await this.sendRequest(request));
  }

  getResource<Output>(schema: z.ZodType<Output>, path: string): Promise<Output> {
    return this.fetchJson(schema, { method: 'GET', path });
  }

  /** Returns null if the resource does not exist or the user may not see it. */
  findResource<Output>(schema: z.ZodType<Output>, path: string): Promise<Output | null> {
    return this.getResource(schema, path).catch(ignoreNotFound);
  }
}
