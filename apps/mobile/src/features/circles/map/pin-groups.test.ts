import type { Circle } from '@all-one/protocol';
import { STORY_TIME_MS } from '../../../ui/story';
import { ALEX, JONAS, MAYA } from '../../conversations/conversation.fixtures';
import { createMemberLocation, FAMILY_CIRCLE, HOME, SOS_CIRCLE } from '../circle.fixtures';
import { summarizeMembers } from './member-summaries';
import { groupPins } from './pin-groups';

function listGroupedNames(circle: Circle, selectedUserId?: string) {
  const locations = [ALEX, JONAS, MAYA].map((profile) => createMemberLocation(profile, HOME));
  const summaries = summarizeMembers({
    circle,
    circleLocations: { locations, locationOffUserIds: [] },
    currentUserId: ALEX.id,
    nowMs: STORY_TIME_MS,
  });
  return groupPins(summaries, selectedUserId).map((group) =>
    group.summaries.map(({ name }) => name),
  );
}

it('gives members at one position one pin', () => {
  expect(listGroupedNames(FAMILY_CIRCLE)).toEqual([['You', 'Jonas Okafor', 'Maya Lind']]);
});

it('puts the selected member on top, in a pin of their own', () => {
  expect(listGroupedNames(FAMILY_CIRCLE, JONAS.id)).toEqual([
    ['You', 'Maya Lind'],
    ['Jonas Okafor'],
  ]);
});

it('never hides an SOS in a group', () => {
  expect(listGroupedNames(SOS_CIRCLE).at(-1)).toEqual(['Maya Lind']);
});
