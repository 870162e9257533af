import type { ReactElement } from 'react';
import { DeleteAccountView } from './DeleteAccountView';
import { useAccountDeletion } from './use-account-deletion';

export function DeleteAccountScreen(): ReactElement {
  return <DeleteAccountView {...useAccountDeletion()} />;
}
