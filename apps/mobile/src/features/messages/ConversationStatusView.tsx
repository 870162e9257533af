import Lock from 'lucide-react-native/icons/lock';
import LogOut from 'lucide-react-native/icons/log-out';
import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button';
import { CacheErrorState } from '../../ui/CacheErrorState';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { Skeleton } from '../../ui/Skeleton';
import { StackHeader } from '../../ui/StackHeader';
import { SIZES } from '../../ui/theme';
import { ComposerLayout } from './ComposerLayout';
import { TimelineSkeleton } from './timeline/TimelineSkeleton';

interface ConversationStatusViewProps {
  isLoading: boolean;
  hasFailed: boolean;
  onRetry: () => void;
  onBack: () => void;
}

/** Stands in for a conversation that is loading, failed to load, or that the user is not in. */
export function ConversationStatusView({
  isLoading,
  hasFailed,
  onRetry,
  onBack,
}: ConversationStatusViewProps): ReactElement {
  if (isLoading) return <ConversationSkeleton onBack={onBack} />;
  return (
    <Screen>
      <StackHeader onBack={onBack} />
      {hasFailed ? (
        <CacheErrorState title="Couldn't open this chat" onRetry={onRetry} />
      ) : (
        <EmptyState
          icon={MessageCircleOff}
          satelliteIcons={[Users, Lock, LogOut]}
          title="You're no longer a member"
          description="You left this chat or were removed from it, so its messages are no longer on this phone."
        >
          <Button label="Go back" onPress={onBack} />
        </EmptyState>
      )}
    </Screen>
  );
}

function ConversationSkeleton({ onBack }: { onBack: () => void }): ReactElement {
  const footer = (
    <View style={styles.composer}>
      <Skeleton width="100%" height={SIZES.touchTarget} />
    </View>
  );
  return (
    <ComposerLayout footer={footer}>
      <StackHeader hasSeparator onBack={onBack}>
        <View style={styles.title}>
          <Skeleton width={38} height={38} />
          <Skeleton width={120} height={14} />
        </View>
      </StackHeader>
      <TimelineSkeleton />
    </ComposerLayout>
  );
}

const styles = StyleSheet.create({
  title: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  composer: { paddingHorizontal: 12, paddingVertical: 6 },
});
