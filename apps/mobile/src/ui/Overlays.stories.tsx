import { useState } from 'react';
import { View } from 'react-native';
import { ConfirmationDialog } from './ConfirmationDialog';
import { ExampleSettings } from './ExampleSettings.fixtures';
import { OptionList } from './OptionList';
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
    <>
      <ExampleSettings ttlLabel={selectedValue} onPressTtl={() => setIsOpen(true)} />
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
    </>
  );
};

export const Confirmation: Story = () => (
  <>
    <ExampleSettings />
    <ConfirmationDialog
      isOpen
      isDestructive
      title="Leave Trail crew?"
      description="Its messages and photos will be removed from your devices."
      confirmLabel="Leave group"
      onConfirm={ignoreEvent}
      onCancel={ignoreEvent}
    />
  </>
);

export const Toasts: Story = () => (
  <>
    <ExampleSettings />
    <View style={{ position: 'absolute', bottom: 56, left: 16, right: 16, gap: 12 }}>
      <Toast message="Profile saved" tone="success" />
      <Toast message="Can't reach the server. Check your connection and try again." tone="error" />
    </View>
  </>
);
