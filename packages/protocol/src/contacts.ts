import { z } from 'zod';
import { phoneNumberSchema, profileSchema } from './users';

export const contactSchema = profileSchema.extend({
  /** Null unless the caller added this contact by number. */
  phoneNumber: z.string().nullable(),
});
export type Contact = z.infer<typeof contactSchema>;

export const contactListSchema = z.object({
  contacts: z.array(contactSchema),
  blockedUsers: z.array(profileSchema),
});
export type ContactList = z.infer<typeof contactListSchema>;

export const addContactRequestSchema = z.object({ phoneNumber: phoneNumberSchema });
