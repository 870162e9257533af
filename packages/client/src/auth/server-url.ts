const SCHEME_PATTERN = /^[a-z][a-z\d+.-]*:\/\//i;

/**
 * Returns the base URL for a server address as a user types it, or null if it is not one.
 * An address without a scheme uses HTTPS.
 */
export function parseServerUrl(input: string): string | null {
  const address = input.trim();
  // Chromium's URL parser escapes white space in a host name instead of refusing it.
  if (/\s/.test(address)) return null;
  try {
    const url = new URL(SCHEME_PATTERN.test(address) ? address : `https://${address}`);
    const isHttp = url.protocol === 'https:' || url.protocol === 'http:';
    if (!isHttp || url.username !== '') return null;
    return url.origin.toLowerCase() + url.pathname.replace(/\/+$/, '');
  } catch {
    return null;
  }
}
