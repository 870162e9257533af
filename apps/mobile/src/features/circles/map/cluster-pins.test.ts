import type { Circle } from '@all-one/protocol';
import { STORY_TIME_MS } from '../../../ui/story';
import { ALEX, getPastTimestamp, JONAS, MAYA } from '../../conversations/conversation.fixtures';
import { createMemberLocation, FAMILY_CIRCLE, HOME, SOS_CIRCLE } from '../circle.fixtures';
import { clusterPins, getOldestSummary } from './cluster-pins';
import { summarizeMembers } from './member-summaries';

function summarizeMembersAtHome(circle: Circle) {
  const locations = [
    createMemberLocation(ALEX, HOME),
    createMemberLocation(JONAS, HOME, { recordedAt: getPastTimestamp(42) }),
    createMemberLocation(MAYA, HOME),
  ];
  return summarizeMembers({
    circle,
    circleLocations: { locations, locationOffUserIds: [] },
    currentUserId: ALEX.id,
    nowMs: STORY_TIME_MS,
  });
}

function listClusteredNames(circle: Circle, selectedUserId?: string) {
  return clusterPins(summarizeMembersAtHome(circle), selectedUserId).map((cluster) =>
    cluster.summaries.map(({ name }) => name),
  );
}

it('gives members at one position one pin', () => {
  expect(listClusteredNames(FAMILY_CIRCLE)).toEqual([['You', 'Jonas Okafor', 'Maya Lind']]);
});

it('puts the selected member on top, in a pin of their own', () => {
  expect(listClusteredNames(FAMILY_CIRCLE, JONAS.id)).toEqual([
    ['You', 'Maya Lind'],
    ['Jonas Okafor'],
  ]);
});

it('never hides an SOS in a cluster', () => {
  expect(listClusteredNames(SOS_CIRCLE).at(-1)).toEqual(['Maya Lind']);
});

it('labels a cluster with the age of its oldest location', () => {
  expect(getOldestSummary(summarizeMembersAtHome(FAMILY_CIRCLE)).ageLabel).toBe('42 min ago');
});
