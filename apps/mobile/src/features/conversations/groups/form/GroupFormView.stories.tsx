import { useEffect, type ReactElement } from 'react';
import { getFailureMessage } from '../../../../session/error-messages';
import { ignoreEvent, type Story } from '../../../../ui/story';
import { EXAMPLE_PHOTO_URI } from '../../../users/profile-form.fixtures';
import { CONTACTS, TRAIL_CREW } from '../../conversation.fixtures';
import { GroupFormView, type GroupFormState } from './GroupFormView';
import { useGroupForm } from './use-group-form';

/** A given `title` is validated at once. */
function Example({
  title = '',
  ...overrides
}: Partial<GroupFormState> & { title?: string }): ReactElement {
  const { control, trigger } = useGroupForm(title);
  useEffect(() => {
    if (title) void trigger();
  }, [title, trigger]);
  return (
    <GroupFormView
      form={{
        control,
        photoUri: null,
        isSaving: false,
        onEditPhoto: ignoreEvent,
        onSave: ignoreEvent,
        ...overrides,
      }}
      invitees={overrides.conversationId ? undefined : CONTACTS.slice(1, 4)}
      onBack={ignoreEvent}
    />
  );
}

export const New: Story = () => <Example />;

export const NameMissing: Story = () => <Example title=" " />;

export const Creating: Story = () => (
  <Example title="Trail crew" photoUri={EXAMPLE_PHOTO_URI} isSaving />
);

export const CreateFailed: Story = () => (
  <Example title="Trail crew" error={getFailureMessage('network_error')} />
);

export const Editing: Story = () => <Example title="Trail crew" conversationId={TRAIL_CREW.id} />;

export const NameTooLong: Story = () => (
  <Example title={'Trail crew '.repeat(6)} conversationId={TRAIL_CREW.id} />
);
