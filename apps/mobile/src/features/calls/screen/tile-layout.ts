import { MAX_CALL_PARTICIPANTS } from '@all-one/protocol';
import { TYPOGRAPHY } from '../../../ui/theme';
import type { Participant } from '../call-participants';

const MAX_AVATAR_SIZE = 88;
const MIN_AVATAR_SIZE = 26;
const MIN_AVATAR_SIZE_WITH_STATUS_LINE = 44;
/** The tile's border and padding, and the gap below its avatar. */
const TILE_SPACING = 22;

export interface TileMetrics {
  avatarSize: number;
  /** Without room for a status line, a tile shows its status as an icon beside the name. */
  hasStatusLine: boolean;
}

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

export function getTileMetrics(tileHeight: number, fontScale: number): TileMetrics {
  const freeHeight = tileHeight - TILE_SPACING - TYPOGRAPHY.headline.lineHeight * fontScale;
  // The avatar and name are centred, so the status line's height is also left free above them.
  const sizeWithStatusLine = freeHeight - 2 * TYPOGRAPHY.footnote.lineHeight * fontScale;
  const hasStatusLine = sizeWithStatusLine >= MIN_AVATAR_SIZE_WITH_STATUS_LINE;
  const avatarSize = hasStatusLine
    ? Math.min(sizeWithStatusLine, MAX_AVATAR_SIZE)
    : Math.max(Math.min(freeHeight, MIN_AVATAR_SIZE_WITH_STATUS_LINE), MIN_AVATAR_SIZE);
  return { avatarSize: Math.floor(avatarSize), hasStatusLine };
}
