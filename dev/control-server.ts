import { fastify } from 'fastify';
import { allowPreviewOrigins } from './allow-preview-origins';
import type { DeskPhone } from './desk-phone/desk-phone';
import { registerDeskPhoneControls } from './desk-phone/desk-phone-controls';
import { registerAmazonControls } from './fakes/amazon/amazon-controls';
import type { FakeAmazon } from './fakes/amazon/fake-amazon';
import type { FakeSmtpServer } from './fakes/fake-smtp-server';

const MAX_CODE_COUNT = 20;

export interface ControlServer {
  url: string;
  stop(): Promise<void>;
}

/** Gives the preview's panel access to the fakes. Listens on loopback only. */
export async function startControlServer(
  amazon: FakeAmazon,
  smtpServer: FakeSmtpServer,
  deskPhone: DeskPhone,
  port: number,
): Promise<ControlServer> {
  const app = fastify({ forceCloseConnections: true });
  allowPreviewOrigins(app);
  registerAmazonControls(app, amazon);
  app.get('/sign-in-codes', () => smtpServer.codes.slice(-MAX_CODE_COUNT).reverse());
  registerDeskPhoneControls(app, deskPhone);
  return { url: await app.listen({ host: '127.0.0.1', port }), stop: () => app.close() };
}
