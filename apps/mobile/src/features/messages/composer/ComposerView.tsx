import type { Conversation } from '@all-one/protocol';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useRef, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { IconButton } from '../../../ui/IconButton';
import { TtlCover } from '../TtlCover';
import type { ComposerTarget } from './composer-target';
import { ComposerButton } from './ComposerButton';
import { InputBar } from './InputBar';
import { getLengthError } from './message-length';
import { SendButton } from './SendButton';
import { TargetBar } from './TargetBar';

export interface ComposerInput {
  text: string;
  onChangeText: (text: string) => void;
  /** An edit ignores `ttlSeconds`. */
  onSubmit: (ttlSeconds: number | null) => void;
}

export interface ComposerViewProps extends ComposerInput {
  conversation: Conversation;
  target: ComposerTarget | null;
  /** Replaces Send while there is no text or edit. */
  talkButton: ReactElement;
  onClearTarget: () => void;
  onAttach: () => void;
}

export function ComposerView(props: ComposerViewProps): ReactElement {
  const { conversation, target, text, onSubmit } = props;
  const inputRef = useRef<TextInput>(null);
  const targetId = target?.message.id;
  const editedMessage = target?.action === 'edit' ? target.message : null;
  const isEmpty = text.trim() === '' && !editedMessage?.image;
  const isDisabled = isEmpty || getLengthError(text) !== null;

  useEffect(() => {
    if (targetId) inputRef.current?.focus();
  }, [targetId]);

  const attachButton = (
    <IconButton icon={Plus} label="Add photos" color="secondaryText" onPress={props.onAttach} />
  );
  const trailingButton = editedMessage ? (
    <ComposerButton
      icon={Check}
      label="Save"
      isDisabled={isDisabled}
      onPress={() => onSubmit(null)}
    />
  ) : (
    <SendButton
      defaultTtlSeconds={conversation.defaultTtlSeconds}
      isDisabled={isDisabled}
      onSend={onSubmit}
    />
  );

  return (
    <TtlCover ttlSeconds={editedMessage?.ttlSeconds ?? null}>
      {target && (
        <TargetBar conversation={conversation} target={target} onCancel={props.onClearTarget} />
      )}
      <InputBar
        ref={inputRef}
        label="Message"
        value={text}
        leadingButton={!editedMessage && attachButton}
        trailingButton={text === '' && !editedMessage ? props.talkButton : trailingButton}
        onChangeText={props.onChangeText}
      />
    </TtlCover>
  );
}
