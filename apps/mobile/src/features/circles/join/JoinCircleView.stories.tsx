import type { ReactElement } from 'react';
import { ignoreEvent, type Story } from '../../../ui/story';
import { JoinCircleView, type JoinCircleViewProps } from './JoinCircleView';
import { INVITE_CODE_MESSAGES } from './use-join-circle';

function Example(props: Partial<JoinCircleViewProps>): ReactElement {
  return (
    <JoinCircleView
      text=""
      isSubmitting={false}
      onChangeText={ignoreEvent}
      onSubmit={ignoreEvent}
      onBack={ignoreEvent}
      {...props}
    />
  );
}

export const Empty: Story = () => <Example />;

export const UnknownCode: Story = () => (
  <Example text="kf7m 3xra" error={INVITE_CODE_MESSAGES.not_found} />
);
