import type { ReactElement } from 'react';
import { CacheErrorState } from '../../../ui/CacheErrorState';
import { FormScrollView } from '../../../ui/FormScrollView';
import { Screen } from '../../../ui/Screen';
import { StackHeader } from '../../../ui/StackHeader';
import { InfoSkeleton } from '../info/InfoHeading';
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
      <InfoSkeleton />
    </FormScrollView>
  );
}
