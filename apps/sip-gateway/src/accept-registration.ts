import { parseSeconds } from './sip/header-values';
import type { ServerTransaction } from './sip/server-transaction';

/** Each registration updates the endpoint's "last seen" time. */
export const MAX_REGISTRATION_SECONDS = 600;

/** Stores no binding, because the gateway never calls a phone. Many dial only once registered. */
export function acceptRegistration(transaction: ServerTransaction): void {
  const { contact: requestedContacts = [], expires } = transaction.request.headers;
  const contacts = requestedContacts.flatMap((contact) => {
    const requestedSeconds = parseSeconds(contact.params.expires ?? expires) ?? Infinity;
    const seconds = Math.min(requestedSeconds, MAX_REGISTRATION_SECONDS);
    if (seconds === 0) return [];
    return { ...contact, params: { ...contact.params, expires: String(seconds) } };
  });
  const [firstContact] = contacts;
  transaction.sendResponse(200, {
    headers: firstContact && { contact: contacts, expires: firstContact.params.expires },
  });
}
