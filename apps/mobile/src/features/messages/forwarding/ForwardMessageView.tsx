import type { Conversation } from '@all-one/protocol';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PickerHeader } from '../../../ui/PickerHeader';
import { Screen } from '../../../ui/Screen';
import { SearchBar } from '../../../ui/SearchBar';
import { RecipientList, type RecipientSource } from './RecipientList';

export interface ForwardMessageViewProps extends RecipientSource {
  isForwarding: boolean;
  onForward: (recipients: Conversation[]) => void;
  onBack: () => void;
}

export function ForwardMessageView({
  isForwarding,
  onForward,
  onBack,
  ...source
}: ForwardMessageViewProps): ReactElement {
  const [query, setQuery] = useState('');
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const recipients = source.conversations?.filter(({ id }) => selectedIds.includes(id)) ?? [];

  function toggleRecipient(conversationId: string): void {
    const otherIds = selectedIds.filter((id) => id !== conversationId);
    setSelectedIds(selectedIds.includes(conversationId) ? otherIds : [...otherIds, conversationId]);
  }

  return (
    <Screen>
      <PickerHeader
        title="Forward to"
        subtitle={recipients.length === 0 ? 'Choose chats' : `${recipients.length} selected`}
        submitLabel="Forward"
        hasSelection={recipients.length > 0}
        isSubmitting={isForwarding}
        onSubmit={() => onForward(recipients)}
        onBack={onBack}
      />
      <View style={styles.search}>
        <SearchBar label="Search chats" query={query} onChangeQuery={setQuery} />
      </View>
      <RecipientList
        {...source}
        query={query}
        selectedIds={selectedIds}
        onToggle={toggleRecipient}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingTop: 4 },
});
