import type { Conversation, UpdateMembershipRequest } from '@all-one/protocol';
import BellOff from 'lucide-react-native/icons/bell-off';
import Pin from 'lucide-react-native/icons/pin';
import Timer from 'lucide-react-native/icons/timer';
import { useState, type ReactElement } from 'react';
import { ListRow } from '../../../ui/ListRow';
import { Section } from '../../../ui/Section';
import { SwitchRow } from '../../../ui/SwitchRow';
import { formatTtl } from '../../messages/ttl-labels';
import { TtlSheet } from '../../messages/TtlSheet';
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
  const [isTtlSheetOpen, setIsTtlSheetOpen] = useState(false);

  function selectTtl(ttlSeconds: number | null): void {
    setIsTtlSheetOpen(false);
    onChangeTtl(ttlSeconds);
  }

  return (
    <>
      <Section>
        <ListRow
          title="Message lifetime"
          icon={Timer}
          iconGradient="violet"
          value={formatTtl(defaultTtlSeconds)}
          hasChevron
          onPress={() => setIsTtlSheetOpen(true)}
        />
        <SwitchRow
          title="Mute"
          icon={BellOff}
          iconGradient="orange"
          isOn={isMuted}
          onChange={(isOn) => onChangeMembership({ isMuted: isOn })}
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
      <TtlSheet
        isOpen={isTtlSheetOpen}
        title="Message lifetime"
        description="New messages in this chat disappear for everyone after this time."
        value={defaultTtlSeconds}
        onSelect={selectTtl}
        onClose={() => setIsTtlSheetOpen(false)}
      />
    </>
  );
}
