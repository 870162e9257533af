import ipaddr from 'ipaddr.js';
import { z } from 'zod';

export const MAX_ALLOWED_IPS = 20;

// Includes the invisible characters that copying from a web page can add.
const SEPARATOR_PATTERN = /[\s,;\u200b-\u200f]+/;
// Desk phones display 192.168.001.010, which ipaddr.js would read as octal.
const LEADING_ZEROS_PATTERN = /\b0+(?=\d)/g;

/** Returns an IP address or CIDR range in its canonical form, or null if `text` is neither. */
export function normalizeAllowedIp(text: string): string | null {
  const entry = text.trim().replace(LEADING_ZEROS_PATTERN, '');
  const isIpv6 = entry.includes(':');
  const family = isIpv6 ? ipaddr.IPv6 : ipaddr.IPv4;
  const bitCount = isIpv6 ? 128 : 32;
  const range = entry.includes('/') ? entry : `${entry}/${bitCount}`;
  const isValid = isIpv6
    ? ipaddr.IPv6.isValidCIDR(range)
    : ipaddr.IPv4.isValidCIDRFourPartDecimal(range);
  if (!isValid) return null;

  const network = family.networkAddressFromCIDR(range).toString();
  const [, prefixLength] = family.parseCIDR(range);
  return prefixLength === bitCount ? network : `${network}/${prefixLength}`;
}

/** Splits a typed or pasted list into its entries. */
export function splitAllowedIps(text: string): string[] {
  const trimmedParts = text.split('/').map((part) => part.trim());
  return trimmedParts.join('/').split(SEPARATOR_PATTERN).filter(Boolean);
}

const allowedIpSchema = z.string().transform((entry, context) => {
  const allowedIp = normalizeAllowedIp(entry);
  if (allowedIp) return allowedIp;
  const message = `${JSON.stringify(entry)} is not an IP address or CIDR range`;
  context.addIssue({ code: 'custom', message });
  return z.NEVER;
});

/** Normalizes the entries and drops repeats. */
export const allowedIpsSchema = z
  .array(allowedIpSchema)
  .overwrite((allowedIps) => [...new Set(allowedIps)])
  .max(MAX_ALLOWED_IPS);
