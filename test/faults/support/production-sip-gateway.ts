import { createGatewayEnvironment } from '@all-one/test-support/sip-gateway-environment';
import { onTestFinished } from 'vitest';
import { startFakeSipPhone } from '../../../dev/fakes/sip-phone/fake-sip-phone';
import { AppProcess } from './app-process';
import type { ProductionServer } from './production-server';

/** Starts the gateway's production build, for use with `desk-phone-calls`. It stops with `server`. */
export async function startProductionSipGateway(server: ProductionServer) {
  const settings = await createGatewayEnvironment(server.url, server.config.SIP_SECRET);
  const app = new AppProcess('sip-gateway', settings);
  server.registerCleanup(() => app.stop('SIGKILL'));
  await app.start();

  async function startPhone({ sipUsername, password }) {
    const gateway = { address: settings.SIP_HOST, port: Number(settings.SIP_PORT) };
    const phone = await startFakeSipPhone({ gateway, sipUsername, password });
    onTestFinished(() => phone.stop());
    return phone;
  }
  return { server, app, startPhone };
}
