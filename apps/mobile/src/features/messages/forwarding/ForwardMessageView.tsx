import type { Conversation } from '@all-one/protocol';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PickerHeader } from '../../../ui/PickerHeader';
import { Screen } from '../../../ui/Screen';
import { SearchBar } from '../../../ui/SearchBar';
import { Skeleton } from '../../../ui/Skeleton';
import { RADII, SIZES } from '../../../ui/theme';
import { STANDALONE_QUOTE_COLORS } from '../bubble/bubble-style';
import { QUOTE_HEIGHT, QuoteBox } from '../bubble/QuoteBox';
import type { MessageContextValue } from '../message-context';
import type { Quote } from '../quote';
import { RecipientList, type RecipientSource } from './RecipientList';

export interface ForwardMessageViewProps
  extends RecipientSource, Pick<MessageContextValue, 'Thumbnail'> {
  /** The message to forward. Null while it loads. */
  quote: Quote | null;
  isForwarding: boolean;
  onForward: (recipients: Conversation[]) => void;
  onBack: () => void;
}

export function ForwardMessageView({
  quote,
  Thumbnail,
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
      <View accessible style={styles.quote}>
        {quote ? (
          <QuoteBox quote={quote} colors={STANDALONE_QUOTE_COLORS} Thumbnail={Thumbnail} />
        ) : (
          <Skeleton width="100%" height={QUOTE_HEIGHT} radius={RADII.small} />
        )}
      </View>
      <SearchBar label="Search chats" query={query} onChangeQuery={setQuery} />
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
  quote: { marginHorizontal: SIZES.screenMargin, marginTop: 6, marginBottom: 12 },
});
