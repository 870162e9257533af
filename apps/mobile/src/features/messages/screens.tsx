import { Stack } from '../../app/navigation/stack';
import { ConversationScreen } from './ConversationScreen';
import { ForwardMessageScreen } from './forwarding/ForwardMessageScreen';

export const MESSAGE_SCREENS = (
  <Stack.Group>
    <Stack.Screen
      name="Conversation"
      component={ConversationScreen}
      getId={({ params }) => params.conversationId}
    />
    <Stack.Screen name="ForwardMessage" component={ForwardMessageScreen} />
  </Stack.Group>
);
