import type { AuthorizationOutcome } from '@all-one/protocol';
import { useState } from 'react';
import { useAssistantStatus } from '../use-assistant-status';

/** Keeps the outcome after the server has dropped the authorization, as it does on Disconnect. */
export function useAuthorizationOutcome(authorizationId: string | null): AuthorizationOutcome {
  const latest = useAssistantStatus()?.authorization;
  const [known, setKnown] = useState(latest);
  if (latest !== known && latest?.id === authorizationId) setKnown(latest);
  return known?.id === authorizationId ? known.outcome : 'pending';
}
