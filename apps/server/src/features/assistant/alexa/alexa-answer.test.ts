import { expect, it } from 'vitest';
import { readAnswer } from './alexa-answer';

function createDirectivePart(
  namespace: string,
  name: string,
  payload: object,
  dialogRequestId = 'dialog',
) {
  const directive = { header: { namespace, name, dialogRequestId }, payload };
  return { contentType: 'application/json', content: Buffer.from(JSON.stringify({ directive })) };
}

function createSpeakPart(contentId: string, dialogRequestId?: string) {
  const payload = { url: `cid:${contentId}`, token: contentId };
  return createDirectivePart('SpeechSynthesizer', 'Speak', payload, dialogRequestId);
}

function createAudioPart(contentId: string) {
  return { contentType: 'application/octet-stream', contentId, content: Buffer.from(contentId) };
}

it('matches audio by its id, not by its position', () => {
  const parts = [
    createAudioPart('b'),
    createSpeakPart('a'),
    createSpeakPart('b'),
    createAudioPart('a'),
  ];

  const { speeches } = readAnswer(parts, 'dialog');

  expect(speeches.map(({ mp3 }) => mp3.toString())).toEqual(['a', 'b']);
});

it('accepts a Speak directive without a caption', () => {
  const { speeches } = readAnswer([createSpeakPart('a'), createAudioPart('a')], 'dialog');

  expect(speeches).toMatchObject([{ transcript: null }]);
});

it.each([
  ['an unknown directive', createDirectivePart('Alerts', 'SetAlert', {})],
  ['a directive of another dialog', createSpeakPart('a', 'earlier')],
  ['a part that is not valid JSON', { contentType: 'application/json', content: Buffer.from('{') }],
])('ignores %s', (_name, part) => {
  expect(readAnswer([part], 'dialog')).toEqual({ speeches: [] });
});

it('reads an ExpectSpeech directive without an initiator', () => {
  const payload = { timeoutInMilliseconds: 8000 };

  const answer = readAnswer(
    [createDirectivePart('SpeechRecognizer', 'ExpectSpeech', payload)],
    'dialog',
  );

  expect(answer.expectedSpeech).toEqual(payload);
});

it('refuses a Speak directive without its audio', () => {
  expect(() => readAnswer([createSpeakPart('a')], 'dialog')).toThrow('lacks the audio');
});
