import type { ConversationSummary, Typist } from '@all-one/client';
import type { ActiveSpeaker } from '@all-one/protocol';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { Keyboard } from 'react-native';
import { findSpeakerProfile } from '../../push-to-talk/speaker-label';
import type { PreviewOptions } from '../preview/use-preview-options';
import { getTypingLabel } from '../typing-label';
import { ConversationRow, type ConversationRowHandlers } from './ConversationRow';

export interface ConversationListProps {
  summaries: ConversationSummary[];
  typists: Typist[];
  speakers: ActiveSpeaker[];
  previewOptions: PreviewOptions;
  rowHandlers: ConversationRowHandlers;
  listRef?: Ref<FlashListRef<ConversationSummary>>;
}

export function ConversationList({
  summaries,
  typists,
  speakers,
  previewOptions,
  rowHandlers,
  listRef,
}: ConversationListProps): ReactElement {
  return (
    <FlashList
      ref={listRef}
      data={summaries}
      keyExtractor={(summary) => summary.conversation.id}
      // By default FlashList anchors the first visible row, which hides a row that moves above it.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={() => Keyboard.dismiss()}
      renderItem={({ item }) => (
        <ConversationRow
          {...rowHandlers}
          summary={item}
          typingLabel={getTypingLabel(item.conversation, typists)}
          speaker={findSpeakerProfile(item.conversation, speakers)}
          previewOptions={previewOptions}
        />
      )}
    />
  );
}
