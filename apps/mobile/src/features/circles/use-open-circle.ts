import { StackActions } from '@react-navigation/native';
import { useCallback } from 'react';
import { useAppNavigation } from '../../app/navigation/routes';
import type { CircleParamList } from './routes';

/** Closes every screen above the tabs, and selects Circles. */
export function useOpenCircleList(): () => void {
  const navigation = useAppNavigation();
  return useCallback(
    () => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'CircleList' })),
    [navigation],
  );
}

/** Opens a circle in place of every screen above the tabs, so that Back returns to Circles. */
export function useOpenCircle(): (params: CircleParamList['Circle']) => void {
  const navigation = useAppNavigation();
  const openCircleList = useOpenCircleList();
  return useCallback(
    (params) => {
      openCircleList();
      navigation.navigate('Circle', params);
    },
    [navigation, openCircleList],
  );
}
