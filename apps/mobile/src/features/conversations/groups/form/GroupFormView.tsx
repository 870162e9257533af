import { MAX_TITLE_LENGTH, type Contact } from '@all-one/protocol';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { EditableAvatar } from '../../../../ui/EditableAvatar';
import { FormScrollView } from '../../../../ui/FormScrollView';
import { FormTextField } from '../../../../ui/FormTextField';
import { Screen } from '../../../../ui/Screen';
import { Section } from '../../../../ui/Section';
import { StackHeader } from '../../../../ui/StackHeader';
import { SubmitButton } from '../../../../ui/SubmitButton';
import { ContactRow } from '../../../contacts/ContactRow';
import type { GroupValues } from './use-group-form';

export interface GroupFormState {
  control: Control<GroupValues>;
  /** Undefined for a new group. */
  conversationId?: string;
  photoUri: string | null;
  isSaving: boolean;
  error?: string;
  onEditPhoto: () => void;
  onSave: () => void;
}

interface GroupFormViewProps {
  form: GroupFormState;
  /** The contacts chosen for a new group. */
  invitees?: Contact[];
  onBack: () => void;
}

export function GroupFormView({ form, invitees, onBack }: GroupFormViewProps): ReactElement {
  const { control, conversationId, photoUri, isSaving, error, onEditPhoto, onSave } = form;
  const title = useWatch({ control, name: 'title' });
  const isNew = conversationId === undefined;
  return (
    <Screen variant="grouped">
      <StackHeader title={isNew ? 'Name the group' : 'Edit group'} onBack={onBack} />
      <FormScrollView>
        <View style={styles.form}>
          <EditableAvatar
            name={title}
            colorSeed={conversationId ?? 'new-group'}
            imageUri={photoUri}
            placeholderIcon={UsersRound}
            onPress={onEditPhoto}
          />
          <FormTextField
            control={control}
            name="title"
            label="Group name"
            variant="card"
            placeholder="Family, Book club…"
            autoFocus={isNew}
            enterKeyHint="done"
            characterLimit={MAX_TITLE_LENGTH}
            invalidMessage={
              title.trim() === ''
                ? 'Give the group a name'
                : `Use up to ${MAX_TITLE_LENGTH} characters`
            }
          />
          <SubmitButton
            label={isNew ? 'Create group' : 'Save'}
            isLoading={isSaving}
            error={error}
            onPress={onSave}
          />
        </View>
        {invitees && (
          <Section
            title={`You and ${invitees.length} ${invitees.length === 1 ? 'other' : 'others'}`}
          >
            {invitees.map((contact) => (
              <ContactRow key={contact.id} contact={contact} />
            ))}
          </Section>
        )}
      </FormScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { gap: 12, paddingTop: 8 },
});
