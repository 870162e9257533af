import { useCopyText } from '../../session/use-copy-text';
import { formatPhoneNumber } from './phone-number';

export function useCopyPhoneNumber(): (phoneNumber: string) => void {
  const copyText = useCopyText();
  return (phoneNumber) => copyText('Number', formatPhoneNumber(phoneNumber));
}
