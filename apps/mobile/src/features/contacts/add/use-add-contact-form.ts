import { useState } from 'react';
import { useAppNavigation } from '../../../app/navigation/routes';
import { useCurrentUser } from '../../../session/use-session';
import { formatPhoneNumber } from '../../users/phone-number';
import { findContactLink } from '../contact-link';
import type { AddContactParams } from '../routes';
import { useAddContactByNumber } from '../use-add-contact-by-number';
import type { AddContactViewProps } from './AddContactView';

export function useAddContactForm({
  phoneNumber,
  shouldGoBack = false,
}: AddContactParams = {}): AddContactViewProps {
  const navigation = useAppNavigation();
  const currentUser = useCurrentUser();
  const { addContact, isAdding, error, clearError } = useAddContactByNumber();
  const [text, setText] = useState(phoneNumber ? formatPhoneNumber(phoneNumber) : '');

  // Many apps do not make an allone:// link tappable, so people paste it.
  function changeText(newText: string): void {
    const link = findContactLink(newText);
    if (link) navigation.setParams(link);
    setText(link ? formatPhoneNumber(link.phoneNumber) : newText);
    clearError();
  }

  return {
    text,
    ownPhoneNumber: currentUser.phoneNumber,
    addLabel: shouldGoBack ? 'Add contact' : 'Add and message',
    isAdding,
    error,
    onChangeText: changeText,
    onAdd: () => addContact(text),
    onScanCode: () => navigation.navigate('ScanContactCode'),
    onShowCode: () => navigation.navigate('ContactCode'),
    onBack: () => navigation.goBack(),
  };
}
