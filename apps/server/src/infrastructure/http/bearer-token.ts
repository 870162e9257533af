import type { FastifyRequest } from 'fastify';

/** Returns an empty string, which no verification accepts, if the request has no token. */
export function getBearerToken(request: FastifyRequest): string {
  return /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
}
