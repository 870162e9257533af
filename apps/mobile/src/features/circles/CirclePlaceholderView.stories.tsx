import type { ReactElement } from 'react';
import { ignoreEvent, type Story } from '../../ui/story';
import { CirclePlaceholderView, type CirclePlaceholderViewProps } from './CirclePlaceholderView';

function Example(props: Partial<CirclePlaceholderViewProps>): ReactElement {
  return (
    <CirclePlaceholderView
      isUnavailable={false}
      hasFailed={false}
      connectionLabel={null}
      onRetry={ignoreEvent}
      onOpenCircleList={ignoreEvent}
      onBack={ignoreEvent}
      {...props}
    />
  );
}

export const Loading: Story = () => <Example />;

export const Offline: Story = () => <Example connectionLabel="Waiting for network…" />;

export const Unavailable: Story = () => <Example isUnavailable />;

export const Failed: Story = () => <Example hasFailed />;
