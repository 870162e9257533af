import type { ReactElement } from 'react';
import { NewCallView } from './NewCallView';
import { useNewCall } from './use-new-call';

export function NewCallScreen(): ReactElement {
  return <NewCallView {...useNewCall()} />;
}
