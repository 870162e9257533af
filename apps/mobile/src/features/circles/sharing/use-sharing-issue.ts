import type { SharingState } from '@all-one/client';
import { useServices } from '../../../platform/services';
import { useAsyncAction } from '../../../session/use-async-action';
import { useErrorToast } from '../../../session/use-error-toast';
import { useSession } from '../../../session/use-session';
import type { SharingIssue, SharingIssueNoticeProps } from './SharingIssueNotice';
import { useSharingPermissions } from './use-sharing-permissions';
import { useSharingState } from './use-sharing-state';

function findSharingIssue({ status, access }: SharingState): SharingIssue | null {
  if (status === 'inactive') return null;
  if (status === 'otherDevice') return status;
  return access === 'always' ? null : access;
}

/** What limits this device's sharing, and the action that resolves it. Null if nothing does. */
export function useSharingIssue(): SharingIssueNoticeProps | null {
  const { backgroundLocation, links, location } = useServices();
  const { circles } = useSession();
  const issue = findSharingIssue(useSharingState());
  const actions: Record<SharingIssue, () => Promise<void>> = {
    undetermined: useSharingPermissions(),
    denied: () => links.openSystemSettings(),
    servicesOff: () => location.openServicesSettings(),
    whileInUse: () => backgroundLocation.requestAlwaysAccess(),
    otherDevice: () => circles.reportFromThisDevice(),
  };
  const { runAction, isPending } = useAsyncAction(async (currentIssue: SharingIssue) => {
    await actions[currentIssue]();
    circles.sharing.checkSharing();
  }, useErrorToast());

  return issue && { issue, isResolving: isPending, onResolve: () => runAction(issue) };
}
