import { HTTP_STATUS_BY_ERROR_CODE, type ErrorCode } from '@all-one/protocol';
import { http, HttpResponse } from 'msw';
import { setupServer } from 'msw/native';

export const SERVER_URL = 'https://chat.test';

const fakeApi = setupServer();
beforeAll(() => fakeApi.listen({ onUnhandledRequest: 'error' }));
beforeEach(() => fakeApi.resetHandlers());
afterAll(() => fakeApi.close());

interface RouteRequest {
  params: Record<string, string>;
  /** Undefined unless the request has a JSON body. */
  body: unknown;
}

/**
 * Answers `route`, such as `PUT /v1/blocks/:userId`, until the test ends. `createResult` returns a
 * JSON body, a Response, or nothing for 204. The returned mock records each `{ params, body }`.
 */
export function mockRoute(route: string, createResult?: (request: RouteRequest) => unknown) {
  const [method, path] = route.split(' ');
  const handleRequest = jest.fn(createResult);
  fakeApi.use(
    http[method.toLowerCase()](new URL(path, SERVER_URL).href, async ({ request, params }) => {
      const isJson = request.headers.get('content-type') === 'application/json';
      const result = await handleRequest({
        params,
        body: isJson ? await request.json() : undefined,
      });
      if (result === undefined) return new HttpResponse(null, { status: 204 });
      return result instanceof Response ? result : HttpResponse.json(result);
    }),
  );
  return handleRequest;
}

export function createErrorResponse(code: ErrorCode, retryAfterMs?: number) {
  const body = { code, message: 'A message for developers', retryAfterMs };
  return HttpResponse.json(body, { status: HTTP_STATUS_BY_ERROR_CODE[code] });
}
