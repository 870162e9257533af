import { useEffect, type ReactElement } from 'react';
import { ignoreEvent, type Story } from '../../../ui/story';
import { OFFLINE_MESSAGE } from '../../contacts/contact.fixtures';
import { useEndpointForm, type EndpointFormValues } from './endpoint-form';
import { EndpointFormView, type EndpointFormViewProps } from './EndpointFormView';

interface ExampleProps extends Partial<EndpointFormViewProps> {
  values?: EndpointFormValues;
  isValidated?: boolean;
}

function Example({
  values = { label: 'Front desk', allowedIps: '203.0.113.0/28\n198.51.100.24' },
  isValidated = false,
  ...props
}: ExampleProps): ReactElement {
  const { control, trigger } = useEndpointForm(values);
  useEffect(() => {
    if (isValidated) void trigger();
  }, [isValidated, trigger]);
  return (
    <EndpointFormView
      control={control}
      mode="create"
      isSaving={false}
      discardDialog={{ isOpen: false, onDiscard: ignoreEvent, onCancel: ignoreEvent }}
      onSave={ignoreEvent}
      onBack={ignoreEvent}
      {...props}
    />
  );
}

export const New: Story = () => <Example values={{ label: '', allowedIps: '' }} />;
export const Renaming: Story = () => <Example mode="rename" />;
export const AddingAddresses: Story = () => <Example mode="addAddresses" />;
export const Invalid: Story = () => (
  <Example values={{ label: '', allowedIps: '203.0.113.7, 203.0.113.300' }} isValidated />
);
export const Saving: Story = () => <Example isSaving />;
export const Offline: Story = () => <Example error={OFFLINE_MESSAGE} />;
