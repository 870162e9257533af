import type { SecureStorage } from '@all-one/client';
import { atom, useAtom } from 'jotai';
import { useServices } from '../../platform/services';
import { APPEARANCES, type Appearance } from '../../platform/system-ui';
import { useErrorToast } from '../../session/use-error-toast';

const APPEARANCE_KEY = 'appearance';

export const appearanceAtom = atom<Appearance>('system');

export async function loadAppearance(storage: SecureStorage): Promise<Appearance> {
  const storedValue = await storage.getItem(APPEARANCE_KEY);
  return APPEARANCES.find((appearance) => appearance === storedValue) ?? 'system';
}

/** The preference belongs to the device, not the account, so it survives sign-out. */
export function useAppearance(): [Appearance, (appearance: Appearance) => void] {
  const { secureStorage } = useServices();
  const showErrorToast = useErrorToast();
  const [appearance, setAppearance] = useAtom(appearanceAtom);

  function saveAppearance(value: Appearance): void {
    setAppearance(value);
    secureStorage.setItem(APPEARANCE_KEY, value).catch(showErrorToast);
  }

  return [appearance, saveAppearance];
}
