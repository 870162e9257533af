import {
  MINUTE_MS,
  SIP_FAILURE_THRESHOLD,
  SIP_FAILURE_WINDOW_MS,
  type SipEndpointDetail,
} from '@all-one/protocol';
import KeyRound from 'lucide-react-native/icons/key-round';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactElement } from 'react';
import { Button } from '../../../ui/Button';
import { Notice } from '../../../ui/Notice';
import { NotConfiguredNotice } from '../NotConfigured';
import { canAllowAddress } from './attempt-labels';

const FAILING_DESCRIPTION = `It sent ${SIP_FAILURE_THRESHOLD} wrong passwords within ${SIP_FAILURE_WINDOW_MS / MINUTE_MS} minutes. It works again as soon as it sends the right one.`;

export interface EndpointNoticeProps {
  endpoint: SipEndpointDetail;
  isUpdating: boolean;
  onEnable: () => void;
  onAllowAddress: (address: string) => void;
}

/** The first reason why `endpoint` cannot connect, with the action that resolves it. */
export function EndpointNotice({
  endpoint: {
    sipDomain,
    state,
    attempts: [latestAttempt],
  },
  isUpdating,
  onEnable,
  onAllowAddress,
}: EndpointNoticeProps): ReactElement | null {
  if (state === 'disabled') {
    return (
      <Notice
        tone="accent"
        icon={PhoneOff}
        title="This endpoint is disabled"
        description="It can't connect or call."
      >
        <Button
          label="Enable"
          aria-label="Enable endpoint"
          isCompact
          isLoading={isUpdating}
          onPress={onEnable}
        />
      </Notice>
    );
  }
  if (sipDomain === null) return <NotConfiguredNotice />;
  if (state === 'failing') {
    return (
      <Notice
        tone="danger"
        icon={KeyRound}
        title="Check its password"
        description={FAILING_DESCRIPTION}
      />
    );
  }
  if (!latestAttempt || !canAllowAddress(latestAttempt)) return null;

  const { sourceAddress } = latestAttempt;
  return (
    <Notice
      icon={ShieldAlert}
      title={`Is ${sourceAddress} yours?`}
      description="It sent the right password. If it isn't yours, reset the password."
    >
      <Button
        label="Allow"
        isCompact
        isLoading={isUpdating}
        onPress={() => onAllowAddress(sourceAddress)}
      />
    </Notice>
  );
}
