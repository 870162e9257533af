import { type CircleEvent, getCircleEventText } from '@all-one/protocol';
import type { ReactElement } from 'react';
import { ListRow } from '../../../ui/ListRow';
import { Section } from '../../../ui/Section';
import { CIRCLE_EVENT_ICONS } from '../circle-event-icons';
import { formatAge } from '../location-labels';

const MAX_VISIBLE_EVENTS = 8;

interface CircleEventSectionProps {
  events: CircleEvent[];
  nowMs: number;
}

export function CircleEventSection({ events, nowMs }: CircleEventSectionProps): ReactElement {
  return (
    <Section title="Recent activity">
      {events.slice(0, MAX_VISIBLE_EVENTS).map((event) => (
        <ListRow
          key={event.id}
          {...CIRCLE_EVENT_ICONS[event.type]}
          title={getCircleEventText(event)}
          subtitle={formatAge(nowMs - Date.parse(event.createdAt))}
        />
      ))}
    </Section>
  );
}
