import { randomInt } from 'node:crypto';
import {
  ApiError,
  MAX_SIGN_IN_ATTEMPTS,
  MINUTE_MS,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_TTL_MS,
  type SignInRequest,
  type SignInResponse,
} from '@all-one/protocol';
import type { Email } from '../../infrastructure/mailer';
import { computeHmac, type SecretKeys } from '../../infrastructure/secret-keys';
import type { ServerContext } from '../../infrastructure/server-context';
import { findOrCreateUser, getCurrentUser } from '../users/user-repository';
import { createDevice } from './device-service';
import { consumeSignInCode, hasRecentSignInCode, storeSignInCode } from './sign-in-code-repository';
import { issueTokens } from './tokens';

const REFUSAL_MESSAGES = {
  invalid_code: 'The code does not match',
  code_expired: `The address has no unexpired code, or all ${MAX_SIGN_IN_ATTEMPTS} attempts are used`,
};

function generateSignInCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
}

/** Keyed, because anyone with a copy of the database could reverse a plain hash of six digits. */
export function hashSignInCode(keys: SecretKeys, email: string, code: string): string {
  return computeHmac(keys.signInCode, `${email} ${code}`);
}

function createSignInEmail(to: string, code: string): Email {
  const lines = [
    `Your sign-in code is ${code}`,
    '',
    `Enter it in All One Messenger within ${SIGN_IN_CODE_TTL_MS / MINUTE_MS} minutes.`,
    'If you did not ask for it, you can ignore this email.',
  ];
  return { to, subject: `${code} is your All One Messenger code`, text: lines.join('\n') };
}

/** Never reads `users`, so neither its result nor its timing reveals whether an account exists. */
export async function sendSignInCode(
  context: ServerContext,
  email: string,
  ipAddress: string,
): Promise<void> {
  const { clock, database, keys, logger, mailer, rateLimiter } = context;
  // In this order, one IP address cannot exhaust the limit that protects the email address.
  await rateLimiter.consumeLimit('signInCodesPerEmailAndIp', `${email} ${ipAddress}`);
  await rateLimiter.consumeLimit('signInCodesPerIp', ipAddress);
  await rateLimiter.consumeLimit('signInCodesPerEmail', email);
  // The request succeeds without an email, because the code that was just sent is still valid.
  if (await hasRecentSignInCode(database, email, clock.now())) return;

  const code = generateSignInCode();
  try {
    await mailer.sendEmail(createSignInEmail(email, code));
  } catch (error) {
    // An SMTP server's refusal usually quotes the recipient, and can quote the subject.
    const reason = String(error).replaceAll(email, '[recipient]').replaceAll(code, '[code]');
    logger.error({ reason }, 'Sending a sign-in code failed');
    // An outage must not lock the user out. No code is stored, so this allows no further guesses.
    await rateLimiter.refundLimit('signInCodesPerEmailAndIp', `${email} ${ipAddress}`);
    await rateLimiter.refundLimit('signInCodesPerEmail', email);
    throw new ApiError('mail_unavailable', 'The SMTP server did not accept the email');
  }
  await storeSignInCode(database, email, hashSignInCode(keys, email, code), clock.now());
}

/** Creates the account on the first sign-in of an address. */
export async function signIn(
  context: ServerContext,
  { email, code, deviceName }: SignInRequest,
): Promise<SignInResponse> {
  const { clock, database, keys } = context;
  const now = clock.now();
  const result = await consumeSignInCode(database, email, hashSignInCode(keys, email, code), now);
  if (result !== 'accepted') throw new ApiError(result, REFUSAL_MESSAGES[result]);

  const claims = await database.transaction().execute(async (transaction) => {
    const user = await findOrCreateUser(transaction, email, now);
    if (user.isSuspended) throw new ApiError('account_suspended', `userId=${user.id} is suspended`);
    return createDevice(transaction, user.id, deviceName, now);
  });
  const tokens = await issueTokens(context, claims);
  return { ...tokens, user: await getCurrentUser(database, claims.userId) };
}
