import { StartupError } from '@all-one/node-service';
import { IceUdpMuxListener } from 'node-datachannel';
import type { Config } from '../config';

/**
 * Opens the socket that all peer connections share, and returns a function that closes it.
 * Otherwise the first join would open it, and node-datachannel ends the process if that fails.
 */
export function bindUdpPort({ MEDIA_UDP_HOST, MEDIA_UDP_PORT }: Config): () => void {
  try {
    const listener = new IceUdpMuxListener(MEDIA_UDP_PORT, MEDIA_UDP_HOST);
    return () => listener.stop();
  } catch {
    throw new StartupError(
      `Cannot listen on UDP port ${MEDIA_UDP_PORT} of ${MEDIA_UDP_HOST ?? 'all interfaces'}. ` +
        'Stop the program that uses it, or set MEDIA_UDP_PORT or MEDIA_UDP_HOST.',
    );
  }
}
