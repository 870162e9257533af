import type { AlexaSettings } from '../../../infrastructure/alexa-settings';
import type { AlexaRegistration } from '../../../infrastructure/database/tables/assistant-tables';

export interface AccessToken {
  value: string;
  expiresAt: Date;
}

/** One link as Amazon sees it, with the state that outlives a connection. */
export interface AlexaDevice {
  settings: AlexaSettings;
  serialNumber: string;
  getRegistration(): AlexaRegistration | null;
  saveRegistration(registration: AlexaRegistration): Promise<void>;
  /** Rejects with `LinkExpiredError` if Amazon has revoked the grant. */
  requestAccessToken(): Promise<AccessToken>;
}
