import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CacheErrorState } from '../../ui/CacheErrorState';
import { Screen } from '../../ui/Screen';
import { Skeleton } from '../../ui/Skeleton';
import { StackHeader } from '../../ui/StackHeader';
import { SIZES } from '../../ui/theme';
import {
  MembershipEndedState,
  type MembershipEndedStateProps,
} from '../conversations/MembershipEndedState';
import { ComposerLayout } from './ComposerLayout';
import { TimelineSkeleton } from './timeline/TimelineSkeleton';

interface ConversationStatusViewProps extends MembershipEndedStateProps {
  isLoading: boolean;
  hasFailed: boolean;
  onRetry: () => void;
  onBack: () => void;
}

/** The screen while its conversation loads, after that fails, or after the membership ends. */
export function ConversationStatusView({
  isLoading,
  hasFailed,
  onRetry,
  onOpenConversationList,
  onBack,
}: ConversationStatusViewProps): ReactElement {
  if (isLoading) return <ConversationSkeleton onBack={onBack} />;
  return (
    <Screen>
      <StackHeader onBack={onBack} />
      {hasFailed ? (
        <CacheErrorState title="Couldn't open this chat" onRetry={onRetry} />
      ) : (
        <MembershipEndedState onOpenConversationList={onOpenConversationList} />
      )}
    </Screen>
  );
}

function ConversationSkeleton({ onBack }: { onBack: () => void }): ReactElement {
  const footer = (
    <View style={styles.composer}>
      <View style={styles.input}>
        <Skeleton width="100%" height={SIZES.touchTarget} />
      </View>
      <Skeleton width={SIZES.touchTarget} height={SIZES.touchTarget} />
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
  composer: { flexDirection: 'row', gap: 8, paddingLeft: 52, paddingRight: 12, paddingVertical: 6 },
  input: { flex: 1 },
});
