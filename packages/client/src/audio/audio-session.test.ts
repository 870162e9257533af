import { expect, it, vi } from 'vitest';
import { AudioSession } from './audio-session';

function createSession() {
  const operations = [];
  const driver = {
    activate: vi.fn(async (use) => void operations.push(`activate ${use}`)),
    deactivate: vi.fn(async (use) => void operations.push(`deactivate ${use}`)),
  };
  return { session: new AudioSession(driver), driver, operations };
}

it.each([
  ['call', 'playback'],
  ['call', 'pushToTalk'],
  ['call', 'ringtone'],
  ['ringtone', 'recording'],
  ['pushToTalk', 'playback'],
  ['playback', 'playback'],
])('lets %s interrupt %s', (use, previousUse) => {
  const { session } = createSession();
  const onInterrupt = vi.fn();
  session.claimAudio(previousUse, onInterrupt);

  session.claimAudio(use, vi.fn());

  expect(onInterrupt).toHaveBeenCalledTimes(1);
});

it.each(['playback', 'pushToTalk', 'recording'])('refuses %s during a call', (use) => {
  const { session } = createSession();
  session.claimAudio('call', vi.fn());

  expect(session.claimAudio(use, vi.fn())).toBeNull();
});

it('grants playback after a call has released the session', async () => {
  const { session } = createSession();
  session.claimAudio('call', vi.fn()).release();

  expect(await session.claimAudio('playback', vi.fn()).ready).toBe(true);
});

it('deactivates the interrupted use before it activates the next', async () => {
  const { session, operations } = createSession();
  session.claimAudio('pushToTalk', vi.fn());

  await session.claimAudio('call', vi.fn()).ready;

  expect(operations).toEqual(['activate pushToTalk', 'deactivate pushToTalk', 'activate call']);
});

it('keeps a call active when an interrupted claim is released late', () => {
  const { session } = createSession();
  const playback = session.claimAudio('playback', vi.fn());
  session.claimAudio('call', vi.fn());

  playback.release();

  expect(session.claimAudio('playback', vi.fn())).toBeNull();
});

it('reports a claim that was interrupted before it became ready', async () => {
  const { session } = createSession();
  const playback = session.claimAudio('playback', vi.fn());

  session.claimAudio('call', vi.fn());

  expect(await playback.ready).toBe(false);
});

it('activates the next claim after the system has refused one', async () => {
  const { session, driver } = createSession();
  driver.activate.mockRejectedValueOnce(new Error('Insufficient priority'));
  await expect(session.claimAudio('playback', vi.fn()).ready).rejects.toThrow('priority');

  expect(await session.claimAudio('call', vi.fn()).ready).toBe(true);
});
