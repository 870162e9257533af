import type { ReactElement } from 'react';
import type { ScreenProps } from '../../../app/navigation/routes';
import { useServices } from '../../../platform/services';
import { AmazonSignInView } from './AmazonSignInView';
import { useAmazonSignIn } from './use-amazon-sign-in';

export function AmazonSignInScreen({ route }: ScreenProps<'AmazonSignIn'>): ReactElement {
  const { WebView } = useServices();
  const { viewProps, webViewProps } = useAmazonSignIn(route.params);
  return <AmazonSignInView {...viewProps} webView={<WebView {...webViewProps} />} />;
}
