import { parseAuthorizationResponseUrl, type AuthorizationResponse } from '@all-one/protocol';
import { useEffect, useEffectEvent, useState } from 'react';
import { useServices } from '../../../platform/services';
import { useAsyncAction } from '../../../session/use-async-action';
import { useSession } from '../../../session/use-session';
import type { CompletionStateProps } from './CompletionState';

interface AuthorizationCompletion {
  /** Null until the authorization's response has arrived. */
  completion: CompletionStateProps | null;
  /** Completes the authorization if `url` holds its response, and returns whether it does. */
  receiveUrl: (url: string) => boolean;
}

/** Takes the response from the browser by itself, and from the web view through `receiveUrl`. */
export function useAuthorizationCompletion(authorizationId: string): AuthorizationCompletion {
  const { assistant } = useSession();
  const { links } = useServices();
  const [latestResponse, setLatestResponse] = useState<AuthorizationResponse | null>(null);
  const { runAction: sendResponse, errorMessage } = useAsyncAction(
    (response: AuthorizationResponse) => assistant.completeAuthorization(response),
  );

  function receiveUrl(url: string): boolean {
    const response = parseAuthorizationResponseUrl(url);
    if (response?.authorizationId !== authorizationId) return false;
    setLatestResponse(response);
    sendResponse(response);
    return true;
  }

  const receiveBrowserUrl = useEffectEvent(receiveUrl);
  useEffect(() => links.subscribe((url) => receiveBrowserUrl(url)), [links]);

  return {
    completion: latestResponse && {
      error: errorMessage,
      onRetry: () => sendResponse(latestResponse),
    },
    receiveUrl,
  };
}
