import {
  MAX_BIO_LENGTH,
  MAX_DISPLAY_NAME_LENGTH,
  MIN_DISPLAY_NAME_LENGTH,
} from '@all-one/protocol';
import type { ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../ui/Card';
import { EditableAvatar } from '../../ui/EditableAvatar';
import { FormTextField } from '../../ui/FormTextField';
import { SubmitButton } from '../../ui/SubmitButton';
import { SwitchRow } from '../../ui/SwitchRow';
import type { ProfileValues } from './use-profile-form';

export interface ProfileFormProps {
  control: Control<ProfileValues>;
  userId: string;
  avatarUri: string | null;
  isSaving: boolean;
  error?: string;
  onEditPhoto: () => void;
  onSave: () => void;
}

export function ProfileForm({
  control,
  userId,
  avatarUri,
  isSaving,
  error,
  onEditPhoto,
  onSave,
  saveLabel,
}: ProfileFormProps & { saveLabel: string }): ReactElement {
  const displayName = useWatch({ control, name: 'displayName' });
  const { field: discoverable } = useController({ control, name: 'discoverable' });
  return (
    <View style={styles.form}>
      <EditableAvatar
        name={displayName}
        colorSeed={userId}
        imageUri={avatarUri}
        onPress={onEditPhoto}
      />
      <FormTextField
        control={control}
        name="displayName"
        label="Name"
        variant="card"
        placeholder="Your name"
        autoCapitalize="words"
        autoComplete="name"
        enterKeyHint="done"
        characterLimit={MAX_DISPLAY_NAME_LENGTH}
        invalidMessage={`Use ${MIN_DISPLAY_NAME_LENGTH} to ${MAX_DISPLAY_NAME_LENGTH} characters`}
      />
      <FormTextField
        control={control}
        name="bio"
        label="Bio"
        variant="card"
        placeholder="A few words about you"
        hint="Optional"
        multiline
        enterKeyHint="done"
        submitBehavior="blurAndSubmit"
        characterLimit={MAX_BIO_LENGTH}
        invalidMessage={`Use up to ${MAX_BIO_LENGTH} characters`}
      />
      <Card style={styles.discoverable}>
        <SwitchRow
          title="Discoverable"
          subtitle="People in Nearby can see your profile and a rounded distance."
          isOn={discoverable.value}
          onChange={discoverable.onChange}
        />
      </Card>
      <SubmitButton label={saveLabel} isLoading={isSaving} error={error} onPress={onSave} />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: 8, paddingTop: 8 },
  discoverable: { marginTop: 6, marginBottom: 14 },
});
