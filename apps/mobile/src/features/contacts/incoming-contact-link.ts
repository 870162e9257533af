import { StackActions, type NavigationContainerRef } from '@react-navigation/native';
import { atom, useAtom, useSetAtom } from 'jotai';
import { useEffect } from 'react';
import type { RootStackParamList } from '../../app/navigation/routes';
import { useServices } from '../../platform/services';
import { logUnexpectedError } from '../../session/log-unexpected-error';
import { findContactLink, type ContactLink } from './contact-link';

/** Outlives the navigator, which sign-in replaces. */
const pendingLinkAtom = atom<ContactLink | null>(null);

/** Records the links that open the app. Mount it once, because each mount reads the launch link. */
export function useContactLinkListener(): void {
  const { links } = useServices();
  const setPendingLink = useSetAtom(pendingLinkAtom);

  useEffect(() => {
    function receiveUrl(url: string | null): void {
      const link = findContactLink(url ?? '');
      if (link) setPendingLink(link);
    }
    links.getInitialUrl().then(receiveUrl, logUnexpectedError);
    return links.subscribe(receiveUrl);
  }, [links, setPendingLink]);
}

/** Opens Add contact for a recorded link as soon as `hasProfile`, which makes that route exist. */
export function useContactLinkNavigation(
  navigation: NavigationContainerRef<RootStackParamList>,
  hasProfile: boolean,
): void {
  const [pendingLink, setPendingLink] = useAtom(pendingLinkAtom);

  useEffect(() => {
    if (!pendingLink || !hasProfile) return;
    setPendingLink(null);
    navigation.dispatch(StackActions.push('AddContact', pendingLink));
  }, [pendingLink, setPendingLink, navigation, hasProfile]);
}
