import { CIRCLE_PING_TTL_MS, HOUR_MS } from '@all-one/protocol';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pause from 'lucide-react-native/icons/pause';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { ListRow } from '../../../ui/ListRow';
import { Section } from '../../../ui/Section';

/** What the user agrees to by creating or joining a circle. It precedes the system's prompts. */
export function SharingTerms(): ReactElement {
  return (
    <Section>
      <ListRow
        icon={MapPin}
        iconGradient="green"
        title="Members see where you are"
        subtitle="Your location and battery level, even when the app is closed"
      />
      <ListRow
        icon={Pause}
        iconGradient="violet"
        title="Pause or leave at any time"
        subtitle="Nobody sees where you were while paused"
      />
      <ListRow
        icon={ShieldCheck}
        iconGradient="blue"
        title="Only your latest location is shown"
        subtitle={`The server deletes each one after ${CIRCLE_PING_TTL_MS / HOUR_MS} hours`}
      />
    </Section>
  );
}
