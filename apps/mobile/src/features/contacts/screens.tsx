import { Stack } from '../../app/navigation/stack';

export const CONTACT_SCREENS = <Stack.Group>{null}</Stack.Group>;
