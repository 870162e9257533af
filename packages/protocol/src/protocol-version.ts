import { ApiError } from './errors';

/** The version that this code speaks. Increase it with a change that an earlier app cannot follow. */
export const PROTOCOL_VERSION = 1;

export const PROTOCOL_VERSION_HEADER = 'x-protocol-version';

/** Throws `app_outdated` for an earlier version. A client that names no version is not checked. */
export function assertProtocolVersion(version: number | undefined): void {
  if (version === undefined || version >= PROTOCOL_VERSION) return;
  const message = `protocolVersion=${version} is too old; the server requires ${PROTOCOL_VERSION}`;
  throw new ApiError('app_outdated', message);
}
