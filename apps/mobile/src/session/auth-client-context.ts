import type { AuthClient } from '@all-one/client';
import { createContext, useContext } from 'react';

export const AuthClientContext = createContext<AuthClient | null>(null);

export function useAuthClient(): AuthClient {
  const authClient = useContext(AuthClientContext);
  if (!authClient) throw new Error('useAuthClient requires an AuthClientContext provider');
  return authClient;
}
