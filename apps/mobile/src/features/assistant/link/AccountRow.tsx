import type { ReactElement } from 'react';
import { StatusRow } from '../../../ui/StatusRow';
import { AssistantAvatar } from '../AssistantAvatar';
import { LINK_STATE_LABELS } from '../link-state';

const DATE_FORMAT = new Intl.DateTimeFormat(undefined, {
  day: 'numeric',
  month: 'short',
  year: 'numeric',
});

interface AccountRowProps {
  state: 'linked' | 'expired';
  linkedAt: string;
}

export function AccountRow({ state, linkedAt }: AccountRowProps): ReactElement {
  return (
    <StatusRow
      avatar={<AssistantAvatar size={44} />}
      title="Amazon account"
      subtitle={`Added ${DATE_FORMAT.format(new Date(linkedAt))}`}
      badge={{ text: LINK_STATE_LABELS[state], tone: state === 'linked' ? 'success' : 'warning' }}
    />
  );
}
