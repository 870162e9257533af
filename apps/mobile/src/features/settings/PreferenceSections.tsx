import Ban from 'lucide-react-native/icons/ban';
import Bell from 'lucide-react-native/icons/bell';
import Server from 'lucide-react-native/icons/server';
import Smartphone from 'lucide-react-native/icons/smartphone';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { APPEARANCES, type Appearance } from '../../platform/system-ui';
import { ListRow } from '../../ui/ListRow';
import { OptionList } from '../../ui/OptionList';
import { Section } from '../../ui/Section';
import { Sheet } from '../../ui/Sheet';
import type { OptionSheet } from '../../ui/use-option-sheet';
import {
  AssistantSettingsRow,
  type AssistantSettingsRowProps,
} from '../assistant/AssistantSettingsRow';
import { formatShortTtl } from '../messages/ttl-labels';
import { TtlSheet } from '../messages/TtlSheet';
import { DefaultRadiusRow } from '../nearby/radius/DefaultRadiusRow';

const APPEARANCE_LABELS = { system: 'System', light: 'Light', dark: 'Dark' };
const APPEARANCE_OPTIONS = APPEARANCES.map((value) => ({ value, label: APPEARANCE_LABELS[value] }));

export interface PreferenceSectionsProps {
  assistant: AssistantSettingsRowProps;
  defaultTtl: OptionSheet<number | null>;
  nearbyRadius: OptionSheet<number>;
  appearance: OptionSheet<Appearance>;
  hasNotifications: boolean;
  blockedUserCount?: number;
  sipEndpointSummary?: string;
  deviceCount?: number;
  onOpenNotifications: () => void;
  onOpenBlockedUsers: () => void;
  onOpenSipEndpoints: () => void;
  onOpenDevices: () => void;
}

export function PreferenceSections({
  assistant,
  defaultTtl,
  nearbyRadius,
  appearance,
  hasNotifications,
  blockedUserCount,
  sipEndpointSummary,
  deviceCount,
  onOpenNotifications,
  onOpenBlockedUsers,
  onOpenSipEndpoints,
  onOpenDevices,
}: PreferenceSectionsProps): ReactElement {
  return (
    <>
      <Section>
        <ListRow
          title="Default message lifetime"
          value={formatShortTtl(defaultTtl.value)}
          icon={Timer}
          iconGradient="violet"
          hasChevron
          onPress={defaultTtl.onOpen}
        />
        <ListRow
          title="Notifications"
          value={hasNotifications ? 'On' : 'Off'}
          icon={Bell}
          iconGradient="orange"
          hasChevron
          onPress={onOpenNotifications}
        />
        <DefaultRadiusRow {...nearbyRadius} />
        <ListRow
          title="Appearance"
          value={APPEARANCE_LABELS[appearance.value]}
          icon={SunMoon}
          iconGradient="blue"
          hasChevron
          onPress={appearance.onOpen}
        />
      </Section>
      <Section>
        <ListRow
          title="Blocked users"
          value={blockedUserCount === 0 ? 'None' : blockedUserCount?.toString()}
          icon={Ban}
          iconGradient="pink"
          hasChevron
          onPress={onOpenBlockedUsers}
        />
        <AssistantSettingsRow {...assistant} />
        <ListRow
          title="SIP endpoints"
          value={sipEndpointSummary}
          icon={Server}
          iconGradient="teal"
          hasChevron
          onPress={onOpenSipEndpoints}
        />
        <ListRow
          title="Devices"
          value={deviceCount?.toString()}
          icon={Smartphone}
          iconGradient="amber"
          hasChevron
          onPress={onOpenDevices}
        />
      </Section>
      <TtlSheet
        {...defaultTtl}
        title="Default message lifetime"
        description="In new chats that you start, messages disappear this long after they are sent."
      />
      <Sheet
        isOpen={appearance.isOpen}
        title="Appearance"
        description="System follows your phone's light or dark setting."
        onClose={appearance.onClose}
      >
        <OptionList
          options={APPEARANCE_OPTIONS}
          selectedValue={appearance.value}
          onSelect={appearance.onSelect}
        />
      </Sheet>
    </>
  );
}
