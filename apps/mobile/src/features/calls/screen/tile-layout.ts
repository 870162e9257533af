import { MAX_CALL_PARTICIPANTS } from '@all-one/protocol';
import type { Participant } from '../call-participants';

interface TileLayout {
  rows: Participant[][];
  /** Those who are being rung and have no tile. A large group rings more than can join. */
  hiddenCount: number;
}

export function getTileLayout(participants: Participant[]): TileLayout {
  const hiddenCount = Math.max(participants.length - MAX_CALL_PARTICIPANTS, 0);
  const invitees = participants.filter(({ status }) => status === 'ringing');
  const hiddenInvitees = invitees.slice(invitees.length - hiddenCount);
  const tiles = participants.filter((participant) => !hiddenInvitees.includes(participant));

  const columnCount = tiles.length > 2 ? 2 : 1;
  const rows = Array.from({ length: Math.ceil(tiles.length / columnCount) }, (_, rowIndex) =>
    tiles.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );
  return { rows, hiddenCount };
}
