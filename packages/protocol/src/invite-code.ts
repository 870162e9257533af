import { z } from 'zod';
import { HOUR_MS } from './limits';
import { normalizeDigits } from './text';

export const INVITE_CODE_LENGTH = 8;
export const INVITE_CODE_TTL_MS = 72 * HOUR_MS;
/** Omits the look-alikes 0 O Q, 1 I L, 2 Z, 5 S, 6 G, 8 B and U V. */
export const INVITE_CODE_ALPHABET = 'ACDEFHJKMNPRTWXY3479';

const GROUP_LENGTH = INVITE_CODE_LENGTH / 2;
const GROUP_PATTERN = `[${INVITE_CODE_ALPHABET}]{${GROUP_LENGTH}}`;
const FORMATTED_CODE_PATTERN = new RegExp(`\\b${GROUP_PATTERN}-${GROUP_PATTERN}\\b`, 'g');
const PUNCTUATION_PATTERN = /[,/:;_]/g;

export function formatInviteCode(code: string): string {
  return `${code.slice(0, GROUP_LENGTH)}-${code.slice(GROUP_LENGTH)}`;
}

/** Prefers a match in capitals, because words such as "next-week" fit the alphabet too. */
export function findFormattedInviteCode(text: string): string | undefined {
  const matches =
    text.match(FORMATTED_CODE_PATTERN) ?? text.toUpperCase().match(FORMATTED_CODE_PATTERN);
  return matches?.at(-1);
}

/** Accepts any letter case and separators, and a whole message that contains a formatted code. */
function normalizeInviteCode(text: string): string {
  const code = findFormattedInviteCode(text) ?? text;
  return normalizeDigits(code.normalize('NFKC')).replace(PUNCTUATION_PATTERN, '').toUpperCase();
}

export const inviteCodeSchema = z
  .string()
  .overwrite(normalizeInviteCode)
  .regex(
    new RegExp(`^[A-Z\\d]{${INVITE_CODE_LENGTH}}$`),
    `Expected ${INVITE_CODE_LENGTH} letters or digits`,
  );

export const inviteCodeRequestSchema = z.object({ inviteCode: inviteCodeSchema });
