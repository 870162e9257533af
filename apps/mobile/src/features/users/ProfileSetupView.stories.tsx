import type { ReactElement } from 'react';
import { ignoreEvent, type Story } from '../../ui/story';
import {
  EXAMPLE_PHOTO_URI,
  useExampleForm,
  type ExampleFormOptions,
} from './profile-form.fixtures';
import { ProfileSetupView } from './ProfileSetupView';

function Example(options: ExampleFormOptions): ReactElement {
  return <ProfileSetupView form={useExampleForm(options)} onSignOut={ignoreEvent} />;
}

export const Empty: Story = () => <Example />;

export const NameTooShort: Story = () => <Example displayName="A" />;

export const Saving: Story = () => (
  <Example displayName="Alex Novak" avatarUri={EXAMPLE_PHOTO_URI} isSaving />
);
