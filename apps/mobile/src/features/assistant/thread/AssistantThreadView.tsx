import { isAwaitingReply } from '@all-one/client';
import { useMemo, type ReactElement } from 'react';
import { StackHeader } from '../../../ui/StackHeader';
import { ComposerLayout } from '../../messages/ComposerLayout';
import { ConversationHeading } from '../../messages/header/ConversationHeading';
import type { TimelineItem } from '../../messages/timeline/timeline-items';
import { TimelineView, type TimelineViewProps } from '../../messages/timeline/TimelineView';
import { LINK_STATE_LABELS, type LinkState } from '../link-state';
import type { AmazonConnector } from '../sign-in/use-amazon-connector';
import { AssistantMenu, type AssistantMenuProps } from './AssistantMenu';
import { LinkNoticeBar } from './LinkNoticeBar';
import { SuggestedQuestions } from './SuggestedQuestions';

const WAITING_ITEM: TimelineItem = { type: 'waiting', key: 'waiting' };

export interface AssistantThreadViewProps {
  timeline: TimelineViewProps;
  composer: ReactElement;
  linkState: LinkState | null;
  connectionLabel: string | null;
  connector: AmazonConnector;
  menu: AssistantMenuProps;
  onAsk: (question: string) => void;
  onBack: () => void;
}

export function AssistantThreadView(props: AssistantThreadViewProps): ReactElement {
  const { timeline, linkState, connectionLabel, menu } = props;
  const linkLabel = linkState ? `Alexa · ${LINK_STATE_LABELS[linkState].toLowerCase()}` : 'Alexa';
  const canAsk = linkState !== 'expired' && linkState !== 'notConfigured';
  const isOnline = connectionLabel === null;
  const items = useMemo(
    () => (isOnline ? appendWaitingItem(timeline.items) : timeline.items),
    [isOnline, timeline.items],
  );
  const footer = canAsk ? (
    props.composer
  ) : (
    <LinkNoticeBar linkState={linkState} {...props.connector} />
  );

  return (
    <ComposerLayout footer={footer}>
      <StackHeader hasSeparator actions={<AssistantMenu {...menu} />} onBack={props.onBack}>
        <ConversationHeading
          conversation={timeline.conversation}
          currentUserId={timeline.currentUserId}
          subtitle={connectionLabel ?? linkLabel}
          onPress={menu.onOpenSettings}
        />
      </StackHeader>
      <TimelineView
        {...timeline}
        items={items}
        emptyContent={canAsk ? <SuggestedQuestions onAsk={props.onAsk} /> : undefined}
      />
    </ComposerLayout>
  );
}

function appendWaitingItem(items: TimelineItem[]): TimelineItem[] {
  const messages = items.flatMap((item) => ('message' in item ? item.message : []));
  return isAwaitingReply(messages) ? [...items, WAITING_ITEM] : items;
}
