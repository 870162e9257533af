import type { ReactElement } from 'react';
import { DiscardChangesDialog } from '../../ui/DiscardChangesDialog';
import { ignoreEvent, type Story } from '../../ui/story';
import {
  EXAMPLE_PHOTO_URI,
  useExampleForm,
  type ExampleFormOptions,
} from './profile-form.fixtures';
import { ProfileView } from './ProfileView';

function Example(options: ExampleFormOptions): ReactElement {
  const form = useExampleForm({
    displayName: 'Alex Novak',
    bio: 'On a trail most weekends',
    ...options,
  });
  return (
    <ProfileView
      form={form}
      phoneNumber="48210937"
      email="alex@example.org"
      onCopyPhoneNumber={ignoreEvent}
      onBack={ignoreEvent}
    />
  );
}

export const WithPhoto: Story = () => <Example avatarUri={EXAMPLE_PHOTO_URI} />;

export const RightToLeft: Story = () => <Example displayName="נועה לוי" bio="שלום Bob 123!" />;

export const TooLong: Story = () => (
  <Example
    displayName="Maximiliana Featherstonehaugh-Montgomery III"
    bio={'Two dogs, one kayak. '.repeat(8)}
  />
);

export const SaveFailed: Story = () => (
  <Example error="Can't reach the server. Check your connection and try again." />
);

export const DiscardingChanges: Story = () => (
  <>
    <Example />
    <DiscardChangesDialog isOpen onDiscard={ignoreEvent} onCancel={ignoreEvent} />
  </>
);
