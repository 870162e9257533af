import { render } from '@testing-library/react-native';
import { Provider as AtomProvider } from 'jotai';
import type { ReactElement, ReactNode } from 'react';
import { UiProvider } from '../src/ui/UiProvider';

/** Renders a component that takes only props. */
export function renderView(element: ReactElement) {
  function Providers({ children }: { children: ReactNode }) {
    return (
      <AtomProvider>
        <UiProvider colorScheme="light">{children}</UiProvider>
      </AtomProvider>
    );
  }
  return render(element, { wrapper: Providers });
}
