import { createHmac } from 'node:crypto';
import { addMilliseconds, signToken } from '@all-one/node-service';
import {
  ApiError,
  DAY_MS,
  type IceServer,
  MINUTE_MS,
  type ParticipantIdentity,
  type RoomAccess,
  type RoomDescriptor,
  type RoomTokenClaims,
  SECOND_MS,
} from '@all-one/protocol';
import { sql } from 'kysely';
import type { Caller } from '../../infrastructure/caller';
import type { Database } from '../../infrastructure/database/database';
import type { MediaSettings, ServerContext } from '../../infrastructure/server-context';

export const ROOM_TOKEN_TTL_MS = MINUTE_MS;
/** A TURN server checks the credential again at each refresh, so it must outlast a call. */
const TURN_CREDENTIAL_TTL_MS = DAY_MS;

export function getMediaSettings({ media }: ServerContext): MediaSettings {
  if (!media) throw new ApiError('media_not_configured', 'The server has no MEDIA_SECRET');
  return media;
}

/** Creates a time-limited credential for coturn's `use-auth-secret` mode. */
function createIceServers({ turn }: MediaSettings, userId: string, now: Date): IceServer[] {
  if (!turn) return [];
  const username = `${Math.floor((now.getTime() + TURN_CREDENTIAL_TTL_MS) / SECOND_MS)}:${userId}`;
  const credential = createHmac('sha1', turn.secret).update(username).digest('base64');
  return [{ urls: turn.urls, username, credential }];
}

async function findMediaServerUrl(database: Database, roomId: string): Promise<string | undefined> {
  const row = await database
    .selectFrom('rooms')
    .innerJoin('mediaServers', 'mediaServers.id', 'rooms.mediaServerId')
    .select('url')
    .where('rooms.id', '=', roomId)
    .executeTakeFirst();
  return row?.url;
}

/** Assigns a media server at random, unless a concurrent request has, and returns its URL. */
async function assignMediaServer(database: Database, room: RoomDescriptor): Promise<string> {
  await sql`
    INSERT INTO rooms (id, conversation_id, media_server_id)
    SELECT ${room.id}, ${room.conversationId}, id FROM media_servers
    ORDER BY random() LIMIT 1 FOR KEY SHARE
    ON CONFLICT DO NOTHING
  `.execute(database);

  const url = await findMediaServerUrl(database, room.id);
  if (!url) throw new ApiError('media_unavailable', 'No media server is running');
  return url;
}

export function getDeviceIdentity({ userId, deviceId }: Caller): ParticipantIdentity {
  return { userId, participantId: deviceId };
}

/** The caller checks access first. `database` can be its transaction, which a failure rolls back. */
export async function createRoomAccess(
  context: ServerContext,
  database: Database,
  room: RoomDescriptor,
  identity: ParticipantIdentity,
): Promise<RoomAccess> {
  const media = getMediaSettings(context);
  const now = context.clock.now();
  const claims: RoomTokenClaims = { room, ...identity };
  return {
    mode: room.mode,
    url: (await findMediaServerUrl(database, room.id)) ?? (await assignMediaServer(database, room)),
    token: await signToken(claims, media.keys.roomToken, addMilliseconds(now, ROOM_TOKEN_TTL_MS)),
    iceServers: createIceServers(media, identity.userId, now),
  };
}
