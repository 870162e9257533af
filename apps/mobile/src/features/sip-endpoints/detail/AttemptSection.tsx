import type { SipAttempt } from '@all-one/protocol';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { ListRow } from '../../../ui/ListRow';
import { Section } from '../../../ui/Section';
import { AttemptRow, type AttemptRowProps } from './AttemptRow';

const COLLAPSED_ATTEMPT_COUNT = 3;

interface AttemptSectionProps extends Omit<AttemptRowProps, 'attempt'> {
  attempts: SipAttempt[];
}

export function AttemptSection({ attempts, ...rowProps }: AttemptSectionProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleAttempts = isExpanded ? attempts : attempts.slice(0, COLLAPSED_ATTEMPT_COUNT);
  const hiddenCount = attempts.length - visibleAttempts.length;
  return (
    <Section title="Recent attempts">
      {visibleAttempts.map((attempt) => (
        <AttemptRow {...rowProps} key={attempt.id} attempt={attempt} />
      ))}
      {hiddenCount > 0 && (
        <ListRow
          title={`Show ${hiddenCount} more`}
          icon={ChevronDown}
          tone="accent"
          onPress={() => setIsExpanded(true)}
        />
      )}
      {attempts.length === 0 && (
        <ListRow
          title="Nothing so far"
          subtitle="If the phone has tried to connect, check its server and username."
        />
      )}
    </Section>
  );
}
