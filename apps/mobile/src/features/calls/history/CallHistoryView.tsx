import type { CallHistoryEntry } from '@all-one/client';
import { FlashList } from '@shopify/flash-list';
import Mic from 'lucide-react-native/icons/mic';
import Phone from 'lucide-react-native/icons/phone';
import Plus from 'lucide-react-native/icons/plus';
import UsersRound from 'lucide-react-native/icons/users-round';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';
import { Button } from '../../../ui/Button';
import { CacheErrorState } from '../../../ui/CacheErrorState';
import { ConnectionStatus } from '../../../ui/ConnectionStatus';
import { EmptyState } from '../../../ui/EmptyState';
import { IconButton } from '../../../ui/IconButton';
import { LargeTitleHeader } from '../../../ui/LargeTitleHeader';
import { PersonListSkeleton } from '../../../ui/PersonListSkeleton';
import { Screen } from '../../../ui/Screen';
import { CallHistoryRow, type CallHistoryRowProps } from './CallHistoryRow';

export interface CallHistoryViewProps extends Omit<CallHistoryRowProps, 'entry'> {
  /** Undefined while loading. */
  entries: CallHistoryEntry[] | undefined;
  hasFailed: boolean;
  connectionLabel: string | null;
  onNewCall: () => void;
  onRetry: () => void;
}

export function CallHistoryView(props: CallHistoryViewProps): ReactElement {
  const { connectionLabel, onNewCall } = props;
  const actions = (
    <>
      {connectionLabel !== null && <ConnectionStatus label={connectionLabel} />}
      <IconButton icon={Plus} label="New call" variant="filled" onPress={onNewCall} />
    </>
  );
  return (
    <Screen>
      <LargeTitleHeader title="Calls" actions={actions} />
      <Content {...props} />
    </Screen>
  );
}

function Content(props: CallHistoryViewProps): ReactElement {
  const { entries, hasFailed, onNewCall, onRetry } = props;
  if (hasFailed) return <CacheErrorState title="Couldn't load your calls" onRetry={onRetry} />;
  if (!entries) return <PersonListSkeleton />;
  if (entries.length === 0) {
    return (
      <EmptyState
        icon={Phone}
        satelliteIcons={[Mic, UsersRound, Volume2]}
        title="No calls yet"
        description="Call a friend or a whole group for free. Your recent calls will appear here."
      >
        <Button label="Start a call" icon={Phone} onPress={onNewCall} />
      </EmptyState>
    );
  }
  return (
    <FlashList
      data={entries}
      keyExtractor={(entry) => entry.call.id}
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={({ item }) => <CallHistoryRow {...props} entry={item} />}
    />
  );
}
