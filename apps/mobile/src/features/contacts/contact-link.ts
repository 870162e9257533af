import { parseServerUrl } from '@all-one/client';
import { phoneNumberSchema } from '@all-one/protocol';
import { formatServerAddress } from '../../session/server-address';

// The query ends with a word character, which leaves out the punctuation of a surrounding sentence.
const CONTACT_LINK_PATTERN = /allone:\/\/contact\/(\d+)\?(\S*\w)/i;

/** The content of a QR code or shared link. A number identifies a user only within one server. */
export interface ContactLink {
  phoneNumber: string;
  serverUrl: string;
}

/** Returns a URL such as `allone://contact/48210937?server=chat.example.org`. */
export function formatContactLink({ phoneNumber, serverUrl }: ContactLink): string {
  const server = encodeURIComponent(formatServerAddress(serverUrl));
  return `allone://contact/${phoneNumber}?server=${server}`;
}

/** Returns the contact link in `text`, which may be a whole pasted message, or null. */
export function findContactLink(text: string): ContactLink | null {
  const [, digits, query] = CONTACT_LINK_PATTERN.exec(text) ?? [];
  const phoneNumber = phoneNumberSchema.safeParse(digits).data;
  const serverUrl = parseServerUrl(new URLSearchParams(query).get('server') ?? '');
  return phoneNumber && serverUrl ? { phoneNumber, serverUrl } : null;
}
