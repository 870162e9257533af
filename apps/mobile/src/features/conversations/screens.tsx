import { Stack } from '../../app/navigation/stack';
import { EditGroupScreen } from './groups/form/EditGroupScreen';
import { NewGroupDetailsScreen } from './groups/form/NewGroupDetailsScreen';
import { GroupInfoScreen } from './groups/info/GroupInfoScreen';
import { AddMembersScreen } from './groups/picker/AddMembersScreen';
import { NewGroupMembersScreen } from './groups/picker/NewGroupMembersScreen';
import { NewConversationScreen } from './new/NewConversationScreen';

export const CONVERSATION_SCREENS = (
  <Stack.Group>
    <Stack.Screen name="NewConversation" component={NewConversationScreen} />
    <Stack.Screen name="NewGroupMembers" component={NewGroupMembersScreen} />
    <Stack.Screen name="NewGroupDetails" component={NewGroupDetailsScreen} />
    <Stack.Screen name="GroupInfo" component={GroupInfoScreen} />
    <Stack.Screen name="EditGroup" component={EditGroupScreen} />
    <Stack.Screen name="AddGroupMembers" component={AddMembersScreen} />
  </Stack.Group>
);
