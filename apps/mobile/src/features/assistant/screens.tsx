import { Stack } from '../../app/navigation/stack';
import { AssistantLinkScreen } from './link/AssistantLinkScreen';
import { AmazonSignInScreen } from './sign-in/AmazonSignInScreen';

export const ASSISTANT_SCREENS = (
  <Stack.Group>
    <Stack.Screen name="AssistantLink" component={AssistantLinkScreen} />
    <Stack.Screen name="AmazonSignIn" component={AmazonSignInScreen} />
  </Stack.Group>
);
