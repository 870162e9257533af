import { addMilliseconds } from '@all-one/node-service';
import { SECOND_MS } from '@all-one/protocol';
import { advanceCall } from '@all-one/server/features/calls/advance-call';
import { saveParticipant } from '@all-one/server/features/calls/call-repository';
import { listMemberIds } from '@all-one/server/features/memberships/membership-repository';
import type { ServerContext } from '@all-one/server/infrastructure/server-context';

/** Stores a call's last moment, and lets the server's state machine end it. Needs no media server. */
export async function loadSampleCall(
  { clock, database }: ServerContext,
  conversationId: string,
  initiatorId: string,
  durationSeconds: number | null,
): Promise<void> {
  const createdAt = clock.now();
  const isAnswered = durationSeconds !== null;
  await database.transaction().execute(async (transaction) => {
    const call = await transaction
      .insertInto('calls')
      .values({
        conversationId,
        initiatorId,
        createdAt,
        state: isAnswered ? 'live' : 'ringing',
        answeredAt: isAnswered ? createdAt : null,
      })
      .returningAll()
      .executeTakeFirstOrThrow();

    for (const userId of await listMemberIds(transaction, conversationId)) {
      const unansweredState = userId === initiatorId ? 'joined' : 'missed';
      await saveParticipant(transaction, {
        callId: call.id,
        userId,
        inviterId: initiatorId,
        state: isAnswered ? 'left' : unansweredState,
        deviceId: null,
        deadlineAt: null,
        hasEnteredRoom: true,
        isSilenced: false,
        isHidden: false,
      });
    }
    await advanceCall(
      transaction,
      call,
      addMilliseconds(createdAt, (durationSeconds ?? 0) * SECOND_MS),
    );
  });
}
