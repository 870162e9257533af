import { useState, type ReactElement } from 'react';
import { ImageComposer } from '../images/ImageComposer';
import { ComposerView } from './ComposerView';
import { useComposer, type ComposerProps } from './use-composer';

/** Holds the typed text, so that a keystroke renders nothing outside the composer. */
export function Composer(props: ComposerProps): ReactElement {
  const { conversation, onClearTarget } = props;
  const { input, target, sendMessage } = useComposer(props);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <ComposerView
        {...input}
        conversation={conversation}
        target={target}
        onClearTarget={onClearTarget}
        onAttach={() => setIsPickerOpen(true)}
      />
      <ImageComposer
        isPickerOpen={isPickerOpen}
        defaultTtlSeconds={conversation.defaultTtlSeconds}
        onClosePicker={() => setIsPickerOpen(false)}
        onSend={sendMessage}
      />
    </>
  );
}
