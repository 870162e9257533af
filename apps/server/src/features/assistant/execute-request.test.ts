import { ASSISTANT_PROFILE } from '@all-one/protocol';
import {
  attachFakeAmazon,
  createTestThread,
  TIME_ANSWER_PATTERN,
} from '@all-one/test-support/test-assistant';
import { generateTone } from '@all-one/test-support/test-audio';
import { startTestServer } from '@all-one/test-support/test-server';
import { ALL_FORMATS, BufferSource, Input } from 'mediabunny';
import { afterAll, describe, expect, it } from 'vitest';
import { EXPECT_SPEECH_TIMEOUT_MS } from '../../../../../dev/fakes/amazon/fake-alexa-device';
import { synthesizeSamples } from '../../../../../dev/fakes/amazon/speech-samples';
import { FOLLOW_UP_EXTENSION_MS } from './alexa/alexa-client';

const FALLBACK_PATTERN = /^I'm a fake Alexa/;

const server = await startTestServer();
const amazon = await attachFakeAmazon(server);
afterAll(() => Promise.all([server.stop(), amazon.stop()]));

/** Returns a quiet recording at 48 kHz that starts with silence. */
async function recordQuestion(text: string) {
  const samples = [...new Float32Array(3333), ...(await synthesizeSamples(text))];
  return Float32Array.from(samples.flatMap((sample) => Array(3).fill(sample / 4)));
}

it('answers text with audio and a transcript', async () => {
  const thread = await createTestThread(server, amazon);

  const reply = await thread.askQuestion('what time is it');

  expect(reply).toMatchObject({ kind: 'voice', body: expect.stringMatching(TIME_ANSWER_PATTERN) });
  expect(reply.attachment.durationMs).toBeGreaterThan(1000);
});

it("serves a reply's audio as MP3", async () => {
  const thread = await createTestThread(server, amazon);
  const { attachment } = await thread.askQuestion();

  const file = await thread.user.callApi('GET', `/v1/attachments/${attachment.id}`);

  const input = new Input({ formats: ALL_FORMATS, source: new BufferSource(file) });
  expect(await input.getMimeType()).toBe('audio/mpeg');
  expect(attachment.format).toBe('mp3');
});

it.each([
  ['  WHAT  Time is it?! 🙂', TIME_ANSWER_PATTERN],
  ['what’s the date, today', /^Today is \w+day, /],
  ['what day is it', FALLBACK_PATTERN],
  ['-o /etc/speech.wav', FALLBACK_PATTERN],
])('answers %j', async (text, expected) => {
  const thread = await createTestThread(server, amazon);

  expect((await thread.askQuestion(text)).body).toMatch(expected);
});

it('answers speech', async () => {
  const thread = await createTestThread(server, amazon);

  await thread.sendSpeech(await recordQuestion('what time is it'), 48_000);

  const [reply] = await thread.waitForResponses();
  expect(reply.body).toMatch(TIME_ANSWER_PATTERN);
});

it('keeps only the playable copy of a spoken request', async () => {
  const thread = await createTestThread(server, amazon);

  const { attachment } = await thread.sendSpeech(generateTone(1000));
  await thread.waitForEvent('Recognize');

  const fileNames = await server.listStoredFileNames();
  expect(fileNames.filter((name) => name.startsWith(attachment.id))).toEqual([
    `${attachment.id}-full`,
  ]);
});

it('reports that Alexa did not answer silence', async () => {
  const thread = await createTestThread(server, amazon);

  const { id } = await thread.sendSpeech(new Float32Array(16_000));

  const [{ systemEvent }] = await thread.waitForResponses();
  expect(systemEvent).toEqual({ type: 'assistant_failed', reason: 'no_answer', requestId: id });
});

it('stores one reply per Speak directive, in order', async () => {
  const thread = await createTestThread(server, amazon);

  await thread.sendText('Tell me a joke');

  expect(await thread.waitForResponses(2)).toMatchObject([
    { body: 'Why did the phone need glasses?' },
    { body: 'It had lost all its contacts.' },
  ]);
});

it('marks an answered request as read', async () => {
  const thread = await createTestThread(server, amazon);

  const { sequence } = await thread.sendText();
  await thread.waitForResponses();

  const { members } = await thread.user.getConversation(thread.conversationId);
  expect(members[1]).toMatchObject({ id: ASSISTANT_PROFILE.id, lastReadSequence: sequence });
});

it("names Alexa in a reply's notification", async () => {
  const thread = await createTestThread(server, amazon);

  const { body } = await thread.askQuestion();

  expect(await thread.user.listEvents('push')).toMatchObject([
    { payload: { title: 'Alexa', body } },
  ]);
});

describe('a follow-up question', () => {
  async function startFollowUp() {
    const thread = await createTestThread(server, amazon);
    await thread.askQuestion('Flip a coin');
    await thread.waitUntilIdle();
    return thread;
  }

  it('takes the next request as its answer', async () => {
    const thread = await startFollowUp();

    expect((await thread.askQuestion('tails')).body).toMatch(
      /^(Tails\. You win|Heads\. Better luck)/,
    );
  });

  it('applies to one request only', async () => {
    const thread = await startFollowUp();
    await thread.askQuestion('heads');

    expect((await thread.askQuestion('heads')).body).toMatch(FALLBACK_PATTERN);
  });

  it('is reported as timed out if the user does not answer', async () => {
    const thread = await startFollowUp();

    server.advanceTime(EXPECT_SPEECH_TIMEOUT_MS + FOLLOW_UP_EXTENSION_MS);

    await expect.poll(() => thread.listEventNames().at(-1)).toBe('ExpectSpeechTimedOut');
  });
});
