import { Stack } from '../../app/navigation/stack';

export const MESSAGE_SCREENS = <Stack.Group>{null}</Stack.Group>;
