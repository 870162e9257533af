import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { CallHistoryScreen } from '../../features/calls/history/CallHistoryScreen';
import { useMissedCallBadge } from '../../features/calls/history/use-call-history-entries';
import { CircleListScreen } from '../../features/circles/list/CircleListScreen';
import { useCircleBadge } from '../../features/circles/list/use-circle-badge';
import { ConversationListScreen } from '../../features/conversations/list/ConversationListScreen';
import { NearbyScreen } from '../../features/nearby/NearbyScreen';
import { SettingsScreen } from '../../features/settings/SettingsScreen';
import type { TabParamList } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  const missedCallBadge = useMissedCallBadge();
  const circleBadge = useCircleBadge();
  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="ConversationList" component={ConversationListScreen} />
      <Tab.Screen
        name="CallHistory"
        component={CallHistoryScreen}
        options={{ tabBarBadge: missedCallBadge }}
      />
      <Tab.Screen name="Nearby" component={NearbyScreen} />
      <Tab.Screen
        name="CircleList"
        component={CircleListScreen}
        options={{ tabBarBadge: circleBadge }}
      />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
