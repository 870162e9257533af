import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CacheErrorState } from '../../../ui/CacheErrorState';
import { Card } from '../../../ui/Card';
import { FormScrollView } from '../../../ui/FormScrollView';
import { PersonListSkeleton } from '../../../ui/PersonListSkeleton';
import { Screen } from '../../../ui/Screen';
import { Skeleton } from '../../../ui/Skeleton';
import { StackHeader } from '../../../ui/StackHeader';
import { MembershipEndedState, type MembershipEndedStateProps } from '../MembershipEndedState';

export interface GroupPlaceholderViewProps extends MembershipEndedStateProps {
  hasMembershipEnded: boolean;
  hasFailed: boolean;
  onRetry: () => void;
  onBack: () => void;
}

/** What a group's screens show without the group: loading, failed, or no longer a member. */
export function GroupPlaceholderView(props: GroupPlaceholderViewProps): ReactElement {
  return (
    <Screen variant="grouped">
      <StackHeader onBack={props.onBack} />
      <Content {...props} />
    </Screen>
  );
}

function Content(props: GroupPlaceholderViewProps): ReactElement {
  const { hasMembershipEnded, hasFailed, onRetry } = props;
  if (hasFailed) return <CacheErrorState title="Couldn't load this group" onRetry={onRetry} />;
  if (hasMembershipEnded) return <MembershipEndedState {...props} />;
  return (
    <FormScrollView>
      <View style={styles.heading}>
        <Skeleton width={104} height={104} />
        <Skeleton width={150} height={20} />
        <Skeleton width={90} height={13} />
      </View>
      <Card>
        <PersonListSkeleton rowCount={4} />
      </Card>
    </FormScrollView>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: 14 },
});
