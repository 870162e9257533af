import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { useServices } from '../../platform/services';
import { UiProvider } from '../../ui/UiProvider';
import { useAppearance } from './use-appearance';

/** Applies the appearance preference to the app and to what the operating system draws. */
export function AppearanceProvider({ children }: { children: ReactNode }): ReactElement {
  const { systemUi } = useServices();
  const [appearance] = useAppearance();
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = appearance === 'system' ? systemColorScheme : appearance;

  useEffect(() => systemUi.setAppearance(appearance), [systemUi, appearance]);

  return (
    <UiProvider colorScheme={colorScheme}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </UiProvider>
  );
}
