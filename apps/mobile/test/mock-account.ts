import type {
  AssistantStatus,
  Circle,
  Contact,
  Conversation,
  CurrentUser,
  Device,
  Message,
  Profile,
} from '@all-one/protocol';
import { DEFAULT_NOTIFICATION_SETTINGS } from '../src/features/push/notification.fixtures';
import { createErrorResponse, mockRoute } from './fake-api';

export const TEST_USER: CurrentUser = {
  id: '0a1e0000-0000-4000-8000-000000000001',
  displayName: 'Alex Novak',
  bio: '',
  avatarId: null,
  isDeleted: false,
  email: 'alex@example.org',
  phoneNumber: '48210937',
  discoverable: false,
  nearbyRadiusKm: 25,
  defaultTtlSeconds: null,
  ...DEFAULT_NOTIFICATION_SETTINGS,
};

export const TEST_SIGN_IN_CODE = '004217';

const TOKENS = { accessToken: 'access-token', refreshToken: 'refresh-token' };

export interface AccountData {
  user?: Partial<CurrentUser>;
  assistantStatus?: AssistantStatus;
  devices?: Device[];
  contacts?: Contact[];
  blockedUsers?: Profile[];
  circles?: Circle[];
  conversations?: Conversation[];
  messages?: Message[];
}

/** Mocks the routes of sign-in and sync. They serve the returned object, which a test may change. */
export function mockAccount({ user, ...lists }: AccountData = {}) {
  const account = {
    user: { ...TEST_USER, ...user },
    assistantStatus: { isConfigured: true, link: null, authorization: null },
    devices: [],
    contacts: [],
    blockedUsers: [],
    circles: [],
    conversations: [],
    messages: [],
    ...lists,
  };

  mockRoute('POST /v1/auth/codes');
  mockRoute('POST /v1/auth/sessions', ({ body }) =>
    body.code === TEST_SIGN_IN_CODE
      ? { ...TOKENS, user: account.user }
      : createErrorResponse('invalid_code'),
  );
  mockRoute('POST /v1/auth/revocations');
  mockRoute('GET /v1/me', () => account.user);
  mockRoute('PATCH /v1/me', ({ body }) => Object.assign(account.user, body));
  mockRoute('GET /v1/calls', () => ({ calls: [] }));
  mockRoute('GET /v1/sip-endpoints', () => ({ sipDomain: null, endpoints: [] }));
  mockRoute('GET /v1/conversations/:id/sip', () => ({
    sipDomain: null,
    phoneNumber: null,
    endpoints: [],
  }));
  mockRoute('GET /v1/circles', () => ({ circles: account.circles, isOtherDeviceReporting: false }));
  mockRoute('GET /v1/speakers', () => ({ speakers: [] }));
  mockRoute('POST /v1/conversations/:id/room', () => createErrorResponse('media_not_configured'));
  mockRoute('GET /v1/devices', () => ({ devices: account.devices }));
  mockRoute('GET /v1/contacts', () => ({
    contacts: account.contacts,
    blockedUsers: account.blockedUsers,
  }));
  mockRoute('GET /v1/assistant', () => account.assistantStatus);
  mockRoute('GET /v1/attachments/:id', () => new Response('image bytes'));
  mockRoute('POST /v1/conversations/syncs', () => ({
    syncEpoch: '1',
    changed: account.conversations.map((conversation) => ({ conversation, hash: 'hash' })),
    unchangedIds: [],
  }));
  mockRoute('GET /v1/conversations/:id', ({ params }) =>
    findById(account.conversations, params.id),
  );
  mockRoute('GET /v1/conversations/:id/messages/:messageId', ({ params }) =>
    findById(account.messages, params.messageId),
  );
  mockRoute('GET /v1/conversations/:id/messages', ({ params }) => {
    const conversation = account.conversations.find(({ id }) => id === params.id);
    if (!conversation) return createErrorResponse('not_found');
    const messages = account.messages.filter((message) => message.conversationId === params.id);
    const revision = Math.max(
      conversation.revision,
      ...messages.map((message) => message.revision),
    );
    return { messages, revision, hasMore: false };
  });
  return account;
}

function findById(items: { id: string }[], id: string) {
  return items.find((item) => item.id === id) ?? createErrorResponse('not_found');
}
