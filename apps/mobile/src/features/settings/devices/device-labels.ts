import { ACCESS_TOKEN_TTL_MS, type Device } from '@all-one/protocol';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';

export function getDeviceName(device: Device): string {
  return device.name || 'Unnamed device';
}

export function formatDeviceActivity({ isCurrent, lastActiveAt }: Device, nowMs: number): string {
  if (isCurrent) return 'Active now';
  // The server updates lastActiveAt only when the device renews its access token.
  if (nowMs - Date.parse(lastActiveAt) <= ACCESS_TOKEN_TTL_MS) return 'Active recently';
  return `Active ${formatDistanceStrict(lastActiveAt, nowMs, { addSuffix: true })}`;
}

export function formatSignInDate({ createdAt }: Device): string {
  return `Signed in ${new Date(createdAt).toLocaleDateString(undefined, { dateStyle: 'medium' })}`;
}
