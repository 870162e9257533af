import type { Conversation, UpdateMembershipRequest } from '@all-one/protocol';
import Pin from 'lucide-react-native/icons/pin';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { ListRow } from '../../../ui/ListRow';
import { Section } from '../../../ui/Section';
import { SwitchRow } from '../../../ui/SwitchRow';
import { useOptionSheet } from '../../../ui/use-option-sheet';
import { ConversationTtlSheet } from '../../messages/ConversationTtlSheet';
import { formatTtl } from '../../messages/ttl-labels';
import {
  BackgroundListeningSection,
  type BackgroundListening,
} from '../../push-to-talk/listening/BackgroundListeningSection';

export interface ConversationSettingsSectionProps {
  conversation: Conversation;
  backgroundListening: BackgroundListening;
  onChangeTtl: (ttlSeconds: number | null) => void;
  onChangeMembership: (changes: UpdateMembershipRequest) => void;
}

export function ConversationSettingsSection({
  conversation: { defaultTtlSeconds, isMuted, isPinned },
  backgroundListening,
  onChangeTtl,
  onChangeMembership,
}: ConversationSettingsSectionProps): ReactElement {
  const ttlSheet = useOptionSheet(defaultTtlSeconds, onChangeTtl);

  return (
    <>
      <Section>
        <ListRow
          title="Message lifetime"
          icon={Timer}
          iconGradient="violet"
          value={formatTtl(defaultTtlSeconds)}
          hasChevron
          onPress={ttlSheet.onOpen}
        />
        <SwitchRow
          title="Pin to top"
          icon={Pin}
          iconGradient="teal"
          isOn={isPinned}
          onChange={(isOn) => onChangeMembership({ isPinned: isOn })}
        />
      </Section>
      <BackgroundListeningSection {...backgroundListening} isMuted={isMuted} />
      <ConversationTtlSheet {...ttlSheet} />
    </>
  );
}
