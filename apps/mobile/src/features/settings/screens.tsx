import { Stack } from '../../app/navigation/stack';

export const SETTINGS_SCREENS = <Stack.Group>{null}</Stack.Group>;
