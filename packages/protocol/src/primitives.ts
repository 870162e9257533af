import { z } from 'zod';
import { MESSAGE_TTL_OPTIONS_SECONDS } from './limits';

/** Lowercase, as PostgreSQL returns it, so that ids compare equal as strings. */
export const idSchema = z.uuid().toLowerCase();

export const timestampSchema = z.iso.datetime();

/** A value of a conversation's revision counter: a revision or a sequence. */
export const counterSchema = z.int32().min(0);

/** Null means that the message does not expire. */
export const ttlSecondsSchema = z
  .int()
  .min(1)
  .max(Math.max(...MESSAGE_TTL_OPTIONS_SECONDS))
  .nullable();

export const userParamsSchema = z.object({ userId: idSchema });
export const conversationParamsSchema = z.object({ conversationId: idSchema });
