import { useServices } from '../../platform/services';
import { useErrorToast } from '../../session/use-error-toast';
import { useToast } from '../../ui/use-toast';
import { formatPhoneNumber } from './phone-number';

export function useCopyPhoneNumber(): (phoneNumber: string) => void {
  const { clipboard } = useServices();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  return (phoneNumber) => {
    clipboard
      .copyText(formatPhoneNumber(phoneNumber))
      .then(() => showToast('Number copied'), showErrorToast);
  };
}
