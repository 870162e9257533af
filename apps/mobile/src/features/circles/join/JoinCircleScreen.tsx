import type { ReactElement } from 'react';
import { JoinCircleView } from './JoinCircleView';
import { useJoinCircle } from './use-join-circle';

export function JoinCircleScreen(): ReactElement {
  return <JoinCircleView {...useJoinCircle()} />;
}
