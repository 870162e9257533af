import { atom, useSetAtom } from 'jotai';
import { useCallback } from 'react';

export type ToastTone = 'success' | 'error';

export interface ToastContent {
  message: string;
  tone: ToastTone;
}

export const toastAtom = atom<ToastContent | null>(null);

/** Returns a function that shows a toast in place of the current one. */
export function useToast(): (message: string, tone?: ToastTone) => void {
  const setToast = useSetAtom(toastAtom);
  return useCallback((message, tone = 'success') => setToast({ message, tone }), [setToast]);
}
