import { hash, randomUUID } from 'node:crypto';
import { z } from 'zod';
import type { AlexaSettings } from '../../../infrastructure/alexa-settings';
import type { AlexaConnection } from './alexa-connection';
import type { AlexaDevice } from './alexa-device';
import { listDirectives } from './alexa-directives';
import {
  CAPABILITIES,
  createCapabilityReportEvent,
  SYNCHRONIZE_STATE_EVENT,
  VERIFY_GATEWAY_EVENT,
} from './alexa-events';

const setGatewayPayloadSchema = z.object({ gateway: z.url() });

/** Replaces the device's connection with one to `gatewayUrl` whose downchannel is open. */
type OpenConnection = (gatewayUrl: string) => Promise<AlexaConnection>;

function computeFingerprint({ clientId, productId, gatewayUrl }: AlexaSettings): string {
  return hash('sha256', JSON.stringify([clientId, productId, gatewayUrl, CAPABILITIES]));
}

/** Returns the gateway of the account's region, or null if `gatewayUrl` is that gateway. */
async function findOtherGatewayUrl(
  connection: AlexaConnection,
  gatewayUrl: string,
): Promise<string | null> {
  const parts = await connection.sendEvent(VERIFY_GATEWAY_EVENT);
  const [directive] = listDirectives(parts, 'Alexa.ApiGateway.SetGateway');
  if (!directive) return null;
  const { gateway } = setGatewayPayloadSchema.parse(directive.payload);
  if (new URL(gateway).protocol !== new URL(gatewayUrl).protocol) {
    throw new Error(`gateway=${gateway} has another protocol than gatewayUrl=${gatewayUrl}`);
  }
  return gateway;
}

async function reportCapabilities(connection: AlexaConnection, device: AlexaDevice): Promise<void> {
  const report = {
    deviceSerialNumber: device.serialNumber,
    accessToken: connection.accessToken,
    eventCorrelationToken: randomUUID(),
  };
  await connection.sendEvent(createCapabilityReportEvent(device.settings, report));
  await connection.waitForEventProcessed(report.eventCorrelationToken);
}

async function registerDevice(
  device: AlexaDevice,
  openConnection: OpenConnection,
): Promise<AlexaConnection> {
  const { settings } = device;
  const firstConnection = await openConnection(settings.gatewayUrl);
  const otherGatewayUrl = await findOtherGatewayUrl(firstConnection, settings.gatewayUrl);
  const connection = otherGatewayUrl ? await openConnection(otherGatewayUrl) : firstConnection;
  await reportCapabilities(connection, device);
  await device.saveRegistration({
    fingerprint: computeFingerprint(settings),
    gatewayUrl: otherGatewayUrl ?? settings.gatewayUrl,
  });
  return connection;
}

/** Returns a connection that is ready for Recognize. Registers a new or changed device first. */
export async function connectDevice(
  device: AlexaDevice,
  openConnection: OpenConnection,
): Promise<AlexaConnection> {
  const registration = device.getRegistration();
  const connection =
    registration?.fingerprint === computeFingerprint(device.settings)
      ? await openConnection(registration.gatewayUrl)
      : await registerDevice(device, openConnection);
  await connection.sendEvent(SYNCHRONIZE_STATE_EVENT);
  return connection;
}
