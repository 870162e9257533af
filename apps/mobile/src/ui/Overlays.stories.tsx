import { useState } from 'react';
import { Button } from './Button';
import { ConfirmationDialog } from './ConfirmationDialog';
import { FormScrollView } from './FormScrollView';
import { OptionList } from './OptionList';
import { Screen } from './Screen';
import { Sheet } from './Sheet';
import { ignoreEvent, type Story } from './story';
import { Toast } from './Toast';

const OPTIONS = ['Off', '30 seconds', '5 minutes', '1 hour', '1 day', '7 days'].map((label) => ({
  value: label,
  label,
}));

export const OptionSheet: Story = () => {
  const [isOpen, setIsOpen] = useState(true);
  const [selectedValue, setSelectedValue] = useState('1 hour');
  return (
    <Screen>
      <FormScrollView>
        <Button label={selectedValue} variant="tinted" onPress={() => setIsOpen(true)} />
      </FormScrollView>
      <Sheet
        isOpen={isOpen}
        title="Disappearing messages"
        description="New messages vanish for everyone this long after they're sent."
        onClose={() => setIsOpen(false)}
      >
        <OptionList
          options={OPTIONS}
          selectedValue={selectedValue}
          onSelect={(value) => {
            setSelectedValue(value);
            setIsOpen(false);
          }}
        />
      </Sheet>
    </Screen>
  );
};

export const Confirmation: Story = () => (
  <Screen>
    <ConfirmationDialog
      isOpen
      isDestructive
      title="Leave Trail crew?"
      description="Its messages and photos will be removed from your devices."
      confirmLabel="Leave group"
      onConfirm={ignoreEvent}
      onCancel={ignoreEvent}
    />
  </Screen>
);

export const Toasts: Story = () => (
  <Screen>
    <FormScrollView>
      <Toast message="Profile saved" tone="success" />
      <Toast message="Can't reach the server. Check your connection and try again." tone="error" />
    </FormScrollView>
  </Screen>
);
