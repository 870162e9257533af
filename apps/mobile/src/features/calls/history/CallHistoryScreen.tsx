import type { ReactElement } from 'react';
import { CallHistoryView } from './CallHistoryView';
import { useCallHistory } from './use-call-history';

export function CallHistoryScreen(): ReactElement {
  return <CallHistoryView {...useCallHistory()} />;
}
