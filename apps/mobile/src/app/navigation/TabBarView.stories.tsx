import { View } from 'react-native';
import { Screen } from '../../ui/Screen';
import { ignoreEvent, type Story } from '../../ui/story';
import { TabBarView } from './TabBarView';

export const WithUnreadCount: Story = () => (
  <Screen>
    <View style={{ flex: 1 }} />
    <TabBarView
      tabs={[
        { name: 'ConversationList', badge: '12', isSelected: true, onPress: ignoreEvent },
        { name: 'CallHistory', badge: '1', isSelected: false, onPress: ignoreEvent },
        { name: 'Nearby', isSelected: false, onPress: ignoreEvent },
        { name: 'CircleList', isSharingLocation: true, isSelected: false, onPress: ignoreEvent },
        { name: 'Settings', isSelected: false, onPress: ignoreEvent },
      ]}
    />
  </Screen>
);
