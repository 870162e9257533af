import type { ReactElement } from 'react';
import { SignInView } from './SignInView';
import { useSignIn } from './use-sign-in';

export function SignInScreen(): ReactElement {
  return <SignInView {...useSignIn()} />;
}
