import type { ReactElement } from 'react';
import { ConfirmationDialog, type ConfirmationState } from '../../../ui/ConfirmationDialog';

export interface EndpointDialogsProps {
  /** The address that `removeAddressDialog` names. It stays set while the dialog fades out. */
  selectedAddress: string;
  removeAddressDialog: ConfirmationState;
  resetPasswordDialog: ConfirmationState;
  disableDialog: ConfirmationState;
  deleteDialog: ConfirmationState;
}

export function EndpointDialogs(props: EndpointDialogsProps): ReactElement {
  return (
    <>
      <ConfirmationDialog
        {...props.removeAddressDialog}
        title={`Remove ${props.selectedAddress}?`}
        description="The endpoint can no longer connect from there, and its calls from there end."
        confirmLabel="Remove address"
        isDestructive
      />
      <ConfirmationDialog
        {...props.resetPasswordDialog}
        title="Reset the password?"
        description="The old password stops working and calls in progress end. You'll need to enter the new one on the phone."
        confirmLabel="Get new password"
      />
      <ConfirmationDialog
        {...props.disableDialog}
        title="Disable this endpoint?"
        description="Its calls end, and it can't connect until you enable it again. It keeps its sign-in details."
        confirmLabel="Disable endpoint"
      />
      <ConfirmationDialog
        {...props.deleteDialog}
        title="Delete this endpoint?"
        description="Its calls end, and its sign-in details stop working for good."
        confirmLabel="Delete endpoint"
        isDestructive
      />
    </>
  );
}
