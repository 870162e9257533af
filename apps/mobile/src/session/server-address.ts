/** The inverse of `parseServerUrl`. `http://` stays visible, because it is not encrypted. */
export function formatServerAddress(serverUrl: string): string {
  return serverUrl.replace(/^https:\/\//, '');
}
