import { randomInt } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { SUGGESTED_ASSISTANT_QUESTIONS } from '@all-one/protocol';
import { recognizePhrase } from './recognize-phrase';

const COIN_SIDES = ['Heads', 'Tails'] as const;
/** The client must echo this in its next Recognize, or the follow-up is not understood. */
const COIN_INITIATOR = { type: 'PRESS_AND_HOLD', payload: { token: 'coin-toss' } };
const FALLBACK_SENTENCE =
  "I'm a fake Alexa for development. I can tell you the time, the date or a joke, or flip a coin.";

export const KNOWN_PHRASES = [...SUGGESTED_ASSISTANT_QUESTIONS, ...COIN_SIDES];

export interface FakeAnswer {
  /** Each becomes one Speak directive. */
  sentences: string[];
  /** Set if the answer is a follow-up question. */
  followUpInitiator?: object;
}

function answerQuestion(
  question: (typeof SUGGESTED_ASSISTANT_QUESTIONS)[number] | null,
): FakeAnswer {
  const now = new Date();
  switch (question) {
    case 'What time is it?':
      return { sentences: [`It's ${now.toLocaleTimeString('en-US', { timeStyle: 'short' })}.`] };
    case "What's the date today?":
      return { sentences: [`Today is ${now.toLocaleDateString('en-US', { dateStyle: 'full' })}.`] };
    case 'Tell me a joke':
      return { sentences: ['Why did the phone need glasses?', 'It had lost all its contacts.'] };
    case 'Flip a coin':
      return { sentences: ['Heads or tails?'], followUpInitiator: COIN_INITIATOR };
    case null:
      return { sentences: [FALLBACK_SENTENCE] };
  }
}

function tossCoin(guess: string): FakeAnswer {
  const side = COIN_SIDES[randomInt(COIN_SIDES.length)];
  return { sentences: [`${side}. ${side === guess ? 'You win!' : 'Better luck next time.'}`] };
}

/** Uses only what Amazon would get: the audio, and the initiator that the client echoes. */
export async function answerSpeech(audio: Buffer, initiator: unknown): Promise<FakeAnswer> {
  const isFollowUp = isDeepStrictEqual(initiator, COIN_INITIATOR);
  const guess = isFollowUp && (await recognizePhrase(audio, COIN_SIDES));
  if (guess) return tossCoin(guess);
  return answerQuestion(await recognizePhrase(audio, SUGGESTED_ASSISTANT_QUESTIONS));
}
