import BellOff from 'lucide-react-native/icons/bell-off';
import Pin from 'lucide-react-native/icons/pin';
import Plus from 'lucide-react-native/icons/plus';
import Timer from 'lucide-react-native/icons/timer';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { FormScrollView } from './FormScrollView';
import { LargeTitleHeader } from './LargeTitleHeader';
import { ListRow } from './ListRow';
import { Screen } from './Screen';
import { Section } from './Section';
import { ignoreEvent } from './story';
import { SwitchRow } from './SwitchRow';

interface ExampleSettingsProps {
  ttlLabel?: string;
  onPressTtl?: () => void;
}

/** A screen of sections, which also serves as the background of an overlay's story. */
export function ExampleSettings({
  ttlLabel = 'Off',
  onPressTtl = ignoreEvent,
}: ExampleSettingsProps): ReactElement {
  return (
    <Screen variant="grouped">
      <LargeTitleHeader title="Trail crew" />
      <FormScrollView>
        <Section>
          <ListRow
            title="Disappearing messages"
            value={ttlLabel}
            icon={Timer}
            iconGradient="violet"
            hasChevron
            onPress={onPressTtl}
          />
          <ListRow
            title="Members"
            value="6"
            icon={Users}
            iconGradient="pink"
            hasChevron
            onPress={ignoreEvent}
          />
        </Section>
        <Section title="This chat" footer="Only you see these settings.">
          <SwitchRow
            title="Mute"
            subtitle="No notifications"
            icon={BellOff}
            iconGradient="orange"
            isOn
            onChange={ignoreEvent}
          />
          <SwitchRow
            title="Pin"
            icon={Pin}
            iconGradient="blue"
            isOn={false}
            onChange={ignoreEvent}
          />
        </Section>
        <Section>
          <ListRow title="Add members" icon={Plus} tone="accent" onPress={ignoreEvent} />
          <ListRow title="Leave group" tone="destructive" onPress={ignoreEvent} />
        </Section>
      </FormScrollView>
    </Screen>
  );
}
