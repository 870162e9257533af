import type { FastifyInstance } from 'fastify';
import { allowPreviewOrigins } from './allow-preview-origins';
import { relayAppLinks } from './relay-app-links';

/** Adds to the server what the browser preview needs and a phone does not. */
export function adaptAppForPreview(app: FastifyInstance): void {
  allowPreviewOrigins(app);
  relayAppLinks(app);
}
