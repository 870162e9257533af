import type { AudioClaim, AudioUse } from '@all-one/client';
import type { Services } from '../../platform/services';
import type { SoundName, StopSound } from '../../platform/sounds';
import { logUnexpectedError } from '../../session/log-unexpected-error';

/** Covers the longest tone that ends a call. */
export const END_TONE_DURATION_MS = 2000;

export type AudioServices = Pick<Services, 'audioSession' | 'sounds'>;

export interface AudioState {
  use?: AudioUse;
  soundName?: SoundName;
  /** The sound plays on the call's existing claim, which is released afterwards. */
  isEndTone?: boolean;
}

/** Keeps the audio session and the playing sound equal to the last state that it was given. */
export class CallAudioPlayer {
  private state: AudioState = {};
  private claim: AudioClaim | null = null;
  private stopSound: StopSound | null = null;
  private releaseTimer?: ReturnType<typeof setTimeout>;

  constructor(private readonly services: AudioServices) {}

  setState(state: AudioState): void {
    const { use, soundName, isEndTone } = state;
    const isSameUse = use === this.state.use;
    if (isSameUse && soundName === this.state.soundName) return;
    if (isEndTone && !isSameUse) return this.setState({});

    this.state = state;
    this.stopSound?.();
    this.stopSound = null;
    clearTimeout(this.releaseTimer);
    if (isEndTone) this.releaseTimer = setTimeout(() => this.setState({}), END_TONE_DURATION_MS);
    if (!isSameUse) this.replaceClaim(use);
    this.playWhenReady(state).catch(logUnexpectedError);
  }

  private replaceClaim(use: AudioUse | undefined): void {
    this.claim?.release();
    this.claim = use ? this.services.audioSession.claimAudio(use, () => this.setState({})) : null;
  }

  private async playWhenReady(state: AudioState): Promise<void> {
    await this.claim?.ready;
    if (this.state !== state || !state.soundName) return;
    this.stopSound = this.services.sounds.playSound(state.soundName);
  }
}
