import {
  PHONE_NUMBER_LENGTH,
  phoneNumberSchema,
  type SipAttempt,
  type SipAttemptOutcome,
} from '@all-one/protocol';
import { formatPhoneNumber } from '../../users/phone-number';

export interface AttemptDescription {
  tone: 'success' | 'neutral' | 'problem';
  title: string;
  /** What to fix. */
  advice?: string;
}

function describeProblem(title: string, advice: string): AttemptDescription {
  return { tone: 'problem', title, advice };
}

const DESCRIPTIONS: Record<SipAttemptOutcome, AttemptDescription> = {
  registered: { tone: 'success', title: 'Registered' },
  answered: { tone: 'success', title: 'Call answered' },
  joined_group: { tone: 'success', title: "Joined a group's walkie-talkie" },
  unanswered: { tone: 'neutral', title: 'No answer' },
  declined: { tone: 'neutral', title: 'Call declined' },
  cancelled: { tone: 'neutral', title: 'Cancelled while ringing' },
  busy: { tone: 'neutral', title: 'Busy' },
  wrong_password: describeProblem(
    'Wrong password',
    'Enter the password on the phone again, or reset it to get a new one.',
  ),
  address_not_allowed: describeProblem(
    'Address not allowed',
    "The password was right. Allow this address if it's yours, and reset the password if it isn't.",
  ),
  unknown_source: describeProblem(
    'Wrong password and address',
    'If this is your phone, correct its password first. If not, nothing needs doing.',
  ),
  endpoint_disabled: describeProblem(
    'Refused while disabled',
    'It can connect only while it is enabled.',
  ),
  unknown_number: describeProblem('Unknown number', 'Nobody on this server has that number.'),
  not_permitted: describeProblem(
    'Not allowed in this group',
    "The group's owner can allow it under Desk phones in Group info.",
  ),
  rate_limited: describeProblem(
    'Too many calls',
    'It dialled too many unknown numbers, or one person too often. Try again in an hour.',
  ),
  no_common_codec: describeProblem('No common codec', 'Turn on PCMU, PCMA or Opus on the phone.'),
  unsupported_encryption: describeProblem(
    'Unsupported encryption',
    "Set the phone's media encryption to SRTP with SDES keys.",
  ),
  no_audio: describeProblem(
    'No audio from the phone',
    'Check that no firewall blocks RTP, and that it comes from an allowed address.',
  ),
  no_ack: describeProblem(
    'The phone stopped responding',
    "Check its network and NAT settings, and turn off the router's SIP ALG.",
  ),
  callee_connection_failed: describeProblem(
    "Their app couldn't connect",
    'They answered, but their audio never started. Call again.',
  ),
  media_unavailable: describeProblem(
    "The server couldn't carry the call",
    'If this keeps happening, tell the person who runs your server.',
  ),
  gateway_full: describeProblem(
    'The gateway was full',
    'It had no room for another call. If this keeps happening, tell the person who runs your server.',
  ),
};

function isPhoneNumber(text: string): boolean {
  return phoneNumberSchema.safeParse(text).success;
}

export function describeAttempt(attempt: SipAttempt): AttemptDescription {
  const description = DESCRIPTIONS[attempt.outcome];
  if (attempt.outcome === 'address_not_allowed' && attempt.isAddressAllowed) {
    return { ...description, tone: 'neutral', advice: "You've allowed this address since then." };
  }
  if (attempt.outcome === 'unknown_number' && !isPhoneNumber(attempt.dialledNumber)) {
    const advice = `Dial exactly ${PHONE_NUMBER_LENGTH} digits. Check that the dial plan adds no prefix.`;
    return { ...description, advice };
  }
  return description;
}

/** Only a request with the right password is offered, so that a stranger's address never is. */
export function canAllowAddress({ outcome, isAddressAllowed }: SipAttempt): boolean {
  return outcome === 'address_not_allowed' && !isAddressAllowed;
}

/** Returns "203.0.113.7 dialled 4821 0937 · 3 times", for example. */
export function formatAttemptDetails(attempt: SipAttempt): string {
  const { sourceAddress, dialledNumber, requestCount } = attempt;
  const number = isPhoneNumber(dialledNumber) ? formatPhoneNumber(dialledNumber) : dialledNumber;
  const request = number ? `${sourceAddress} dialled ${number}` : `From ${sourceAddress}`;
  return requestCount > 1 ? `${request} · ${requestCount} times` : request;
}
