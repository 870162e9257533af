import { z } from 'zod';
import { circleEventTypeSchema } from './circle-events';
import { counterSchema, idSchema } from './primitives';

/** Settings of the account, so they apply to all its devices. */
export const notificationSettingsSchema = z.object({
  hasMessageNotifications: z.boolean(),
  hasMessagePreviews: z.boolean(),
  hasCallNotifications: z.boolean(),
  isSilencingUnknownCallers: z.boolean(),
});
export type NotificationSettings = z.infer<typeof notificationSettingsSchema>;

const messagePushDataSchema = z.object({
  type: z.literal('message'),
  /** The conversation's id. */
  id: idSchema,
  sequence: counterSchema,
});
export type MessagePushData = z.infer<typeof messagePushDataSchema>;

const callPushDataSchema = z.object({
  type: z.literal('call'),
  /** The call's id. */
  id: idSchema,
  /** Absent for a SIP call. An Android notification's data cannot hold null. */
  conversationId: idSchema.optional(),
});
export type CallPushData = z.infer<typeof callPushDataSchema>;

const circlePushDataSchema = z.object({
  type: z.literal('circle'),
  /** The circle's id. */
  id: idSchema,
  eventId: idSchema,
  eventType: circleEventTypeSchema,
  /** The member whom the event is about. */
  userId: idSchema,
});
export type CirclePushData = z.infer<typeof circlePushDataSchema>;

/** What a notification is about. */
export const pushDataSchema = z.discriminatedUnion('type', [
  messagePushDataSchema,
  callPushDataSchema,
  circlePushDataSchema,
]);
export type PushData = z.infer<typeof pushDataSchema>;

export function isSosPush(data: PushData): boolean {
  return data.type === 'circle' && data.eventType === 'sosStarted';
}

export const pushPayloadSchema = z.object({
  /** The recipient's user id. */
  to: idSchema,
  title: z.string(),
  body: z.string(),
  data: pushDataSchema,
});
export type PushPayload = z.infer<typeof pushPayloadSchema>;

/** Only iOS has a token. Android receives pushes on its socket. */
export const deviceTokenSchema = z.object({
  pushToken: z
    .string()
    .toLowerCase()
    .regex(/^[\da-f]{64,200}$/, 'Expected 64 to 200 hexadecimal digits'),
  /** A development build's token is valid only in the APNs sandbox. */
  isSandbox: z.boolean(),
});
export type DeviceToken = z.infer<typeof deviceTokenSchema>;

export const pushStatusSchema = z.object({ isApnsConfigured: z.boolean() });
export type PushStatus = z.infer<typeof pushStatusSchema>;
