import type { Conversation } from '@all-one/protocol';
import type { ReactElement } from 'react';
import type { ScreenProps } from '../../../app/navigation/routes';
import { GroupLoader } from '../../conversations/groups/GroupLoader';
import { GroupSipView } from './GroupSipView';
import { useGroupSip } from './use-group-sip';

export function GroupSipScreen({ route }: ScreenProps<'GroupSipSettings'>): ReactElement {
  return <GroupLoader conversationId={route.params.conversationId} component={GroupSip} />;
}

function GroupSip({ conversation }: { conversation: Conversation }): ReactElement {
  return <GroupSipView {...useGroupSip(conversation)} />;
}
