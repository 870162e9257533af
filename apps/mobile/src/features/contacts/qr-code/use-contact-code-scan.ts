import { useState } from 'react';
import { useServices } from '../../../platform/services';
import { useSession } from '../../../session/use-session';
import { findContactLink } from '../contact-link';
import { getOtherServerMessage } from '../other-server-message';
import { useAddContactByNumber } from '../use-add-contact-by-number';

export interface ContactCodeScan {
  isAdding: boolean;
  error?: string;
  onScan: (text: string) => void;
  onScanAgain: () => void;
}

export function useContactCodeScan(): ContactCodeScan {
  const { haptics } = useServices();
  const { serverUrl } = useSession();
  const { addContact, isAdding, error, clearError } = useAddContactByNumber();
  const [scannedText, setScannedText] = useState<string>();
  const [codeError, setCodeError] = useState<string>();

  function rejectCode(message: string): void {
    haptics.playEffect('error');
    setCodeError(message);
  }

  function resetScan(): void {
    setScannedText(undefined);
    setCodeError(undefined);
    clearError();
  }

  function handleScan(text: string): void {
    // The camera reports a code on every frame, which would repeat a failed request indefinitely.
    if (isAdding || text === scannedText) return;
    resetScan();
    setScannedText(text);

    const link = findContactLink(text);
    if (!link) rejectCode("This isn't an All One QR code.");
    else if (link.serverUrl === serverUrl) addContact(link.phoneNumber);
    else rejectCode(getOtherServerMessage(link.serverUrl, serverUrl));
  }

  return { isAdding, error: codeError ?? error, onScan: handleScan, onScanAgain: resetScan };
}
