import { expect } from 'vitest';
import { DIRECT_CONVERSATION_ID } from './fixtures';

const GROUP_PATH = '/v1/conversations/cccccccc-0000-4000-8000-000000000001';
const THREAD_PATH = '/v1/conversations/cccccccc-0000-4000-8000-000000000003';

/** What the fixtures' user reads from a database that was filled at `version` or later. */
export const API_EXPECTATIONS = [
  {
    version: '0002-accounts',
    route: 'GET /v1/me',
    expected: {
      phoneNumber: '48210937',
      displayName: 'Alex Novák',
      bio: 'Keeps bees 🐝',
      avatarId: 'ffffffff-0000-4000-8000-000000000001',
      discoverable: true,
      defaultTtlSeconds: 3600,
    },
  },
  {
    version: '0002-accounts',
    route: 'GET /v1/devices',
    expected: { devices: [{ isCurrent: true }, { name: 'Pixel 8' }] },
  },
  {
    version: '0002-accounts',
    route: 'GET /v1/contacts',
    expected: {
      contacts: [{ displayName: 'Maya', phoneNumber: '59321048' }],
      blockedUsers: [{ displayName: 'Sam' }],
    },
  },
  {
    version: '0003-conversations',
    route: `GET ${GROUP_PATH}`,
    expected: {
      title: 'Trail crew',
      defaultTtlSeconds: 86_400,
      isMuted: true,
      isPinned: true,
      members: [{ role: 'owner', lastReadSequence: 2 }, { lastReadSequence: 4 }],
      formerMembers: [{ displayName: 'Sam' }],
    },
  },
  {
    version: '0003-conversations',
    route: `GET ${GROUP_PATH}/messages`,
    expected: {
      messages: [
        { systemEvent: { type: 'group_created' } },
        {
          body: 'Café at nine?',
          reactions: [{ emoji: '👍' }],
          editedAt: '2026-01-10T09:03:00.000Z',
        },
        {
          body: 'The view',
          attachment: { width: 2560, thumbhash: 'cGhvdG8=' },
          replyToId: 'bbbbbbbb-0000-4000-8000-000000000002',
          expiresAt: '2026-01-11T09:01:00.000Z',
        },
        { body: null, deletedAt: '2026-01-10T09:04:00.000Z' },
      ],
    },
  },
  {
    version: '0004-calls',
    route: 'GET /v1/calls/33333333-0000-4000-8000-000000000001',
    expected: {
      source: 'app',
      sipCaller: null,
      endReason: 'completed',
      participants: [{ state: 'left' }, { state: 'left' }],
    },
  },
  {
    version: '0004-calls',
    route: 'GET /v1/calls',
    expected: { calls: expect.arrayContaining([expect.objectContaining({ source: 'app' })]) },
  },
  {
    version: '0005-push',
    route: 'GET /v1/me',
    expected: { hasMessagePreviews: false, isSilencingUnknownCallers: true },
  },
  {
    version: '0006-push-to-talk',
    route: `GET /v1/conversations/${DIRECT_CONVERSATION_ID}/messages`,
    expected: {
      messages: [{ isForwarded: true, attachment: { durationMs: 5000, waveform: [0, 50, 100] } }],
    },
  },
  { version: '0007-nearby', route: 'GET /v1/me', expected: { nearbyRadiusKm: 60 } },
  {
    version: '0007-nearby',
    route: 'POST /v1/nearby/searches',
    body: { lat: 60.531, lng: 24.943, radiusKm: 60 },
    expected: { users: [{ displayName: 'Maya', distanceKm: 40 }] },
  },
  {
    version: '0008-circles',
    route: 'GET /v1/circles',
    expected: {
      isOtherDeviceReporting: true,
      circles: [
        {
          name: 'Family',
          isMuted: true,
          invite: { code: 'ACDE3479' },
          members: [{ sosStartedAt: null }, { sosStartedAt: '2026-01-10T11:56:00.000Z' }],
          geofences: [{ name: 'Home', radiusMeters: 150 }],
          events: [{ type: 'arrived', geofenceName: 'Home' }],
        },
      ],
    },
  },
  {
    version: '0008-circles',
    route: 'GET /v1/circles/44444444-0000-4000-8000-000000000001/locations',
    expected: { locations: [{ lat: 60.168_731, lng: 24.941_357, batteryPercent: 64 }] },
  },
  {
    version: '0009-sip-endpoints',
    route: 'GET /v1/sip-endpoints/eeeeeeee-0000-4000-8000-000000000001',
    expected: {
      label: 'Front desk',
      state: 'active',
      allowedIps: ['203.0.113.0/28', '2001:db8::1'],
      attempts: [{ outcome: 'unknown_number', requestCount: 2 }],
    },
  },
  {
    version: '0009-sip-endpoints',
    route: `GET ${GROUP_PATH}/sip`,
    expected: { phoneNumber: '82654371', endpoints: [{ label: 'Front desk' }] },
  },
  {
    version: '0009-sip-endpoints',
    route: 'GET /v1/calls/33333333-0000-4000-8000-000000000002',
    expected: { sipCaller: { endpointLabel: 'Front desk', callerName: 'Reception' } },
  },
  {
    version: '0010-assistant',
    route: 'GET /v1/assistant',
    expected: { link: { state: 'linked' }, authorization: { outcome: 'linked' } },
  },
  {
    version: '0010-assistant',
    route: `GET ${THREAD_PATH}/messages/bbbbbbbb-0000-4000-8000-000000000008`,
    expected: { body: "It's 8:01 AM.", attachment: { format: 'mp3' } },
  },
];
