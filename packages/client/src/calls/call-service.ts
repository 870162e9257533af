import type { CancelTimer } from '@all-one/common';
import { ApiError, type Call } from '@all-one/protocol';
import { MicrophoneDeniedError } from '../errors';
import { runInBackground, type SessionContext } from '../session-context';
import { CallHistory } from './call-history';
import { CallParticipation, type CurrentCall } from './call-participation';
import { type CallTarget, requestLeave } from './call-requests';
import { CallSync } from './call-sync';

/** A user can be rung into one call several times, each with its own deadline. */
function getRingKey({ id, ownParticipation }: Call): string {
  return `${id} ${ownParticipation?.deadlineAt}`;
}

/** Starts, answers and ends calls. A device is in at most one call. */
export class CallService {
  readonly sync: CallSync;
  readonly history: CallHistory;
  private participation: CallParticipation | null = null;
  private incomingCall: Call | null = null;
  /** The rings that the user has answered or declined, which the server may not know yet. */
  private readonly handledRingKeys = new Set<string>();
  private cancelRingTimeout?: CancelTimer;
  private isStopped = false;

  constructor(private readonly context: SessionContext) {
    this.sync = new CallSync(context, (calls) => this.handleCallsChange(calls));
    this.history = new CallHistory(context);
  }

  /** The call that should ring on this device. Changes with `currentCallChanged`. */
  getIncomingCall(): Call | null {
    return this.incomingCall;
  }

  /** An ended call stays here, so that the app can show why it ended, until `dismissEndedCall`. */
  getCurrentCall(): CurrentCall | null {
    return this.participation?.state ?? null;
  }

  isInCall(): boolean {
    return this.participation?.isActive() ?? false;
  }

  /** Calls a conversation, or joins its call. Later failures appear as the call's `endReason`. */
  startCall(conversationId: string): Promise<void> {
    return this.startParticipation({ conversationId, callId: null });
  }

  /** Accepts an incoming call, or joins one in progress. Never starts a new call. */
  joinCall({ id, conversationId }: Call): Promise<void> {
    return this.startParticipation({ conversationId, callId: id });
  }

  /** Stops the ringing at once, even if the request fails. */
  declineCall(callId: string): Promise<void> {
    if (this.incomingCall?.id === callId) this.stopRinging();
    return requestLeave(this.context.api, callId);
  }

  hangUp(): void {
    this.participation?.leave('hung_up');
  }

  setMuted(isMuted: boolean): void {
    this.participation?.setMuted(isMuted);
  }

  async inviteMember(callId: string, userId: string): Promise<void> {
    await this.context.api.sendRequest({
      method: 'POST',
      path: `/v1/calls/${callId}/invitations`,
      body: { userId },
    });
  }

  dismissEndedCall(): void {
    if (this.isInCall()) return;
    this.participation = null;
    this.context.events.emit('currentCallChanged');
  }

  stop(): void {
    this.isStopped = true;
    this.hangUp();
    this.updateIncomingCall();
  }

  /** Rejects, and starts nothing, if the microphone is denied or the device is in a call. */
  private async startParticipation(target: CallTarget): Promise<void> {
    if (this.isInCall()) throw new ApiError('already_in_call', 'This device is in a call');
    const microphone = await this.context.platform.webRtc.openMicrophone();
    if (!microphone) throw new MicrophoneDeniedError('The microphone permission is denied');
    // The permission prompt can stay open for a long time.
    if (this.isInCall() || this.isStopped) return microphone.stop();

    this.participation = new CallParticipation(this.context, this.sync, microphone, target);
    this.participation.start();
    this.stopRinging();
  }

  private stopRinging(): void {
    if (this.incomingCall) this.handledRingKeys.add(getRingKey(this.incomingCall));
    this.updateIncomingCall();
  }

  private handleCallsChange(calls: Call[]): void {
    for (const call of calls) {
      this.participation?.receiveCall(call);
      // The app was restarted during this call, or its hang-up never reached the server.
      const isCurrent =
        this.isInCall() && this.getCurrentCall()?.conversationId === call.conversationId;
      if (call.ownParticipation?.isOnThisDevice && !isCurrent) {
        runInBackground(this.context, requestLeave(this.context.api, call.id));
      }
    }
    this.updateIncomingCall();
    this.context.events.emit('callsChanged');
  }

  /** Returns how much longer `call` rings on this device: zero or less if it does not. */
  private getRemainingRingMs(call: Call): number {
    const { state, isSilenced, deadlineAt } = call.ownParticipation ?? {};
    if (state !== 'ringing' || isSilenced || !deadlineAt) return 0;
    if (this.handledRingKeys.has(getRingKey(call))) return 0;
    return Math.ceil(Date.parse(deadlineAt) - this.context.serverClock.now());
  }

  private updateIncomingCall(): void {
    const calls = this.isInCall() || this.isStopped ? [] : this.sync.getActiveCalls();
    this.incomingCall = calls.find((call) => this.getRemainingRingMs(call) > 0) ?? null;

    // The timer stops the ringing even if the connection is lost meanwhile.
    this.cancelRingTimeout?.();
    if (this.incomingCall) {
      const remainingMs = this.getRemainingRingMs(this.incomingCall);
      this.cancelRingTimeout = this.context.clock.startTimer(remainingMs, () =>
        this.updateIncomingCall(),
      );
    }
    this.context.events.emit('currentCallChanged');
  }
}
