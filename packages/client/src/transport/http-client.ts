import { type Clock, NetworkError, parseJson } from '@all-one/common';
import {
  ApiError,
  errorBodySchema,
  PROTOCOL_VERSION,
  PROTOCOL_VERSION_HEADER,
  SECOND_MS,
} from '@all-one/protocol';
import type { z } from 'zod';
import type { HttpResponse, Network } from '../platform';

const REQUEST_TIMEOUT_MS = 20 * SECOND_MS;

export interface HttpRequest {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  body?: object;
  headers?: Record<string, string>;
}

/** A response that is not ours, such as a proxy's or a captive portal's, is a `NetworkError`. */
export function assertSuccess({ status, body }: HttpResponse): void {
  if (status >= 200 && status < 300) return;
  const errorBody = parseJson(errorBodySchema, body);
  if (!errorBody) throw new NetworkError(`Response with status=${status} has no API error body`);
  throw ApiError.fromBody(errorBody);
}

export function parseResponse<Output>(schema: z.ZodType<Output>, response: HttpResponse): Output {
  const output = parseJson(schema, response.body);
  if (output === null) {
    throw new NetworkError(`Response with status=${response.status} does not match its schema`);
  }
  return output;
}

/** Sends JSON requests to one server. */
export class HttpClient {
  constructor(
    readonly serverUrl: string,
    private readonly network: Network,
    private readonly clock: Clock,
  ) {}

  /** Resolves for a 2xx response. Otherwise rejects with `ApiError` or `NetworkError`. */
  async sendRequest(request: HttpRequest): Promise<HttpResponse> {
    const response = await this.fetchWithTimeout(request, REQUEST_TIMEOUT_MS, async (result) => ({
      status: result.status,
      body: await result.text(),
    }));
    assertSuccess(response);
    return response;
  }

  async fetchBytes(request: HttpRequest, timeoutMs: number): Promise<Uint8Array<ArrayBuffer>> {
    const response = await this.fetchWithTimeout(request, timeoutMs, async (result) => ({
      status: result.status,
      body: result.ok ? '' : await result.text(),
      bytes: result.ok ? new Uint8Array(await result.arrayBuffer()) : new Uint8Array(),
    }));
    assertSuccess(response);
    return response.bytes;
  }

  private async fetchWithTimeout<Result>(
    { method, path, body, headers }: HttpRequest,
    timeoutMs: number,
    readResponse: (response: Response) => Promise<Result>,
  ): Promise<Result> {
    const controller = new AbortController();
    const cancelTimeout = this.clock.startTimer(timeoutMs, () => controller.abort());
    try {
      const response = await this.network.fetch(this.serverUrl + path, {
        method,
        headers: {
          ...headers,
          ...(body && { 'content-type': 'application/json' }),
          [PROTOCOL_VERSION_HEADER]: String(PROTOCOL_VERSION),
        },
        body: body && JSON.stringify(body),
        signal: controller.signal,
      });
      return await readResponse(response);
    } catch (error) {
      throw new NetworkError(`${method} ${path} failed`, { cause: error });
    } finally {
      cancelTimeout();
    }
  }
}
