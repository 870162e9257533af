import { INVITE_CODE_LENGTH } from '@all-one/protocol';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import { Button } from '../../../ui/Button';
import { Screen } from '../../../ui/Screen';
import { StackHeader } from '../../../ui/StackHeader';
import { TextField } from '../../../ui/TextField';
import { CircleEmptyState } from '../CircleEmptyState';

export interface JoinCircleViewProps {
  text: string;
  isSubmitting: boolean;
  error?: string;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
  onBack: () => void;
}

export function JoinCircleView(props: JoinCircleViewProps): ReactElement {
  return (
    <Screen>
      <StackHeader onBack={props.onBack} />
      <CircleEmptyState
        icon={Ticket}
        title="Join a circle"
        description="Ask any member for its invite code. You'll see who is in it before you join."
      >
        <TextField
          label="Invite code"
          placeholder={`${INVITE_CODE_LENGTH} letters and digits`}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          autoFocus
          enterKeyHint="go"
          value={props.text}
          error={props.error}
          onChangeText={props.onChangeText}
          onSubmitEditing={props.onSubmit}
        />
        <Button label="Continue" isLoading={props.isSubmitting} onPress={props.onSubmit} />
      </CircleEmptyState>
    </Screen>
  );
}
