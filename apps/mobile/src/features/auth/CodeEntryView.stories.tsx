import { ignoreEvent, type Story } from '../../ui/story';
import { CodeEntryView, type CodeEntryViewProps } from './CodeEntryView';

const props: CodeEntryViewProps = {
  email: 'alex@example.org',
  code: '004217',
  state: { status: 'editing' },
  resend: { remainingSeconds: 27, isResending: false, onResend: ignoreEvent },
  onChangeText: ignoreEvent,
  onPaste: ignoreEvent,
  onRetry: ignoreEvent,
  onBack: ignoreEvent,
};

export const Typing: Story = () => <CodeEntryView {...props} code="004" />;

export const LongAddress: Story = () => (
  <CodeEntryView
    {...props}
    code=""
    email="maximiliana.featherstonehaugh.montgomery@students.example.org"
  />
);

export const Verifying: Story = () => <CodeEntryView {...props} state={{ status: 'verifying' }} />;

export const WrongCode: Story = () => (
  <CodeEntryView
    {...props}
    state={{ status: 'refused', error: "That code isn't right. Check it and try again." }}
    resend={{ ...props.resend, remainingSeconds: 0 }}
  />
);

export const ServerUnreachable: Story = () => (
  <CodeEntryView {...props} state={{ status: 'failed', error: "Can't sign in now, retry" }} />
);
