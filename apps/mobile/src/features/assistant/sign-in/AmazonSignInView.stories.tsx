import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getFailureMessage } from '../../../session/error-messages';
import { ignoreEvent, type Story } from '../../../ui/story';
import { AmazonSignInView, type AmazonSignInViewProps } from './AmazonSignInView';

function Example(props: Partial<AmazonSignInViewProps>): ReactElement {
  return (
    <AmazonSignInView
      pageState="loading"
      completion={null}
      host="www.amazon.com"
      webView={<View />}
      onOpenBrowser={ignoreEvent}
      onRetry={ignoreEvent}
      onCancel={ignoreEvent}
      {...props}
    />
  );
}

export const Loading: Story = () => <Example />;

export const Failed: Story = () => <Example pageState="failed" />;

export const InBrowser: Story = () => <Example pageState="inBrowser" />;

export const Completing: Story = () => <Example completion={{ onRetry: ignoreEvent }} />;

export const CompletionFailed: Story = () => (
  <Example completion={{ error: getFailureMessage('network_error'), onRetry: ignoreEvent }} />
);
