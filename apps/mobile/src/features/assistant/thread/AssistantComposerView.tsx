import { MAX_ASSISTANT_TEXT_LENGTH } from '@all-one/protocol';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement } from 'react';
import { ComposerButton } from '../../messages/composer/ComposerButton';
import type { ComposerInput } from '../../messages/composer/ComposerView';
import { InputBar } from '../../messages/composer/InputBar';
import { getLengthError } from '../../messages/composer/message-length';

interface AssistantComposerViewProps extends ComposerInput {
  /** Replaces Send while there is no text. */
  talkButton: ReactElement;
}

export function AssistantComposerView({
  text,
  talkButton,
  onChangeText,
  onSubmit,
}: AssistantComposerViewProps): ReactElement {
  const isDisabled = text.trim() === '' || getLengthError(text, MAX_ASSISTANT_TEXT_LENGTH) !== null;
  const sendButton = (
    <ComposerButton
      icon={ArrowUp}
      label="Send"
      isDisabled={isDisabled}
      onPress={() => onSubmit(null)}
    />
  );
  return (
    <InputBar
      label="Ask Alexa"
      value={text}
      maxTextLength={MAX_ASSISTANT_TEXT_LENGTH}
      trailingButton={text === '' ? talkButton : sendButton}
      onChangeText={onChangeText}
    />
  );
}
