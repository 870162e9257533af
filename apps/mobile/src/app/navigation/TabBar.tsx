import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useSharingState } from '../../features/circles/sharing/use-sharing-state';
import type { TabParamList } from './routes';
import { TabBarView } from './TabBarView';

export function TabBar({ state, descriptors, navigation }: BottomTabBarProps): ReactElement {
  const { status: sharingStatus } = useSharingState();
  const tabs = state.routes.map((route, index) => ({
    name: route.name as keyof TabParamList,
    badge: descriptors[route.key]?.options.tabBarBadge?.toString(),
    isSharingLocation: route.name === 'CircleList' && sharingStatus === 'sharing',
    isSelected: index === state.index,
    onPress: () => {
      // useScrollToTop listens for this event.
      const event = navigation.emit({
        type: 'tabPress',
        target: route.key,
        canPreventDefault: true,
      });
      if (!event.defaultPrevented) navigation.navigate(route.name);
    },
  }));
  return <TabBarView tabs={tabs} />;
}
