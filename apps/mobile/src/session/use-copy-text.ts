import { useServices } from '../platform/services';
import { useToast } from '../ui/use-toast';
import { useErrorToast } from './use-error-toast';

/** Returns a function that copies `text` and confirms it with the toast "<label> copied". */
export function useCopyText(): (label: string, text: string) => void {
  const { clipboard, haptics } = useServices();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  return (label, text) => {
    haptics.playEffect('selection');
    clipboard.copyText(text).then(() => showToast(`${label} copied`), showErrorToast);
  };
}
