import { MAX_GROUP_MEMBERS } from '@all-one/protocol';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { InlineError } from '../../../../ui/InlineError';
import { PickerHeader } from '../../../../ui/PickerHeader';
import { Screen } from '../../../../ui/Screen';
import { SearchBar } from '../../../../ui/SearchBar';
import { SIZES } from '../../../../ui/theme';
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
  return (
    <Screen>
      <PickerHeader
        title={title}
        subtitle={`${memberCount} of ${MAX_GROUP_MEMBERS} members`}
        submitLabel={submitLabel}
        hasSelection={selectedContacts.length > 0}
        isSubmitting={isSubmitting}
        onSubmit={() => onSubmit(selectedContacts.map((contact) => contact.id))}
        onBack={picker.onBack}
      />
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
  selection: { paddingTop: 4 },
  error: { paddingHorizontal: SIZES.screenMargin, paddingVertical: 4 },
});
