import type { SipAttempt, SipAttemptOutcome } from '@all-one/protocol';
import type { ReactElement } from 'react';
import { FormScrollView } from '../../../ui/FormScrollView';
import { Screen } from '../../../ui/Screen';
import { Section } from '../../../ui/Section';
import { StackHeader } from '../../../ui/StackHeader';
import { ignoreEvent, STORY_TIME_MS, type Story } from '../../../ui/story';
import { createAttempt, REFUSED_ADDRESS_ATTEMPT } from '../endpoint.fixtures';
import { AttemptRow } from './AttemptRow';

function createCalls(...outcomes: SipAttemptOutcome[]): SipAttempt[] {
  return outcomes.map((outcome, index) =>
    createAttempt(outcome, 10 + index * 170, { dialledNumber: '48210937' }),
  );
}

function Example({ attempts }: { attempts: SipAttempt[] }): ReactElement {
  return (
    <Screen variant="grouped">
      <StackHeader title="Front desk" onBack={ignoreEvent} />
      <FormScrollView>
        <Section title="Recent attempts">
          {attempts.map((attempt) => (
            <AttemptRow
              key={attempt.id}
              attempt={attempt}
              startOfTodayMs={STORY_TIME_MS}
              onAllowAddress={ignoreEvent}
            />
          ))}
        </Section>
      </FormScrollView>
    </Screen>
  );
}

export const Authentication: Story = () => (
  <Example
    attempts={[
      REFUSED_ADDRESS_ATTEMPT,
      createAttempt('registered', 2, { requestCount: 48 }),
      createAttempt('address_not_allowed', 30),
      createAttempt('wrong_password', 35, { requestCount: 5 }),
      createAttempt('unknown_source', 900, { sourceAddress: '192.0.2.200' }),
      createAttempt('endpoint_disabled', 4000),
    ]}
  />
);

export const Calls: Story = () => (
  <Example
    attempts={createCalls(
      'answered',
      'joined_group',
      'unanswered',
      'declined',
      'cancelled',
      'busy',
    )}
  />
);

export const Refusals: Story = () => (
  <Example
    attempts={[
      createAttempt('unknown_number', 1, { dialledNumber: '948210937' }),
      ...createCalls('unknown_number', 'not_permitted', 'rate_limited', 'gateway_full'),
    ]}
  />
);

export const MediaFailures: Story = () => (
  <Example
    attempts={createCalls(
      'no_common_codec',
      'unsupported_encryption',
      'no_audio',
      'no_ack',
      'callee_connection_failed',
      'media_unavailable',
    )}
  />
);
