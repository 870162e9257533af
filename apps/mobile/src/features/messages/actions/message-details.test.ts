import {
  ALEX,
  createLocalMessage,
  createMember,
  MAYA,
  OMAR,
  PRIYA,
  TRAIL_CREW,
} from '../../conversations/conversation.fixtures';
import { listPeopleSections } from './message-details';

const GROUP = {
  ...TRAIL_CREW,
  members: [
    createMember(ALEX),
    createMember(MAYA, { lastReadSequence: 1 }),
    createMember(OMAR),
    createMember(PRIYA, { joinedSequence: 1, lastReadSequence: 2 }),
  ],
};

it('divides the members who received an own message by whether they have read it', () => {
  expect(listPeopleSections(createLocalMessage(GROUP, ALEX, 'Hello'), GROUP)).toMatchObject([
    { title: 'Read by', people: [{ profile: MAYA }] },
    { title: 'Sent to', people: [{ profile: OMAR }] },
  ]);
});

it("lists only the reactions of another's message", () => {
  const message = createLocalMessage(GROUP, OMAR, 'Hello', {
    reactions: [{ userId: MAYA.id, emoji: '👍' }],
  });

  expect(listPeopleSections(message, GROUP)).toMatchObject([
    { title: 'Reactions', people: [{ profile: MAYA, emoji: '👍' }] },
  ]);
});
