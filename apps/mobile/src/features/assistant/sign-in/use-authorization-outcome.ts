import type { AuthorizationOutcome } from '@all-one/protocol';
import { useState } from 'react';
import { useAssistantStatus } from '../use-assistant-status';

/** Keeps the outcome after the server has dropped the authorization, as it does on Disconnect. */
export function useAuthorizationOutcome(authorizationId: string | null): AuthorizationOutcome {
  const latestAuthorization = useAssistantStatus()?.authorization;
  const [authorization, setAuthorization] = useState(latestAuthorization);
  if (latestAuthorization !== authorization && latestAuthorization?.id === authorizationId) {
    setAuthorization(latestAuthorization);
  }
  return authorization?.id === authorizationId ? authorization.outcome : 'pending';
}
