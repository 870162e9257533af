import type {
  GroupSipSettings,
  SipAttempt,
  SipAttemptOutcome,
  SipEndpointDetail,
} from '@all-one/protocol';
import { ALEX, getPastTimestamp, MAYA, OMAR } from '../conversations/conversation.fixtures';

export const SIP_DOMAIN = 'sip.example.org';
export const EXAMPLE_PASSWORD = 'vT8nQ2xLr5Wc9HbK3mZd';

function createId(index: number): string {
  return `51900000-0000-4000-8000-${String(index).padStart(12, '0')}`;
}

export function createEndpoint(
  overrides: Partial<SipEndpointDetail> = {},
  index = 1,
): SipEndpointDetail {
  return {
    id: createId(index),
    label: 'Front desk',
    sipUsername: 'ep7k2m9q4xw3',
    allowedIps: ['203.0.113.0/28'],
    state: 'active',
    lastSeenAt: getPastTimestamp(2),
    sipDomain: SIP_DOMAIN,
    attempts: [],
    ...overrides,
  };
}

export function createAttempt(
  outcome: SipAttemptOutcome,
  ageMinutes: number,
  overrides: Partial<SipAttempt> = {},
): SipAttempt {
  return {
    id: createId(ageMinutes),
    outcome,
    sourceAddress: '203.0.113.7',
    dialledNumber: '',
    requestCount: 1,
    lastOccurredAt: getPastTimestamp(ageMinutes),
    isAddressAllowed: true,
    ...overrides,
  };
}

export const REFUSED_ADDRESS_ATTEMPT = createAttempt('address_not_allowed', 1, {
  sourceAddress: '198.51.100.24',
  isAddressAllowed: false,
  requestCount: 3,
});

export const GROUP_SETTINGS: GroupSipSettings = {
  sipDomain: SIP_DOMAIN,
  phoneNumber: '73054418',
  endpoints: [
    {
      id: createId(1),
      label: 'Front desk',
      ownerId: ALEX.id,
      isPermitted: true,
      isConnected: true,
    },
    { id: createId(2), label: 'Cabin', ownerId: MAYA.id, isPermitted: true, isConnected: false },
    {
      id: createId(3),
      label: 'Workshop',
      ownerId: OMAR.id,
      isPermitted: false,
      isConnected: false,
    },
  ],
};
