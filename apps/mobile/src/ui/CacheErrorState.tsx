import FileX from 'lucide-react-native/icons/file-x';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Smartphone from 'lucide-react-native/icons/smartphone';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { ErrorState } from './ErrorState';

interface CacheErrorStateProps {
  title: string;
  onRetry: () => void;
}

export function CacheErrorState(props: CacheErrorStateProps): ReactElement {
  return (
    <ErrorState
      {...props}
      icon={HardDrive}
      satelliteIcons={[TriangleAlert, FileX, Smartphone]}
      description="The data on this phone couldn't be read."
    />
  );
}
