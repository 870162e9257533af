import { ApiError } from './errors';

/** Increase it with a change that makes an earlier app unusable. The server then refuses that app. */
export const PROTOCOL_VERSION = 1;

export const PROTOCOL_VERSION_HEADER = 'x-protocol-version';

/** Throws `app_outdated` for an earlier version. A client that names no version is not checked. */
export function assertProtocolVersion(version: number | undefined): void {
  if (version === undefined || version >= PROTOCOL_VERSION) return;
  const message = `protocolVersion=${version} is too old; the server requires ${PROTOCOL_VERSION}`;
  throw new ApiError('app_outdated', message);
}
