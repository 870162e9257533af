import type { ReactElement } from 'react';
import { CircleListView } from './CircleListView';
import { useCircleList } from './use-circle-list';

export function CircleListScreen(): ReactElement {
  return <CircleListView {...useCircleList()} />;
}
