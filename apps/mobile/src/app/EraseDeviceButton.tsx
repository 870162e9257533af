import { useState, type ReactElement } from 'react';
import { Button } from '../ui/Button';
import { ConfirmationDialog } from '../ui/ConfirmationDialog';

/** Asks for confirmation before `onErase` deletes an unreadable database. */
export function EraseDeviceButton({ onErase }: { onErase: () => void }): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button label="Sign in again" variant="tinted" onPress={() => setIsConfirming(true)} />
      <ConfirmationDialog
        isOpen={isConfirming}
        title="Sign in again?"
        description="Your chats will be downloaded again. Drafts and unsent messages on this phone will be lost."
        confirmLabel="Erase and sign in"
        isDestructive
        onConfirm={() => {
          setIsConfirming(false);
          onErase();
        }}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
