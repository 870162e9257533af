import { getDestination } from '@all-one/protocol';
import { STORY_TIME_MS } from '../../../ui/story';
import { ALEX, getPastTimestamp, MAYA } from '../../conversations/conversation.fixtures';
import {
  changeCircleMember,
  createMemberLocation,
  FAMILY_CIRCLE,
  HOME,
  SCHOOL,
} from '../circle.fixtures';
import { summarizeMembers } from './member-summaries';

function summarizeMaya(fields: object | null, snapshot: object = {}, locationOffUserIds = []) {
  const locations = [
    createMemberLocation(ALEX, HOME),
    fields && createMemberLocation(MAYA, SCHOOL, fields),
  ];
  return summarizeMembers({
    circle: FAMILY_CIRCLE,
    circleLocations: { locations: locations.filter(Boolean), locationOffUserIds },
    currentUserId: ALEX.id,
    nowMs: STORY_TIME_MS,
    ...snapshot,
  }).find(({ member }) => member.id === MAYA.id);
}

it.each([
  ['At School · Just now', {}],
  ['At School · Just now', { recordedAt: getPastTimestamp(-1) }],
  ['At School · 14 min ago', { recordedAt: getPastTimestamp(14) }],
  ['Not updating · 15 min ago', { recordedAt: getPastTimestamp(15) }],
  ['Not updating · 2 h ago', { recordedAt: getPastTimestamp(150) }],
  ['1.2 km away · Just now', getDestination(HOME, 1230, 180)],
  ['350 m away · Just now', getDestination(HOME, 347, 180)],
  ['Approximate · Just now', { accuracyMeters: 3000 }],
  ['No location', null],
])('says "%s" for the ping %j', (expected, fields) => {
  expect(summarizeMaya(fields).statusText).toBe(expected);
});

it.each([
  ['Location off', null],
  ['Location off · Just now', {}],
])('says "%s" when location is off and the ping is %j', (expected, fields) => {
  expect(summarizeMaya(fields, {}, [MAYA.id]).statusText).toBe(expected);
});

it.each([
  ['Paused', MAYA],
  ["Hidden while you're paused", ALEX],
])('drops an earlier location and says "%s" after a pause', (statusText, profile) => {
  const circle = changeCircleMember(FAMILY_CIRCLE, profile, { status: 'paused' });

  expect(summarizeMaya({}, { circle })).toMatchObject({ statusText, location: null });
});

it('leaves out an invited user', () => {
  const circle = changeCircleMember(FAMILY_CIRCLE, MAYA, { status: 'invited' });

  expect(summarizeMaya({}, { circle })).toBeUndefined();
});

it('names the smaller of two overlapping geofences', () => {
  const geofences = [{ ...SCHOOL, name: 'Campus', radiusMeters: 900 }, SCHOOL];

  const summary = summarizeMaya({}, { circle: { ...FAMILY_CIRCLE, geofences } });

  expect(summary.statusText).toBe('At School · Just now');
});
