import { ignoreEvent, type Story } from '../ui/story';
import { SessionProblemView } from './SessionProblemView';

const HANDLERS = { onRetry: ignoreEvent, onErase: ignoreEvent, onDismiss: ignoreEvent };

export const AppOutdated: Story = () => <SessionProblemView problem="app_outdated" {...HANDLERS} />;

export const CacheFull: Story = () => <SessionProblemView problem="cache_full" {...HANDLERS} />;

export const CacheUnreadable: Story = () => (
  <SessionProblemView problem="cache_unreadable" {...HANDLERS} />
);
