import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button';
import { FormScrollView } from '../../ui/FormScrollView';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { ProfileForm, type ProfileFormProps } from './ProfileForm';

interface ProfileSetupViewProps {
  form: ProfileFormProps;
  onSignOut: () => void;
}

export function ProfileSetupView({ form, onSignOut }: ProfileSetupViewProps): ReactElement {
  return (
    <Screen variant="grouped">
      <FormScrollView contentStyle={styles.content}>
        <View style={styles.heading}>
          <Text role="heading" variant="largeTitle" align="center">
            Set up your profile
          </Text>
          <Text variant="subhead" color="secondaryText" align="center">
            This is how people will see you.
          </Text>
        </View>
        <ProfileForm {...form} saveLabel="Continue" />
        <Button
          label="Use another email"
          variant="plain"
          isCompact
          isDisabled={form.isSaving}
          onPress={onSignOut}
          style={styles.signOutButton}
        />
      </FormScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 28, paddingBottom: 0 },
  heading: { gap: 8, paddingHorizontal: 12 },
  signOutButton: { marginTop: 'auto' },
});
