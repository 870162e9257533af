import type { ReactElement } from 'react';
import type { ScreenProps } from '../../app/navigation/routes';
import { CodeEntryView } from './CodeEntryView';
import { useCodeEntry } from './use-code-entry';

export function CodeEntryScreen({ route }: ScreenProps<'CodeEntry'>): ReactElement {
  return <CodeEntryView {...useCodeEntry(route.params)} />;
}
