import { formatServerAddress } from '../../session/server-address';

/** Explains why a link or QR code for `linkServerUrl` cannot be used on `ownServerUrl`. */
export function getOtherServerMessage(linkServerUrl: string, ownServerUrl: string): string {
  const linkAddress = formatServerAddress(linkServerUrl);
  const ownAddress = formatServerAddress(ownServerUrl);
  return `This person uses ${linkAddress}, and you use ${ownAddress}. The same number here would be someone else.`;
}
