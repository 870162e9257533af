import {
  type CallParticipant,
  formatSipCallNotification,
  type PushPayload,
} from '@all-one/protocol';
import {
  type Database,
  matchAnyId,
  type Transaction,
} from '../../infrastructure/database/database';
import type { QueuedPush } from '../../infrastructure/jobs';
import type { AlertPush } from '../../infrastructure/push-provider';
import type { ServerContext } from '../../infrastructure/server-context';
import { formatTitleAndBody, publishPushFrames } from '../push/push-payloads';
import { queueDevicePushes } from '../push/push-queue';
import type { ParticipantRow } from './call-repository';
import { SIP_CALLER_JSON } from './sip-caller';

const STATE_TEXTS: Record<CallParticipant['state'], string> = {
  ringing: 'Incoming call',
  missed: 'Missed call',
  busy: 'Missed call',
  declined: 'Call declined',
  joined: 'Call answered',
  left: 'Call answered',
};

interface Ring extends Pick<ParticipantRow, 'state' | 'deadlineAt'> {
  payload: PushPayload;
}

/** Describes the call to each of `userIds` for whom it is neither silenced nor hidden. */
async function listRings(database: Database, callId: string, userIds: string[]): Promise<Ring[]> {
  const rows = await database
    .selectFrom('callParticipants')
    .innerJoin('calls', 'calls.id', 'callId')
    .leftJoin('conversations', 'conversations.id', 'conversationId')
    .innerJoin('users', 'users.id', 'inviterId')
    .select(['userId', 'conversationId', 'callParticipants.state', 'deadlineAt'])
    .select(['displayName as senderName', 'title as groupTitle', SIP_CALLER_JSON])
    .where('callId', '=', callId)
    .where('userId', '=', matchAnyId(userIds))
    .where('isSilenced', '=', false)
    .where('isHidden', '=', false)
    .execute();
  return rows.map(({ userId, conversationId, state, deadlineAt, sipCaller, ...names }) => ({
    state,
    deadlineAt,
    payload: {
      to: userId,
      ...(sipCaller
        ? formatSipCallNotification(sipCaller, STATE_TEXTS[state])
        : formatTitleAndBody(names, STATE_TEXTS[state])),
      data: { type: 'call', id: callId, conversationId: conversationId ?? undefined },
    },
  }));
}

/** Pushes the call to the sockets and phones of those of `userIds` for whom it rings. */
export async function pushRingStart(
  transaction: Transaction,
  callId: string,
  userIds: string[],
): Promise<void> {
  const rings = await listRings(transaction, callId, userIds);
  const payloads = rings.filter(({ state }) => state === 'ringing').map(({ payload }) => payload);
  await publishPushFrames(transaction, payloads);
  const recipientIds = payloads.map((payload) => payload.to);
  await queueDevicePushes(transaction, { reason: 'callRinging', subjectId: callId }, recipientIds);
}

/** Replaces "Incoming call" with how the ring ended. Takes the participant before the change. */
export async function pushRingEnd(
  transaction: Transaction,
  { callId, userId, state, isSilenced, isHidden }: ParticipantRow,
  answeringDeviceId?: string,
): Promise<void> {
  if (state !== 'ringing' || isSilenced || isHidden) return;
  const push = { reason: 'callRingEnded', subjectId: callId } as const;
  await queueDevicePushes(transaction, push, [userId], answeringDeviceId);
}

/** Returns null if the ring has since ended or started again, which queues its own push. */
export async function buildCallPush(
  { clock, database }: ServerContext,
  { reason, subjectId }: QueuedPush,
  userId: string,
): Promise<AlertPush | null> {
  const [ring] = await listRings(database, subjectId, [userId]);
  if (!ring) return null;
  const push = { type: 'alert', payload: ring.payload, collapseId: subjectId } as const;

  if (ring.state !== 'ringing') {
    return reason === 'callRingEnded' ? { ...push, isPassive: true, expiresAt: null } : null;
  }
  const isCurrent = reason === 'callRinging' && ring.deadlineAt && ring.deadlineAt > clock.now();
  return isCurrent ? { ...push, isPassive: false, expiresAt: ring.deadlineAt } : null;
}
