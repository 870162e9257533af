import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ignoreEvent, type Story } from '../../../ui/story';
import { AmazonSignInView, type PageState } from './AmazonSignInView';

function Example({ pageState }: { pageState: PageState }): ReactElement {
  return (
    <AmazonSignInView
      pageState={pageState}
      host="www.amazon.com"
      webView={<View />}
      onOpenBrowser={ignoreEvent}
      onRetry={ignoreEvent}
      onCancel={ignoreEvent}
    />
  );
}

export const Loading: Story = () => <Example pageState="loading" />;

export const Failed: Story = () => <Example pageState="failed" />;

export const InBrowser: Story = () => <Example pageState="inBrowser" />;
