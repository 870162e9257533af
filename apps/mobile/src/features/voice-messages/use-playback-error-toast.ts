import { useCallback } from 'react';
import { getErrorMessage, type MessageOverrides } from '../../session/error-messages';
import { useToast } from '../../ui/use-toast';

const ERROR_MESSAGES: MessageOverrides = {
  already_in_call: "Voice messages can't play during a call.",
};

export function usePlaybackErrorToast(): (error: unknown) => void {
  const showToast = useToast();
  return useCallback(
    (error) => showToast(getErrorMessage(error, ERROR_MESSAGES), 'error'),
    [showToast],
  );
}
