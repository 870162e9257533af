import { hash } from 'node:crypto';
import { addMilliseconds } from '@all-one/node-service';
import { decryptSecret, encryptSecret } from '../../infrastructure/secret-encryption';
import type { ServerContext } from '../../infrastructure/server-context';
import type { AlexaDevice } from './alexa/alexa-device';
import { LinkExpiredError } from './alexa/alexa-errors';
import { exchangeRefreshToken } from './alexa/login-with-amazon';
import { getAlexaSettings } from './assistant-status';
import { type AssistantLink, updateLink } from './link-repository';

const SERIAL_NUMBER_LENGTH = 32;

/** Stable, so that reconnecting adds no device to the Amazon account. Does not reveal `userId`. */
export function getDeviceSerialNumber(userId: string): string {
  return hash('sha256', userId).slice(0, SERIAL_NUMBER_LENGTH);
}

/** Returns a device that keeps its state in the row of `link`. */
export function createLinkedDevice(context: ServerContext, link: AssistantLink): AlexaDevice {
  const { clock, database, keys } = context;
  const settings = getAlexaSettings(context);
  let { refreshTokenEncrypted, registration } = link;

  return {
    settings,
    serialNumber: getDeviceSerialNumber(link.userId),
    getRegistration: () => registration,
    saveRegistration(newRegistration) {
      registration = newRegistration;
      return updateLink(database, link, { registration: JSON.stringify(registration) });
    },
    async requestAccessToken() {
      const refreshToken =
        refreshTokenEncrypted && (await decryptSecret(keys.storedSecret, refreshTokenEncrypted));
      if (!refreshToken) throw new LinkExpiredError('The link has no readable refresh token');

      const tokens = await exchangeRefreshToken(settings, refreshToken);
      refreshTokenEncrypted = await encryptSecret(keys.storedSecret, tokens.refreshToken);
      await updateLink(database, link, { refreshTokenEncrypted });
      return {
        value: tokens.accessToken,
        expiresAt: addMilliseconds(clock.now(), tokens.accessTokenTtlMs),
      };
    },
  };
}
