import type { SceneName } from './sample-images';
import { ALEX, ELENA, JONAS, LEO, MAYA, OMAR, PRIYA, SAM, type SampleUser } from './sample-users';

const DAY_MINUTES = 24 * 60;

export interface SampleMessage {
  sender: SampleUser;
  minutesAgo: number;
  body?: string;
  scene?: SceneName;
  isVoice?: boolean;
  isReplyToPrevious?: boolean;
}

interface SampleCall {
  caller: SampleUser;
  minutesAgo: number;
  /** Null if nobody answered. */
  durationSeconds: number | null;
}

export interface SampleConversation {
  /** Only a group has a title. */
  title?: string;
  creator: SampleUser;
  invitees: [SampleUser, ...SampleUser[]];
  calls?: SampleCall[];
  /** Each member has read the messages up to their own last one. */
  messages: SampleMessage[];
}

export const SAMPLE_CONVERSATIONS: SampleConversation[] = [
  {
    creator: MAYA,
    invitees: [ALEX],
    calls: [
      { caller: ALEX, minutesAgo: DAY_MINUTES + 45, durationSeconds: null },
      { caller: MAYA, minutesAgo: DAY_MINUTES - 5, durationSeconds: 727 },
    ],
    messages: [
      { sender: ALEX, minutesAgo: DAY_MINUTES + 40, body: 'Did you make it up before dark?' },
      { sender: MAYA, minutesAgo: DAY_MINUTES, body: 'Just about. The last bit was all ice' },
      { sender: MAYA, minutesAgo: 21, scene: 'sunset', body: 'The view from the cabin' },
      { sender: MAYA, minutesAgo: 20, body: 'Can you send me the code for the shed?' },
      {
        sender: ALEX,
        minutesAgo: 6,
        body: 'It’s 4821, then the star key',
        isReplyToPrevious: true,
      },
      { sender: MAYA, minutesAgo: 3, body: 'Thanks! See you at the gate' },
    ],
  },
  {
    title: 'Trail crew',
    creator: ALEX,
    invitees: [MAYA, JONAS, PRIYA, OMAR],
    calls: [{ caller: ALEX, minutesAgo: 80, durationSeconds: 384 }],
    messages: [
      {
        sender: ALEX,
        minutesAgo: 95,
        body: 'Leaving the car park now. Who is already on the trail?',
      },
      { sender: JONAS, minutesAgo: 90, body: 'Halfway up with Priya' },
      {
        sender: PRIYA,
        minutesAgo: 12,
        body: 'North path is closed at the bridge. Taking the ridge instead.',
      },
      { sender: OMAR, minutesAgo: 9, scene: 'morning' },
      { sender: PRIYA, minutesAgo: 1, body: 'Ten minutes out 👍' },
    ],
  },
  {
    creator: JONAS,
    invitees: [ALEX],
    calls: [{ caller: JONAS, minutesAgo: 175, durationSeconds: null }],
    messages: [
      {
        sender: JONAS,
        minutesAgo: 170,
        body: 'Here’s the route: https://example.com/trails/ridge-loop',
      },
      { sender: JONAS, minutesAgo: 169, body: '14 km, two huts, one very good cinnamon bun' },
      { sender: ALEX, minutesAgo: 160, body: 'You had me at the bun' },
    ],
  },
  {
    creator: ALEX,
    invitees: [PRIYA],
    calls: [{ caller: ALEX, minutesAgo: 3 * DAY_MINUTES, durationSeconds: 96 }],
    messages: [
      { sender: PRIYA, minutesAgo: DAY_MINUTES + 15, body: 'Could I borrow your spare headlamp?' },
      { sender: ALEX, minutesAgo: DAY_MINUTES + 5, body: 'Of course, I’ll bring it tomorrow' },
      { sender: PRIYA, minutesAgo: DAY_MINUTES + 3, body: 'If we get split up, listen for this' },
      { sender: PRIYA, minutesAgo: DAY_MINUTES + 2, isVoice: true },
    ],
  },
  {
    title: 'Book club',
    creator: ELENA,
    invitees: [ALEX, MAYA, SAM],
    messages: [
      {
        sender: ALEX,
        minutesAgo: 3 * DAY_MINUTES + 30,
        body: 'No spoilers, I’m only on chapter six',
      },
      { sender: SAM, minutesAgo: 3 * DAY_MINUTES + 10, body: 'Thursday at mine? I’ll bake' },
      {
        sender: ELENA,
        minutesAgo: 3 * DAY_MINUTES,
        body: 'Chapter nine changed my mind about the whole book',
      },
    ],
  },
  {
    creator: SAM,
    invitees: [ALEX],
    messages: [
      {
        sender: SAM,
        minutesAgo: 4 * DAY_MINUTES + 20,
        body: 'Your bike is ready. New chain and brake pads',
      },
      {
        sender: ALEX,
        minutesAgo: 4 * DAY_MINUTES,
        body: 'You’re a hero. I’ll pick it up on Saturday',
      },
    ],
  },
  {
    creator: LEO,
    invitees: [ALEX],
    messages: [
      {
        sender: LEO,
        minutesAgo: 2 * DAY_MINUTES,
        body: 'Hi! Sam gave me your number. Room for one more on the next hike?',
      },
    ],
  },
];
