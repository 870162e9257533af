import type { CurrentUser } from '@all-one/protocol';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import packageJson from '../../../package.json';
import { formatServerAddress } from '../../session/server-address';
import { ConfirmationDialog, type ConfirmationState } from '../../ui/ConfirmationDialog';
import { FormScrollView } from '../../ui/FormScrollView';
import { LargeTitleHeader } from '../../ui/LargeTitleHeader';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { PreferenceSections, type PreferenceSectionsProps } from './PreferenceSections';
import { ProfileCard } from './ProfileCard';

export interface SettingsViewProps {
  user: CurrentUser;
  serverUrl: string;
  preferences: PreferenceSectionsProps;
  signOutDialog: ConfirmationState;
  onEditProfile: () => void;
  onShowCode: () => void;
  onSignOut: () => void;
  onDeleteAccount: () => void;
}

export function SettingsView({
  user,
  serverUrl,
  preferences,
  signOutDialog,
  onEditProfile,
  onShowCode,
  onSignOut,
  onDeleteAccount,
}: SettingsViewProps): ReactElement {
  return (
    <Screen variant="grouped">
      <LargeTitleHeader title="Settings" />
      <FormScrollView>
        <ProfileCard user={user} onEditProfile={onEditProfile} onShowCode={onShowCode} />
        <PreferenceSections {...preferences} />
        <Section>
          <ListRow title="Sign out" onPress={onSignOut} />
          <ListRow title="Delete account" tone="destructive" onPress={onDeleteAccount} />
        </Section>
        <View>
          <Text variant="footnote" color="secondaryText" align="center">
            All One Messenger {packageJson.version}
          </Text>
          <Text variant="footnote" color="secondaryText" align="center" selectable>
            Server: {formatServerAddress(serverUrl)}
          </Text>
        </View>
      </FormScrollView>
      <ConfirmationDialog
        {...signOutDialog}
        title="Sign out?"
        description="This erases the app's data on this device, including drafts and unsent messages. Your chats come back when you sign in again."
        confirmLabel="Sign out and erase"
        isDestructive
      />
    </Screen>
  );
}
