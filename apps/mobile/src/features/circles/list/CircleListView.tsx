import type { Circle } from '@all-one/protocol';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import Plus from 'lucide-react-native/icons/plus';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../ui/Button';
import { CacheErrorState } from '../../../ui/CacheErrorState';
import { ConnectionStatus } from '../../../ui/ConnectionStatus';
import { FormScrollView } from '../../../ui/FormScrollView';
import { IconButton } from '../../../ui/IconButton';
import { LargeTitleHeader } from '../../../ui/LargeTitleHeader';
import { ListRow } from '../../../ui/ListRow';
import { Screen } from '../../../ui/Screen';
import { Section } from '../../../ui/Section';
import { CircleEmptyState } from '../CircleEmptyState';
import { SharingIssueNotice, type SharingIssueNoticeProps } from '../sharing/SharingIssueNotice';
import { CircleCard, type CircleCardProps, CircleCardSkeleton } from './CircleCard';

export interface CircleListViewProps extends Omit<CircleCardProps, 'circle'> {
  /** Undefined while loading. */
  circles: Circle[] | undefined;
  hasFailed: boolean;
  sharingIssue: SharingIssueNoticeProps | null;
  connectionLabel: string | null;
  onCreate: () => void;
  onJoin: () => void;
  onRetry: () => void;
}

export function CircleListView(props: CircleListViewProps): ReactElement {
  const { circles, hasFailed, connectionLabel, onCreate } = props;
  const actions = (
    <>
      {connectionLabel !== null && <ConnectionStatus label={connectionLabel} />}
      <IconButton icon={Plus} label="New circle" variant="filled" onPress={onCreate} />
    </>
  );
  return (
    <Screen variant={hasFailed || circles?.length === 0 ? 'plain' : 'grouped'}>
      <LargeTitleHeader title="Circles" actions={actions} />
      <Content {...props} />
    </Screen>
  );
}

function Content(props: CircleListViewProps): ReactElement {
  const { circles, hasFailed, sharingIssue, onCreate, onJoin, onRetry } = props;
  if (hasFailed) return <CacheErrorState title="Couldn't load your circles" onRetry={onRetry} />;
  if (circles?.length === 0) {
    return (
      <CircleEmptyState
        icon={MapPinned}

        title="No circles yet"
        description="See family and friends on a private map. Create a circle, or join one with its code."
      >
        <Button label="Create circle" icon={Plus} onPress={onCreate} />
        <Button label="Join with a code" icon={Ticket} variant="tinted" onPress={onJoin} />
      </CircleEmptyState>
    );
  }

  const invitations = circles?.filter((circle) => circle.ownStatus === 'invited') ?? [];
  const joinedCircles = circles?.filter((circle) => circle.ownStatus !== 'invited') ?? [];
  return (
    <FormScrollView contentStyle={styles.content}>
      {sharingIssue && <SharingIssueNotice {...sharingIssue} />}
      {!circles && <CircleCardSkeleton />}
      {[...invitations, ...joinedCircles].map((circle) => (
        <CircleCard key={circle.id} {...props} circle={circle} />
      ))}
      <Section>
        <ListRow
          title="Create circle"
          icon={Plus}
          iconGradient="brand"
          hasChevron
          onPress={onCreate}
        />
        <ListRow
          title="Join with a code"
          icon={Ticket}
          iconGradient="teal"
          hasChevron
          onPress={onJoin}
        />
      </Section>
    </FormScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: 12 } });
