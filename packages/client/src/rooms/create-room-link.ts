import { RoomLink, type RoomLinkOptions } from '@all-one/room-client';
import { SessionClosedError } from '../errors';
import type { SessionContext } from '../session-context';

export function createRoomLink(
  { clock, platform, events }: SessionContext,
  options: RoomLinkOptions,
): RoomLink {
  return new RoomLink(
    {
      clock,
      network: platform.network,
      webRtc: platform.webRtc,
      subscribeToNetworkChanges: (listener) => platform.network.subscribe(listener),
      onUnexpectedError(error) {
        if (!(error instanceof SessionClosedError)) events.emit('backgroundError', error);
      },
    },
    options,
  );
}
