import type { ReactElement } from 'react';
import { ErrorState } from './ErrorState';

interface CacheErrorStateProps {
  title: string;
  onRetry: () => void;
}

export function CacheErrorState(props: CacheErrorStateProps): ReactElement {
  return <ErrorState {...props} description="The data on this phone couldn't be read." />;
}
