/**
 * What can hold the device's audio, from the lowest priority to the highest. `pushToTalk` and
 * `call` are WebRTC; `playback` and `recording` are files.
 */
const AUDIO_USES = ['playback', 'pushToTalk', 'recording', 'ringtone', 'call'] as const;

export type AudioUse = (typeof AUDIO_USES)[number];

/** Configures the device. Calls never overlap, and each `deactivate` follows its `activate`. */
export interface AudioDriver {
  activate(use: AudioUse): Promise<void>;
  deactivate(use: AudioUse): Promise<void>;
}

export interface AudioClaim {
  /**
   * Resolves when the device is configured: with true, or with false if the claim has ended
   * meanwhile. Rejects if the system refuses, as during a cellular call.
   */
  ready: Promise<boolean>;
  /** Does nothing if the claim has already ended. */
  release(): void;
}

interface ClaimHolder {
  use: AudioUse;
  onInterrupt: () => void;
}

/** The only owner of the device's audio configuration. It has at most one claim at a time. */
export class AudioSession {
  private holder: ClaimHolder | null = null;
  private lastOperation: Promise<void> = Promise.resolve();

  constructor(private readonly driver: AudioDriver) {}

  /**
   * Returns null while a use of higher priority holds the session. Otherwise ends the current
   * claim, whose `onInterrupt` must stop its audio.
   */
  claimAudio(use: AudioUse, onInterrupt: () => void): AudioClaim | null {
    const previousHolder = this.holder;
    if (previousHolder) {
      if (AUDIO_USES.indexOf(previousHolder.use) > AUDIO_USES.indexOf(use)) return null;
      previousHolder.onInterrupt();
      this.releaseClaim(previousHolder);
    }

    const holder = { use, onInterrupt };
    this.holder = holder;
    const activation = this.enqueueOperation(() => this.driver.activate(use));
    return {
      ready: activation.then(() => this.holder === holder),
      release: () => this.releaseClaim(holder),
    };
  }

  private releaseClaim(holder: ClaimHolder): void {
    if (this.holder !== holder) return;
    this.holder = null;
    this.enqueueOperation(() => this.driver.deactivate(holder.use)).catch(console.warn);
  }

  private enqueueOperation(operation: () => Promise<void>): Promise<void> {
    this.lastOperation = this.lastOperation.then(operation, operation);
    return this.lastOperation;
  }
}
