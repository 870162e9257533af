import { MAX_GROUP_MEMBERS } from '@all-one/protocol';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../../ui/Button';
import { InlineError } from '../../../../ui/InlineError';
import { Screen } from '../../../../ui/Screen';
import { SearchBar } from '../../../../ui/SearchBar';
import { StackHeader } from '../../../../ui/StackHeader';
import { Text } from '../../../../ui/Text';
import { MAX_BAR_FONT_SCALE, SIZES } from '../../../../ui/theme';
import { CandidateList } from './CandidateList';
import { SelectedChips } from './SelectedChips';
import type { MemberPicker } from './use-member-picker';

export interface MemberPickerViewProps {
  title: string;
  picker: MemberPicker;
  submitLabel: string;
  isSubmitting?: boolean;
  error?: string;
  onSubmit: (userIds: string[]) => void;
}

export function MemberPickerView({
  title,
  picker,
  submitLabel,
  isSubmitting,
  error,
  onSubmit,
}: MemberPickerViewProps): ReactElement {
  const { candidates, selectedContacts, memberCount, query } = picker;
  const submitButton = (
    <Button
      label={submitLabel}
      isCompact
      isDisabled={selectedContacts.length === 0}
      isLoading={isSubmitting}
      onPress={() => onSubmit(selectedContacts.map((contact) => contact.id))}
      style={styles.submitButton}
    />
  );
  return (
    <Screen>
      <StackHeader actions={submitButton} onBack={picker.onBack}>
        <Text role="heading" variant="headline" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {title}
        </Text>
        <Text variant="footnote" color="secondaryText" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {memberCount} of {MAX_GROUP_MEMBERS} members
        </Text>
      </StackHeader>
      {candidates?.length !== 0 && (
        <View style={styles.selection}>
          <SearchBar label="Search contacts" query={query} onChangeQuery={picker.onChangeQuery} />
          <SelectedChips contacts={selectedContacts} onRemove={picker.onToggleContact} />
        </View>
      )}
      {error !== undefined && (
        <View style={styles.error}>
          <InlineError message={error} />
        </View>
      )}
      <CandidateList picker={picker} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  submitButton: { marginEnd: 12, paddingHorizontal: 18, borderRadius: SIZES.touchTarget / 2 },
  selection: { paddingTop: 4 },
  error: { paddingHorizontal: SIZES.screenMargin, paddingVertical: 4 },
});
