import { parse, stringify } from 'sip';
import { z } from 'zod';

/** Separates a message's head, which is its start line and headers, from its body. */
export const HEAD_TERMINATOR = '\r\n\r\n';
export const MAX_HEAD_BYTES = 8192;

// Some regular expressions of the sip package take quadratic time on a long header, and cubic time
// on a run of white space. It therefore parses only these headers, in a bounded, normalized form.
const STRUCTURED_HEADER_NAMES = ['from', 'to', 'contact', 'cseq'];
const MAX_STRUCTURED_LINE_LENGTH = 1024;

const HEADER_PATTERN = /^([\w.!%*+`'~-]+) ?: ?(.*)$/;
const UNQUOTED_DISPLAY_NAME_PATTERN = /^([^"<:]+?) ?</;
const NAMES_BY_COMPACT_NAME = new Map([
  ['c', 'content-type'],
  ['f', 'from'],
  ['i', 'call-id'],
  ['k', 'supported'],
  ['l', 'content-length'],
  ['m', 'contact'],
  ['t', 'to'],
  ['v', 'via'],
  ['x', 'session-expires'],
]);

const nameAddressSchema = z.object({
  /** The display name, with its quotes. */
  name: z.string().optional(),
  uri: z.string(),
  params: z.record(z.string(), z.string().nullable()),
});
export type NameAddress = z.infer<typeof nameAddressSchema>;

/** The headers that are kept. The values of a repeated text header are joined with commas. */
const headersSchema = z.object({
  via: z.string().regex(/^SIP ?\//i),
  from: nameAddressSchema,
  to: nameAddressSchema,
  'call-id': z.string().min(1),
  cseq: z.object({ seq: z.uint32(), method: z.string().regex(/^[\w-]+$/) }),
  contact: z.array(nameAddressSchema).optional(),
  accept: z.string().optional(),
  allow: z.string().optional(),
  authorization: z.string().optional(),
  'content-type': z.string().optional(),
  expires: z.string().optional(),
  'max-forwards': z.string().optional(),
  'min-se': z.string().optional(),
  'record-route': z.string().optional(),
  require: z.string().optional(),
  route: z.string().optional(),
  'session-expires': z.string().optional(),
  supported: z.string().optional(),
  unsupported: z.string().optional(),
  'www-authenticate': z.string().optional(),
  'x-forwarded-for': z.string().optional(),
});
export type SipHeaders = z.infer<typeof headersSchema>;

const requestSchema = z
  .object({ method: z.string(), uri: z.string(), headers: headersSchema, body: z.string() })
  .refine(({ method, headers }) => method === headers.cseq.method);
export type SipRequest = z.infer<typeof requestSchema>;

const responseSchema = z.object({
  status: z.int().min(100).max(699),
  reason: z.string(),
  headers: headersSchema,
  body: z.string(),
});
export type SipResponse = z.infer<typeof responseSchema>;

export type SipMessage = SipRequest | SipResponse;

/** What the sender adds to the headers that identify a message. `body` must be ASCII. */
export interface MessageContent {
  headers?: Partial<SipHeaders>;
  body?: string;
}

/** Returns the values by lower-case name, or null if a line is not a header. */
function collectHeaderValues(lines: string[]): Map<string, string> | null {
  const values = new Map<string, string>();
  for (const line of lines) {
    const [, writtenName, value = ''] = HEADER_PATTERN.exec(line) ?? [];
    if (!writtenName) return null;
    const name = NAMES_BY_COMPACT_NAME.get(writtenName.toLowerCase()) ?? writtenName.toLowerCase();
    values.set(name, values.has(name) ? `${values.get(name)}, ${value}` : value);
  }
  return values;
}

function parseStructuredLines(
  startLine: string,
  headerValues: Map<string, string>,
): ReturnType<typeof parse> {
  const lines = [startLine];
  for (const name of STRUCTURED_HEADER_NAMES) {
    // Some phones leave a name such as José unquoted, which the grammar does not allow.
    const value = headerValues.get(name)?.replace(UNQUOTED_DISPLAY_NAME_PATTERN, '"$1" <');
    if (value) lines.push(`${name}: ${value}`);
  }
  if (lines.some((line) => line.length > MAX_STRUCTURED_LINE_LENGTH)) return undefined;
  return parse(lines.join('\r\n') + HEAD_TERMINATOR);
}

/** Returns null if `data` is malformed or truncated, or if its head is too large. */
export function parseMessage(data: Buffer): SipMessage | null {
  const headSizeBytes = data.indexOf(HEAD_TERMINATOR);
  if (headSizeBytes < 0 || headSizeBytes > MAX_HEAD_BYTES) return null;
  const [startLine = '', ...headerLines] = data
    .toString('utf8', 0, headSizeBytes)
    .trimStart()
    .split(/\r\n(?![ \t])/)
    .map((line) => line.replace(/\s+/g, ' ').trim());
  const headerValues = collectHeaderValues(headerLines);
  const head = headerValues && parseStructuredLines(startLine, headerValues);
  if (!head) return null;

  const body = data.subarray(headSizeBytes + HEAD_TERMINATOR.length);
  const bodySizeBytes = Number(headerValues.get('content-length') ?? body.length);
  if (!(bodySizeBytes >= 0 && bodySizeBytes <= body.length)) return null;

  const result = ('method' in head ? requestSchema : responseSchema).safeParse({
    ...head,
    headers: { ...Object.fromEntries(headerValues), ...head.headers },
    body: body.toString('utf8', 0, bodySizeBytes),
  });
  return result.data ?? null;
}

export function serializeMessage({ headers, body, ...startLine }: SipMessage): Buffer {
  // The headers are copied, because stringify adds Content-Length to them.
  return Buffer.from(stringify({ ...startLine, headers: { ...headers }, content: body }));
}
