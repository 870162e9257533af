import { ignoreEvent, type Story } from '../ui/story';
import { StartupErrorView } from './StartupErrorView';

export const StorageUnreadable: Story = () => (
  <StartupErrorView onRetry={ignoreEvent} onErase={ignoreEvent} />
);
