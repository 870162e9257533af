import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { ignoreEvent, type Story } from '../../../ui/story';
import { OFFLINE_MESSAGE } from '../../contacts/contact.fixtures';
import { CLOSED_DISCARD_DIALOG } from '../circle.fixtures';
import { CircleFormView, type CircleFormViewProps } from './CircleFormView';

function Example(props: Partial<CircleFormViewProps>): ReactElement {
  const { control } = useForm({ defaultValues: { name: 'Family' } });
  return (
    <CircleFormView
      isNew
      control={control}
      isSubmitting={false}
      discardDialog={CLOSED_DISCARD_DIALOG}
      onSubmit={ignoreEvent}
      onBack={ignoreEvent}
      {...props}
    />
  );
}

export const New: Story = () => <Example />;

export const Offline: Story = () => <Example error={OFFLINE_MESSAGE} />;

export const Renaming: Story = () => <Example isNew={false} isSubmitting />;
