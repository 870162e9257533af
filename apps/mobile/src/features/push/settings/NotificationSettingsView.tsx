import type { NotificationSettings } from '@all-one/protocol';
import type { ReactElement } from 'react';
import { FormScrollView } from '../../../ui/FormScrollView';
import { Screen } from '../../../ui/Screen';
import { Section } from '../../../ui/Section';
import { StackHeader } from '../../../ui/StackHeader';
import { SwitchRow } from '../../../ui/SwitchRow';
import type { SpecialPermissions } from '../permissions/use-special-permissions';
import { DeliveryNotice, type DeliveryNoticeProps } from './DeliveryNotice';
import { SpecialPermissionSection } from './SpecialPermissionSection';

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
  function renderSwitch(name: keyof NotificationSettings, title: string): ReactElement {
    return (
      <SwitchRow
        title={title}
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
          {renderSwitch('hasMessageNotifications', 'Message notifications')}
          {settings.hasMessageNotifications && renderSwitch('hasMessagePreviews', 'Show previews')}
        </Section>
        <Section
          title="Calls"
          footer={
            settings.hasCallNotifications
              ? "Unknown callers are people who aren't in your contacts. A silenced call still appears in Calls."
              : "Calls don't ring on any of your devices. They still appear in Calls."
          }
        >
          {renderSwitch('hasCallNotifications', 'Call notifications')}
          {settings.hasCallNotifications &&
            renderSwitch('isSilencingUnknownCallers', 'Silence unknown callers')}
        </Section>
        {specialPermissions && <SpecialPermissionSection {...specialPermissions} />}
      </FormScrollView>
    </Screen>
  );
}
