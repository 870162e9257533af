import { z } from 'zod';
import {
  MAX_BIO_LENGTH,
  MAX_DISPLAY_NAME_LENGTH,
  MIN_DISPLAY_NAME_LENGTH,
  PHONE_NUMBER_LENGTH,
} from './limits';
import { nearbyRadiusKmSchema } from './nearby';
import { idSchema, ttlSecondsSchema } from './primitives';
import { notificationSettingsSchema } from './push';
import { createDigitsSchema, createSingleLineSchema } from './text';

export const phoneNumberSchema = createDigitsSchema(PHONE_NUMBER_LENGTH);
export const displayNameSchema = createSingleLineSchema(
  MIN_DISPLAY_NAME_LENGTH,
  MAX_DISPLAY_NAME_LENGTH,
);
export const bioSchema = createSingleLineSchema(0, MAX_BIO_LENGTH);

/** What other users see of a user. */
export const profileSchema = z.object({
  id: idSchema,
  /** Null before profile setup and after account deletion. */
  displayName: z.string().nullable(),
  bio: z.string(),
  avatarId: idSchema.nullable(),
  isDeleted: z.boolean(),
});
export type Profile = z.infer<typeof profileSchema>;

export const currentUserSchema = profileSchema.extend({
  email: z.string(),
  phoneNumber: z.string(),
  discoverable: z.boolean(),
  nearbyRadiusKm: nearbyRadiusKmSchema,
  defaultTtlSeconds: ttlSecondsSchema,
  ...notificationSettingsSchema.shape,
});
export type CurrentUser = z.infer<typeof currentUserSchema>;

export const updateUserRequestSchema = z
  .object({
    displayName: displayNameSchema,
    bio: bioSchema,
    avatarId: idSchema.nullable(),
    discoverable: z.boolean(),
    nearbyRadiusKm: nearbyRadiusKmSchema,
    defaultTtlSeconds: ttlSecondsSchema,
    ...notificationSettingsSchema.shape,
  })
  .partial();
export type UpdateUserRequest = z.infer<typeof updateUserRequestSchema>;
