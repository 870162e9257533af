import http from 'node:http';
import https from 'node:https';
import { text as readText } from 'node:stream/consumers';

/**
 * Uses a new connection, and follows no redirect. `fetch` pools a new connection straight after a
 * timeout, so the user's retry would wait on a connection from the time of the outage.
 */
export async function postForm(
  url: string,
  fields: Record<string, string>,
  timeoutMs: number,
): Promise<{ status: number | undefined; text: string }> {
  const client = new URL(url).protocol === 'https:' ? https : http;
  const options = {
    method: 'POST',
    headers: { 'content-type': 'application/x-www-form-urlencoded;charset=UTF-8' },
    agent: false,
    signal: AbortSignal.timeout(timeoutMs),
  };
  const body = new URLSearchParams(fields).toString();
  const response = await new Promise<http.IncomingMessage>((resolve, reject) => {
    client.request(url, options, resolve).on('error', reject).end(body);
  });
  return { status: response.statusCode, text: await readText(response) };
}
