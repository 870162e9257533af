import busy from '../../assets/sounds/busy.m4a';
import callEnded from '../../assets/sounds/call-ended.m4a';
import reconnecting from '../../assets/sounds/reconnecting.m4a';
import ringback from '../../assets/sounds/ringback.m4a';
import ringtone from '../../assets/sounds/ringtone.m4a';
import talkReady from '../../assets/sounds/talk-ready.m4a';

export const SOUNDS = {
  busy: { source: busy, isLooping: false },
  callEnded: { source: callEnded, isLooping: false },
  reconnecting: { source: reconnecting, isLooping: true },
  ringback: { source: ringback, isLooping: true },
  ringtone: { source: ringtone, isLooping: true },
  talkReady: { source: talkReady, isLooping: false },
};

export type SoundName = keyof typeof SOUNDS;

/** Does nothing if the sound has already ended. */
export type StopSound = () => void;

export interface Sounds {
  /** Requires a claim on the audio session, which sets the route. `ringtone` also vibrates. */
  playSound(name: SoundName): StopSound;
}
