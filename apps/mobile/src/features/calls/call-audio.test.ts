import { EventEmitter } from 'node:events';
import { AppState } from 'react-native';
import { createFakeAudio } from '../../../test/fake-audio';
import { ALEX } from '../conversations/conversation.fixtures';
import { startCallAudio } from './call-audio';
import { END_TONE_DURATION_MS } from './call-audio-player';
import { createCall, createCurrentCall, OUTGOING_CALL } from './call.fixtures';

jest.useFakeTimers();

const IDLE_AUDIO_STATE = { activeUse: null, playingSounds: new Set() };

function startAudio(appState = 'active') {
  AppState.currentState = appState;
  const services = createFakeAudio();
  const calls = { getIncomingCall: () => null, getCurrentCall: () => null };
  const events = new EventEmitter();
  const stopAudio = startCallAudio({ calls, events, userId: ALEX.id }, services);

  async function setCalls({ incoming = null, current = null }) {
    Object.assign(calls, { getIncomingCall: () => incoming, getCurrentCall: () => current });
    events.emit('currentCallChanged');
    await jest.advanceTimersByTimeAsync(0);
  }

  return { ...services, setCalls, stopAudio };
}

it('rings for an incoming call', async () => {
  const { audioState, setCalls } = startAudio();

  await setCalls({ incoming: createCall() });

  expect(audioState).toEqual({ activeUse: 'ringtone', playingSounds: new Set(['ringtone']) });
});

it('leaves the ringing to the notification in the background', async () => {
  const { audioState, setCalls } = startAudio('background');

  await setCalls({ incoming: createCall() });

  expect(audioState).toEqual(IDLE_AUDIO_STATE);
});

it('stops ringing and holds the session when the call is answered', async () => {
  const { audioState, setCalls } = startAudio();
  await setCalls({ incoming: createCall() });

  await setCalls({ current: createCurrentCall() });

  expect(audioState).toEqual({ activeUse: 'call', playingSounds: new Set() });
});

it('never starts a ringtone whose call was cancelled before the session was ready', async () => {
  const { sounds, setCalls } = startAudio();

  await Promise.all([setCalls({ incoming: createCall() }), setCalls({})]);

  expect(sounds.playSound).not.toHaveBeenCalled();
});

it.each([
  ['ringback', { call: OUTGOING_CALL }],
  ['reconnecting', { phase: 'reconnecting' }],
  ['busy', { endReason: 'busy' }],
  ['callEnded', { endReason: 'completed' }],
])("plays the %s tone on the call's route", async (soundName, overrides) => {
  const { audioState, setCalls } = startAudio();
  await setCalls({ current: createCurrentCall() });

  await setCalls({ current: createCurrentCall(overrides) });

  expect(audioState).toEqual({ activeUse: 'call', playingSounds: new Set([soundName]) });
});

it('does not claim the session again after the end tone, while the ending is still shown', async () => {
  const { audioState, setCalls } = startAudio();
  const endedCall = createCurrentCall({ endReason: 'busy' });
  await setCalls({ current: createCurrentCall() });
  await setCalls({ current: endedCall });

  await jest.advanceTimersByTimeAsync(END_TONE_DURATION_MS);
  await setCalls({ current: endedCall });

  expect(audioState).toEqual(IDLE_AUDIO_STATE);
});

it('interrupts a recording when a call arrives', async () => {
  const { audioSession, setCalls } = startAudio();
  const onInterrupt = jest.fn();
  audioSession.claimAudio('recording', onInterrupt);

  await setCalls({ incoming: createCall() });

  expect(onInterrupt).toHaveBeenCalled();
});

it('stops ringing at sign-out', async () => {
  const { audioState, setCalls, stopAudio } = startAudio();
  await setCalls({ incoming: createCall() });

  stopAudio();
  await jest.advanceTimersByTimeAsync(0);

  expect(audioState).toEqual(IDLE_AUDIO_STATE);
});
