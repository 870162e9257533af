import type { Profile } from '@all-one/protocol';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../ui/Button';
import type { Relationship } from './cached-user-query';
import type { ProfileActions } from './use-profile-actions';

interface ProfileButtonsProps {
  profile: Profile;
  relationship: Relationship;
  actions: ProfileActions;
}

export function ProfileButtons({
  profile,
  relationship,
  actions,
}: ProfileButtonsProps): ReactElement {
  if (relationship.isBlocked) {
    return (
      <Button
        label="Unblock"
        isLoading={actions.isUnblocking}
        onPress={() => actions.onUnblock(profile)}
      />
    );
  }
  return (
    <View style={styles.buttons}>
      <View style={styles.row}>
        <Button
          label="Message"
          icon={MessageCircle}
          isLoading={actions.isOpeningConversation}
          onPress={actions.onOpenConversation}
          style={styles.rowButton}
        />
        <Button
          label="Call"
          icon={Phone}
          variant="tinted"
          isLoading={actions.isStartingCall}
          onPress={actions.onCall}
          style={styles.rowButton}
        />
      </View>
      {!relationship.contact && (
        <Button
          label="Add to contacts"
          icon={UserRoundPlus}
          variant="tinted"
          isLoading={actions.isAddingContact}
          onPress={actions.onAddContact}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: 8 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  rowButton: { flexGrow: 1, minWidth: '48%' },
});
