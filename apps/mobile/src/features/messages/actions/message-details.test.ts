import {
  ALEX,
  createLocalMessage,
  createMember,
  MAYA,
  OMAR,
  PRIYA,
  TRAIL_CREW,
} from '../../conversations/conversation.fixtures';
import { listMemberSections } from './message-details';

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
  expect(listMemberSections(createLocalMessage(GROUP, ALEX, 'Hello'), GROUP)).toMatchObject([
    { title: 'Read by', members: [{ profile: MAYA }] },
    { title: 'Sent to', members: [{ profile: OMAR }] },
  ]);
});

it("lists only the reactions of another's message", () => {
  const message = createLocalMessage(GROUP, OMAR, 'Hello', {
    reactions: [{ userId: MAYA.id, emoji: '👍' }],
  });

  expect(listMemberSections(message, GROUP)).toMatchObject([
    { title: 'Reactions', members: [{ profile: MAYA, emoji: '👍' }] },
  ]);
});
