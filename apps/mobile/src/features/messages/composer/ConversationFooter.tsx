import type { ReactElement } from 'react';
import { useUnblockUser } from '../../contacts/use-unblock-user';
import type { SendRestriction } from '../../conversations/use-send-restriction';
import { Composer } from './Composer';
import { RequestBar } from './RequestBar';
import { RestrictionBar } from './RestrictionBar';
import type { ComposerProps } from './use-composer';

interface ConversationFooterProps extends ComposerProps {
  restriction: SendRestriction | null;
}

export function ConversationFooter({
  restriction,
  ...composerProps
}: ConversationFooterProps): ReactElement {
  const { conversation } = composerProps;
  const unblock = useUnblockUser();
  if (restriction) {
    return (
      <RestrictionBar
        {...restriction}
        isUnblocking={unblock.isPending}
        onUnblock={() => unblock.runAction(restriction.peer)}
      />
    );
  }
  return (
    <>
      {!conversation.isAccepted && <RequestBar conversation={conversation} />}
      <Composer {...composerProps} />
    </>
  );
}
