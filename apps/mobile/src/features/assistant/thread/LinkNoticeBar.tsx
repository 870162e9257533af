import type { ReactElement } from 'react';
import { getFailureMessage } from '../../../session/error-messages';
import { Button } from '../../../ui/Button';
import { NoticeBar } from '../../messages/composer/NoticeBar';
import { SIGN_IN_FAILURE_TEXTS } from '../sign-in/sign-in-failure';
import type { AmazonConnector } from '../sign-in/use-amazon-connector';

interface LinkNoticeBarProps extends AmazonConnector {
  linkState: 'expired' | 'notConfigured';
}

/** Replaces the composer while no request can be answered. */
export function LinkNoticeBar({
  linkState,
  failure,
  isConnecting,
  onConnect,
}: LinkNoticeBarProps): ReactElement {
  if (linkState === 'notConfigured') {
    return <NoticeBar text={getFailureMessage('assistant_not_configured')} />;
  }
  const text = failure
    ? SIGN_IN_FAILURE_TEXTS[failure].description
    : getFailureMessage('assistant_link_expired');
  return (
    <NoticeBar text={text}>
      <Button label="Reconnect" isCompact isLoading={isConnecting} onPress={onConnect} />
    </NoticeBar>
  );
}
