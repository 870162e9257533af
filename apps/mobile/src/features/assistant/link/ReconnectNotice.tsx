import Link2Off from 'lucide-react-native/icons/link-2-off';
import type { ReactElement } from 'react';
import { Button } from '../../../ui/Button';
import { Notice } from '../../../ui/Notice';
import { SIGN_IN_FAILURE_TEXTS } from '../sign-in/sign-in-failure';
import type { AmazonConnector } from '../sign-in/use-amazon-connector';

const EXPIRY_TEXTS = {
  title: 'Sign in again',
  description: "Alexa can't answer until you do. Your chat stays.",
};

export function ReconnectNotice({
  isConnecting,
  failure,
  onConnect,
}: AmazonConnector): ReactElement {
  return (
    <Notice icon={Link2Off} {...(failure ? SIGN_IN_FAILURE_TEXTS[failure] : EXPIRY_TEXTS)}>
      <Button label="Reconnect" isCompact isLoading={isConnecting} onPress={onConnect} />
    </Notice>
  );
}
