import type { AssistantAuthorization } from '@all-one/protocol';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useAppNavigation } from '../../../app/navigation/routes';
import { useServices } from '../../../platform/services';
import type { WebViewProps } from '../../../platform/web-view';
import { logUnexpectedError } from '../../../session/log-unexpected-error';
import { useSession } from '../../../session/use-session';
import { useToast } from '../../../ui/use-toast';
import type { AmazonSignInViewProps, PageState } from './AmazonSignInView';
import { useAuthorizationCompletion } from './use-authorization-completion';
import { useAuthorizationOutcome } from './use-authorization-outcome';

interface AmazonSignIn {
  viewProps: Omit<AmazonSignInViewProps, 'webView'>;
  webViewProps: WebViewProps;
}

/** Closes the screen once the authorization has an outcome, from the web view or the browser. */
export function useAmazonSignIn({ id, url, allowedOrigins }: AssistantAuthorization): AmazonSignIn {
  const { assistant } = useSession();
  const { haptics, links } = useServices();
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const showToast = useToast();
  const outcome = useAuthorizationOutcome(id);
  const { completion, receiveUrl } = useAuthorizationCompletion(id);
  const [pageState, setPageState] = useState<PageState>('loading');

  useEffect(() => {
    if (outcome === 'pending') {
      return navigation.addListener('beforeRemove', () => {
        assistant.cancelAuthorization(id).catch(logUnexpectedError);
      });
    }
    if (!isFocused) return;
    if (outcome === 'linked') haptics.playEffect('success');
    navigation.goBack();
  }, [assistant, haptics, id, isFocused, navigation, outcome]);

  function openBrowser(): void {
    links.openUrl(url).then(
      () => setPageState('inBrowser'),
      () => showToast('No browser can open this page.', 'error'),
    );
  }

  function handleBlockedNavigation(blockedUrl: string): void {
    if (!receiveUrl(blockedUrl)) showToast("That page can't open here. Use your browser.", 'error');
  }

  return {
    viewProps: {
      pageState,
      completion,
      host: new URL(url).host,
      onOpenBrowser: openBrowser,
      onRetry: () => setPageState('loading'),
      onCancel: () => navigation.goBack(),
    },
    webViewProps: {
      url,
      allowedOrigins,
      onLoad: () => setPageState((state) => (state === 'loading' ? 'loaded' : state)),
      onError: () => setPageState('failed'),
      onNavigationBlocked: handleBlockedNavigation,
    },
  };
}
