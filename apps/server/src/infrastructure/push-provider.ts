import type { DeviceToken, PushPayload } from '@all-one/protocol';

export interface AlertPush {
  type: 'alert';
  payload: PushPayload;
  /** A later alert with the same id replaces this one. */
  collapseId: string;
  /** Makes no sound and does not light the screen. */
  isPassive: boolean;
  /** After this time the provider stops trying to reach a phone that is offline. */
  expiresAt: Date | null;
  badgeCount?: number;
}

/** A `background` push shows nothing. It wakes the app, which then clears obsolete notifications. */
export type DevicePush = AlertPush | { type: 'background' };

/** Reaches a phone that holds no socket. */
export interface PushProvider {
  /** Rejects if a later attempt can succeed. */
  sendPush(token: DeviceToken, push: DevicePush): Promise<'sent' | 'invalid_token' | 'refused'>;
  close(): Promise<void>;
}
