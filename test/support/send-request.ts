interface RequestOptions {
  /** A Buffer is sent as raw bytes, and anything else as JSON. */
  body?: unknown;
  accessToken?: string;
  headers?: Record<string, string>;
}

/** Returns the status and the body: parsed if it is JSON, otherwise a Buffer. */
export async function sendRequest(
  serverUrl: string,
  method: string,
  path: string,
  { body, accessToken, headers }: RequestOptions = {},
) {
  const isRaw = Buffer.isBuffer(body);
  const response = await fetch(serverUrl + path, {
    method,
    body: isRaw ? body : JSON.stringify(body),
    headers: {
      ...(accessToken && { authorization: `Bearer ${accessToken}` }),
      ...(body !== undefined && {
        'content-type': isRaw ? 'application/octet-stream' : 'application/json',
      }),
      ...headers,
    },
  });
  const isJson = response.headers.get('content-type')?.startsWith('application/json');
  return {
    status: response.status,
    body: isJson ? await response.json() : Buffer.from(await response.arrayBuffer()),
  };
}
