import { unescape as decodePercentEscapes } from 'node:querystring';
import type { NameAddress } from './message';

/** Splits a header such as `Supported: timer, replaces` into its lower-case tokens. */
export function parseTokenList(value = ''): string[] {
  return value.toLowerCase().split(/[ ,]+/).filter(Boolean);
}

export function removeQuotes(text: string): string {
  return text.startsWith('"') ? text.slice(1, -1).replace(/\\(.)/g, '$1') : text;
}

/** Returns the first `;name=value` parameter of a header's value. */
export function findParameter(value: string, name: string): string | undefined {
  const [, parameter] = new RegExp(`; ?${name} ?= ?("[^"]*"|[^;, ]+)`, 'i').exec(value) ?? [];
  return parameter && removeQuotes(parameter);
}

/** Returns the number of seconds that `value` starts with. */
export function parseSeconds(value: string | null | undefined): number | undefined {
  return value && /^\d/.test(value) ? parseInt(value, 10) : undefined;
}

/** Returns the user of a sip: or sips: URI, or the number of a tel: URI, without parameters. */
export function getUriUser(uri: string): string {
  const [, user = ''] = /^(?:tel:|sips?:(?=.*@))([^@;:]*)/i.exec(uri) ?? [];
  return decodePercentEscapes(user);
}

export function getCallerName({ name = '', uri }: NameAddress): string {
  return removeQuotes(name).trim() || getUriUser(uri);
}
