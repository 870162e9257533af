import type { Conversation } from '@all-one/protocol';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../ui/Button';
import { Screen } from '../../../ui/Screen';
import { SearchBar } from '../../../ui/SearchBar';
import { StackHeader } from '../../../ui/StackHeader';
import { Text } from '../../../ui/Text';
import { MAX_BAR_FONT_SCALE, SIZES } from '../../../ui/theme';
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

  const forwardButton = (
    <Button
      label="Forward"
      isCompact
      isDisabled={recipients.length === 0}
      isLoading={isForwarding}
      onPress={() => onForward(recipients)}
      style={styles.button}
    />
  );
  return (
    <Screen>
      <StackHeader actions={forwardButton} onBack={onBack}>
        <Text role="heading" variant="headline" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          Forward to
        </Text>
        <Text variant="footnote" color="secondaryText" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {recipients.length === 0 ? 'Choose chats' : `${recipients.length} selected`}
        </Text>
      </StackHeader>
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
  button: { marginEnd: 12, paddingHorizontal: 18, borderRadius: SIZES.touchTarget / 2 },
  search: { paddingTop: 4 },
});
