import Mail from 'lucide-react-native/icons/mail';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { Button } from './Button';
import { FormScrollView } from './FormScrollView';
import { Screen } from './Screen';
import { SearchField } from './SearchField';
import { StackHeader } from './StackHeader';
import { ignoreEvent, type Story } from './story';
import { TextField } from './TextField';

export const Buttons: Story = () => (
  <Screen>
    <StackHeader title="Buttons" onBack={ignoreEvent} />
    <FormScrollView>
      <Button label="New chat" icon={SquarePen} onPress={ignoreEvent} />
      <Button label="Share my number" variant="tinted" onPress={ignoreEvent} />
      <Button label="Cancel" variant="plain" onPress={ignoreEvent} />
      <Button label="Delete account" variant="destructive" onPress={ignoreEvent} />
      <Button label="Block" variant="destructiveTinted" isCompact onPress={ignoreEvent} />
      <Button label="Continue" isLoading onPress={ignoreEvent} />
      <Button label="Save" isDisabled onPress={ignoreEvent} />
    </FormScrollView>
  </Screen>
);

export const Fields: Story = () => (
  <Screen>
    <StackHeader title="Fields" onBack={ignoreEvent} />
    <FormScrollView>
      <SearchField value="" onChangeText={ignoreEvent} />
      <SearchField value="door code" onChangeText={ignoreEvent} />
      <TextField label="Email address" hasInlineLabel icon={Mail} value="" />
      <TextField label="Name" value="A" error="Use 2 to 40 characters" characterLimit={40} />
      <TextField label="Group name" value="שלום Bob 123!" hint="Everyone in the group sees this." />
      <TextField label="Bio" value="Runs by the river at seven" multiline characterLimit={160} />
    </FormScrollView>
  </Screen>
);
