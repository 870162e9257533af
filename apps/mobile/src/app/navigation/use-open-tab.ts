import {
  CommonActions,
  NavigationContainerRefContext,
  StackActions,
} from '@react-navigation/native';
import { use, useCallback } from 'react';
import { type RootStackParamList, type TabParamList, useAppNavigation } from './routes';

/** Closes every screen above the tabs, and selects `tabName`. */
export function useOpenTab(tabName: keyof TabParamList): () => void {
  const navigation = useAppNavigation();
  return useCallback(() => {
    // Unlike `popTo`, `dispatch` also exists outside the screens.
    navigation.dispatch(StackActions.popTo('Tabs', { screen: tabName }));
  }, [navigation, tabName]);
}

/** Opens `screenName` in place of every screen above the tabs, so that Back returns to `tabName`. */
export function useOpenScreenAboveTab<ScreenName extends keyof RootStackParamList>(
  tabName: keyof TabParamList,
  screenName: ScreenName,
): (params: RootStackParamList[ScreenName]) => void {
  const rootNavigation = use(NavigationContainerRefContext);
  return useCallback(
    (params) => {
      const state = rootNavigation?.getRootState();
      if (!state) throw new Error(`Opening screenName=${screenName} requires a mounted navigator`);
      const routes = [
        { ...state.routes[0], name: 'Tabs', params: { screen: tabName } },
        { name: screenName, params },
      ];
      // A form with unsaved changes defers one action, so a pop and a push would be separated.
      rootNavigation?.dispatch(CommonActions.reset({ ...state, index: 1, routes }));
    },
    [rootNavigation, tabName, screenName],
  );
}
