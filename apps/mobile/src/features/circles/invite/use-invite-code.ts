import { type Circle, formatInviteCode } from '@all-one/protocol';
import { useServices } from '../../../platform/services';
import { formatServerAddress } from '../../../session/server-address';
import { useAsyncAction } from '../../../session/use-async-action';
import { useCopyText } from '../../../session/use-copy-text';
import { useErrorToast } from '../../../session/use-error-toast';
import { useSession } from '../../../session/use-session';
import { useServerTime } from '../use-server-time';
import type { InviteCodeCardProps } from './InviteCodeCard';

export function useInviteCode({ id, name, invite }: Circle): InviteCodeCardProps {
  const { sharing } = useServices();
  const { circles, serverUrl } = useSession();
  const copyText = useCopyText();
  const showErrorToast = useErrorToast();
  const nowMs = useServerTime();
  const renewAction = useAsyncAction(() => circles.renewInviteCode(id), showErrorToast);

  const code = formatInviteCode(invite?.code ?? '');
  const message =
    `Join my circle "${name}" on All One (server ${formatServerAddress(serverUrl)}). ` +
    `Open Circles, choose "Join with a code" and enter ${code}`;

  return {
    code,
    remainingMs: invite ? Date.parse(invite.expiresAt) - nowMs : 0,
    isRenewing: renewAction.isPending,
    onShare: () => void sharing.shareText(message).catch(showErrorToast),
    onCopy: () => copyText('Code', code),
    onRenew: renewAction.runAction,
  };
}
