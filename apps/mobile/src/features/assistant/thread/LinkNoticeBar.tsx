import type { ReactElement } from 'react';
import { getFailureMessage } from '../../../session/error-messages';
import { Button } from '../../../ui/Button';
import { NoticeBar } from '../../messages/composer/NoticeBar';
import { getReconnectText } from '../sign-in/sign-in-failure';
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
  return (
    <NoticeBar text={getReconnectText(failure)}>
      <Button label="Reconnect" isCompact isLoading={isConnecting} onPress={onConnect} />
    </NoticeBar>
  );
}
