import { INVITE_CODE_LENGTH } from '@all-one/protocol';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import { Button } from '../../../ui/Button';
import { FormScrollView } from '../../../ui/FormScrollView';
import { Screen } from '../../../ui/Screen';
import { StackHeader } from '../../../ui/StackHeader';
import { TextField } from '../../../ui/TextField';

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
    <Screen variant="grouped">
      <StackHeader title="Join a circle" onBack={props.onBack} />
      <FormScrollView>
        <TextField
          label="Invite code"
          icon={Ticket}
          variant="card"
          placeholder={`${INVITE_CODE_LENGTH} letters and digits`}
          hint="You'll see who is in it before you join."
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
      </FormScrollView>
    </Screen>
  );
}
