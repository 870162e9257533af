import { useEffect, type ReactElement } from 'react';
import { ignoreEvent, type Story } from '../../ui/story';
import { SignInView, type SignInViewProps } from './SignInView';
import { useSignInForm } from './use-sign-in-form';

interface ExampleProps extends Partial<SignInViewProps> {
  email?: string;
}

function Example({
  email,
  defaultServerUrl = 'https://chat.example.org',
  ...viewProps
}: ExampleProps): ReactElement {
  const { control, setValue } = useSignInForm(defaultServerUrl);
  useEffect(() => {
    if (email) setValue('email', email, { shouldValidate: true });
  }, [email, setValue]);
  return (
    <SignInView
      control={control}
      defaultServerUrl={defaultServerUrl}
      isSubmitting={false}
      onFocusEmail={ignoreEvent}
      onSubmit={ignoreEvent}
      {...viewProps}
    />
  );
}

export const Empty: Story = () => <Example />;

export const WithServerField: Story = () => <Example defaultServerUrl={null} />;

export const InvalidEmail: Story = () => <Example email="alex@example" />;

export const Submitting: Story = () => <Example email="alex@example.org" isSubmitting />;

export const ServerUnreachable: Story = () => (
  <Example email="alex@example.org" error="Can't sign in now, retry" />
);
