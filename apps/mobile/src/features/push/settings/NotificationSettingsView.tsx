import type { NotificationSettings } from '@all-one/protocol';
import Eye from 'lucide-react-native/icons/eye';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import type { ReactElement } from 'react';
import { FormScrollView } from '../../../ui/FormScrollView';
import { Screen } from '../../../ui/Screen';
import { Section } from '../../../ui/Section';
import { StackHeader } from '../../../ui/StackHeader';
import { SwitchRow } from '../../../ui/SwitchRow';
import type { SpecialPermissions } from '../permissions/use-special-permissions';
import { DeliveryNotice, type DeliveryNoticeProps } from './DeliveryNotice';
import { SpecialPermissionSection } from './SpecialPermissionSection';

const SWITCH_ROWS = {
  hasMessageNotifications: {
    title: 'Message notifications',
    icon: MessageCircle,
    iconGradient: 'blue',
  },
  hasMessagePreviews: { title: 'Show previews', icon: Eye, iconGradient: 'violet' },
  hasCallNotifications: { title: 'Call notifications', icon: Phone, iconGradient: 'green' },
  isSilencingUnknownCallers: {
    title: 'Silence unknown callers',
    icon: PhoneOff,
    iconGradient: 'orange',
  },
} as const;

export interface NotificationSettingsViewProps extends DeliveryNoticeProps {
  settings: NotificationSettings;
  specialPermissions: SpecialPermissions | null;
  onChange: (changes: Partial<NotificationSettings>) => void;
  onBack: () => void;
}

export function NotificationSettingsView({
  settings,
  specialPermissions,
  onChange,
  onBack,
  ...noticeProps
}: NotificationSettingsViewProps): ReactElement {
  function renderSwitch(name: keyof NotificationSettings): ReactElement {
    return (
      <SwitchRow
        {...SWITCH_ROWS[name]}
        isOn={settings[name]}
        onChange={(isOn) => onChange({ [name]: isOn })}
      />
    );
  }

  return (
    <Screen variant="grouped">
      <StackHeader title="Notifications" onBack={onBack} />
      <FormScrollView>
        <DeliveryNotice {...noticeProps} />
        <Section
          title="Messages"
          footer={
            settings.hasMessageNotifications
              ? 'A message with a lifetime never shows its text in a notification.'
              : 'New messages appear in Chats without a notification.'
          }
        >
          {renderSwitch('hasMessageNotifications')}
          {settings.hasMessageNotifications && renderSwitch('hasMessagePreviews')}
        </Section>
        <Section
          title="Calls"
          footer={
            settings.hasCallNotifications
              ? "Unknown callers are people who aren't in your contacts. A silenced call still appears in Calls."
              : "Calls don't ring on any of your devices. They still appear in Calls."
          }
        >
          {renderSwitch('hasCallNotifications')}
          {settings.hasCallNotifications && renderSwitch('isSilencingUnknownCallers')}
        </Section>
        {specialPermissions && <SpecialPermissionSection {...specialPermissions} />}
      </FormScrollView>
    </Screen>
  );
}
