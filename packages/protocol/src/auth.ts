import { z } from 'zod';
import { MAX_EMAIL_LENGTH, MAX_TITLE_LENGTH, SIGN_IN_CODE_LENGTH } from './limits';
import { idSchema, timestampSchema } from './primitives';
import { createDigitsSchema, createSingleLineSchema } from './text';
import { currentUserSchema } from './users';

export const emailSchema = z.string().trim().toLowerCase().max(MAX_EMAIL_LENGTH).pipe(z.email());
const signInCodeSchema = createDigitsSchema(SIGN_IN_CODE_LENGTH);

export const signInCodeRequestSchema = z.object({ email: emailSchema });

export const signInRequestSchema = z.object({
  email: emailSchema,
  code: signInCodeSchema,
  deviceName: createSingleLineSchema(0, MAX_TITLE_LENGTH).default(''),
});
export type SignInRequest = z.infer<typeof signInRequestSchema>;

export const tokensSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });
export type Tokens = z.infer<typeof tokensSchema>;

export const signInResponseSchema = tokensSchema.extend({ user: currentUserSchema });
export type SignInResponse = z.infer<typeof signInResponseSchema>;

export const refreshTokenRequestSchema = tokensSchema.pick({ refreshToken: true });

const deviceSchema = z.object({
  id: idSchema,
  /** Empty if the device gave no name. */
  name: z.string(),
  createdAt: timestampSchema,
  lastActiveAt: timestampSchema,
  isCurrent: z.boolean(),
});
export type Device = z.infer<typeof deviceSchema>;

export const deviceListSchema = z.object({ devices: z.array(deviceSchema) });
export const deviceParamsSchema = z.object({ deviceId: idSchema });
