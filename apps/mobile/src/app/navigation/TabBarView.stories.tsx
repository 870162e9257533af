import { View } from 'react-native';
import { LargeTitleHeader } from '../../ui/LargeTitleHeader';
import { PersonListSkeleton } from '../../ui/PersonListSkeleton';
import { Screen } from '../../ui/Screen';
import { ignoreEvent, type Story } from '../../ui/story';
import { TabBarView } from './TabBarView';

export const WithUnreadCount: Story = () => (
  <Screen>
    <LargeTitleHeader title="Chats" />
    <View style={{ flex: 1, overflow: 'hidden' }}>
      <PersonListSkeleton rowCount={10} />
    </View>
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
