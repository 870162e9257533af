import { useState, type ReactElement } from 'react';
import { DiscardChangesDialog } from '../../../ui/DiscardChangesDialog';
import { useDiscardConfirmation } from '../../../ui/use-discard-confirmation';
import { getConversationTitle } from '../../conversations/conversation-title';
import { TalkButton } from '../../push-to-talk/hold/TalkButton';
import { TalkOverlays } from '../../push-to-talk/hold/TalkOverlays';
import { useTalkControl } from '../../push-to-talk/hold/use-talk-control';
import { ImageComposer } from '../images/ImageComposer';
import { useMessageContext } from '../message-context';
import { ComposerView } from './ComposerView';
import { useComposer, type ComposerProps } from './use-composer';

/** Holds the typed text, so that a keystroke renders nothing outside the composer. */
export function Composer(props: ComposerProps): ReactElement {
  const { conversation, onClearTarget } = props;
  const { currentUserId } = useMessageContext();
  const { input, target, hasUnsavedEdit, sendMessage } = useComposer(props);
  const discardDialog = useDiscardConfirmation(hasUnsavedEdit);
  const talkControl = useTalkControl(conversation, handleVoiceSent, target?.message.id);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function handleVoiceSent(): void {
    onClearTarget();
    props.onSent();
  }

  return (
    <>
      <ComposerView
        {...input}
        conversation={conversation}
        target={target}
        talkButton={<TalkButton {...talkControl} />}
        onClearTarget={onClearTarget}
        onAttach={() => setIsPickerOpen(true)}
      />
      <TalkOverlays {...talkControl} />
      <ImageComposer
        isPickerOpen={isPickerOpen}
        recipientName={getConversationTitle(conversation, currentUserId)}
        defaultTtlSeconds={conversation.defaultTtlSeconds}
        onClosePicker={() => setIsPickerOpen(false)}
        onSend={sendMessage}
      />
      <DiscardChangesDialog {...discardDialog} />
    </>
  );
}
