import { Stack } from '../../app/navigation/stack';

export const CONVERSATION_SCREENS = <Stack.Group>{null}</Stack.Group>;
